import { getRequiredMinutes, mergeUploads } from './upload';

const UPLOAD = { sourceId: 'local', state: 'pending', failure: null, createdAt: 2, options: {} };
const SOURCES = [
  { id: 'new', createdAt: 3 },
  { id: 'old', createdAt: 1 },
];

const mergeIds = (upload) => mergeUploads(SOURCES, [upload], 'user').map(({ id }) => id);

test('lists an upload that the server does not know by its date', () => {
  expect(mergeIds(UPLOAD)).toEqual(['new', 'local', 'old']);
});

test('lists an upload once when the server has its source', () => {
  expect(mergeIds({ ...UPLOAD, sourceId: 'old' })).toEqual(['new', 'old']);
});

test('hides the source of a cancelled upload', () => {
  expect(mergeIds({ ...UPLOAD, sourceId: 'old', state: 'cancelled' })).toEqual(['new']);
});

test.each([
  ['quota_exceeded', 'uploading'],
  ['language_unsupported', 'failed'],
])('shows an upload refused with %s as %s', (code, status) => {
  const upload = { ...UPLOAD, state: 'failed', failure: { code, userMessage: '' } };
  expect(mergeUploads([], [upload], 'user')[0].status).toBe(status);
});

test.each([
  [null, 1],
  [600.3, 10],
  [601, 11],
])('requires for %s seconds %i minutes', (durationSec, minutes) => {
  expect(getRequiredMinutes({ durationSec })).toBe(minutes);
});

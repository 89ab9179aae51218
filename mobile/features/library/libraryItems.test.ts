import { createLibraryItems, EMPTY_FILTER, filterSources } from './libraryItems';
import { mergeSourceWindow } from './sourceWindow';

const createSources = (...createdAts) =>
  createdAts.map((createdAt) => ({ id: `source${createdAt}`, createdAt }));

test('groups sources by calendar day, then by month', () => {
  const dates = [
    '2027-01-10T00:10',
    '2027-01-09T23:50',
    '2027-01-05T12:00',
    '2026-12-24T12:00',
    '2026-12-01T12:00',
  ];

  const items = createLibraryItems(
    createSources(...dates.map((date) => new Date(date).getTime())),
    new Date('2027-01-10T00:30').getTime(),
  );

  expect(items.filter(({ type }) => type === 'header').map(({ title }) => title)).toEqual([
    'Today',
    'Yesterday',
    'Previous 7 days',
    'December 2026',
  ]);
});

test('matches titles regardless of case, accents and word order', () => {
  const sources = [{ title: 'Café économique' }, { title: 'Café' }];

  expect(filterSources(sources, { ...EMPTY_FILTER, query: ' ECONOMIQUE cafe ' })).toEqual([
    sources[0],
  ]);
});

describe('mergeSourceWindow', () => {
  test('keeps cached sources that are older than a full window', () => {
    expect(mergeSourceWindow(createSources(3, 2, 1), createSources(4, 3), 2)).toEqual(
      createSources(4, 3, 2, 1),
    );
  });

  test('drops a cached source that is missing from inside the window', () => {
    expect(mergeSourceWindow(createSources(4, 3, 2, 1), createSources(4, 2), 2)).toEqual(
      createSources(4, 2, 1),
    );
  });

  test('treats a window that is not full as the whole library', () => {
    expect(mergeSourceWindow(createSources(3, 2, 1), createSources(3), 2)).toEqual(
      createSources(3),
    );
  });
});

import { expect, test } from 'vitest';
import { findIndexAtTime, formatDuration, formatSpokenTime, formatTimestamp } from './time';

test.each([
  [0, '00:00'],
  [252_999, '04:12'],
  [3_852_000, '1:04:12'],
])('formats %i ms as the timestamp %s', (timeMs, expectedText) => {
  expect(formatTimestamp(timeMs)).toBe(expectedText);
});

test.each([
  [1, '1 min'],
  [2901, '49 min'],
  [3541, '1 h'],
  [3900, '1 h 5 min'],
])('rounds %i s up to %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test('spells out a time for screen readers', () => {
  expect(formatSpokenTime(3_612_000)).toBe('1 hour 12 seconds');
});

test.each([
  [999, -1],
  [1000, 0],
  [4999, 0],
  [9000, 1],
])('finds the item at %i ms at index %i', (timeMs, expectedIndex) => {
  expect(findIndexAtTime([{ startMs: 1000 }, { startMs: 5000 }], timeMs)).toBe(expectedIndex);
});

import { MAX_SEGMENT_TEXT_LENGTH } from '@cuebook/core/limits';
import { HOUR_MS } from '@cuebook/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createProvisionalSegments, paginateSegments } from './segmentPages';

const buildPages = (startTimes, text = 'Text.') =>
  paginateSegments(
    createProvisionalSegments(startTimes.map((startMs) => ({ startMs, endMs: startMs, text }))),
  );

test('gives five hours sixty pages', () => {
  expect(buildPages(Array.from({ length: 4500 }, (_, index) => index * 4000))).toHaveLength(60);
});

test('keeps a page of the densest subtitles below the size limit of a document', () => {
  const [page] = buildPages(Array(1000).fill(0), '字'.repeat(MAX_SEGMENT_TEXT_LENGTH));

  expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThan(1024 ** 2);
});

test('keeps every sentence, with unique IDs, in the order of the page IDs', () => {
  const startTime = fc.oneof(fc.nat(5 * HOUR_MS), fc.nat(3));
  fc.assert(
    fc.property(fc.array(startTime, { maxLength: 400, size: 'max' }), (startTimes) => {
      const pages = buildPages(startTimes.sort((first, second) => first - second));

      const pageIds = pages.map(({ id }) => id);
      const segmentIds = pages.flatMap((page) => page.segments.map(({ id }) => id));
      expect(pageIds).toEqual([...new Set(pageIds)].sort());
      expect(segmentIds).toEqual([...new Set(segmentIds)].sort());
      expect(segmentIds).toHaveLength(startTimes.length);
    }),
    { seed: 1 },
  );
});

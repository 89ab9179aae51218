import { createTimeId } from '@cuebook/core/ids';
import type { StoredSegment } from '@cuebook/core/transcript';

/**
 * Returns a function that gives drafts the time of their first cited segment, in time order.
 * It drops unknown segment IDs, and drafts that cite no known one.
 */
export function createCitationResolver(
  segments: StoredSegment[],
): <Draft extends { segmentIds: string[] }>(drafts: Draft[]) => (Draft & { startMs: number })[] {
  const segmentsById = new Map(segments.map((segment) => [segment.id, segment]));
  const compareTimes = (first: { startMs: number }, second: { startMs: number }): number =>
    first.startMs - second.startMs;
  return (drafts) =>
    drafts
      .flatMap((draft) => {
        const citedSegments = [...new Set(draft.segmentIds)]
          .flatMap((id) => segmentsById.get(id) ?? [])
          .sort(compareTimes);
        const [first] = citedSegments;
        if (!first) return [];
        return { ...draft, segmentIds: citedSegments.map(({ id }) => id), startMs: first.startMs };
      })
      .sort(compareTimes);
}

/** IDs derive from `prefix` and the time, so they are the same when the items are generated again. */
export function assignTimeIds<Item extends { startMs: number }>(
  prefix: string,
  items: Item[],
): (Item & { id: string })[] {
  const countsByTime = new Map<number, number>();
  return items.map((item) => {
    const ordinal = countsByTime.get(item.startMs) ?? 0;
    countsByTime.set(item.startMs, ordinal + 1);
    return { ...item, id: `${createTimeId(prefix, item.startMs)}-${ordinal}` };
  });
}

import type { Bookmark } from '@cuebook/core/annotations';
import { findIndexAtTime } from '@cuebook/core/time';
import type { StoredSegment } from '@cuebook/core/transcript';

/** The segment that is spoken at the bookmark's time. `segments` is in time order. */
export function findBookmarkSegment(
  bookmark: Bookmark,
  segments: readonly StoredSegment[],
): StoredSegment | undefined {
  return segments[Math.max(0, findIndexAtTime(segments, bookmark.startMs))];
}

/** The bookmarks that each transcript row shows, by segment ID. */
export function groupBookmarksBySegment(
  bookmarks: readonly Bookmark[],
  segments: readonly StoredSegment[],
): Map<string, Bookmark[]> {
  const bookmarksBySegmentId = new Map<string, Bookmark[]>();
  for (const bookmark of bookmarks) {
    const segmentId = findBookmarkSegment(bookmark, segments)?.id;
    if (segmentId === undefined) continue;
    bookmarksBySegmentId.set(segmentId, [...(bookmarksBySegmentId.get(segmentId) ?? []), bookmark]);
  }
  return bookmarksBySegmentId;
}

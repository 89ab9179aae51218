import { createTimeId } from '@cuebook/core/ids';
import { getSourceCollectionPath, type SourceAddress } from '@cuebook/core/paths';
import { MINUTE_MS } from '@cuebook/core/time';
import {
  createSegmentId,
  type SegmentPage,
  type StoredSegment,
  type TimedText,
} from '@cuebook/core/transcript';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { ServerContext } from '../../context';

const PAGE_DURATION_MS = 5 * MINUTE_MS;
/** With `MAX_SEGMENT_TEXT_LENGTH` at three bytes a character, a page stays below 1 MiB. */
const MAX_PAGE_SEGMENT_COUNT = 150;

/** Sentences that start together are moved apart by a millisecond, so that their IDs differ. */
export function createProvisionalSegments(sentences: TimedText[]): StoredSegment[] {
  let startMs = -1;
  return sentences.map((sentence) => {
    startMs = Math.max(Math.round(sentence.startMs), startMs + 1);
    const endMs = Math.max(Math.round(sentence.endMs), startMs + 1);
    return { id: createSegmentId(startMs), startMs, endMs, speakerId: null, text: sentence.text };
  });
}

/** `segments` is sorted by `startMs`, which is unique. */
export function paginateSegments(segments: StoredSegment[]): SegmentPage[] {
  const pages: SegmentPage[] = [];
  let pageEndMs = 0;
  for (const segment of segments) {
    const page = pages.at(-1);
    if (page && segment.startMs < pageEndMs && page.segments.length < MAX_PAGE_SEGMENT_COUNT) {
      page.segments.push(segment);
    } else {
      pages.push({ id: createTimeId('p', segment.startMs), segments: [segment] });
      pageEndMs = segment.startMs + PAGE_DURATION_MS;
    }
  }
  return pages;
}

export function getPageReference(
  context: ServerContext,
  address: SourceAddress,
  pageId: string,
): DocumentReference {
  return context.firestore.collection(getSourceCollectionPath(address, 'segmentPages')).doc(pageId);
}

export function writePages(
  context: ServerContext,
  transaction: Transaction,
  address: SourceAddress,
  pages: SegmentPage[],
): void {
  for (const page of pages) transaction.set(getPageReference(context, address, page.id), page);
}

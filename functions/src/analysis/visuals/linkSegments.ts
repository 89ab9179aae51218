import { findIndexAtTime } from '@cuebook/core/time';
import type { StoredSegment } from '@cuebook/core/transcript';
import type { CapturedFrame } from './captureFrames';
import type { TimeInterval } from './types';

/** Keeps the visuals document of a 5-hour source under Firestore's 1 MiB limit. */
const MAX_SEGMENTS_PER_FRAME = 100;
const MAX_CAPTION_LENGTH = 60;

type UnlinkedFrame = Pick<CapturedFrame, 'intervals' | 'caption'>;

/** The segments whose midpoint lies in `interval`, or else the one in progress at its midpoint. */
function findSpokenSegments(segments: StoredSegment[], interval: TimeInterval): StoredSegment[] {
  const spokenSegments = segments.filter((segment) => {
    const midpointMs = (segment.startMs + segment.endMs) / 2;
    return midpointMs >= interval.startMs && midpointMs < interval.endMs;
  });
  if (spokenSegments.length > 0) return spokenSegments;
  const segment = segments[findIndexAtTime(segments, (interval.startMs + interval.endMs) / 2)];
  return segment && segment.endMs > interval.startMs ? [segment] : [];
}

/** Cuts at a word boundary where the script has spaces. */
function truncateCaption(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_CAPTION_LENGTH) return text.replace(/[.。]$/, '');
  const prefix = characters.slice(0, MAX_CAPTION_LENGTH).join('');
  return `${prefix.replace(/[\s,;:]+\S{0,20}$/u, '')}…`;
}

/**
 * Adds to each frame the IDs of the segments spoken while it is on screen. A frame with an empty
 * caption gets the start of the first of them. `segments` is sorted by `startMs`.
 */
export function linkSegments<Frame extends UnlinkedFrame>(
  frames: Frame[],
  segments: StoredSegment[],
): (Frame & { segmentIds: string[] })[] {
  return frames.map((frame) => {
    const spokenSegments = [
      ...new Set(frame.intervals.flatMap((interval) => findSpokenSegments(segments, interval))),
    ].slice(0, MAX_SEGMENTS_PER_FRAME);
    return {
      ...frame,
      caption: frame.caption || truncateCaption(spokenSegments[0]?.text ?? ''),
      segmentIds: spokenSegments.map((segment) => segment.id),
    };
  });
}

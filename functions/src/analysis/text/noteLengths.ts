import { MINUTE_MS } from '@cuebook/core/time';
import type { StoredSegment } from '@cuebook/core/transcript';

// Both generators size their output here, so that it grows with the duration in the same way.

export function getDurationMs(segments: StoredSegment[]): number {
  return (segments.at(-1)?.endMs ?? 0) - (segments[0]?.startMs ?? 0);
}

function scaleWithDuration(durationMs: number, factor: number, exponent: number): number {
  return Math.max(1, Math.round(factor * (durationMs / MINUTE_MS) ** exponent));
}

/** 6 for ten minutes, 16 for an hour and 39 for five hours. */
export function getKeyPointCount(sourceDurationMs: number): number {
  return scaleWithDuration(sourceDurationMs, 1.7, 0.55);
}

/** 2 for ten minutes, 4 for an hour and 9 for five hours. */
export function getInsightCount(sourceDurationMs: number): number {
  return scaleWithDuration(sourceDurationMs, 0.5, 0.5);
}

/** 2 for ten minutes, 3 for an hour and 5 for five hours. */
export function getOverviewSentenceCount(sourceDurationMs: number): number {
  return scaleWithDuration(sourceDurationMs, 1, 0.28);
}

/** 9 for ten minutes, 24 for an hour and 58 for five hours. */
export function getCardCount(sourceDurationMs: number): number {
  return scaleWithDuration(sourceDurationMs, 2.5, 0.55);
}

/** 2 for two minutes, 4 for ten minutes and 6 for half an hour. */
export function getTopicCount(sectionDurationMs: number): number {
  return scaleWithDuration(sectionDurationMs, 1.7, 0.37);
}

/** The share of `sourceCount` for a part of the source; at least 1. */
export function getPartCount(
  sourceCount: number,
  partDurationMs: number,
  sourceDurationMs: number,
): number {
  return Math.max(1, Math.round((sourceCount * partDurationMs) / Math.max(1, sourceDurationMs)));
}

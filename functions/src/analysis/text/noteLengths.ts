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
  return scaleWithDuration(sourceDurationMs, 1.15, 0.25);
}

/** 10 for ten minutes, 25 for an hour and 55 for five hours. */
export function getCardCount(sourceDurationMs: number): number {
  return scaleWithDuration(sourceDurationMs, 3.2, 0.5);
}

/** 3 for two minutes, 5 for ten minutes and 7 for half an hour. */
export function getTopicCount(sectionDurationMs: number): number {
  return scaleWithDuration(sectionDurationMs, 2.2, 0.33);
}

/** 3 minutes of a ten-minute source, 12 of an hour and 26 of five hours. */
export function getTypicalSectionDurationMs(sourceDurationMs: number): number {
  const minutes = sourceDurationMs / MINUTE_MS;
  return Math.min(0.45 * minutes ** 0.83, 1.5 * Math.sqrt(minutes)) * MINUTE_MS;
}

/** The share of `sourceCount` for a part of the source; at least 1. */
export function getPartCount(
  sourceCount: number,
  partDurationMs: number,
  sourceDurationMs: number,
): number {
  return Math.max(1, Math.round((sourceCount * partDurationMs) / Math.max(1, sourceDurationMs)));
}

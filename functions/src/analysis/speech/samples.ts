/** Every analysis step works on mono 16-bit PCM at this rate. */
export const SAMPLE_RATE_HZ = 16_000;
export const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
export const SAMPLE_FULL_SCALE = 32_768;

export interface Interval {
  startMs: number;
  endMs: number;
}

export function getSamplesDurationMs(samples: Int16Array): number {
  return Math.round(samples.length / SAMPLES_PER_MS);
}

/** A view, not a copy. `interval` is relative to the first sample. */
export function sliceSamples(samples: Int16Array, { startMs, endMs }: Interval): Int16Array {
  return samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);
}

export function shiftInterval<Item extends Interval>(item: Item, offsetMs: number): Item {
  return { ...item, startMs: item.startMs + offsetMs, endMs: item.endMs + offsetMs };
}

export function getOverlapMs(first: Interval, second: Interval): number {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

/** Joins sorted intervals that are at most `maxGapMs` apart. */
export function mergeIntervals(intervals: readonly Interval[], maxGapMs: number): Interval[] {
  const merged: Interval[] = [];
  for (const { startMs, endMs } of intervals) {
    const previous = merged.at(-1);
    if (previous && startMs - previous.endMs <= maxGapMs) previous.endMs = endMs;
    else merged.push({ startMs, endMs });
  }
  return merged;
}

/** Widens sorted intervals within 0 to `durationMs`, and joins those that then touch. */
export function padIntervals(
  intervals: readonly Interval[],
  paddingMs: number,
  durationMs: number,
): Interval[] {
  const padded = intervals.map(({ startMs, endMs }) => ({
    startMs: Math.max(0, startMs - paddingMs),
    endMs: Math.min(durationMs, endMs + paddingMs),
  }));
  return mergeIntervals(padded, 0);
}

import { findIndexAtTime } from '@cuebook/core/time';
import {
  getOverlapMs,
  getSamplesDurationMs,
  padIntervals,
  SAMPLES_PER_MS,
  shiftInterval,
  sliceSamples,
  type Interval,
} from './samples';

/** Keeps soft word edges, and enough of each pause for the recognizer to end a sentence there. */
const PADDING_MS = 750;

export interface SpeechAudio {
  samples: Int16Array;
  /** The speech regions on the time axis of `samples`. */
  regions: Interval[];
  /** Maps an interval of `samples` to the time axis of the original audio. */
  restoreInterval(interval: Interval): Interval;
}

/** Shortens every interval without speech to twice `PADDING_MS`. */
export function extractSpeechAudio(samples: Int16Array, speechRegions: Interval[]): SpeechAudio {
  let durationMs = 0;
  const spans = padIntervals(speechRegions, PADDING_MS, getSamplesDurationMs(samples)).map(
    (original) => {
      const span = { original, startMs: durationMs, removedMs: original.startMs - durationMs };
      durationMs += original.endMs - original.startMs;
      return span;
    },
  );
  const speechSamples = new Int16Array(durationMs * SAMPLES_PER_MS);
  for (const span of spans) {
    speechSamples.set(sliceSamples(samples, span.original), span.startMs * SAMPLES_PER_MS);
  }
  const restoreTime = (timeMs: number): number =>
    timeMs + (spans[findIndexAtTime(spans, timeMs)]?.removedMs ?? 0);
  return {
    samples: speechSamples,
    regions: spans.flatMap((span) =>
      speechRegions
        .filter((region) => getOverlapMs(region, span.original) > 0)
        .map((region) => shiftInterval(region, -span.removedMs)),
    ),
    restoreInterval: ({ startMs, endMs }) => ({
      startMs: restoreTime(startMs),
      endMs: restoreTime(endMs),
    }),
  };
}

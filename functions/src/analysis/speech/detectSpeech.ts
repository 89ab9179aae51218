import { getSamplesDurationMs, mergeIntervals, type Interval } from './samples';
import { computeSpeechProbabilities, PROBABILITY_WINDOW_MS } from './sileroModel';

// Silero's recommended hysteresis and minimum durations.
const ONSET_PROBABILITY = 0.5;
const OFFSET_PROBABILITY = 0.35;
const MIN_PAUSE_MS = 100;
const MIN_SPEECH_MS = 250;

/** The sorted, disjoint intervals in which someone speaks, relative to the first sample. */
export async function detectSpeechRegions(samples: Int16Array): Promise<Interval[]> {
  const durationMs = getSamplesDurationMs(samples);
  const speechWindows: Interval[] = [];
  let isSpeech = false;
  for (const [index, probability] of (await computeSpeechProbabilities(samples)).entries()) {
    isSpeech = probability >= (isSpeech ? OFFSET_PROBABILITY : ONSET_PROBABILITY);
    if (!isSpeech) continue;
    const startMs = index * PROBABILITY_WINDOW_MS;
    speechWindows.push({ startMs, endMs: Math.min(startMs + PROBABILITY_WINDOW_MS, durationMs) });
  }
  return mergeIntervals(speechWindows, MIN_PAUSE_MS).filter(
    ({ startMs, endMs }) => endMs - startMs >= MIN_SPEECH_MS,
  );
}

import type { LanguageCode, SpokenLanguage } from '@cuebook/core/languages';
import { mergeSentences } from '@cuebook/core/subtitles/mergeSentences';
import { SECOND_MS } from '@cuebook/core/time';
import type { TimedText } from '@cuebook/core/transcript';
import type { Recognition, SpeechRecognizer } from '../../ports/speechRecognizer';
import { extractSpeechAudio } from './extractSpeechAudio';
import { findQuietestTime } from './planChunks';
import { hasLoop, removeLoops } from './repetition';
import {
  getOverlapMs,
  getSamplesDurationMs,
  shiftInterval,
  sliceSamples,
  type Interval,
} from './samples';

/** Whisper's window. In a request this short, no earlier output can prompt the loop again. */
const MAX_RETRY_WINDOW_MS = 30 * SECOND_MS;
/** Text whose interval has a smaller share of detected speech is treated as invented. */
const MIN_SPEECH_SHARE = 0.15;

export interface ChunkTranscriptionRequest {
  samples: Int16Array;
  startMs: number;
  /** Relative to the start of the source. */
  speechRegions: Interval[];
  language: SpokenLanguage;
}

export interface ChunkTranscription {
  /** Null when the language was `auto` and the chunk has no speech or no supported language. */
  language: LanguageCode | null;
  sentences: TimedText[];
}

/** Halves `range` in pauses until every part fits the retry window. */
function splitIntoWindows(samples: Int16Array, range: Interval): Interval[] {
  const marginMs = Math.round((range.endMs - range.startMs) / 3);
  const cutMs = findQuietestTime(samples, {
    startMs: range.startMs + marginMs,
    endMs: range.endMs - marginMs,
  });
  return [
    { ...range, endMs: cutMs },
    { ...range, startMs: cutMs },
  ].flatMap((part) =>
    part.endMs - part.startMs > MAX_RETRY_WINDOW_MS ? splitIntoWindows(samples, part) : part,
  );
}

/** Decoding is deterministic, so a retry must send different audio to get a different result. */
async function recognizeWithoutLoops(
  recognizer: SpeechRecognizer,
  samples: Int16Array,
  language: SpokenLanguage,
): Promise<Recognition> {
  const recognition = await recognizer.recognizeSpeech(samples, language);
  if (!hasLoop(recognition.segments)) return recognition;

  const windows = splitIntoWindows(samples, { startMs: 0, endMs: getSamplesDurationMs(samples) });
  const windowSegments = await Promise.all(
    windows.map(async (window) => {
      const { segments } = await recognizer.recognizeSpeech(
        sliceSamples(samples, window),
        recognition.language ?? language,
      );
      return segments.map((segment) => shiftInterval(segment, window.startMs));
    }),
  );
  if (windowSegments.every(hasLoop)) {
    throw new Error(`Recognizer output loops in all ${windows.length} retry windows`);
  }
  return { language: recognition.language, segments: removeLoops(windowSegments.flat()) };
}

/** Narrows a segment to the speech within it, or drops it. */
function trimSegmentToSpeech(segment: TimedText, speechRegions: Interval[]): TimedText[] {
  const regions = speechRegions.filter((region) => getOverlapMs(region, segment) > 0);
  const [first, last] = [regions[0], regions.at(-1)];
  if (!first || !last) return [];
  const startMs = Math.max(segment.startMs, first.startMs);
  return [{ ...segment, startMs, endMs: Math.min(segment.endMs, last.endMs) }];
}

function hasEnoughSpeech(segment: TimedText, speechRegions: Interval[]): boolean {
  const speechMs = speechRegions.reduce((sum, region) => sum + getOverlapMs(region, segment), 0);
  return speechMs >= MIN_SPEECH_SHARE * (segment.endMs - segment.startMs);
}

/** Only speech is sent to the recognizer, because recognizers invent text for silence and music. */
export async function transcribeAudioChunk(
  recognizer: SpeechRecognizer,
  { samples, startMs, speechRegions, language }: ChunkTranscriptionRequest,
): Promise<ChunkTranscription> {
  const requestedLanguage = language === 'auto' ? null : language;
  if (speechRegions.length === 0) return { language: requestedLanguage, sentences: [] };

  const regions = speechRegions.map((region) => shiftInterval(region, -startMs));
  const speech = extractSpeechAudio(samples, regions);
  const recognition = await recognizeWithoutLoops(recognizer, speech.samples, language);
  const cues = recognition.segments
    .filter((segment) => hasEnoughSpeech(segment, speech.regions))
    .flatMap((segment) => trimSegmentToSpeech(segment, speech.regions))
    .map((segment) => ({
      ...shiftInterval(speech.restoreInterval(segment), startMs),
      lines: [{ text: segment.text, speakerName: undefined, startsTurn: false }],
    }))
    .sort((first, second) => first.startMs - second.startMs);
  return { language: requestedLanguage ?? recognition.language, sentences: mergeSentences(cues) };
}

import { MAX_SUBTITLE_SIZE_BYTES } from './limits';
import { createSubtitleError } from './subtitles/invalidSubtitles';
import { mergeSentences } from './subtitles/mergeSentences';
import { readCues } from './subtitles/readCues';
import { readSpeakers } from './subtitles/readSpeakers';
import { formatTimestamp, HOUR_MS, SECOND_MS } from './time';
import type { TimedText } from './transcript';

/** The last cue often stays on screen after the media ends. */
const END_TOLERANCE_MS = 10 * SECOND_MS;
/** Subtitles that end before this share of the media would leave most of it without notes. */
const MIN_COVERED_SHARE = 0.5;
const MAX_UNCOVERED_MS = 120 * SECOND_MS;

/** Five hours of speech stay well below both limits. */
const MAX_LINE_COUNT = 150_000;
const MAX_SENTENCE_COUNT = 20_000;

function checkCount(name: string, count: number, maxCount: number): void {
  if (count <= maxCount) return;
  throw createSubtitleError(
    `Subtitle ${name} ${count} exceeds ${maxCount}`,
    'These subtitles have more lines than 5 hours of speech. Choose another file.',
  );
}

export function checkSubtitleSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_SUBTITLE_SIZE_BYTES) return;
  throw createSubtitleError(
    `Subtitle size ${sizeBytes} exceeds ${MAX_SUBTITLE_SIZE_BYTES} bytes`,
    'These subtitles are larger than 2 MB. Choose the SRT or VTT file itself.',
  );
}

/**
 * Reads SRT or WebVTT as whole sentences in time order, with the speakers that the file names.
 * Throws `invalid_subtitles` with a user message that names the cause.
 */
export function parseSubtitles(text: string): TimedText[] {
  checkSubtitleSize(text.length);
  if (text.includes('\0') || text.includes('\ufffd')) {
    throw createSubtitleError(
      'Subtitle text contains NUL or U+FFFD',
      "These subtitles aren't saved as UTF-8 text. Save them as UTF-8 and attach them again.",
    );
  }
  if (!/-->|[–—]>|→/.test(text)) {
    throw createSubtitleError(
      'Subtitle text has no timing line',
      'This file has no subtitle times. Choose an SRT or VTT file.',
    );
  }
  checkCount('line count', text.split(/\r\n?|\n/).length, MAX_LINE_COUNT);
  const sentences = mergeSentences(readSpeakers(readCues(text)));
  checkCount('sentence count', sentences.length, MAX_SENTENCE_COUNT);
  if (sentences.length === 0) {
    throw createSubtitleError(
      'Subtitle text has no cue with speech',
      'These subtitles have no spoken lines. Choose another file, or continue without them.',
    );
  }
  return sentences;
}

/** Broadcast timecode starts at 01:00:00 or 10:00:00 instead of zero. */
function removeTimecodeOffset(sentences: TimedText[], durationMs: number): TimedText[] {
  const offsetMs = Math.floor((sentences[0]?.startMs ?? 0) / HOUR_MS) * HOUR_MS;
  const exceedsMedia = (sentences.at(-1)?.startMs ?? 0) > durationMs + END_TOLERANCE_MS;
  if (!exceedsMedia || ![HOUR_MS, 10 * HOUR_MS].includes(offsetMs)) return sentences;
  return sentences.map((sentence) => ({
    ...sentence,
    startMs: sentence.startMs - offsetMs,
    endMs: sentence.endMs - offsetMs,
  }));
}

/**
 * Returns `sentences` on the time axis of media of `durationSec`.
 * Throws `invalid_subtitles` when their length shows that they belong to other media.
 */
export function fitSubtitles(sentences: TimedText[], durationSec: number): TimedText[] {
  const durationMs = Math.round(durationSec * SECOND_MS);
  const shiftedSentences = removeTimecodeOffset(sentences, durationMs);
  const { startMs = 0, endMs = 0 } = shiftedSentences.at(-1) ?? {};
  const isTooLong = startMs > durationMs + END_TOLERANCE_MS;
  const isTooShort =
    endMs < durationMs * MIN_COVERED_SHARE && durationMs - endMs > MAX_UNCOVERED_MS;
  if (isTooLong || isTooShort) {
    throw createSubtitleError(
      `Subtitles end at ${endMs} ms but the media duration is ${durationMs} ms`,
      `These subtitles end at ${formatTimestamp(endMs)}, but the recording is ` +
        `${formatTimestamp(durationMs)} long. Attach the file that belongs to it, or continue without.`,
    );
  }
  return shiftedSentences.map((sentence) => ({
    ...sentence,
    endMs: Math.max(sentence.startMs + 1, Math.min(sentence.endMs, durationMs)),
  }));
}

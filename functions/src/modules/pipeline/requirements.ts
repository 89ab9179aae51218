import { CuebookError } from '@cuebook/core/errors';
import { getLanguageName, type SpokenLanguage } from '@cuebook/core/languages';
import { MAX_DURATION_SEC } from '@cuebook/core/limits';
import type { ServerContext } from '../../context';

// Checked when a source is added, from what the phone or the site states, and again after probing.

/** A recorder that stops at the limit writes a little more. */
const DURATION_TOLERANCE_SEC = 5;

/** Several times the fastest speech. Five hours stay below Firestore's 10 MiB per transaction. */
const MAX_CHARACTERS_PER_SECOND = 100;
const BASE_TRANSCRIPT_LENGTH = 10_000;

/**
 * The duration to store and charge. It is rounded, because encoder padding must not cost another
 * minute. Throws `duration_exceeded`.
 */
export function normalizeDurationSec(durationSec: number): number {
  if (durationSec > MAX_DURATION_SEC + DURATION_TOLERANCE_SEC) {
    throw new CuebookError(
      'duration_exceeded',
      `Duration ${durationSec} s exceeds ${MAX_DURATION_SEC} s`,
    );
  }
  return Math.min(MAX_DURATION_SEC, Math.max(1, Math.round(durationSec)));
}

/** Minutes pay for duration while model time grows with text, so the duration bounds the text. */
export function isTranscriptTooLong(segments: { text: string }[], durationSec: number): boolean {
  const length = segments.reduce((sum, { text }) => sum + text.length, 0);
  return length > BASE_TRANSCRIPT_LENGTH + durationSec * MAX_CHARACTERS_PER_SECOND;
}

export function canRecognizeLanguage(context: ServerContext, language: SpokenLanguage): boolean {
  const { languages } = context.speechRecognizer;
  return language === 'auto' ? languages.length > 0 : languages.includes(language);
}

/** For a source without captions. */
export function assertLanguageRecognizable(context: ServerContext, language: SpokenLanguage): void {
  if (canRecognizeLanguage(context, language)) return;
  const subject =
    language === 'auto' ? 'Transcription' : `${getLanguageName(language)} transcription`;
  throw new CuebookError('language_unsupported', `Recognizer lacks language ${language}`, {
    userMessage: `${subject} isn't available. Add the file with its subtitles instead.`,
  });
}

import type { TimedText } from '../transcript';
import type { SpokenCue } from './readSpeakers';

interface Fragment extends TimedText {
  startsTurn: boolean;
}

const SENTENCE_END = /[.!?…。！？؟।]["'”’)」』]*$/;
const SENTENCE_BOUNDARY = /[.!?…؟।]["'”’)]{0,2} |[。！？][”」』]?/g;
const ABBREVIATION = /(?:^|[ .(])(?:mr|mrs|ms|dr|prof|st|sr|sra|vs|fig|e\.g|i\.e)\.$/i;
const INITIAL = /(?:^|[ .])(?!I\.)\p{Lu}\.$|\.\p{L}\.$/u;
const CLAUSE_END = /[,;:，；、،-]$/;
const UNSPACED_SCRIPT = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;

const LONG_PAUSE_MS = 3000;
const SHORT_PAUSE_MS = 700;
/** A sentence beyond the soft limit ends at the next clause or pause, and always at the hard limit. */
const PUNCTUATED_LIMITS = { softMs: 20_000, hardMs: 40_000 };
const UNPUNCTUATED_LIMITS = { softMs: 4000, hardMs: 12_000 };
const MIN_SENTENCE_END_SHARE = 0.1;
const MAX_SENTENCE_LENGTH = 600;
/** Up to 200 characters, ending at a space where the text has one. */
const FRAGMENT = /\S.{0,199}(?= |$)|\S{1,200}/gu;

function isSentenceEnd(text: string, nextText: string): boolean {
  const tail = text.slice(-12);
  if (!SENTENCE_END.test(tail) || ABBREVIATION.test(tail) || INITIAL.test(tail)) return false;
  const isContinuedEllipsis = /(\.\.\.|…)$/.test(tail) && /^(\p{Ll}|\.\.\.|…)/u.test(nextText);
  return !isContinuedEllipsis;
}

function splitLine(text: string): string[] {
  return text
    .replace(SENTENCE_BOUNDARY, '$&\n')
    .split('\n')
    .flatMap((part) => part.trim().match(FRAGMENT) ?? []);
}

/** Splits a cue at line ends and possible sentence ends; each fragment's time follows its length. */
function splitCue(cue: SpokenCue, nextStartMs: number): Fragment[] {
  const parts = cue.lines.flatMap((line) =>
    splitLine(line.text).map((text, index) => ({
      text,
      speakerName: line.speakerName,
      startsTurn: line.startsTurn && index === 0,
    })),
  );
  const totalLength = parts.reduce((sum, part) => sum + part.text.length, 0);
  // Overlapping cues are cut at the next cue's start, which keeps times monotonic.
  const durationMs = Math.min(cue.endMs, nextStartMs) - cue.startMs;
  const getTimeMs = (offset: number): number =>
    cue.startMs + Math.round((durationMs * offset) / totalLength);
  let offset = 0;
  return parts.map((part) => {
    const startMs = getTimeMs(offset);
    offset += part.text.length;
    return { ...part, startMs, endMs: getTimeMs(offset) };
  });
}

function joinText(left: string, right: string): string {
  const isUnspaced = UNSPACED_SCRIPT.test(left.slice(-1)) && UNSPACED_SCRIPT.test(right.charAt(0));
  return isUnspaced ? left + right : `${left} ${right}`;
}

function isContinuation(
  sentence: TimedText,
  fragment: Fragment,
  limits: typeof PUNCTUATED_LIMITS,
): boolean {
  if (fragment.startsTurn || fragment.speakerName !== sentence.speakerName) return false;
  if (isSentenceEnd(sentence.text, fragment.text)) return false;
  if (sentence.text.length + fragment.text.length > MAX_SENTENCE_LENGTH) return false;
  const pauseMs = fragment.startMs - sentence.endMs;
  const durationMs = sentence.endMs - sentence.startMs;
  if (pauseMs >= LONG_PAUSE_MS || durationMs >= limits.hardMs) return false;
  const isClauseEnd = pauseMs >= SHORT_PAUSE_MS || CLAUSE_END.test(sentence.text);
  return durationMs < limits.softMs || !isClauseEnd;
}

/** Sentences with strictly increasing `startMs`, from which segment IDs derive. */
export function mergeSentences(cues: SpokenCue[]): TimedText[] {
  const fragments = cues.flatMap((cue, index) =>
    splitCue(cue, cues[index + 1]?.startMs ?? Infinity),
  );
  const sentenceEndCount = fragments.filter(({ text }) => SENTENCE_END.test(text)).length;
  const isPunctuated = sentenceEndCount >= MIN_SENTENCE_END_SHARE * fragments.length;
  const limits = isPunctuated ? PUNCTUATED_LIMITS : UNPUNCTUATED_LIMITS;

  const sentences: TimedText[] = [];
  for (const fragment of fragments) {
    const { text, speakerName } = fragment;
    const current = sentences.at(-1);
    if (current && isContinuation(current, fragment, limits)) {
      current.text = joinText(current.text, text);
      current.endMs = Math.max(current.endMs, fragment.endMs);
      continue;
    }
    const startMs = Math.max(fragment.startMs, current?.endMs ?? 0);
    const endMs = Math.max(fragment.endMs, startMs + 1);
    sentences.push({ startMs, endMs, text, ...(speakerName && { speakerName }) });
  }
  return sentences.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
}

import type { TimedText } from '@cuebook/core/transcript';
import { getOverlapMs } from '../speech/samples';
import type { SpeakerTurn } from './diarize';

/** Sentence times are approximate, so a shorter overlap with another speaker splits nothing. */
const MIN_PART_MS = 1500;
/** A boundary after punctuation is preferred to one that is up to this much closer in time. */
const PUNCTUATION_BONUS_MS = 800;

const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

export interface AttributedText extends TimedText {
  cluster: number;
}

/** The turns that last long enough within `sentence`, or else the one that overlaps it most. */
function selectTurns(sentence: TimedText, turns: SpeakerTurn[]): SpeakerTurn[] {
  const overlaps = turns.map((turn) => getOverlapMs(turn, sentence));
  const longTurns = turns.filter((_, index) => (overlaps[index] ?? 0) >= MIN_PART_MS);
  if (longTurns.length > 0) {
    return longTurns.filter((turn, index) => turn.cluster !== longTurns[index - 1]?.cluster);
  }
  const longestIndex = overlaps.indexOf(Math.max(...overlaps));
  return turns.slice(longestIndex, longestIndex + 1);
}

/** The offset of the word that starts nearest to `timeMs` at an even speaking rate, or null. */
function findWordOffset({ text, startMs, endMs }: TimedText, timeMs: number): number | null {
  let best: { offset: number; distanceMs: number } | null = null;
  for (const { index: offset, isWordLike } of wordSegmenter.segment(text)) {
    const precedingText = text.slice(0, offset);
    const isInsideCompound = /[-'’]$/.test(precedingText);
    if (!isWordLike || isInsideCompound || !/[\p{L}\p{N}]/u.test(precedingText)) continue;
    const wordStartMs = startMs + ((endMs - startMs) * offset) / text.length;
    const bonusMs = /\p{P}\s*$/u.test(precedingText) ? PUNCTUATION_BONUS_MS : 0;
    const distanceMs = Math.abs(wordStartMs - timeMs) - bonusMs;
    if (!best || distanceMs < best.distanceMs) best = { offset, distanceMs };
  }
  return best?.offset ?? null;
}

/** Splits `sentence` where the speaker changes. `turns` are those that overlap it, in order. */
export function splitSentence(sentence: TimedText, turns: SpeakerTurn[]): AttributedText[] {
  const [firstTurn, ...laterTurns] = selectTurns(sentence, turns);
  const parts: AttributedText[] = [];
  let remainder = { ...sentence, cluster: firstTurn?.cluster ?? 0 };
  for (const { startMs, cluster } of laterTurns) {
    const offset = findWordOffset(remainder, startMs);
    if (offset === null) break;
    parts.push({ ...remainder, endMs: startMs, text: remainder.text.slice(0, offset).trimEnd() });
    remainder = { ...remainder, startMs, cluster, text: remainder.text.slice(offset) };
  }
  return [...parts, remainder];
}

import { tokenizeText } from '@cuebook/core/search/tokenizer';
import type { TimedText } from '@cuebook/core/transcript';

// People do repeat themselves ("no, no, no, no"), so a loop needs both many repeats and length.
const MIN_REPEAT_COUNT = 4;
const MIN_LOOP_WORD_COUNT = 16;
const MAX_PHRASE_WORD_COUNT = 40;

/** The indices of the words that continue a loop, that is, all but the phrase's first occurrence. */
function findLoopedIndices(words: string[]): Set<number> {
  const loopedIndices = new Set<number>();
  for (let period = 1; period <= MAX_PHRASE_WORD_COUNT; period += 1) {
    const minRunLength = Math.max(MIN_REPEAT_COUNT * period, MIN_LOOP_WORD_COUNT) - period;
    let runStart = period;
    for (let index = period; index <= words.length; index += 1) {
      if (index < words.length && words[index] === words[index - period]) continue;
      if (index - runStart >= minRunLength) {
        for (let looped = runStart; looped < index; looped += 1) loopedIndices.add(looped);
      }
      runStart = index + 1;
    }
  }
  return loopedIndices;
}

/** True when one phrase repeats back to back, within a segment or across segments. */
export function hasLoop(segments: TimedText[]): boolean {
  const words = segments.flatMap(({ text }) => tokenizeText(text).map(({ word }) => word));
  return findLoopedIndices(words).size > 0;
}

/** Keeps the first occurrence of each looping phrase, and all text around the loop. */
export function removeLoops(segments: TimedText[]): TimedText[] {
  const tokenized = segments.map((segment) => ({ segment, tokens: tokenizeText(segment.text) }));
  const words = tokenized.flatMap(({ tokens }) => tokens.map(({ word }) => word));
  const loopedIndices = findLoopedIndices(words);
  let wordOffset = 0;
  return tokenized.flatMap(({ segment, tokens }) => {
    const text = tokens
      .map((token, index) =>
        loopedIndices.has(wordOffset + index)
          ? ''
          : segment.text.slice(index === 0 ? 0 : token.start, tokens[index + 1]?.start),
      )
      .join('')
      .trim();
    wordOffset += tokens.length;
    return text ? [{ ...segment, text }] : [];
  });
}

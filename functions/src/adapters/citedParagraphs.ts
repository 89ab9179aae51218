import { extractTerms } from '@cuebook/core/search/tokenizer';
import type { Passage } from '../analysis/retrieval/passage';
import type { AnswerParagraph } from '../ports/answerGenerator';
import { NO_ANSWER } from './prompts/answerPrompts';

const MAX_CITATIONS_PER_PARAGRAPH = 3;
/** `[2]` and `[1, 3]`, also in full-width brackets, but not the subscript in `items[2]`. */
const MARKER_PATTERN = /\s*(?<![A-Za-z_])[[【]\s*(\d+(?:\s*[,，、]\s*\d+)*)\s*[\]】]/g;
const UNFINISHED_MARKER_PATTERN = /\s*[[【][\d\s,]*$/;
const LIST_PREFIX_PATTERN = /^\s*(?:[-*•#]+|\d+[.)])\s+/;

/** The sentence of `passage` that shares the most terms with `text`. */
function findSupport(text: string, passage: Passage): { startMs: number; sharedTermCount: number } {
  const terms = new Set(extractTerms(text, passage.language));
  let support = { startMs: passage.sentences[0]?.startMs ?? 0, sharedTermCount: 0 };
  for (const sentence of passage.sentences) {
    const sentenceTerms = new Set(extractTerms(sentence.text, passage.language));
    const sharedTermCount = [...sentenceTerms].filter((term) => terms.has(term)).length;
    if (sharedTermCount > support.sharedTermCount)
      support = { startMs: sentence.startMs, sharedTermCount };
  }
  return support;
}

/**
 * Parses a model's answer, whole or in part. `[n]` cites `passages[n - 1]`. A citation counts only
 * when that passage exists and, if `needsSharedTerm` says so, has a content word of the paragraph.
 * A paragraph without such a citation is dropped, so unsupported text never reaches the user.
 */
export function parseCitedParagraphs(
  output: string,
  passages: Passage[],
  needsSharedTerm: (passage: Passage) => boolean,
): AnswerParagraph[] {
  // Models also put the markers on a line of their own, before the text that they support.
  const lines = output.replace(/^((?:\s*\[[\d, ]+\])+)[ \t]*\n(?=\S)/gm, '$1 ').split('\n');
  return lines.flatMap((line) => {
    const text = line
      .replace(MARKER_PATTERN, '')
      .replace(UNFINISHED_MARKER_PATTERN, '')
      .replace(LIST_PREFIX_PATTERN, '')
      .trim();
    const numbers = Array.from(line.matchAll(MARKER_PATTERN)).flatMap(
      ([, list = '']) => list.match(/\d+/g)?.map(Number) ?? [],
    );
    const citations = [...new Set(numbers)].flatMap((number) => {
      const passage = passages[number - 1];
      if (!passage) return [];
      const { startMs, sharedTermCount } = findSupport(text, passage);
      return sharedTermCount > 0 || !needsSharedTerm(passage) ? [{ passage, startMs }] : [];
    });
    if (text === '' || text.includes(NO_ANSWER) || citations.length === 0) return [];
    return [{ text, citations: citations.slice(0, MAX_CITATIONS_PER_PARAGRAPH) }];
  });
}

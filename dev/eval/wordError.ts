import { distance } from 'fastest-levenshtein';

export interface WordErrorScore {
  errorCount: number;
  wordCount: number;
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}']+/gu) ?? [];
}

/** Substitutions, insertions and deletions, ignoring case and punctuation. */
export function scoreWords(reference: string, hypothesis: string): WordErrorScore {
  const referenceWords = splitWords(reference);
  const hypothesisWords = splitWords(hypothesis);
  // One character per distinct word turns the word distance into a string distance.
  const vocabulary = [...new Set([...referenceWords, ...hypothesisWords])];
  const encodeWords = (words: string[]): string =>
    words.map((word) => String.fromCharCode(vocabulary.indexOf(word))).join('');
  return {
    errorCount: distance(encodeWords(referenceWords), encodeWords(hypothesisWords)),
    wordCount: referenceWords.length,
  };
}

export function computeWordErrorRate(scores: WordErrorScore[]): number {
  const errorCount = scores.reduce((sum, score) => sum + score.errorCount, 0);
  return errorCount / scores.reduce((sum, score) => sum + score.wordCount, 0);
}

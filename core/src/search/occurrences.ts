import type { ClauseMatcher } from './query';

/** A word of one source that matches the query. */
export interface SourceWord {
  /** The strength of its match with each query word, by offset in the query. */
  strengths: number[];
  /** An estimate of the number of positions that requires no decoding. */
  estimatedCount: number;
  /** Ascending and not empty. Decoded on demand, since a phrase needs few of them. */
  getPositions(): number[];
}

/** One source with the required clauses of the query, prepared for its languages. */
export interface Candidate {
  sourceId: string;
  clauses: ClauseMatcher[];
  words: SourceWord[];
}

/** The ascending positions at which one form of a clause starts. */
export interface Variant {
  positions: number[];
  strength: number;
}

/** Returns `SourceWord.strengths` for a folded word, or null when it matches no query word. */
export type QueryMatcher = (word: string) => number[] | null;

/** Compares each distinct word with the query once, however many sources have it. */
export function createQueryMatcher(clauses: ClauseMatcher[]): QueryMatcher {
  const strengthsByWord = new Map<string, number[] | null>();
  const wordCount = Math.max(
    0,
    ...clauses.map(({ wordOffset, words }) => wordOffset + words.length),
  );

  function computeStrengths(word: string): number[] | null {
    const strengths = new Array<number>(wordCount).fill(0);
    for (const { wordMatchers, wordOffset } of clauses) {
      wordMatchers.forEach((matchWord, offset) => {
        strengths[wordOffset + offset] = matchWord(word);
      });
    }
    return strengths.some((strength) => strength > 0) ? strengths : null;
  }

  return (word) => {
    let strengths = strengthsByWord.get(word);
    if (strengths === undefined) {
      strengths = computeStrengths(word);
      strengthsByWord.set(word, strengths);
    }
    return strengths;
  };
}

function findWordVariants(words: SourceWord[], queryOffset: number): Variant[] {
  const variants: Variant[] = [];
  for (const { strengths, getPositions } of words) {
    const strength = strengths[queryOffset] ?? 0;
    if (strength > 0) variants.push({ positions: getPositions(), strength });
  }
  return variants;
}

/** The element of the ascending, non-empty `positions` that is nearest to `target`. */
export function findNearestPosition(positions: number[], target: number): number {
  let low = 0;
  let high = positions.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((positions[middle] ?? Infinity) < target) low = middle + 1;
    else high = middle;
  }
  const next = low < positions.length ? (positions[low] ?? Infinity) : Infinity;
  const previous = low > 0 ? (positions[low - 1] ?? -Infinity) : -Infinity;
  return next - target <= target - previous ? next : previous;
}

function hasPosition({ positions }: Variant, position: number): boolean {
  return findNearestPosition(positions, position) === position;
}

interface PhraseWord {
  offset: number;
  queryOffset: number;
  estimatedCount: number;
}

/** In phrase order, without the words that only keep a position. */
function getPhraseWords(words: SourceWord[], clause: ClauseMatcher): PhraseWord[] {
  return clause.words
    .map((_, offset) => {
      const queryOffset = clause.wordOffset + offset;
      const estimatedCount = words.reduce(
        (sum, word) => (word.strengths[queryOffset] ? sum + word.estimatedCount : sum),
        0,
      );
      return { offset, queryOffset, estimatedCount };
    })
    .filter(({ offset }) => clause.words[offset]?.match !== 'any');
}

/** Intersects from the rarest word on, so most sources are rejected before a frequent word is decoded. */
function findPhraseStarts(words: SourceWord[], phraseWords: PhraseWord[]): number[] {
  const [rarestWord, ...otherWords] = [...phraseWords].sort(
    (first, second) => first.estimatedCount - second.estimatedCount,
  );
  if (!rarestWord) return [];
  let starts: number[] = [];
  for (const { positions } of findWordVariants(words, rarestWord.queryOffset)) {
    for (const position of positions) {
      if (position >= rarestWord.offset) starts.push(position - rarestWord.offset);
    }
  }
  for (const { offset, queryOffset } of otherWords) {
    if (starts.length === 0) break;
    const variants = findWordVariants(words, queryOffset);
    starts = starts.filter((start) =>
      variants.some((variant) => hasPosition(variant, start + offset)),
    );
  }
  return starts.sort((first, second) => first - second);
}

/** One variant for each form of the phrase's first word. */
function findPhraseVariants(words: SourceWord[], clause: ClauseMatcher): Variant[] {
  const phraseWords = getPhraseWords(words, clause);
  const [firstWord] = phraseWords;
  const starts = findPhraseStarts(words, phraseWords);
  if (!firstWord || starts.length === 0) return [];
  return findWordVariants(words, firstWord.queryOffset)
    .map((variant) => ({
      positions: starts.filter((start) => hasPosition(variant, start + firstWord.offset)),
      strength: variant.strength,
    }))
    .filter(({ positions }) => positions.length > 0);
}

/** The variants of each clause in the candidate; none for a clause that it lacks. */
export function findVariants({ clauses, words }: Candidate): Variant[][] {
  return clauses.map((clause) =>
    clause.words.length === 1
      ? findWordVariants(words, clause.wordOffset)
      : findPhraseVariants(words, clause),
  );
}

/** Decodes positions only when `clause` is a phrase. */
export function hasClause({ words }: Candidate, clause: ClauseMatcher): boolean {
  return clause.words.length === 1
    ? words.some(({ strengths }) => strengths[clause.wordOffset])
    : findPhraseVariants(words, clause).length > 0;
}

/** The number of sources that have each clause. `sources` holds results of `findVariants`. */
export function countSourcesByClause(sources: Variant[][][]): number[] {
  return (sources[0] ?? []).map(
    (_, index) => sources.filter((variantsByClause) => variantsByClause[index]?.length).length,
  );
}

/** The inverse document frequency of BM25. */
export function computeInverseFrequency(matchCount: number, totalCount: number): number {
  return Math.log(1 + (Math.max(0, totalCount - matchCount) + 0.5) / (matchCount + 0.5));
}

import type { WordPositions } from './positions';
import type { ClauseMatcher, WordMatcher } from './query';

/** One source with the required clauses of the query, prepared for its languages. */
export interface Candidate {
  sourceId: string;
  clauses: ClauseMatcher[];
  wordPositions: WordPositions;
}

/** The ascending positions at which one form of a clause starts. */
export interface Variant {
  positions: number[];
  strength: number;
}

function findWordVariants(wordPositions: WordPositions, matchWord: WordMatcher): Variant[] {
  const variants: Variant[] = [];
  wordPositions.forEach((positions, word) => {
    const strength = matchWord(word);
    if (strength > 0) variants.push({ positions, strength });
  });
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

function findClauseVariants(wordPositions: WordPositions, clause: ClauseMatcher): Variant[] {
  const [anchor, ...otherWords] = clause.wordMatchers.flatMap((matchWord, offset) =>
    clause.words[offset]?.match === 'any'
      ? []
      : { offset, variants: findWordVariants(wordPositions, matchWord) },
  );
  if (!anchor || clause.words.length === 1) return anchor?.variants ?? [];
  const isPhraseStart = (start: number): boolean =>
    otherWords.every(({ offset, variants }) =>
      variants.some(
        ({ positions }) => findNearestPosition(positions, start + offset) === start + offset,
      ),
    );
  return anchor.variants
    .map(({ positions, strength }) => ({
      positions: positions
        .map((position) => position - anchor.offset)
        .filter((start) => start >= 0 && isPhraseStart(start)),
      strength,
    }))
    .filter(({ positions }) => positions.length > 0);
}

/** The variants of each clause in the candidate; none for a clause that it lacks. */
export function findVariants({ clauses, wordPositions }: Candidate): Variant[][] {
  return clauses.map((clause) => findClauseVariants(wordPositions, clause));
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

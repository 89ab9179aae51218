import {
  computeInverseFrequency,
  countSourcesByClause,
  findVariants,
  type Candidate,
  type Variant,
} from '@cuebook/core/search/occurrences';
import { sumValues } from '../sumValues';
import type { Question } from './question';
import { saturateCount } from './sourceAnalysis';
import { MAX_PASSAGE_WORD_COUNT } from './tracks';

const SOURCE_COVERAGE_WEIGHT = 0.8;

/** The weight of the terms that share the best passage-sized range, plus that of recurring terms. */
function scoreSource(variantsByClause: Variant[][], weights: number[]): number {
  const occurrences = variantsByClause
    .flatMap((variants, clauseIndex) =>
      variants.flatMap(({ positions }) => positions.map((position) => ({ position, clauseIndex }))),
    )
    .sort((first, second) => first.position - second.position);
  const lastPositions = weights.map(() => -Infinity);
  const counts = weights.map(() => 0);
  let bestRangeWeight = 0;
  for (const { position, clauseIndex } of occurrences) {
    lastPositions[clauseIndex] = position;
    counts[clauseIndex] = (counts[clauseIndex] ?? 0) + 1;
    const rangeWeight = lastPositions.reduce(
      (sum, last, index) =>
        position - last < MAX_PASSAGE_WORD_COUNT ? sum + (weights[index] ?? 0) : sum,
      0,
    );
    bestRangeWeight = Math.max(bestRangeWeight, rangeWeight);
  }
  const sourceWeight = sumValues(
    counts.map((count, index) => (weights[index] ?? 0) * saturateCount(count, 3)),
  );
  return bestRangeWeight + SOURCE_COVERAGE_WEIGHT * sourceWeight;
}

/** The IDs of the candidates, best first. Each candidate has one clause per term of `question`. */
export function rankCandidates(
  question: Question,
  candidates: Candidate[],
  sourceCount: number,
): string[] {
  const variantsBySource = candidates.map(findVariants);
  const sourceCounts = countSourcesByClause(variantsBySource);
  // The constant keeps the weight of a term that every source has, since passages still differ in it.
  const weights = question.terms.map(
    ({ weight }, index) =>
      weight * (0.5 + computeInverseFrequency(sourceCounts[index] ?? 0, sourceCount)),
  );
  return candidates
    .map(({ sourceId }, index) => ({
      sourceId,
      score: scoreSource(variantsBySource[index] ?? [], weights),
    }))
    .sort((first, second) => second.score - first.score)
    .map(({ sourceId }) => sourceId);
}

import { ENTRY_KINDS, type EntryKind } from './document';
import {
  computeInverseFrequency,
  findNearestPosition,
  findVariants,
  hasClause,
  type Candidate,
  type Variant,
} from './occurrences';
import { getPositionKind } from './positions';

/** A run of word positions, both ends inclusive, that holds clauses of the query. */
export interface Match {
  start: number;
  end: number;
  score: number;
}

export interface RankedSource {
  sourceId: string;
  score: number;
  /** In position order, without overlaps. */
  matches: Match[];
}

/** A word further than about two spoken sentences from the others is not part of a match. */
const MAX_WORD_DISTANCE = 30;
const ADJACENCY_BONUS = 0.8;
const COMPACTNESS_BONUS = 0.4;
const MATCH_COUNT_BONUS = 0.08;
/** The share of its weight that a clause adds when only the source's title has it. */
const TITLE_CONTEXT_STRENGTH = 0.7;
/** The weighted share of the query that a match can lack when no match has all of it. */
const MAX_MISSING_WEIGHT = 0.55;
const KIND_WEIGHTS: Record<EntryKind, number> = {
  title: 1.3,
  speaker: 1.2,
  bookmark: 1.1,
  slide: 1.05,
  summary: 1.02,
  transcript: 1,
  translation: 0.95,
};

/** One clause of the query in one source. */
interface LocatedClause {
  variants: Variant[];
  /** The weights of a query add up to 1. */
  weight: number;
  wordOffset: number;
  wordCount: number;
  /** The title supplies it, so `photosynthesis pigments` finds the pigments in that lecture. */
  isFromTitle: boolean;
}

function locateClauses(
  { clauses }: Candidate,
  variantsByClause: Variant[][],
  weights: number[],
): LocatedClause[] {
  // The title has the highest positions.
  const isInTitle = variantsByClause.map((variants) =>
    variants.some(({ positions }) => getPositionKind(positions.at(-1) ?? 0) === 'title'),
  );
  // A title that has the whole query would otherwise make a match of every single word.
  const isTitleContext = isInTitle.includes(false);
  return clauses.map(({ wordOffset, words }, index) => ({
    variants: variantsByClause[index] ?? [],
    weight: weights[index] ?? 0,
    wordOffset,
    wordCount: words.length,
    isFromTitle: isTitleContext && isInTitle[index] === true,
  }));
}

/** Takes for each clause the occurrence nearest to where the query, starting at `queryStart`, has it. */
function findMatchAt(
  clauses: LocatedClause[],
  queryStart: number,
  maxMissingWeight: number,
): Match | null {
  let start = Infinity;
  let end = 0;
  let coverage = 0;
  let missingWeight = 0;
  let alignedCount = 0;
  let foundCount = 0;
  for (const { variants, weight, wordOffset, wordCount, isFromTitle } of clauses) {
    const expectedPosition = queryStart + wordOffset;
    let position = Infinity;
    let strength = 0;
    for (const variant of variants) {
      const nearest = findNearestPosition(variant.positions, expectedPosition);
      if (Math.abs(nearest - expectedPosition) >= Math.abs(position - expectedPosition)) continue;
      position = nearest;
      strength = variant.strength;
    }
    if (Math.abs(position - expectedPosition) <= MAX_WORD_DISTANCE) {
      start = Math.min(start, position);
      end = Math.max(end, position + wordCount - 1);
      coverage += weight * strength;
      alignedCount += Number(position === expectedPosition);
      foundCount += 1;
    } else if (isFromTitle) {
      coverage += weight * TITLE_CONTEXT_STRENGTH;
    } else {
      missingWeight += weight;
      if (missingWeight > maxMissingWeight) return null;
    }
  }
  const adjacency = (alignedCount - 1) / Math.max(1, clauses.length - 1);
  const compactness = foundCount > 1 ? Math.max(0, 1 - (end - start) / (2 * MAX_WORD_DISTANCE)) : 0;
  const proximity = 1 + ADJACENCY_BONUS * adjacency + COMPACTNESS_BONUS * compactness;
  return { start, end, score: coverage * proximity * KIND_WEIGHTS[getPositionKind(start)] };
}

function removeOverlaps(matches: Match[]): Match[] {
  const keptMatches: Match[] = [];
  for (const match of matches.sort((first, second) => first.start - second.start)) {
    const previous = keptMatches.at(-1);
    if (!previous || match.start > previous.end) keptMatches.push(match);
    else if (match.score > previous.score) keptMatches[keptMatches.length - 1] = match;
  }
  return keptMatches;
}

/** Every match has one of these clauses: the rarest ones, until more weight than can be missing. */
function selectAnchors(clauses: LocatedClause[], maxMissingWeight: number): LocatedClause[] {
  let anchorWeight = 0;
  return clauses
    .filter(({ isFromTitle }) => !isFromTitle)
    .sort((first, second) => second.weight - first.weight)
    .filter(({ weight }) => (anchorWeight += weight) - weight <= maxMissingWeight);
}

function findMatches(
  clauses: LocatedClause[],
  kind: EntryKind | null,
  maxMissingWeight: number,
): Match[] {
  const matches: Match[] = [];
  for (const { variants, wordOffset } of selectAnchors(clauses, maxMissingWeight)) {
    for (const { positions } of variants) {
      for (const position of positions) {
        if (kind && getPositionKind(position) !== kind) continue;
        const match = findMatchAt(clauses, position - wordOffset, maxMissingWeight);
        if (match) matches.push(match);
      }
    }
  }
  return removeOverlaps(matches);
}

/** A word that no source has, such as a typing error, weighs as much as the rarest known word can. */
function weighClauses(candidates: Candidate[], sourceCount: number): number[] {
  const clauses = candidates[0]?.clauses ?? [];
  if (clauses.length === 1) return [1];
  const frequencies = clauses.map((clause) => {
    const count = candidates.filter((candidate) => hasClause(candidate, clause)).length;
    return 1 + computeInverseFrequency(Math.max(1, count), sourceCount);
  });
  const frequencySum = frequencies.reduce((sum, frequency) => sum + frequency, 0);
  return frequencies.map((frequency) => frequency / frequencySum);
}

function computeSourceScore(bestMatchScore: number, matchCount: number): number {
  return bestMatchScore * (1 + MATCH_COUNT_BONUS * Math.log(matchCount));
}

/** For each kind, the highest weight of it and of the kinds at lower positions. */
const MAX_KIND_WEIGHTS = new Map(
  ENTRY_KINDS.map((kind, index) => [
    kind,
    Math.max(...ENTRY_KINDS.slice(0, index + 1).map((lowerKind) => KIND_WEIGHTS[lowerKind])),
  ]),
);

/**
 * An upper bound of a source's score that visits only the last position of each variant.
 * Every factor must be at least its counterpart in `findMatchAt`, or results are lost.
 */
function computeMaxScore(variantsByClause: Variant[][], weights: number[]): number {
  let coverage = 0;
  let positionCount = 0;
  let lastPosition = 0;
  variantsByClause.forEach((variants, index) => {
    let maxStrength = 0;
    for (const { positions, strength } of variants) {
      maxStrength = Math.max(maxStrength, strength, TITLE_CONTEXT_STRENGTH);
      positionCount += positions.length;
      lastPosition = Math.max(lastPosition, positions.at(-1) ?? 0);
    }
    coverage += (weights[index] ?? 0) * maxStrength;
  });
  if (positionCount === 0) return 0;
  const proximity = variantsByClause.length > 1 ? 1 + ADJACENCY_BONUS + COMPACTNESS_BONUS : 1;
  const kindWeight = MAX_KIND_WEIGHTS.get(getPositionKind(lastPosition)) ?? Infinity;
  return computeSourceScore(coverage * proximity * kindWeight, positionCount);
}

/** The ID breaks ties so that consecutive pages of one search agree. */
function isRankedBefore(first: RankedSource, second: RankedSource): boolean {
  return first.score === second.score
    ? first.sourceId < second.sourceId
    : first.score > second.score;
}

/**
 * The best `limit` sources by their best match, then by their number of matches, so a source that
 * repeats common words does not outrank one that has the query. Partial matches are sought only
 * when none is complete. `kind` restricts the matches to one kind of entry.
 */
export function rankSources(
  candidates: Candidate[],
  sourceCount: number,
  kind: EntryKind | null,
  limit: number,
): { sources: RankedSource[]; isPartial: boolean } {
  const weights = weighClauses(candidates, sourceCount);

  function findSources(maxMissingWeight: number): RankedSource[] {
    const sources: RankedSource[] = [];
    for (const candidate of candidates) {
      // Decoded one source at a time, since retaining all positions costs more in garbage collection.
      const variantsByClause = findVariants(candidate);
      const minScore = sources[limit - 1]?.score ?? 0;
      if (computeMaxScore(variantsByClause, weights) < minScore) continue;
      const clauses = locateClauses(candidate, variantsByClause, weights);
      const matches = findMatches(clauses, kind, maxMissingWeight);
      if (matches.length === 0) continue;
      const bestScore = matches.reduce((best, { score }) => Math.max(best, score), 0);
      const score = computeSourceScore(bestScore, matches.length);
      const source = { sourceId: candidate.sourceId, score, matches };
      const nextIndex = sources.findIndex((other) => isRankedBefore(source, other));
      sources.splice(nextIndex === -1 ? sources.length : nextIndex, 0, source);
      if (sources.length > limit) sources.pop();
    }
    return sources;
  }

  const completeSources = findSources(0);
  // A query of one clause has no partial matches.
  if (completeSources.length > 0 || weights.length === 1)
    return { sources: completeSources, isPartial: false };
  const partialSources = findSources(MAX_MISSING_WEIGHT);
  return { sources: partialSources, isPartial: partialSources.length > 0 };
}

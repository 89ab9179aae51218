import type { EntryKind } from './document';
import {
  computeInverseFrequency,
  countSourcesByClause,
  findNearestPosition,
  findVariants,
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
  /** In position order, without overlaps. Found again on demand, since few sources are shown. */
  getMatches(): Match[];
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
function weighClauses(sources: Variant[][][], sourceCount: number): number[] {
  const frequencies = countSourcesByClause(sources).map(
    (count) => 1 + computeInverseFrequency(Math.max(1, count), sourceCount),
  );
  const frequencySum = frequencies.reduce((sum, frequency) => sum + frequency, 0);
  return frequencies.map((frequency) => frequency / frequencySum);
}

/**
 * Ranks by the best match, then by the number of matches, so a source that repeats common words
 * does not outrank one that has the query. Partial matches are sought only when none is complete.
 * `kind` restricts the matches to one kind of entry.
 */
export function rankSources(
  candidates: Candidate[],
  sourceCount: number,
  kind: EntryKind | null,
): { sources: RankedSource[]; isPartial: boolean } {
  const variantsBySource = candidates.map(findVariants);
  const weights = weighClauses(variantsBySource, sourceCount);

  function findSources(maxMissingWeight: number): RankedSource[] {
    const sources: RankedSource[] = [];
    candidates.forEach((candidate, index) => {
      const getMatches = (): Match[] =>
        findMatches(
          locateClauses(candidate, variantsBySource[index] ?? [], weights),
          kind,
          maxMissingWeight,
        );
      const matches = getMatches();
      if (matches.length === 0) return;
      const bestScore = matches.reduce((best, { score }) => Math.max(best, score), 0);
      const score = bestScore * (1 + MATCH_COUNT_BONUS * Math.log(matches.length));
      sources.push({ sourceId: candidate.sourceId, score, getMatches });
    });
    // The ID breaks ties so that consecutive pages of one search agree.
    return sources.sort(
      (first, second) => second.score - first.score || (first.sourceId < second.sourceId ? -1 : 1),
    );
  }

  const completeSources = findSources(0);
  if (completeSources.length > 0) return { sources: completeSources, isPartial: false };
  const partialSources = findSources(MAX_MISSING_WEIGHT);
  return { sources: partialSources, isPartial: partialSources.length > 0 };
}

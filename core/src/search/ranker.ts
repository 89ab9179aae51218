import type { EntryKind } from './document';
import { getPositionKind, type WordPositions } from './positions';
import type { ClauseMatcher } from './query';

/** One source with the required clauses of the query, prepared for its languages. */
export interface Candidate {
  sourceId: string;
  clauses: ClauseMatcher[];
  wordPositions: WordPositions;
}

/** A run of word positions, both ends inclusive, that holds clauses of the query. */
export interface Match {
  start: number;
  end: number;
  score: number;
  hasAllClauses: boolean;
}

export interface RankedSource {
  sourceId: string;
  score: number;
  /** Best first, without overlaps. */
  matches: Match[];
}

export interface Occurrence {
  position: number;
  strength: number;
  clauseIndex: number;
}

/** Words further apart than about three spoken sentences do not make one match. */
const MAX_MATCH_SPAN = 45;
const ADJACENCY_BONUS = 0.8;
const COMPACTNESS_BONUS = 0.4;
const MATCH_COUNT_BONUS = 0.08;
/** The share of its weight that a clause adds when only the source's title has it. */
const TITLE_CONTEXT_WEIGHT = 0.7;
/** The weighted share of the query that a match needs when no match has all of it. */
const MIN_PARTIAL_COVERAGE = 0.45;
const KIND_WEIGHTS: Record<EntryKind, number> = {
  title: 1.3,
  speaker: 1.2,
  bookmark: 1.1,
  slide: 1.05,
  summary: 1.02,
  transcript: 1,
  translation: 0.95,
};

function findClauseOccurrences(
  wordPositions: WordPositions,
  clause: ClauseMatcher,
  clauseIndex: number,
): Occurrence[] {
  const [firstWordOccurrences = [], ...laterWordOccurrences] = clause.wordMatchers.map(
    (matchWord) => {
      const occurrences: Occurrence[] = [];
      for (const [word, positions] of wordPositions) {
        const strength = matchWord(word);
        if (strength === 0) continue;
        for (const position of positions) occurrences.push({ position, strength, clauseIndex });
      }
      return occurrences;
    },
  );
  return laterWordOccurrences.reduce((phraseStarts, occurrences, index) => {
    const positions = new Set(occurrences.map(({ position }) => position));
    return phraseStarts.filter(({ position }) => positions.has(position + index + 1));
  }, firstWordOccurrences);
}

/** Where each clause starts in the candidate, in position order. */
export function findOccurrences({ clauses, wordPositions }: Candidate): Occurrence[] {
  return clauses
    .flatMap((clause, index) => findClauseOccurrences(wordPositions, clause, index))
    .sort((first, second) => first.position - second.position);
}

/** The inverse document frequency of BM25. */
export function computeInverseFrequency(matchCount: number, totalCount: number): number {
  return Math.log(1 + (Math.max(0, totalCount - matchCount) + 0.5) / (matchCount + 0.5));
}

/** The number of sources that contain each clause. */
export function countSourcesByClause(
  occurrencesBySource: Occurrence[][],
  clauseCount: number,
): number[] {
  const counts = new Array<number>(clauseCount).fill(0);
  for (const occurrences of occurrencesBySource) {
    for (const index of new Set(occurrences.map(({ clauseIndex }) => clauseIndex))) {
      counts[index] = (counts[index] ?? 0) + 1;
    }
  }
  return counts;
}

/** The first occurrence of each clause within `MAX_MATCH_SPAN` from `occurrences[startIndex]`. */
function collectWindow(
  occurrences: Occurrence[],
  startIndex: number,
  clauseCount: number,
): Occurrence[] {
  const window: Occurrence[] = [];
  const maxPosition = (occurrences[startIndex]?.position ?? 0) + MAX_MATCH_SPAN;
  for (let index = startIndex; window.length < clauseCount; index += 1) {
    const occurrence = occurrences[index];
    if (!occurrence || occurrence.position > maxPosition) break;
    if (window.every(({ clauseIndex }) => clauseIndex !== occurrence.clauseIndex))
      window.push(occurrence);
  }
  return window;
}

interface ScoringContext {
  clauses: ClauseMatcher[];
  /** By clause; they add up to 1. */
  weights: number[];
  /** The clauses that the title supplies, so `photosynthesis pigments` finds pigments in that lecture. */
  titleClauseIndexes: number[];
}

/** Null when the window holds too little of the query. */
function scoreWindow(
  window: Occurrence[],
  { clauses, weights, titleClauseIndexes }: ScoringContext,
): Match | null {
  const contextIndexes = titleClauseIndexes.filter((index) =>
    window.every(({ clauseIndex }) => clauseIndex !== index),
  );
  const hasAllClauses = window.length + contextIndexes.length === clauses.length;
  const coverage =
    window.reduce(
      (sum, { clauseIndex, strength }) => sum + (weights[clauseIndex] ?? 0) * strength,
      0,
    ) +
    contextIndexes.reduce((sum, index) => sum + (weights[index] ?? 0) * TITLE_CONTEXT_WEIGHT, 0);
  const first = window[0];
  const last = window.at(-1);
  if (!first || !last || (!hasAllClauses && coverage < MIN_PARTIAL_COVERAGE)) return null;

  // Clauses that stand as they do in the query imply the same position for its first word.
  const queryStarts = new Set(
    window.map(({ position, clauseIndex }) => position - (clauses[clauseIndex]?.wordOffset ?? 0)),
  );
  const adjacency = (window.length - queryStarts.size) / Math.max(1, clauses.length - 1);
  const compactness = window.length > 1 ? 1 - (last.position - first.position) / MAX_MATCH_SPAN : 0;
  const proximity = 1 + ADJACENCY_BONUS * adjacency + COMPACTNESS_BONUS * compactness;
  return {
    start: first.position,
    end: last.position + (clauses[last.clauseIndex]?.words.length ?? 1) - 1,
    score: coverage * proximity * KIND_WEIGHTS[getPositionKind(first.position)],
    hasAllClauses,
  };
}

function findMatches(
  clauses: ClauseMatcher[],
  occurrences: Occurrence[],
  weights: number[],
  kind: EntryKind | null,
): Match[] {
  const titleClauseIndexes = [
    ...new Set(
      occurrences
        .filter(({ position }) => getPositionKind(position) === 'title')
        .map(({ clauseIndex }) => clauseIndex),
    ),
  ];
  // A title that has the whole query would otherwise make a match of every single word.
  const isTitleMatch = titleClauseIndexes.length === clauses.length;
  const context = { clauses, weights, titleClauseIndexes: isTitleMatch ? [] : titleClauseIndexes };
  const matches: Match[] = [];
  occurrences.forEach(({ position }, index) => {
    if (kind && getPositionKind(position) !== kind) return;
    const match = scoreWindow(collectWindow(occurrences, index, clauses.length), context);
    if (!match) return;
    const previous = matches.at(-1);
    if (!previous || match.start > previous.end) matches.push(match);
    else if (compareMatches(match, previous) < 0) matches[matches.length - 1] = match;
  });
  return matches.sort(compareMatches);
}

function compareMatches(first: Match, second: Match): number {
  return Number(second.hasAllClauses) - Number(first.hasAllClauses) || second.score - first.score;
}

/**
 * Ranks by the best match, then by the number of matches, so a source that repeats common words
 * does not outrank one that has the query. Partial matches are kept only when none is complete.
 * `kind` restricts the matches to one kind of entry.
 */
export function rankSources(
  candidates: Candidate[],
  sourceCount: number,
  kind: EntryKind | null,
): { sources: RankedSource[]; isPartial: boolean } {
  const occurrencesBySource = candidates.map(findOccurrences);
  // A word that no source has, such as a typing error, weighs as much as the rarest known word can.
  const frequencies = countSourcesByClause(
    occurrencesBySource,
    candidates[0]?.clauses.length ?? 0,
  ).map((count) => 1 + computeInverseFrequency(Math.max(1, count), sourceCount));
  const frequencySum = frequencies.reduce((sum, frequency) => sum + frequency, 0);
  const weights = frequencies.map((frequency) => frequency / frequencySum);

  const matchesBySource = candidates.map(({ clauses }, index) =>
    findMatches(clauses, occurrencesBySource[index] ?? [], weights, kind),
  );
  const hasCompleteMatch = matchesBySource.some((matches) => matches[0]?.hasAllClauses);
  const sources = candidates.flatMap(({ sourceId }, index) => {
    const matches = matchesBySource[index]?.filter(
      (match) => match.hasAllClauses === hasCompleteMatch,
    );
    if (!matches?.[0]) return [];
    const score = matches[0].score * (1 + MATCH_COUNT_BONUS * Math.log(matches.length));
    return [{ sourceId, score, matches }];
  });
  // The ID breaks ties so that consecutive pages of one search agree.
  sources.sort(
    (first, second) => second.score - first.score || (first.sourceId < second.sourceId ? -1 : 1),
  );
  return { sources, isPartial: !hasCompleteMatch && sources.length > 0 };
}

import type { SearchDocument } from '@cuebook/core/search/document';
import type { Passage } from './passage';
import type { Question } from './question';
import { estimateRelevance } from './relevance';
import { scoreWindows, type ScoredWindow } from './scoreWindows';
import { analyzeSource, type SourceAnalysis } from './sourceAnalysis';

/** Subtracted from the score of a window near one that is already selected. */
const REDUNDANCY_PENALTY = 0.9;
const REDUNDANCY_WORD_COUNT = 450;
/** A word at least this specific is worth reporting as missing. */
const MIN_MISSING_SPECIFICITY = 0.9;

export interface Moment {
  sourceId: string;
  startMs: number;
}

function findMissingWords(question: Question, source: SourceAnalysis): string[] {
  return question.terms.flatMap((term, index) => {
    const statistics = source.terms[index];
    const token = question.tokens[term.tokenIndex];
    const isFound =
      statistics?.occurrenceCount || statistics?.isInTitle || statistics?.isSpeakerName;
    if (!token || isFound || term.specificity < MIN_MISSING_SPECIFICITY) return [];
    return [question.text.slice(token.start, token.end)];
  });
}

/** Takes the best window, drops those that overlap it, penalizes its neighbors, and repeats. */
function selectWindows(windows: ScoredWindow[], count: number): ScoredWindow[] {
  if (count === 0 || windows.length === 0) return [];
  const best = windows.reduce((first, second) => (second.score > first.score ? second : first));
  const remainingWindows = windows.flatMap((candidate) => {
    if (candidate.track !== best.track) return [candidate];
    const { start, end } = candidate.window;
    if (start < best.window.end && end > best.window.start) return [];
    const isNearby = Math.abs(start - best.window.start) < REDUNDANCY_WORD_COUNT;
    return [isNearby ? { ...candidate, score: candidate.score - REDUNDANCY_PENALTY } : candidate];
  });
  return [best, ...selectWindows(remainingWindows, count - 1)];
}

/** The `count` best passages of `documents` that do not overlap. What is said at `excludedMoments` does not count. */
export function rankPassages(
  question: Question,
  documents: SearchDocument[],
  count: number,
  excludedMoments: Moment[] = [],
): Passage[] {
  const sources = documents.map((document) => {
    const ownMoments = excludedMoments.filter(({ sourceId }) => sourceId === document.sourceId);
    return analyzeSource(
      document,
      question,
      ownMoments.map(({ startMs }) => startMs),
    );
  });
  return selectWindows(scoreWindows(question, sources), count).map(
    ({ source, track, window, counts, termWeights }) => ({
      sourceId: source.document.sourceId,
      sourceTitle: source.document.title,
      language: source.document.languages.at(track.kind === 'translation' ? -1 : 0) ?? 'auto',
      kind: track.kind,
      sentences: window.sentences,
      namedSpeakers: source.namedSpeakers,
      missingWords: findMissingWords(question, source),
      termWeights,
      relevance: estimateRelevance(question, source, window, counts),
    }),
  );
}

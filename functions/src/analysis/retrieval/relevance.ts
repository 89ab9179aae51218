import { sumValues } from '../sumValues';
import { isSubjectTerm, type Question } from './question';
import { saturateCount, type SourceAnalysis } from './sourceAnalysis';
import type { Window } from './tracks';

/** The occurrences of one term in a window and in the ranges around it. */
export interface WindowCounts {
  passage: number;
  opening: number;
  preceding: number;
  following: number;
  chapter: number;
}

// A logistic regression on questions asked of the right and of a wrong source: QMSum meetings
// outside the evaluation set, and model-labelled questions about lectures and short recordings.
const COEFFICIENTS = {
  intercept: -5.5,
  /** The share of the question's subject that is in or near the passage. */
  localCoverage: 4.9,
  /** The share that recurs anywhere in the source. */
  sourceCoverage: 3.6,
  /** The absolute amount: half of a long question is more evidence than half of a short one. */
  evidence: 1.2,
  hasPair: 1.9,
  namesSpeaker: 2.3,
};
const BASE_TERM_WEIGHT = 0.15;
const NEARBY_CREDIT = 0.6;

/** The probability that the passage in `window` and its surroundings are about `question`. */
export function estimateRelevance(
  question: Question,
  source: SourceAnalysis,
  window: Window,
  countsByTerm: WindowCounts[],
): number {
  // One mention is chance in an hour of speech, but not in five minutes.
  const recurrenceCount = Math.min(1.5, source.blockCount / 20);
  const terms = question.terms.flatMap((term, index) => {
    const statistics = source.terms[index];
    const counts = countsByTerm[index];
    if (!isSubjectTerm(term) || !statistics || !counts || statistics.isSpeakerName) return [];
    const isNearby = statistics.isInTitle || counts.preceding + counts.following > 0;
    return {
      weight: BASE_TERM_WEIGHT + term.specificity,
      localCredit: counts.passage > 0 ? 1 : NEARBY_CREDIT * Number(isNearby),
      sourceCredit: statistics.isInTitle
        ? 1
        : saturateCount(statistics.occurrenceCount, recurrenceCount),
    };
  });
  // "What did Ava say?" has no subject but the speaker.
  if (terms.length === 0) {
    return Number(window.sentences.some(({ label = '' }) => source.namedSpeakers.includes(label)));
  }

  const weightSum = sumValues(terms.map(({ weight }) => weight));
  const localWeight = sumValues(terms.map(({ weight, localCredit }) => weight * localCredit));
  const sourceWeight = sumValues(terms.map(({ weight, sourceCredit }) => weight * sourceCredit));
  const hasPair = window.sentences.some(({ pairIndexes }) =>
    pairIndexes.some((index) => question.terms.slice(index, index + 2).every(isSubjectTerm)),
  );
  const logOdds =
    COEFFICIENTS.intercept +
    (COEFFICIENTS.localCoverage * localWeight) / weightSum +
    (COEFFICIENTS.sourceCoverage * sourceWeight) / weightSum +
    COEFFICIENTS.evidence * Math.log(1 + localWeight) +
    COEFFICIENTS.hasPair * Number(hasPair) +
    COEFFICIENTS.namesSpeaker * Number(source.namedSpeakers.length > 0);
  return 1 / (1 + Math.exp(-logOdds));
}

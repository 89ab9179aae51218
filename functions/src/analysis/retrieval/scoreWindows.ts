import { computeInverseFrequency } from '@cuebook/core/search/occurrences';
import { sumValues } from '../sumValues';
import { weighSentence } from './passage';
import type { Question } from './question';
import type { WindowCounts } from './relevance';
import { saturateCount, type SourceAnalysis } from './sourceAnalysis';
import { countWords, splitIntoWindows, type Track, type Window } from './tracks';

// The score is linear in these features. The weights were fitted on QMSum meetings outside the
// evaluation set. Speech names a subject and then discusses it in other words, so the text before
// a passage tells more about it than the text after.
const DISCUSSION_WEIGHTS = {
  passage: 6,
  /** The first half of the passage, so that what follows a mention is part of it. */
  opening: 1.5,
  preceding: 4.5,
  following: 0.6,
  chapter: 5,
  pair: 4.5,
  speakerShare: 4.2,
  source: 3,
  sourceSpeaker: 2.2,
  // These five apply to the passage's best sentence.
  sentence: 1,
  speakerSentence: 2.5,
  phrase: 1,
  subject: 0,
  definition: 4,
};
/** A fact is stated in one sentence, so its surroundings count for less. */
const FACT_WEIGHTS = {
  ...DISCUSSION_WEIGHTS,
  preceding: 2,
  chapter: 3,
  sentence: 4,
  phrase: 5,
  subject: 1.5,
};
type FeatureWeights = typeof DISCUSSION_WEIGHTS;

/** Added to slides when the question mentions them. */
const SLIDE_BONUS = 4;
/** A short source changes its subject sooner, so the nearby range is at most a share of it. */
const MAX_NEARBY_WORD_COUNT = 300;
const MAX_NEARBY_SHARE = 0.07;
const CHAPTER_RANGE_FACTOR = 3;
/** Keeps the frequencies of a very short source from making every term look common. */
const PRIOR_BLOCK_COUNT = 5;
/** A term that no source has cannot tell passages apart, so it hardly dilutes the others. */
const MISSING_TERM_WEIGHT = 0.3;

export interface ScoredWindow {
  source: SourceAnalysis;
  track: Track;
  window: Window;
  counts: WindowCounts[];
  termWeights: number[];
  score: number;
}

function weighTerms(question: Question, sources: SourceAnalysis[]): number[] {
  const blockCount = sumValues(sources.map((source) => source.blockCount)) + PRIOR_BLOCK_COUNT;
  return question.terms.map(({ weight }, index) => {
    const matchCount = sumValues(sources.map(({ terms }) => terms[index]?.blockCount ?? 0));
    return weight * computeInverseFrequency(Math.max(1, matchCount), blockCount);
  });
}

/** Dividing by this makes the term features of short and long questions comparable. */
function sumScopeWeights(scopeWeights: number[], sources: SourceAnalysis[]): number {
  const weights = scopeWeights.map((weight, index) => {
    if (sources.some(({ terms }) => terms[index]?.isSpeakerName)) return 0;
    const isFound = sources.some(({ terms }) => terms[index]?.occurrenceCount);
    return isFound ? weight : weight * MISSING_TERM_WEIGHT;
  });
  return 1 + sumValues(weights);
}

function countTerm(
  offsets: number[],
  { start, end }: Window,
  nearbyWordCount: number,
): WindowCounts {
  const countOffsetsInRange = (from: number, to: number): number =>
    offsets.reduce((count, offset) => count + Number(offset >= from && offset < to), 0);
  const chapterWordCount = CHAPTER_RANGE_FACTOR * nearbyWordCount;
  return {
    passage: countOffsetsInRange(start, end),
    opening: countOffsetsInRange(start, (start + end) / 2),
    preceding: countOffsetsInRange(start - nearbyWordCount, start),
    following: countOffsetsInRange(end, end + nearbyWordCount),
    chapter: countOffsetsInRange(start - chapterWordCount, end + chapterWordCount),
  };
}

function scoreTerm(counts: WindowCounts, weights: FeatureWeights): number {
  return (
    weights.passage * saturateCount(counts.passage, 0.4) +
    weights.opening * saturateCount(counts.opening, 0.4) +
    weights.preceding * saturateCount(counts.preceding, 1.5) +
    weights.following * saturateCount(counts.following, 1.5) +
    weights.chapter * saturateCount(counts.chapter, 4)
  );
}

function measureSpeakerShare({ sentences, start, end }: Window, speakers: string[]): number {
  const ownSentences = sentences.filter(({ label = '' }) => speakers.includes(label));
  return sumValues(ownSentences.map(({ wordCount }) => wordCount)) / (end - start);
}

function scoreWindow(
  { source, window, counts, termWeights }: Omit<ScoredWindow, 'score'>,
  weights: FeatureWeights,
): number {
  const sentenceScores = window.sentences.map((sentence) => {
    const factor =
      weights.sentence +
      weights.speakerSentence * Number(source.namedSpeakers.includes(sentence.label ?? '')) +
      weights.phrase * (sentence.phraseShare ?? 0) +
      weights.subject * Number(sentence.startsWithTerm) +
      weights.definition * Number(sentence.isDefinition);
    return factor * weighSentence(sentence, termWeights);
  });
  const pairIndexes = [...new Set(window.sentences.flatMap((sentence) => sentence.pairIndexes))];
  return (
    sumValues(
      counts.map((termCounts, index) => (termWeights[index] ?? 0) * scoreTerm(termCounts, weights)),
    ) +
    Math.max(...sentenceScores) +
    weights.pair *
      sumValues(pairIndexes.map((index) => Math.min(...termWeights.slice(index, index + 2)))) +
    weights.speakerShare * measureSpeakerShare(window, source.namedSpeakers)
  );
}

function scoreSource(
  source: SourceAnalysis,
  scopeWeights: number[],
  weights: FeatureWeights,
): number {
  const coverage = source.terms.map(({ occurrenceCount, isInTitle, isSpeakerName }, index) =>
    isSpeakerName
      ? 0
      : (scopeWeights[index] ?? 0) * (isInTitle ? 1 : saturateCount(occurrenceCount, 3)),
  );
  return (
    weights.source * sumValues(coverage) +
    weights.sourceSpeaker * Number(source.namedSpeakers.length > 0)
  );
}

/** Every window of `sources` that has or follows a term of the question, or has a named speaker. */
export function scoreWindows(question: Question, sources: SourceAnalysis[]): ScoredWindow[] {
  const weights =
    question.isOpenEnded && !question.asksForDefinition ? DISCUSSION_WEIGHTS : FACT_WEIGHTS;
  const rawScopeWeights = weighTerms(question, sources);
  const weightSum = sumScopeWeights(rawScopeWeights, sources);
  const scopeWeights = rawScopeWeights.map((weight) => weight / weightSum);

  return sources.flatMap((source) => {
    const sourceScore = scoreSource(source, scopeWeights, weights);
    // A term that is rare in the scope but everywhere in this source selects the source, not a passage.
    const termWeights = weighTerms(question, [source]).map((sourceWeight, index) => {
      const scopeWeight = source.terms[index]?.isSpeakerName ? 0 : (scopeWeights[index] ?? 0);
      return (scopeWeight + Math.min(scopeWeight, sourceWeight / weightSum)) / 2;
    });
    return source.tracks.flatMap((track) => {
      const trackScore =
        track.kind === 'slide' && /\bslides?\b/i.test(question.text) ? SLIDE_BONUS : 0;
      const nearbyWordCount = Math.min(MAX_NEARBY_WORD_COUNT, MAX_NEARBY_SHARE * countWords(track));
      return splitIntoWindows(track).flatMap((window) => {
        const counts = track.offsetsByTerm.map((offsets) =>
          countTerm(offsets, window, nearbyWordCount),
        );
        const hasTerm = counts.some(({ passage, preceding }) => passage + preceding > 0);
        if (!hasTerm && measureSpeakerShare(window, source.namedSpeakers) === 0) return [];
        const candidate = { source, track, window, counts, termWeights };
        return [
          { ...candidate, score: sourceScore + trackScore + scoreWindow(candidate, weights) },
        ];
      });
    });
  });
}

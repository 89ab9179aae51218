import { extractTerms } from '@cuebook/core/search/tokenizer';
import { MINUTE_MS } from '@cuebook/core/time';
import type { AnalyzedSection, AnalyzedTranscript } from './analyzeTranscript';
import { getCuePattern } from './cues';
import {
  getInsightCount,
  getKeyPointCount,
  getOverviewSentenceCount,
  getPartCount,
} from './noteLengths';
import type { Sentence } from './sentences';
import { countTerms, createFormScorer, getOverlap, scoreContent } from './sentenceScores';

export const K = { early: 0.5, announce: 1.3, overlap: 0.5, local: 0.5, pow: 1 };

export interface KeySentences {
  overview: Sentence[];
  keyPoints: Sentence[];
  insights: Sentence[];
}

interface ScoredSentence {
  sentence: Sentence;
  score: number;
}

/** A sentence that shares more of its content words with a selected one is a repeat. */
const MAX_OVERLAP = 0.7;
/** Below this form score a sentence is a fragment, which is selected only as a last resort. */
const MIN_FORM_SCORE = 0.25;
const CANDIDATE_COUNT = 200;
const MIN_CLOSING_WEIGHT = 0.75;

function sortByTime(sentences: Sentence[]): Sentence[] {
  return sentences.sort((first, second) => first.startMs - second.startMs);
}

/** Maximal marginal relevance. Appends its result to `selectedSentences`. */
function selectSentences(
  scoredSentences: ScoredSentence[],
  count: number,
  selectedSentences: Sentence[],
): Sentence[] {
  const seenTexts = new Set<string>();
  let candidates = scoredSentences
    .filter(
      ({ sentence, score }) =>
        score > 0 && !seenTexts.has(sentence.text) && seenTexts.add(sentence.text),
    )
    .sort((first, second) => second.score - first.score)
    .slice(0, CANDIDATE_COUNT)
    .map((candidate) => ({
      ...candidate,
      overlap: Math.max(
        0,
        ...selectedSentences.map((other) => getOverlap(candidate.sentence, other)),
      ),
    }));
  const result: Sentence[] = [];
  while (result.length < count) {
    candidates = candidates.filter(({ overlap }) => overlap <= MAX_OVERLAP);
    const [best] = candidates.sort(
      (first, second) =>
        second.score * (1 - K.overlap * second.overlap) -
        first.score * (1 - K.overlap * first.overlap),
    );
    if (!best) break;
    result.push(best.sentence);
    for (const candidate of candidates) {
      candidate.overlap = Math.max(
        candidate.overlap,
        getOverlap(candidate.sentence, best.sentence),
      );
    }
  }
  selectedSentences.push(...result);
  return result;
}

/** Selects the sentences of the overview, the key points and the insights, without repeats. */
export function selectKeySentences(transcript: AnalyzedTranscript): KeySentences {
  const { language, durationMs, sections, sentences } = transcript;
  const scoreForm = createFormScorer(language);
  const formScores = new Map(sentences.map((sentence) => [sentence, scoreForm(sentence)]));
  const sourceCounts = countTerms(sentences);
  const titleTerms = new Set(extractTerms(transcript.title, language));
  const transitionPattern = getCuePattern('transition', language);
  const reasoningPattern = getCuePattern('reasoning', language);
  const selectedSentences: Sentence[] = [];

  function scoreSentences(
    candidates: Sentence[],
    getTermWeight: (term: string) => number,
    getBoost: (sentence: Sentence) => number = () => 1,
  ): ScoredSentence[] {
    return candidates.map((sentence) => {
      const formScore = formScores.get(sentence) ?? 0;
      const score = formScore * scoreContent(sentence, getTermWeight) * getBoost(sentence);
      return { sentence, score: formScore < MIN_FORM_SCORE ? 0 : score };
    });
  }

  const getSourceWeight = (term: string): number =>
    Math.log(1 + (sourceCounts.get(term) ?? 0)) ** K.pow * (titleTerms.has(term) ? 1.5 : 1);

  function selectOverview(): Sentence[] {
    const firstStartMs = sentences[0]?.startMs ?? 0;
    // Speakers state their subject early, often with an announcement.
    const getBoost = ({ startMs, text }: Sentence): number =>
      (1 + K.early * Math.exp((-5 * (startMs - firstStartMs)) / Math.max(1, durationMs))) *
      (transitionPattern.test(text) ? K.announce : 1);
    const scoredSentences = scoreSentences(sentences, getSourceWeight, getBoost);
    return selectSentences(
      scoredSentences,
      getOverviewSentenceCount(durationMs),
      selectedSentences,
    );
  }

  function selectSectionPoints(section: AnalyzedSection): Sentence[] {
    const sectionCounts = countTerms(section.sentences);
    const slideTerms = new Set(section.frames.flatMap(({ text }) => extractTerms(text, language)));
    const getTermWeight = (term: string): number =>
      (K.local * Math.log(1 + (sectionCounts.get(term) ?? 0)) +
        (1 - K.local) * getSourceWeight(term)) *
      (slideTerms.has(term) ? 1.3 : 1);
    const scoredSentences = scoreSentences(section.sentences, getTermWeight, ({ text }) =>
      transitionPattern.test(text) ? 0.7 : 1,
    );
    const count = getPartCount(getKeyPointCount(durationMs), section.durationMs, durationMs);
    return selectSentences(scoredSentences, count, selectedSentences);
  }

  /** The last minute often holds a conclusion or a date in words that occur nowhere else. */
  function selectClosingPoint(): Sentence[] {
    const closingStartMs = (sentences.at(-1)?.startMs ?? 0) - MINUTE_MS;
    const scoredSentences = scoreSentences(
      sentences.filter(({ startMs }) => startMs >= closingStartMs),
      (term) => 1 + 1 / (sourceCounts.get(term) ?? 1),
    ).filter(({ score }) => score >= MIN_CLOSING_WEIGHT);
    return selectSentences(scoredSentences, 1, selectedSentences);
  }

  function selectInsights(): Sentence[] {
    const reasons = sentences.filter(({ text }) => reasoningPattern.test(text));
    const scoredSentences = scoreSentences(reasons, getSourceWeight);
    return selectSentences(scoredSentences, getInsightCount(durationMs), selectedSentences);
  }

  const overview = selectOverview();
  const closingPoints = selectClosingPoint();
  const insights = selectInsights();
  const keyPoints = [...sections.flatMap(selectSectionPoints), ...closingPoints];

  // A source of a few words, or of fragments only, is quoted as it is.
  const longestSentence = sentences.toSorted((a, b) => b.text.length - a.text.length).slice(0, 1);
  const finalOverview = sortByTime(overview.length > 0 ? overview : longestSentence);
  return {
    overview: finalOverview,
    keyPoints: keyPoints.length > 0 ? sortByTime(keyPoints) : finalOverview,
    insights: sortByTime(insights),
  };
}

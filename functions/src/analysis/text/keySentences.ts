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
/** Below this form score a sentence is a fragment, which is never selected. */
const MIN_FORM_SCORE = 0.25;
/** The share of its score that a sentence loses when a selected one has all its content words. */
const OVERLAP_PENALTY = 0.7;
/** The weight of a term's frequency in its section, as against that in the whole source. */
const SECTION_WEIGHT = 0.4;
const CANDIDATE_COUNT = 200;
/** Score factors. Speakers state their subject early, often with an announcement. */
const BOOSTS = {
  titleTerm: 1.5,
  slideTerm: 1.3,
  opening: 1.5,
  announcement: 1.6,
  subjectStatement: 4,
};
const ENGLISH_SUBJECT_PATTERN =
  /\b(?:(?:this|today['’]s|our|the) (?:[\w-]+ ){0,2}(?:meeting|talk|lecture|session|episode|lesson|video)|agenda|things to (?:settle|discuss|cover|decide)|today,? (?:we|I)|(?:goal|aim|purpose) (?:of|is))\b/i;
const MIN_INSIGHT_FORM_SCORE = 0.5;
const MIN_CLOSING_SCORE = 1.1;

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
        second.score * (1 - OVERLAP_PENALTY * second.overlap) -
        first.score * (1 - OVERLAP_PENALTY * first.overlap),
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
  const scoreForm = createFormScorer(sentences, language);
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
    Math.log(1 + (sourceCounts.get(term) ?? 0)) * (titleTerms.has(term) ? BOOSTS.titleTerm : 1);

  function selectOverview(): Sentence[] {
    const firstStartMs = sentences[0]?.startMs ?? 0;
    function getBoost({ startMs, text }: Sentence): number {
      const positionDecay = Math.exp((-5 * (startMs - firstStartMs)) / Math.max(1, durationMs));
      const openingBoost = ENGLISH_SUBJECT_PATTERN.test(text)
        ? BOOSTS.subjectStatement
        : BOOSTS.opening;
      return (
        (1 + (openingBoost - 1) * positionDecay) *
        (transitionPattern.test(text) ? BOOSTS.announcement : 1)
      );
    }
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
      (SECTION_WEIGHT * Math.log(1 + (sectionCounts.get(term) ?? 0)) +
        (1 - SECTION_WEIGHT) * getSourceWeight(term)) *
      (slideTerms.has(term) ? BOOSTS.slideTerm : 1);
    const scoredSentences = scoreSentences(section.sentences, getTermWeight, ({ text }) =>
      transitionPattern.test(text) ? 1 / BOOSTS.announcement : 1,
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
    ).filter(({ score }) => score >= MIN_CLOSING_SCORE);
    return selectSentences(scoredSentences, 1, selectedSentences);
  }

  function selectInsights(): Sentence[] {
    const reasons = sentences.filter(
      (sentence) =>
        reasoningPattern.test(sentence.text) &&
        (formScores.get(sentence) ?? 0) >= MIN_INSIGHT_FORM_SCORE,
    );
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

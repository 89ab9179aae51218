import { extractTerms } from '@cuebook/core/search/tokenizer';
import { CLOZE_BLANK } from '@cuebook/core/study';
import type { CardDraft } from '../../ports/cardGenerator';
import type { AnalyzedSection, AnalyzedTranscript } from './analyzeTranscript';
import { completeSentence } from './cleanSentence';
import { getCuePattern } from './cues';
import type { KeyPhrase, PhraseOccurrence } from './keyPhrases';
import { getCardCount, getPartCount } from './noteLengths';
import type { Sentence } from './sentences';
import { countTerms, createFormScorer, scoreContent } from './sentenceScores';

/** A card is read months later without its context, so its sentence must be cleaner than a note's. */
const MIN_FORM_SCORE = 0.65;
/** Content words that must remain beside the blank to point to the answer. */
const MIN_CONTEXT_WORD_COUNT = 3;
const MIN_ANSWER_SPECIFICITY = 0.45;
const DEFINED_TERM_BOOST = 1.5;
const COMPOUND_BOOST = 1.3;
/** Cards that score less than this share of the source's best are left out. */
const MIN_SCORE_SHARE = 0.2;

interface Cloze {
  phrase: KeyPhrase;
  occurrence: PhraseOccurrence;
  score: number;
}

/** True when the rest of the sentence has enough content words and does not reveal the answer. */
function isAnswerable(
  phrase: KeyPhrase,
  { sentence, start, end, isComplete }: PhraseOccurrence,
): boolean {
  const otherWords = sentence.words.filter((word) => word.end <= start || word.start >= end);
  return (
    isComplete &&
    // The phrase is part of a name such as "web.xml".
    !/\w\.$/.test(sentence.text.slice(0, start)) &&
    !/^\.\w/.test(sentence.text.slice(end)) &&
    !otherWords.some(({ term }) => phrase.terms.includes(term)) &&
    sentence.termWeights.size - phrase.terms.length >= MIN_CONTEXT_WORD_COUNT
  );
}

/** High for a specific, recurring term, above all one that its sentence defines. */
function scoreAnswer(phrase: KeyPhrase, { sentence, start, end }: PhraseOccurrence): number {
  const isDefined =
    /\b(?:called|known as)(?: an?| the)? "?$/.test(sentence.text.slice(0, start)) ||
    (/^(?:(?:an?|the) )?$/i.test(sentence.text.slice(0, start)) &&
      /^ (?:is|are|was|means)\b/.test(sentence.text.slice(end)));
  return (
    phrase.specificity *
    phrase.score ** 0.35 *
    (isDefined ? DEFINED_TERM_BOOST : 1) *
    (phrase.terms.length > 1 ? COMPOUND_BOOST : 1)
  );
}

/** Hides one key term in each of the sentences that say the most about such a term. */
export function createClozeCards(transcript: AnalyzedTranscript): CardDraft[] {
  const { language, durationMs, sections, sentences } = transcript;
  const scoreForm = createFormScorer(sentences, language);
  const transitionPattern = getCuePattern('transition', language);
  const termCounts = countTerms(sentences);
  // The app shows the source's title on the card.
  const titleTerms = new Set(extractTerms(transcript.title, language));

  function scoreSentence(sentence: Sentence): number {
    const formScore = scoreForm(sentence);
    if (formScore < MIN_FORM_SCORE || transitionPattern.test(sentence.text)) return 0;
    return formScore * scoreContent(sentence, (term) => Math.log(2 + (termCounts.get(term) ?? 0)));
  }

  function rankClozes({ keyPhrases }: AnalyzedSection): Cloze[] {
    return keyPhrases
      .filter(
        ({ specificity, terms }) =>
          specificity >= MIN_ANSWER_SPECIFICITY && !terms.every((term) => titleTerms.has(term)),
      )
      .flatMap((phrase) =>
        phrase.occurrences
          .filter((occurrence) => isAnswerable(phrase, occurrence))
          .map((occurrence) => ({
            phrase,
            occurrence,
            score: scoreSentence(occurrence.sentence) * scoreAnswer(phrase, occurrence),
          })),
      )
      .filter(({ score }) => score > 0)
      .sort((first, second) => second.score - first.score);
  }

  const clozesBySection = sections.map(rankClozes);
  const minScore = MIN_SCORE_SHARE * Math.max(...clozesBySection.map(([best]) => best?.score ?? 0));
  const usedSentenceTexts = new Set<string>();
  const usedAnswers = new Set<string>();

  return sections.flatMap((section, index) => {
    const cardCount = getPartCount(getCardCount(durationMs), section.durationMs, durationMs);
    const cards: CardDraft[] = [];
    for (const { phrase, occurrence, score } of clozesBySection[index] ?? []) {
      if (cards.length === cardCount || score < minScore) break;
      const { sentence, start, end } = occurrence;
      const answerKey = phrase.terms.join(' ');
      if (usedSentenceTexts.has(sentence.text) || usedAnswers.has(answerKey)) continue;
      usedSentenceTexts.add(sentence.text);
      usedAnswers.add(answerKey);
      cards.push({
        question: completeSentence(
          sentence.text.slice(0, start) + CLOZE_BLANK + sentence.text.slice(end),
          language,
        ),
        answer: sentence.text.slice(start, end),
        explanation: '',
        segmentIds: sentence.segmentIds,
      });
    }
    return cards;
  });
}

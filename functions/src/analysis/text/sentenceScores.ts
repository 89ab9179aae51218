import type { LanguageCode } from '@cuebook/core/languages';
import { getCuePattern } from './cues';
import type { Sentence } from './sentences';

export const Q = {
  sourcePow: 0.5,
  lenPow: 0.5,
  emphasis: 1.3,
  definition: 1.3,
  personal: 0.85,
  dangling: 0.55,
  fluency: 2,
  density: 0.5,
  spec: 0.3,
};

const MIN_WORD_COUNT = 6;
const MAX_READABLE_WORD_COUNT = 30;

const QUESTION_PATTERN = /[?？؟]["'”’]?$/;
const INTERRUPTION_PATTERN = /--|—$|\.\.\.|…/;
/** Openings that depend on the previous sentence. */
const ENGLISH_DANGLING_START_PATTERN =
  /^(?:it|that|this|these|those|they|he|she|him|her|his|their|its|which|because|here|there (?:it|you)|to|of|like|such|whereas|even|not|just|plus|as (?:well|opposed)|same)\b/i;
const ENGLISH_DANGLING_END_PATTERN =
  /\b(?:the|a|an|and|or|but|so|of|because|if|which|is|are|your|our|their|we|I|like|than|very)\W*$/i;
/** Words that refer to the speaker, the room or the screen instead of the subject. */
const ENGLISH_DEIXIS_PATTERN =
  /\b(?:I|me|my|here|this|these|guys?|stuff|things?|something|whatever|maybe|probably|dunno|slides?|just|like|bit)\b/gi;
const ENGLISH_DEFINITION_PATTERN =
  /^(?:(?:an?|the) )?(?:[\w-]+ ){1,4}(?:is|are|means|has|have|provides?|allows?|lets?|makes?) /i;
const ENGLISH_PRONOUN_START_PATTERN = /^(?:I|we|you|there|what|if|when|let)\b/i;

function scoreEnglishForm({ text, words }: Sentence): number {
  const hasVerb = words.some(({ partOfSpeech }) => ['verb', 'auxiliary'].includes(partOfSpeech));
  const isDefinition =
    ENGLISH_DEFINITION_PATTERN.test(text) && !ENGLISH_PRONOUN_START_PATTERN.test(text);
  return (
    (hasVerb ? 1 : 0.2) *
    (ENGLISH_DANGLING_START_PATTERN.test(text) ? Q.dangling : isDefinition ? Q.definition : 1) *
    (ENGLISH_DANGLING_END_PATTERN.test(text) ? 0.3 : 1) *
    Q.personal ** (text.match(ENGLISH_DEIXIS_PATTERN)?.length ?? 0)
  );
}

/** Returns a function that rates how well a sentence reads on its own: about 1 for a clean one. */
export function createFormScorer(language: LanguageCode): (sentence: Sentence) => number {
  const emphasisPattern = getCuePattern('emphasis', language);
  const courtesyPattern = getCuePattern('courtesy', language);
  return (sentence) => {
    const { text, words, fluency } = sentence;
    return (
      Math.min(1, words.length / MIN_WORD_COUNT) ** 3 *
      Math.min(1, MAX_READABLE_WORD_COUNT / words.length) *
      Math.min(1, fluency + 0.1) ** Q.fluency *
      (QUESTION_PATTERN.test(text) ? 0.3 : 1) *
      (INTERRUPTION_PATTERN.test(text) ? 0.5 : 1) *
      (courtesyPattern.test(text) ? 0.3 : 1) *
      (emphasisPattern.test(text) ? Q.emphasis : 1) *
      (language === 'en' ? scoreEnglishForm(sentence) : 1)
    );
  };
}

/** The distinct content words of a sentence, with their specificity. */
export function getContentTerms({ words }: Sentence): Map<string, number> {
  return new Map(
    words
      .filter(({ specificity }) => specificity > 0)
      .map(({ term, specificity, partOfSpeech }) => [
        term,
        (Q.spec + (1 - Q.spec) * specificity) * (partOfSpeech === 'noun' ? 1 : 0.6),
      ]),
  );
}

/** For each term, the number of sentences that contain it. */
export function countTerms(sentences: Sentence[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const term of sentences.flatMap((sentence) => [...getContentTerms(sentence).keys()])) {
    counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return counts;
}

/** High for a sentence that is dense in specific terms of high `getTermWeight`. */
export function scoreContent(sentence: Sentence, getTermWeight: (term: string) => number): number {
  const terms = getContentTerms(sentence);
  let weight = 0;
  for (const [term, specificity] of terms) weight += specificity * getTermWeight(term);
  return weight / (sentence.words.length + 4) ** Q.lenPow;
}

/** The share of the shorter sentence's content words that the other one also has. */
export function getOverlap(first: Sentence, second: Sentence): number {
  const firstTerms = getContentTerms(first);
  const secondTerms = getContentTerms(second);
  const sharedCount = [...firstTerms.keys()].filter((term) => secondTerms.has(term)).length;
  const termCount = Math.min(firstTerms.size, secondTerms.size);
  return termCount === 0 ? Number(first.text === second.text) : sharedCount / termCount;
}

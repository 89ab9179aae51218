import type { LanguageCode } from '@cuebook/core/languages';
import { getCuePattern } from './cues';
import type { Sentence } from './sentences';
import { countBySpeaker } from './speakerTurns';

/** A sentence's form score is the product of the factors of its properties. */
const FORM_FACTORS = {
  question: 0.3,
  interruption: 0.3,
  courtesy: 0.3,
  emphasis: 1.3,
  minorSpeaker: 0.6,
  noMainClause: 0.4,
  danglingStart: 0.55,
  danglingEnd: 0.3,
  pronounStart: 0.9,
  definition: 1.2,
  /** Per occurrence. */
  deixis: 0.85,
};

const MIN_WORD_COUNT = 6;
const MIN_CONTENT_TERM_COUNT = 3;
const MAX_READABLE_WORD_COUNT = 30;
/** A speaker with a smaller share of the main speaker's sentences is a host or asks questions. */
const MIN_SPEAKER_SHARE = 0.15;
/** A main verb that comes later usually belongs to a subordinate clause of a fragment. */
const MAX_SUBJECT_WORD_COUNT = 10;

const QUESTION_PATTERN = /[?？؟]["'”’]?$/;
const INTERRUPTION_PATTERN = /--|—$|\.\.\.|…|^[^"]*"[^"]*$/;
/** Openings that depend on the previous sentence. */
const ENGLISH_DANGLING_START_PATTERN =
  /^(?:it|that|this|these|those|they|he|she|him|her|his|their|its|which|because|here|there (?:it|you)|to|of|like|such|whereas|maybe|\w+ing that|even|not|just|plus|as (?:well|opposed)|same|all (?:this|that)|(?:an)?other|step \w+)\b/i;
const ENGLISH_DANGLING_END_PATTERN =
  /\b(?:the|a|an|and|or|but|so|of|because|if|which|is|are|your|our|their|we|I|like|than|very)\W*$/i;
/** Words that refer to the speaker, the room or the screen instead of the subject. */
const ENGLISH_DEIXIS_PATTERN =
  /\b(?:I|me|my|here|this|these|guys?|stuff|things?|something|whatever|maybe|probably|dunno|slides?|just|bit|you (?:can )?see|gonna|et cetera|shown|(?:red|blue|green) (?:here|bars?|lines?|box(?:es)?)|mentioned|say(?:ing)?)\b/gi;
const ENGLISH_DEFINITION_PATTERN =
  /^(?:(?:an?|the) )?(?:[\w'-]+ ){1,4}(?:is|are|was|were|means|has|have|provides?|allows?|lets?|makes?) /i;
const ENGLISH_PRONOUN_START_PATTERN = /^(?:I|we|you|what|let)\b/i;
const ENGLISH_SUBORDINATE_START_PATTERN =
  /^(?:if|when|once|although|while|since|instead|after|before|as)\b/i;

const ENGLISH_IMPERATIVE_START_PATTERN =
  /^(?:please|remember|note|notice|keep in mind|make sure|don['’]t|never|always)\b/i;

/** False for a noun phrase such as "Other regions that have to do with fear". */
function hasMainClause({ text, words }: Sentence): boolean {
  if (ENGLISH_IMPERATIVE_START_PATTERN.test(text)) return true;
  const verbIndexes = words.flatMap(({ partOfSpeech, text: word }, index) => {
    const isVerb =
      partOfSpeech === 'auxiliary' || (partOfSpeech === 'verb' && !word.endsWith('ing'));
    const isSubordinate =
      /^(?:to|that|which|who|what)$/i.test(words[index - 1]?.text ?? '') && index > 1;
    const continuesVerb = words[index - 1]?.partOfSpeech === 'auxiliary';
    return isVerb && !isSubordinate && !continuesVerb && index > 0 ? [index] : [];
  });
  const [firstVerbIndex = Infinity] = verbIndexes;
  if (ENGLISH_SUBORDINATE_START_PATTERN.test(text)) {
    const commaOffset = text.indexOf(',');
    if (commaOffset < 0) return verbIndexes.length > 1;
    return verbIndexes.some((index) => (words[index]?.start ?? 0) > commaOffset);
  }
  const subject = text.slice(0, words[firstVerbIndex]?.start);
  const isParenthetical = /, which\b.*,/.test(text);
  return (
    isParenthetical ||
    (firstVerbIndex <= MAX_SUBJECT_WORD_COUNT &&
      !/ (?:that|which|what|when|where)\b|,.*,/.test(subject))
  );
}

function scoreEnglishOpening(text: string): number {
  if (ENGLISH_DANGLING_START_PATTERN.test(text)) return FORM_FACTORS.danglingStart;
  if (ENGLISH_PRONOUN_START_PATTERN.test(text)) return FORM_FACTORS.pronounStart;
  return ENGLISH_DEFINITION_PATTERN.test(text) ? FORM_FACTORS.definition : 1;
}

function scoreEnglishForm(sentence: Sentence): number {
  const { text } = sentence;
  return (
    (hasMainClause(sentence) ? 1 : FORM_FACTORS.noMainClause) *
    scoreEnglishOpening(text) *
    (ENGLISH_DANGLING_END_PATTERN.test(text) ? FORM_FACTORS.danglingEnd : 1) *
    FORM_FACTORS.deixis ** (text.match(ENGLISH_DEIXIS_PATTERN)?.length ?? 0)
  );
}

/**
 * Returns a function that rates how well one of `sentences` reads on its own: about 1 for a clean
 * statement.
 */
export function createFormScorer(
  sentences: Sentence[],
  language: LanguageCode,
): (sentence: Sentence) => number {
  const emphasisPattern = getCuePattern('emphasis', language);
  const courtesyPattern = getCuePattern('courtesy', language);
  const speakerCounts = countBySpeaker(sentences);
  const minSpeakerCount = MIN_SPEAKER_SHARE * Math.max(...speakerCounts.values());
  return (sentence) => {
    const { text, words, fluency, speakerId } = sentence;
    return (
      Math.min(1, words.length / MIN_WORD_COUNT) ** 3 *
      Math.min(1, sentence.termWeights.size / MIN_CONTENT_TERM_COUNT) ** 2 *
      Math.min(1, MAX_READABLE_WORD_COUNT / words.length) *
      Math.min(1, fluency + 0.1) ** 2 *
      (QUESTION_PATTERN.test(text) ? FORM_FACTORS.question : 1) *
      (INTERRUPTION_PATTERN.test(text) ? FORM_FACTORS.interruption : 1) *
      (courtesyPattern.test(text) ? FORM_FACTORS.courtesy : 1) *
      (emphasisPattern.test(text) ? FORM_FACTORS.emphasis : 1) *
      ((speakerCounts.get(speakerId) ?? 0) < minSpeakerCount ? FORM_FACTORS.minorSpeaker : 1) *
      (language === 'en' ? scoreEnglishForm(sentence) : 1)
    );
  };
}

/** For each term, the number of sentences that contain it. */
export function countTerms(sentences: Sentence[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const term of sentences.flatMap((sentence) => [...sentence.termWeights.keys()])) {
    counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return counts;
}

/** High for a sentence that is dense in specific terms of high `getTermWeight`. */
export function scoreContent(sentence: Sentence, getTermWeight: (term: string) => number): number {
  const terms = sentence.termWeights;
  let weight = 0;
  for (const [term, specificity] of terms) weight += specificity * getTermWeight(term);
  return weight / Math.sqrt(sentence.words.length + 4);
}

/** The share of the shorter sentence's content words that the other one also has. */
export function getOverlap(first: Sentence, second: Sentence): number {
  const firstTerms = first.termWeights;
  const secondTerms = second.termWeights;
  const sharedCount = [...firstTerms.keys()].filter((term) => secondTerms.has(term)).length;
  const termCount = Math.min(firstTerms.size, secondTerms.size);
  return termCount === 0 ? Number(first.text === second.text) : sharedCount / termCount;
}

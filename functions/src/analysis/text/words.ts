import type { LanguageCode } from '@cuebook/core/languages';
import { stemWord } from '@cuebook/core/search/stemming';
import { isStopWord } from '@cuebook/core/search/stopWords';
import { foldText, type TextRange } from '@cuebook/core/search/tokenizer';
import { createRequire } from 'node:module';
import { isUnspacedLanguage } from './cues';

/** Languages without a tagger report each content word as a noun. */
export type PartOfSpeech = 'noun' | 'adjective' | 'verb' | 'auxiliary' | 'number' | 'other';

export interface Word extends TextRange {
  text: string;
  /** The stem, which inflected forms share. */
  term: string;
  partOfSpeech: PartOfSpeech;
  /** From 0 for function words to 1 for words that are rare in everyday speech. */
  specificity: number;
}

export type WordTagger = (text: string) => Word[];

const KOREAN_PARTICLE_PATTERN = /(?<=..)(?:에서는?|으로|에게|[은는이가을를의에와과도로])$/;
/** Elided articles and prepositions of French and Italian, as in "l'énergie". */
const ELISION_PATTERN = /^\p{L}{1,5}['’](?=\p{L})/u;
/** Japanese particles and inflections, and Korean verb endings. */
const INFLECTION_PATTERN = /^\p{Script=Hiragana}+$|(?:니다|[어아해세]요|하[고는여며]|[된한])$/u;

/** The word length, in characters, at which specificity reaches 1. */
const SPECIFIC_WORD_LENGTHS: Partial<Record<LanguageCode, number>> = { zh: 3, ja: 3, ko: 3, vi: 5 };
const DEFAULT_SPECIFIC_WORD_LENGTH = 9;

/** Without word frequencies, length is the best sign of a specific word. */
function estimateSpecificity(text: string, language: LanguageCode): number {
  const fullLength = SPECIFIC_WORD_LENGTHS[language] ?? DEFAULT_SPECIFIC_WORD_LENGTH;
  return Math.min(1, text.length / fullLength);
}

function getWordRange(text: string, index: number, language: LanguageCode): TextRange {
  const hasElision = language === 'fr' || language === 'it';
  const prefixLength = hasElision ? (ELISION_PATTERN.exec(text)?.[0].length ?? 0) : 0;
  const suffixLength = KOREAN_PARTICLE_PATTERN.exec(text)?.[0].length ?? 0;
  return { start: index + prefixLength, end: index + text.length - suffixLength };
}

export function createStopWordTagger(language: LanguageCode): WordTagger {
  const stopWordLists: Record<LanguageCode, string[]> = createRequire(import.meta.url)(
    'stopwords-iso',
  );
  const stopWords = new Set(stopWordLists[language]);
  const segmenter = new Intl.Segmenter(language, { granularity: 'word' });
  // The search list holds character pairs for these languages, not words.
  const usesSearchList = !isUnspacedLanguage(language) && language !== 'ko';

  function getPartOfSpeech(text: string): PartOfSpeech {
    if (/^\p{N}/u.test(text)) return 'number';
    const isFunctionWord =
      stopWords.has(text.toLowerCase()) ||
      INFLECTION_PATTERN.test(text) ||
      (usesSearchList && isStopWord(foldText(text), language));
    if (isFunctionWord) return 'other';
    // German capitalizes its nouns.
    return language === 'de' && text === text.toLowerCase() ? 'verb' : 'noun';
  }

  return (sentenceText) =>
    Array.from(segmenter.segment(sentenceText))
      .filter(({ isWordLike }) => isWordLike)
      .map(({ segment, index }) => {
        const range = getWordRange(segment, index, language);
        const text = sentenceText.slice(range.start, range.end);
        const partOfSpeech = getPartOfSpeech(text);
        return {
          ...range,
          text,
          term: stemWord(foldText(text), language),
          partOfSpeech,
          specificity: partOfSpeech === 'other' ? 0 : estimateSpecificity(text, language),
        };
      });
}

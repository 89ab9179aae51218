import { LANGUAGE_CODES, type SpokenLanguage } from '@cuebook/core/languages';
import {
  detectQueryLanguage,
  isAbbreviation,
  MAX_QUERY_WORD_COUNT,
  type Clause,
} from '@cuebook/core/search/query';
import { stemWord } from '@cuebook/core/search/stemming';
import { isStopWord } from '@cuebook/core/search/stopWords';
import { isUnspacedWord, tokenizeText, type Token } from '@cuebook/core/search/tokenizer';
import { getEnglishSpecificity } from '../text/wordSpecificity';
import {
  asksForDefinition,
  findNotesRequest,
  isOpenEnded,
  isRequestWord,
  type NotesRequest,
} from './requestWords';

export interface QuestionText {
  text: string;
  /** Words that help to find the answer but need not be in it: the earlier subject, or synonyms. */
  relatedText: string;
}

export interface QuestionTerm {
  word: string;
  /** Its index among the question's tokens, or -1 for a word of `relatedText`. */
  tokenIndex: number;
  /** How rare the word is in its language, up to 1. */
  specificity: number;
  /** Its importance before the frequencies in the sources are known. */
  weight: number;
}

export interface Question {
  text: string;
  language: SpokenLanguage;
  tokens: Token[];
  /** The distinct words that name the subject, then those of `relatedText`. */
  terms: QuestionTerm[];
  /** True when it asks what was said about a subject, which takes several passages, not for one fact. */
  isOpenEnded: boolean;
  asksForDefinition: boolean;
  /** Set when the question asks for a summary or another part of the notes. */
  notesRequest: NotesRequest | null;
}

/** A closing clause that only locates the question, as in "… when discussing the budget". */
const LOCATING_CLAUSE_PATTERN =
  /.\b(?:when|while) (?:\w+ (?:were |was )?)?(?:discuss|talk|present)/i;
const GREETING_PATTERN = /^(?:hello|hey|hi|thanks?)$/;
const LOCATING_TERM_WEIGHT = 0.6;
const RELATED_TERM_WEIGHT = 0.45;
/** For languages without a frequency list. */
const DEFAULT_SPECIFICITY = 0.7;

function isContentWord(
  text: string,
  tokens: Token[],
  index: number,
  language: SpokenLanguage,
): boolean {
  const token = tokens[index];
  // The single character that ends an unspaced run is already part of the bigram before it.
  if (!token || token.end === tokens[index - 1]?.end) return false;
  if (GREETING_PATTERN.test(token.word)) return false;
  return !isStopWord(token.word, language) || isAbbreviation(text, token);
}

function findTerms(
  text: string,
  language: SpokenLanguage,
  skipsRequestWords: boolean,
): QuestionTerm[] {
  const tokens = tokenizeText(text);
  const locatingStart = LOCATING_CLAUSE_PATTERN.exec(text)?.index ?? text.length;
  return tokens.flatMap(({ word, start }, tokenIndex) => {
    if (!isContentWord(text, tokens, tokenIndex, language)) return [];
    if (skipsRequestWords && isRequestWord(tokens, tokenIndex)) return [];
    const specificity =
      language === 'en' ? getEnglishSpecificity(stemWord(word, 'en')) : DEFAULT_SPECIFICITY;
    const weight = ((1 + specificity) / 2) * (start > locatingStart ? LOCATING_TERM_WEIGHT : 1);
    return [{ word, tokenIndex, specificity, weight }];
  });
}

/** `languages` are those of the sources in scope, most frequent first. */
export function parseQuestion(
  { text, relatedText }: QuestionText,
  languages: readonly SpokenLanguage[],
): Question {
  const tokens = tokenizeText(text);
  const language = detectQueryLanguage(
    tokens.map(({ word }) => word),
    [...languages, ...LANGUAGE_CODES],
  );
  const notesRequest = findNotesRequest(text);
  let subjectTerms = findTerms(text, language, true);
  // In "What did they decide?" the request word is the only subject.
  if (subjectTerms.length === 0 && !notesRequest) subjectTerms = findTerms(text, language, false);
  const relatedTerms = findTerms(relatedText, language, true).map((term) => ({
    ...term,
    tokenIndex: -1,
    weight: term.weight * RELATED_TERM_WEIGHT,
  }));
  const terms = [...subjectTerms, ...relatedTerms];
  const stems = terms.map(({ word }) => stemWord(word, language));
  const distinctTerms = terms.filter((_, index) => stems.indexOf(stems[index] ?? '') === index);
  return {
    text,
    language,
    tokens,
    isOpenEnded: isOpenEnded(text),
    asksForDefinition: asksForDefinition(text),
    notesRequest,
    terms: distinctTerms.slice(0, MAX_QUERY_WORD_COUNT),
  };
}

export function isSubjectTerm(term: QuestionTerm): boolean {
  return term.tokenIndex >= 0;
}

/** One clause per term. A single character of an unspaced script also starts longer tokens. */
export function getQuestionClauses({ terms }: Question): Clause[] {
  return terms.map(({ word }) => ({
    words: [{ word, match: isUnspacedWord(word) ? 'prefix' : 'stem' }],
    isRequired: true,
  }));
}

import type { SpokenLanguage } from '../languages';
import { stemWord } from './stemming';
import { isStopWord } from './stopWords';
import { isUnspacedWord, tokenizeText, type Token } from './tokenizer';

export interface QueryWord {
  word: string;
  /**
   * `stem` also accepts other forms of the word; `prefix` accepts those and any continuation.
   * `any` only keeps a position in a phrase.
   */
  match: 'exact' | 'stem' | 'prefix' | 'any';
}

/** Words that must be consecutive: one word, a quoted phrase, or a run of an unspaced script. */
export interface Clause {
  words: QueryWord[];
  /** An optional clause is a stop word: it is highlighted, but a result need not contain it. */
  isRequired: boolean;
}

/** Also the length of the prefix that selects an index shard. */
export const MIN_PREFIX_LENGTH = 3;

/** Later words are ignored, which bounds the index reads of one search. */
export const MAX_QUERY_WORD_COUNT = 24;

const QUOTE_PATTERN = /["“”„«»「」]/;

/** Groups the overlapping bigrams of each unspaced run; every other token is a group of one. */
function groupOverlappingTokens(tokens: Token[]): Token[][] {
  const groups: Token[][] = [];
  for (const token of tokens) {
    const group = groups.at(-1);
    if (group && token.start < (group.at(-1)?.end ?? 0)) group.push(token);
    else groups.push([token]);
  }
  return groups;
}

/** The last character of an unspaced run is a prefix, because the text can continue after it. */
function toQueryWords(group: Token[], match: QueryWord['match']): QueryWord[] {
  return group.map(({ word }, index) => {
    if (!isUnspacedWord(word)) return { word, match };
    return { word, match: index === group.length - 1 ? 'prefix' : 'exact' };
  });
}

function isBeingTyped(part: string, group: Token[]): boolean {
  return group.some(({ word, end }) => end === part.length && word.length >= MIN_PREFIX_LENGTH);
}

/**
 * The language whose stop words apply to `words`. `languages` is in order of preference; a later
 * one needs two stop words, so the German "war" does not drop out of "cold war".
 */
export function detectQueryLanguage(
  words: string[],
  languages: readonly SpokenLanguage[],
): SpokenLanguage {
  const counts = languages.map((language, index) => {
    const count = words.filter((word) => isStopWord(word, language)).length;
    return index === 0 || count >= 2 ? count : 0;
  });
  return languages[counts.indexOf(Math.max(...counts))] ?? 'auto';
}

/** `IT`, `WHO` and the letter in `vitamin d` fold to stop words but are meant as search terms. */
export function isAbbreviation(text: string, { start, end }: Token): boolean {
  const original = text.slice(start, end);
  if (/^[dmst]$/i.test(original)) return !/['’]/.test(text.charAt(start - 1) + text.charAt(end));
  return /^[A-Z]{2,}$/.test(original) && text !== text.toUpperCase();
}

function parseUnquotedPart(part: string, language: SpokenLanguage, isLast: boolean): Clause[] {
  return groupOverlappingTokens(tokenizeText(part)).map((group) => ({
    words: toQueryWords(group, isLast && isBeingTyped(part, group) ? 'prefix' : 'stem'),
    isRequired: group.some(
      (token) =>
        isUnspacedWord(token.word) ||
        !isStopWord(token.word, language) ||
        isAbbreviation(part, token),
    ),
  }));
}

/** `isLast` means that the closing quote is not typed yet. */
function parseQuotedPart(part: string, isLast: boolean): Clause[] {
  const words = groupOverlappingTokens(tokenizeText(part)).flatMap((group) =>
    toQueryWords(group, isLast && isBeingTyped(part, group) ? 'prefix' : 'exact'),
  );
  return words.length > 0 ? [{ words, isRequired: true }] : [];
}

/** Parses the text of a search field. The last word is a prefix until a separator follows it. */
export function parseQuery(text: string, languages: readonly SpokenLanguage[]): Clause[] {
  const tokens = tokenizeText(text);
  const language = detectQueryLanguage(
    tokens.map(({ word }) => word),
    languages,
  );
  const parts = text.slice(0, tokens[MAX_QUERY_WORD_COUNT]?.start).split(QUOTE_PATTERN);
  const clauses = parts.flatMap((part, index) => {
    const isLast = index === parts.length - 1;
    return index % 2 === 1
      ? parseQuotedPart(part, isLast)
      : parseUnquotedPart(part, language, isLast);
  });
  if (clauses.length === 0 || clauses.some((clause) => clause.isRequired)) return clauses;
  // Stop words alone, as in `to be or not to be`, are a phrase.
  return [{ words: clauses.flatMap((clause) => clause.words), isRequired: true }];
}

/** Returns the strength of the match, from 0 for none to 1 for the identical word. */
export type WordMatcher = (word: string) => number;

const STEM_MATCH_STRENGTH = 0.95;
const PREFIX_MATCH_STRENGTH = 0.7;

function createWordMatcher(
  { word: queryWord, match }: QueryWord,
  languages: readonly SpokenLanguage[],
): WordMatcher {
  const stems = languages.map((language) => stemWord(queryWord, language));
  const strengthByWord = new Map<string, number>();

  function computeStrength(word: string): number {
    if (languages.some((language, index) => stemWord(word, language) === stems[index])) {
      return STEM_MATCH_STRENGTH;
    }
    if (match !== 'prefix' || !word.startsWith(queryWord)) return 0;
    return isUnspacedWord(word) ? 1 : PREFIX_MATCH_STRENGTH;
  }

  return (word) => {
    if (word === queryWord) return 1;
    if (match === 'exact' || match === 'any' || word[0] !== queryWord[0]) return 0;
    const strength = strengthByWord.get(word) ?? computeStrength(word);
    strengthByWord.set(word, strength);
    return strength;
  };
}

export interface ClauseMatcher extends Clause {
  wordMatchers: WordMatcher[];
  /** The number of query words before this clause. */
  wordOffset: number;
}

/** Prepares `clauses` for a text in `languages`: a source's own and that of its translation. */
export function createClauseMatchers(
  clauses: Clause[],
  languages: readonly SpokenLanguage[],
): ClauseMatcher[] {
  return clauses.map((clause, index) => ({
    ...clause,
    wordMatchers: clause.words.map((word) => createWordMatcher(word, languages)),
    wordOffset: clauses.slice(0, index).flatMap(({ words }) => words).length,
  }));
}

/** A stemmer can rewrite this many of a stem's last letters, as in `happy` to `happi`. */
const UNSTABLE_SUFFIX_LENGTH = 2;

/** Every word that matches one of `clauses` begins with one of these. Scanning for them is cheap. */
export function getWordPrefixes(clauses: Clause[], languages: readonly SpokenLanguage[]): string[] {
  const words = clauses.flatMap((clause) => clause.words).filter(({ match }) => match !== 'any');
  return words.map(({ word }) => {
    const stemLength = Math.min(...languages.map((language) => stemWord(word, language).length));
    return word.slice(0, Math.max(2, stemLength - UNSTABLE_SUFFIX_LENGTH));
  });
}

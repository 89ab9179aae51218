import type { SpokenLanguage } from '../languages';
import { stemWord } from './stemming';
import { isStopWord } from './stopWords';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Token extends TextRange {
  /** The folded form of the text in the range. */
  word: string;
}

/** Longer runs of letters, such as hashes, are compared by their beginning. */
const MAX_WORD_LENGTH = 40;

// Thai, kana, Han and Hangul. Korean has spaces, but its particles are attached to the word.
const UNSPACED_RANGES =
  '\\u0e01-\\u0e3a\\u0e40-\\u0e4e\\u1100-\\u11ff\\u3005\\u3041-\\u309a\\u30a1-\\u30fa\\u30fc\\u3400-\\u9fff\\uac00-\\ud7a3\\uf900-\\ufaff\\uff66-\\uff9f';
const UNSPACED_PATTERN = new RegExp(`[${UNSPACED_RANGES}]`);
const SCRIPT_RUN_PATTERN = new RegExp(`[${UNSPACED_RANGES}]+|[^${UNSPACED_RANGES}]+`, 'g');
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
/** One character with the vowel, tone, voicing or jamo code points that complete it. */
const CHARACTER_PATTERN =
  /.(?:[\u0e31\u0e33-\u0e3a\u0e47-\u0e4e]|[\u1160-\u11ff\uff9e\uff9f]|\u3099|\u309a)*/g;
const NON_ASCII_PATTERN = /[^ -~\s]/;
/** Latin accents and Arabic vowel signs. The marks of й and ї make separate letters and stay. */
const DIACRITIC_PATTERN = /(?<![иі])[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640/g;

/** Letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ة: 'ه',
  ى: 'ي',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
/** The definite article with any attached conjunction or preposition. */
const ARABIC_ARTICLE_PATTERN = /^(?:[وفبك]?ال|لل)(?=..)/;

/** Removes differences of case, accents and character width. The length can change. */
export function foldText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
}

/** True for the tokens of scripts that are split into character pairs. */
export function isUnspacedWord(word: string): boolean {
  return UNSPACED_PATTERN.test(word);
}

function createToken(text: string, start: number): Token {
  // Folding can add separators: `½` becomes `1⁄2`, and one Arabic ligature becomes four words.
  const foldedText = NON_ASCII_PATTERN.test(text)
    ? (foldText(text).match(WORD_PATTERN) ?? []).join('')
    : text.toLowerCase();
  const word = foldedText.replace(ARABIC_ARTICLE_PATTERN, '').slice(0, MAX_WORD_LENGTH);
  return { word, start, end: start + text.length };
}

/** Each character starts one token: itself with the next character, or alone at the end of the run. */
function splitIntoBigrams(run: string, runStart: number): Token[] {
  const characters = Array.from(run.matchAll(CHARACTER_PATTERN));
  return characters.map((character, index) =>
    createToken(character[0] + (characters[index + 1]?.[0] ?? ''), runStart + character.index),
  );
}

/** Splits text of any language into folded words, without a dictionary or `Intl.Segmenter`. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const match of text.matchAll(WORD_PATTERN)) {
    if (!isUnspacedWord(match[0])) {
      tokens.push(createToken(match[0], match.index));
      continue;
    }
    for (const run of match[0].matchAll(SCRIPT_RUN_PATTERN)) {
      const start = match.index + run.index;
      if (!isUnspacedWord(run[0])) tokens.push(createToken(run[0], start));
      else for (const bigram of splitIntoBigrams(run[0], start)) tokens.push(bigram);
    }
  }
  return tokens.filter(({ word }) => word !== '');
}

/** The stems of the words of `text` that are not stop words, in order. */
export function extractTerms(text: string, language: SpokenLanguage): string[] {
  return tokenizeText(text)
    .filter(({ word }) => !isStopWord(word, language))
    .map(({ word }) => stemWord(word, language));
}

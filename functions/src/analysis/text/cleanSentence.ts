import type { LanguageCode } from '@cuebook/core/languages';
import { getCuePattern, isUnspacedLanguage } from './cues';

export const SENTENCE_END_PATTERN = /[.!?。！？؟।…]["'”’»)」]*$/;
/** Thai does not mark the end of a sentence. */
const FULL_STOPS: Partial<Record<LanguageCode, string>> = { zh: '。', ja: '。', hi: '।', th: '' };
const COMMA = '[,，、،]';
const SOUND_ANNOTATION_PATTERN =
  /\[[^\]]{0,60}\]|\((?:laugh|applause|music|inaudible)[^)]{0,30}\)|[♪♫]|>>/giu;
/** One to four words that are said again at once, as in "we need, we need to". */
const REPETITION_PATTERN =
  /(?<![\p{L}\p{M}'’])((?:[\p{L}\p{M}'’]+ ){0,3}[\p{L}\p{M}'’]+)(?:(?:, |-+ ?|— ?| )\1(?![\p{L}\p{M}'’]))+/giu;
/** Repeating a word is grammar in these languages: plurals, emphasis, reflexive pronouns. */
const REDUPLICATING_LANGUAGES: LanguageCode[] = ['id', 'ms', 'vi', 'hi', 'tr', 'ko', 'fr', 'de'];
const ENGLISH_HEDGE_PATTERN =
  /, (?:you know|I mean|like|I think|I guess|say|sort of|kind of|basically|actually|right),|(?<!\b(?:do|did|if|as|that|what|let)) you know(?= (?:the|a|an|we|it|I|like|you)\b)| (?:actually|basically)(?= [a-z])| I mean(?:,|(?= (?:the|a|an|we|it|I|you|if|they)\b))|(?<!\b(?:a|the|this|that|what|some|any|one|which|same|every|each|different|new)) (?:sort|kind) of\b|, (?:right|okay|you know|yeah)(?=[.?]$)\??/giu;
/** A word that was cut off before its full form, as in "the m microphone". */
const ENGLISH_WORD_FRAGMENT_PATTERN =
  /(?<=^| )(?<!vitamin )(?:([b-hj-z]|[a-z]{1,4}(?=-))-?(?= \1)|(?:th|wh|sh)(?= ))/g;

export function capitalizeText(text: string, language: LanguageCode): string {
  // Leaves names such as "iPhone" and "pH" as they are.
  return text.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toLocaleUpperCase(language));
}

/** Adds the full stop that unpunctuated speech and a clause of a longer sentence lack. */
export function completeSentence(text: string, language: LanguageCode): string {
  if (SENTENCE_END_PATTERN.test(text)) return text;
  return text.replace(/[\s\p{Pd},;:，、،]+$/u, '') + (FULL_STOPS[language] ?? '.');
}

function removeEnglishDisfluencies(text: string): string {
  const hasLetterNames = /\b(?:equals?|plus|minus|times|squared|variable|axis)\b|[=+]/.test(text);
  const withoutHedges = text.replace(ENGLISH_HEDGE_PATTERN, '');
  return hasLetterNames ? withoutHedges : withoutHedges.replace(ENGLISH_WORD_FRAGMENT_PATTERN, '');
}

/** Returns a function that only deletes: fillers, repetitions and opening discourse markers. */
export function createSentenceCleaner(language: LanguageCode): (text: string) => string {
  const filler = getCuePattern('filler', language).source;
  // A unit such as "5 mm" is not a filler.
  const fillerPattern = new RegExp(`(?:${COMMA} ?)?(?<!\\d ?)(${filler})${COMMA}?`, 'giu');
  const openerPattern = new RegExp(
    `^(?:[\\s\\p{Pd}.,，、،]|${getCuePattern('opener', language).source})+`,
    'iu',
  );
  const removesRepetitions =
    !isUnspacedLanguage(language) && !REDUPLICATING_LANGUAGES.includes(language);

  return (spokenText) => {
    let text = spokenText
      .replace(SOUND_ANNOTATION_PATTERN, ' ')
      // An abbreviation such as "ER" is not a filler.
      .replace(fillerPattern, (match, word: string) => (/^\p{Lu}{2,}$/u.test(word) ? match : ''))
      .replace(/\s+/g, ' ');
    if (language === 'en') text = removeEnglishDisfluencies(text).replace(/ +/g, ' ');
    // The second pass finds a repetition that the first one uncovers.
    if (removesRepetitions)
      text = text.replace(REPETITION_PATTERN, '$1').replace(REPETITION_PATTERN, '$1');
    text = text
      .replace(openerPattern, '')
      .replace(/ (?=[,.](?: |$))/g, '')
      .replace(/,(?=[,.])|[\s,]+$/g, '');
    return capitalizeText(text, language);
  };
}

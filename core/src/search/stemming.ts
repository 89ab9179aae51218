import { stemmer as stemDutch } from '@orama/stemmers/dutch';
import { stemmer as stemFrench } from '@orama/stemmers/french';
import { stemmer as stemGerman } from '@orama/stemmers/german';
import { stemmer as stemItalian } from '@orama/stemmers/italian';
import { stemmer as stemPortuguese } from '@orama/stemmers/portuguese';
import { stemmer as stemRussian } from '@orama/stemmers/russian';
import { stemmer as stemSpanish } from '@orama/stemmers/spanish';
import { stemmer as stemSwedish } from '@orama/stemmers/swedish';
import { stem as stemPorter2 } from 'porter2';
import type { SpokenLanguage } from '../languages';

const TRUNCATED_STEM_LENGTH = 5;

/** For heavily suffixed languages, a fixed prefix retrieves about as well as a rule-based stemmer. */
function truncateWord(word: string): string {
  return /\d/.test(word) ? word : word.slice(0, TRUNCATED_STEM_LENGTH);
}

/** A recognizer and a user can disagree on `colour`, `organise` and `centre`. */
function stemEnglish(word: string): string {
  return stemPorter2(
    word
      .replace(/(?<=...)our(?=$|s$|ed|ing|ful|ite|abl|al)/, 'or')
      .replace(/(?<=..(?:al|an|ar|as|gn|ic|il|im|it|on|or|rn))is(?=e|ing|ation)/, 'iz')
      .replace(/(?<=..[bt])re(?=s?$)/, 'er'),
  );
}

/** Other languages use the English stemmer, which changes little but their English loanwords. */
const STEMMERS: Partial<Record<SpokenLanguage, (word: string) => string>> = {
  de: stemGerman,
  // These two stemmers recognize the singular of -ción and -ção only with its accents.
  es: (word) => stemSpanish(word.replace(/ciones$/, 'cion')),
  pt: (word) => stemPortuguese(word.replace(/coes$/, 'cao')),
  fr: stemFrench,
  it: stemItalian,
  nl: stemDutch,
  ru: stemRussian,
  sv: stemSwedish,
  cs: truncateWord,
  pl: truncateWord,
  tr: truncateWord,
  uk: truncateWord,
};

/** `word` is a folded word from `tokenizeText`. */
export function stemWord(word: string, language: SpokenLanguage): string {
  return (STEMMERS[language] ?? stemEnglish)(word);
}

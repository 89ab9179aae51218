import { LANGUAGE_CODES, parseLanguage, type LanguageCode } from '@cuebook/core/languages';
import type { TimedText } from '@cuebook/core/transcript';
import { francAll } from 'franc-min';

/** The individual language that franc reports for Malay; Intl does not map it to `ms`. */
const MALAY_CODE = 'zlm';

/** Accepts the three-letter codes of media containers, such as `ger` and `deu`, and BCP 47 tags. */
export function parseLanguageTag(tag: string | undefined): LanguageCode | null {
  const primarySubtag = /^[a-z]{2,3}\b/i.exec(tag ?? '')?.[0];
  if (primarySubtag === undefined) return null;
  if (primarySubtag === MALAY_CODE) return 'ms';
  return parseLanguage(new Intl.Locale(primarySubtag).baseName);
}

/** The closest of `candidates`, by script and trigrams; null when none has the text's script. */
export function detectTextLanguage(
  sentences: TimedText[],
  candidates: readonly LanguageCode[] = LANGUAGE_CODES,
): LanguageCode | null {
  const text = sentences.map((sentence) => sentence.text).join(' ');
  const rankedLanguages = francAll(text, { minLength: 1 }).map(([code]) => parseLanguageTag(code));
  return rankedLanguages.find((language) => language && candidates.includes(language)) ?? null;
}

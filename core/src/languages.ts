import { z } from 'zod';

export const LANGUAGES = {
  en: { name: 'English', nativeName: 'English' },
  zh: { name: 'Chinese', nativeName: '中文' },
  ja: { name: 'Japanese', nativeName: '日本語' },
  ko: { name: 'Korean', nativeName: '한국어' },
  es: { name: 'Spanish', nativeName: 'Español' },
  fr: { name: 'French', nativeName: 'Français' },
  de: { name: 'German', nativeName: 'Deutsch' },
  pt: { name: 'Portuguese', nativeName: 'Português' },
  it: { name: 'Italian', nativeName: 'Italiano' },
  ru: { name: 'Russian', nativeName: 'Русский' },
  ar: { name: 'Arabic', nativeName: 'العربية' },
  hi: { name: 'Hindi', nativeName: 'हिन्दी' },
  id: { name: 'Indonesian', nativeName: 'Bahasa Indonesia' },
  ms: { name: 'Malay', nativeName: 'Bahasa Melayu' },
  vi: { name: 'Vietnamese', nativeName: 'Tiếng Việt' },
  th: { name: 'Thai', nativeName: 'ไทย' },
  tr: { name: 'Turkish', nativeName: 'Türkçe' },
  nl: { name: 'Dutch', nativeName: 'Nederlands' },
  pl: { name: 'Polish', nativeName: 'Polski' },
  uk: { name: 'Ukrainian', nativeName: 'Українська' },
  sv: { name: 'Swedish', nativeName: 'Svenska' },
  cs: { name: 'Czech', nativeName: 'Čeština' },
} as const;

export type LanguageCode = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

export const languageCodeSchema = z.enum(LANGUAGE_CODES);

/** `auto` requests detection; the pipeline replaces it with the detected code. */
export const spokenLanguageSchema = z.union([languageCodeSchema, z.literal('auto')]);
export type SpokenLanguage = z.infer<typeof spokenLanguageSchema>;

export function getLanguageName(language: SpokenLanguage): string {
  return language === 'auto' ? 'Auto-detect' : LANGUAGES[language].name;
}

export function getTextDirection(language: SpokenLanguage): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** The separator between consecutive sentences of one paragraph. */
export function getSentenceSeparator(language: SpokenLanguage): string {
  return language === 'zh' || language === 'ja' ? '' : ' ';
}

/** Accepts a code (`en`), a BCP 47 tag (`zh-Hans`) or an English name (`english`). */
export function parseLanguage(value: string): LanguageCode | null {
  const normalizedValue = value.trim().toLowerCase();
  const primarySubtag = normalizedValue.split(/[-_]/)[0];
  return (
    LANGUAGE_CODES.find(
      (code) => code === primarySubtag || LANGUAGES[code].name.toLowerCase() === normalizedValue,
    ) ?? null
  );
}

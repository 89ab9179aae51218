import type { LanguageCode } from '@cuebook/core/languages';
import { ASIAN_CUE_LISTS } from './cueLists/asian';
import type { CueList } from './cueLists/cueList';
import { EUROPEAN_CUE_LISTS } from './cueLists/european';

const CUE_LISTS: Record<LanguageCode, CueList> = { ...ASIAN_CUE_LISTS, ...EUROPEAN_CUE_LISTS };

export function isUnspacedLanguage(language: LanguageCode): boolean {
  return language === 'zh' || language === 'ja' || language === 'th';
}

/** A case-insensitive pattern for `alternatives` as whole words. `\b` knows only ASCII letters. */
export function createWordPattern(alternatives: string, language: LanguageCode): RegExp {
  const source = `(?:${alternatives.replaceAll("'", "['’]")})`;
  const letter = '[\\p{L}\\p{M}\\p{N}-]';
  return new RegExp(
    isUnspacedLanguage(language) ? source : `(?<!${letter})${source}(?!${letter})`,
    'iu',
  );
}

export function getCuePattern(kind: keyof CueList, language: LanguageCode): RegExp {
  return createWordPattern(CUE_LISTS[language][kind], language);
}

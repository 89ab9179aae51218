import type { LanguageCode } from '@cuebook/core/languages';

export interface TranslationRequest {
  /** In transcript order. */
  segments: { id: string; text: string }[];
  sourceLanguage: LanguageCode;
  targetLanguage: LanguageCode;
}

export interface Translator {
  /** Any two different languages of this list form a supported pair. */
  languages: readonly LanguageCode[];
  /** Resolves to the translated text by segment ID, with an entry for every segment, or throws. */
  translateSegments(request: TranslationRequest): Promise<Record<string, string>>;
}

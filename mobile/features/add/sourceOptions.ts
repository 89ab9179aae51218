import type { Capabilities } from '@cuebook/core/api/capabilities';
import type { SourceOptions } from '@cuebook/core/api/sources';
import { getLanguageName } from '@cuebook/core/languages';
import { useUser } from '../offline/queries';

export function useDefaultOptions(): SourceOptions {
  const user = useUser().data;
  return {
    sourceLang: user?.defaultLang ?? 'auto',
    targetLang: user?.defaultTargetLang ?? null,
    speakerCount: null,
    collectionId: null,
  };
}

/**
 * Why the server would refuse `options`, in the user's words, or null. `needsRecognition` is false
 * when captions may supply the transcript. Null `capabilities` leave availability to the server.
 */
export function findOptionsProblem(
  { sourceLang, targetLang }: SourceOptions,
  capabilities: Capabilities | null,
  needsRecognition: boolean,
): string | null {
  if (targetLang === sourceLang) {
    return `This is already in ${getLanguageName(targetLang)}. Choose another language to translate to.`;
  }
  if (!capabilities) return null;
  const { recognitionLanguages, translationLanguages } = capabilities;
  const isRecognizable =
    sourceLang === 'auto'
      ? recognitionLanguages.length > 0
      : recognitionLanguages.includes(sourceLang);
  if (needsRecognition && !isRecognizable) {
    return sourceLang === 'auto'
      ? 'Transcription is not available right now. Files with subtitles still work.'
      : `${getLanguageName(sourceLang)} transcription is not available. Choose another language, or add a file with subtitles.`;
  }
  if (targetLang === null) return null;
  const missingLanguage = [targetLang, sourceLang].find(
    (language) => language !== 'auto' && !translationLanguages.includes(language),
  );
  return missingLanguage
    ? `Translation is not available for ${getLanguageName(missingLanguage)}. Turn it off to continue.`
    : null;
}

import { translateSourceEndpoint } from '@cuebook/core/api/translation';
import type { LanguageCode } from '@cuebook/core/languages';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../../providers/AccountProvider';

/** Starts, resumes or switches to the translation into a language. */
export function useTranslateSource(
  sourceId: string,
): UseMutationResult<unknown, Error, LanguageCode> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: (language: LanguageCode) =>
      api.call(translateSourceEndpoint, { sourceId, language }),
  });
}

import { generatePodcastEndpoint } from '@cuebook/core/api/podcast';
import { hasErrorCode } from '@cuebook/core/errors';
import { createFileName } from '@cuebook/core/export/fileNames';
import type { Source } from '@cuebook/core/source';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { showToast } from '../../components/Toast';
import { useAccount } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import { getExportDirectory } from '../offline/downloads';

export function openPodcastPaywall(): void {
  router.push({ pathname: '/paywall', params: { reason: 'podcast_limit_reached' } });
}

export function useGeneratePodcast(sourceId: string): UseMutationResult<unknown, Error, void> {
  const { api } = useAccount();
  return useMutation({
    mutationFn: () => api.call(generatePodcastEndpoint, { sourceId }),
    onError(error) {
      if (hasErrorCode(error, 'podcast_limit_reached')) openPodcastPaywall();
    },
  });
}

/** Shares a copy named after the source, because the receiving app shows the file's name. */
export function useSharePodcast(
  source: Source,
  audioKey: string,
): UseMutationResult<void, Error, void> {
  const account = useAccount();
  const { files, sharing } = useServices();
  return useMutation({
    async mutationFn() {
      const cachedPath = await account.mediaCache.loadPath(audioKey, 'opened');
      const path = `${getExportDirectory(account, source.id)}/${createFileName(source.title, 'm4a')}`;
      await files.importFile(files.getUri(cachedPath), path);
      await sharing.shareFile(files.getUri(path), 'audio/mp4');
    },
    onError: () =>
      showToast("We couldn't share the podcast. Check your connection and try again.", 'error'),
  });
}

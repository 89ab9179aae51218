import type { Source } from '@cuebook/core/source';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../providers/AccountProvider';
import { mergeUploads, type Upload } from './upload';

export function useUploads(): Upload[] {
  return useStore(useAccount().uploadQueue.store, (state) => state.uploads);
}

/** The unfinished upload of a source on this phone, if there is one. */
export function useUpload(sourceId: string): Upload | undefined {
  return useStore(useAccount().uploadQueue.store, ({ uploads }) =>
    uploads.find((upload) => upload.sourceId === sourceId && upload.state !== 'cancelled'),
  );
}

/** `sources` together with the files and recordings that are only on this phone, newest first. */
export function useSourcesWithUploads(sources: Source[]): Source[] {
  const { userId } = useAccount();
  const uploads = useUploads();
  return useMemo(() => mergeUploads(sources, uploads, userId), [sources, uploads, userId]);
}

export function openUpload(upload: Upload): void {
  router.push({ pathname: '/upload/[id]', params: { id: upload.id } });
}

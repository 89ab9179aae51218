import { hasErrorCode } from '@cuebook/core/errors';
import { QueryClient } from '@tanstack/react-query';
import type { User as FirebaseUser } from 'firebase/auth';
import { cacheSentDeletion } from '../features/library/sourceCache';
import { createCacheFiles } from '../features/offline/cacheFiles';
import { createMediaCache } from '../features/offline/mediaCache';
import { removeStorageArea } from '../features/offline/storageLayout';
import { openWriteQueue } from '../features/offline/writeQueue';
import { sendWrite } from '../features/offline/writes';
import { openRecorder } from '../features/recorder/recorder';
import { cacheSentWrite } from '../features/source/contentCache';
import { openUploadQueue } from '../features/uploads/uploadQueue';
import { createApiClient } from '../services/apiClient';
import { createMediaStore } from '../services/mediaStore';
import type { Services } from '../services/services';
import type { Account } from './account';

const MAX_QUERY_RETRY_COUNT = 2;

export function createQueryClient(): QueryClient {
  // Most queries read the phone's cache, so React Query must not pause them while offline.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) =>
          failureCount < MAX_QUERY_RETRY_COUNT && hasErrorCode(error, 'service_unavailable'),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

export async function openAccount(
  { config, firestore, files, connectivity, microphone }: Services,
  user: FirebaseUser,
): Promise<Account> {
  const userId = user.uid;
  const api = createApiClient(config.apiUrl, () => user.getIdToken());
  const cacheFiles = createCacheFiles(files, userId);
  const queryClient = createQueryClient();
  const mediaStore = createMediaStore({ api, files });
  const mediaCache = createMediaCache({
    files,
    directory: cacheFiles.directory,
    getUrl: (mediaKey) => mediaStore.getUrl(mediaKey),
  });
  const writeQueue = await openWriteQueue({
    userId,
    connectivity,
    async sendWrite(write) {
      await sendWrite(firestore, api, write);
      const cache = { userId, cacheFiles, queryClient };
      cacheSentDeletion(cache, write);
      await cacheSentWrite(cache, write);
    },
  });
  const uploadQueue = await openUploadQueue({
    userId,
    files,
    mediaStore,
    writeQueue,
    connectivity,
  });
  const recorder = await openRecorder({ userId, files, microphone, uploadQueue });
  return {
    userId,
    api,
    firestore,
    files,
    connectivity,
    queryClient,
    cacheFiles,
    mediaStore,
    mediaCache,
    writeQueue,
    uploadQueue,
    recorder,
  };
}

/** Stops the account's work and leaves its stored data. */
export async function closeAccount(account: Account): Promise<void> {
  await account.recorder.close();
  account.uploadQueue.stop();
  account.writeQueue.stop();
  account.mediaCache.close();
  await account.cacheFiles.close();
  account.queryClient.clear();
}

/** After sign-out. Unsent recordings and edits stay. */
export async function removeAccountCache(account: Account): Promise<void> {
  await closeAccount(account);
  await removeStorageArea(account.files, account.userId, 'cache');
}

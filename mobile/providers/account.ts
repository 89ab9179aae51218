import type { QueryClient } from '@tanstack/react-query';
import type { Firestore } from 'firebase/firestore';
import type { CacheFiles } from '../features/offline/cacheFiles';
import type { MediaCache } from '../features/offline/mediaCache';
import type { WriteQueue } from '../features/offline/writeQueue';
import type { Recorder } from '../features/recorder/recorder';
import type { UploadQueue } from '../features/uploads/uploadQueue';
import type { ApiClient } from '../services/apiClient';
import type { Connectivity } from '../services/connectivity';
import type { FileStore } from '../services/fileStore';
import type { MediaStore } from '../services/mediaStore';

/** The state and clients of the signed-in user. Nothing in it is shared between accounts. */
export interface Account {
  userId: string;
  /** Always sends this user's token, also when another user has signed in since. */
  api: ApiClient;
  firestore: Firestore;
  files: FileStore;
  connectivity: Connectivity;
  queryClient: QueryClient;
  cacheFiles: CacheFiles;
  mediaStore: MediaStore;
  mediaCache: MediaCache;
  writeQueue: WriteQueue;
  uploadQueue: UploadQueue;
  recorder: Recorder;
}

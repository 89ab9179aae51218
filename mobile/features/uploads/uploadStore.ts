import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { getStoragePrefix, listStorageKeys } from '../offline/storageLayout';
import { uploadSchema, type Upload } from './upload';

export interface UploadState {
  /** Oldest first. */
  uploads: Upload[];
  /** The upload that is being sent, and the share of it that storage holds. */
  transfer: { uploadId: string; fraction: number } | null;
  /** The last attempt got no answer, and the queue waits before the next. */
  isWaitingToRetry: boolean;
}

/** The persisted list of one account's uploads. */
export interface UploadStore {
  store: StoreApi<UploadState>;
  findUpload(uploadId: string): Upload | undefined;
  /** Rejects, and lists nothing, when the entry cannot be persisted. */
  add(upload: Upload): Promise<void>;
  update(uploadId: string, fields: Partial<Upload>): Promise<void>;
  remove(uploadId: string): Promise<void>;
}

export async function openUploadStore(userId: string): Promise<UploadStore> {
  const keyPrefix = `${getStoragePrefix(userId, 'outbox')}/uploads`;
  const storedUploads = (await AsyncStorage.multiGet(await listStorageKeys(keyPrefix)))
    .map(([, value]) => uploadSchema.parse(JSON.parse(String(value))))
    .sort((first, second) => first.createdAt - second.createdAt);
  const store = createStore<UploadState>(() => ({
    uploads: storedUploads,
    transfer: null,
    isWaitingToRetry: false,
  }));

  const findUpload: UploadStore['findUpload'] = (uploadId) =>
    store.getState().uploads.find(({ id }) => id === uploadId);
  const persistUpload = (upload: Upload): Promise<void> =>
    AsyncStorage.setItem(`${keyPrefix}/${upload.id}`, JSON.stringify(upload));

  return {
    store,
    findUpload,
    async add(upload) {
      await persistUpload(upload);
      store.setState(({ uploads }) => ({
        uploads: [...uploads.filter(({ id }) => id !== upload.id), upload],
      }));
    },
    async update(uploadId, fields) {
      store.setState(({ uploads }) => ({
        uploads: uploads.map((upload) =>
          upload.id === uploadId ? { ...upload, ...fields } : upload,
        ),
      }));
      const upload = findUpload(uploadId);
      if (upload) await persistUpload(upload);
    },
    async remove(uploadId) {
      store.setState(({ uploads }) => ({ uploads: uploads.filter(({ id }) => id !== uploadId) }));
      await AsyncStorage.removeItem(`${keyPrefix}/${uploadId}`);
    },
  };
}

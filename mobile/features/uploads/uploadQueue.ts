import { CuebookError, getUserMessage, hasErrorCode } from '@cuebook/core/errors';
import { randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand';
import type { Connectivity } from '../../services/connectivity';
import type { ExternalFile } from '../../services/filePicker';
import { getStoragePrefix } from '../offline/storageLayout';
import { removeUploadFiles, sendUpload, type UploadDependencies } from './sendUpload';
import type { Upload } from './upload';
import { openUploadStore, type UploadState } from './uploadStore';

type UploadDetails = Pick<Upload, 'title' | 'durationSec' | 'options'>;
export type NewRecording = UploadDetails &
  Pick<Upload, 'id' | 'path' | 'mimeType' | 'sizeBytes' | 'marks' | 'createdAt'>;

/** Persists files and recordings, and uploads them in order whenever the phone is online. */
export interface UploadQueue {
  store: StoreApi<UploadState>;
  /** Resolves once the queue has its own copy. The original is never changed. */
  addFile(file: ExternalFile, details: UploadDetails & { subtitles: string | null }): Promise<void>;
  /** Takes over the file at `recording.path`. */
  addRecording(recording: NewRecording): Promise<void>;
  /** `title` and `options` take effect only before the server has created the source. */
  edit(
    uploadId: string,
    fields: Partial<Pick<Upload, 'title' | 'options' | 'marks'>>,
  ): Promise<void>;
  retry(uploadId: string): Promise<void>;
  /** Deletes the phone's copy now, and the source on the server when the phone is online. */
  cancel(uploadId: string): Promise<void>;
  stop(): void;
}

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;
const MAX_SERVER_ERROR_RETRY_COUNT = 3;
const NEW_UPLOAD_FIELDS = { mediaKey: null, state: 'pending', failure: null } as const;

/** An internal server error is retried a few times only, so that it cannot block later uploads. */
function isTransientFailure(error: unknown, retryCount: number): boolean {
  if (hasErrorCode(error, 'processing_failed')) return retryCount < MAX_SERVER_ERROR_RETRY_COUNT;
  return hasErrorCode(error, 'service_unavailable', 'rate_limited', 'unauthenticated');
}

export async function openUploadQueue(
  dependencies: UploadDependencies & { connectivity: Connectivity },
): Promise<UploadQueue> {
  const { userId, files, mediaStore, connectivity } = dependencies;
  const uploads = await openUploadStore(userId);
  const { store } = uploads;
  const copyDirectory = `${getStoragePrefix(userId, 'outbox')}/files`;
  let request: AbortController | null = null;
  let isStopped = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** A crash during `addFile` leaves a copy without an entry. Recordings are kept elsewhere. */
  async function removeOrphanedCopies(): Promise<void> {
    for (const name of await files.list(copyDirectory)) {
      if (!uploads.findUpload(name.replace(/\.subtitles$/, '')))
        await files.remove(`${copyDirectory}/${name}`);
    }
  }

  function findNextUpload(): Upload | undefined {
    if (isStopped || !connectivity.getState().isOnline) return undefined;
    const { uploads: entries } = store.getState();
    return (
      entries.find(({ state }) => state === 'cancelled') ??
      entries.find(({ state }) => state === 'pending')
    );
  }

  async function finishCancellation(upload: Upload): Promise<void> {
    try {
      if (upload.mediaKey) await mediaStore.remove(upload.mediaKey);
    } catch (error) {
      // After a lasting failure the source returns to the Library, where it can be deleted again.
      if (isTransientFailure(error, retryCount)) throw error;
    }
    await removeUploadFiles(files, upload);
    await uploads.remove(upload.id);
  }

  async function processUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    if (upload.state === 'cancelled') return finishCancellation(upload);
    try {
      await sendUpload(dependencies, uploads, upload, signal);
    } catch (error) {
      if (signal.aborted) return;
      if (isTransientFailure(error, retryCount)) throw error;
      const code = error instanceof CuebookError ? error.code : 'processing_failed';
      const failure = { code, userMessage: getUserMessage(error) };
      await uploads.update(upload.id, { state: 'failed', failure });
    }
  }

  async function processUploads(): Promise<void> {
    if (request) return;
    clearTimeout(retryTimer);
    store.setState({ isWaitingToRetry: false });
    try {
      for (let upload = findNextUpload(); upload; upload = findNextUpload()) {
        request = new AbortController();
        await processUpload(upload, request.signal);
        retryCount = 0;
      }
    } catch (error) {
      // The server or the phone's storage did not answer. The upload stays pending.
      console.warn(`Upload attempt ${retryCount + 1} failed`, error);
      const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** retryCount);
      retryCount += 1;
      if (!isStopped) retryTimer = setTimeout(processUploads, delayMs);
      store.setState({ isWaitingToRetry: true });
    } finally {
      request = null;
      store.setState({ transfer: null });
    }
  }

  await removeOrphanedCopies();
  const unsubscribe = connectivity.subscribe(({ isOnline }) => {
    if (isOnline) void processUploads();
    else request?.abort();
  });
  void processUploads();

  return {
    store,

    async addFile({ uri, mimeType }, { subtitles, ...details }) {
      const id = randomUUID();
      const path = `${copyDirectory}/${id}`;
      const subtitlePath = `${path}.subtitles`;
      try {
        await files.importFile(uri, path);
        if (subtitles !== null) await files.write(subtitlePath, subtitles);
        await uploads.add({
          ...details,
          ...NEW_UPLOAD_FIELDS,
          id,
          sourceId: id,
          kind: 'file',
          path,
          subtitlePath: subtitles === null ? null : subtitlePath,
          mimeType,
          sizeBytes: (await files.getSize(path)) ?? 0,
          marks: [],
          createdAt: Date.now(),
        });
      } catch (error) {
        await files.remove(path);
        throw error;
      }
      void processUploads();
    },

    async addRecording(recording) {
      const fields = { sourceId: recording.id, kind: 'recording', subtitlePath: null } as const;
      await uploads.add({ ...recording, ...NEW_UPLOAD_FIELDS, ...fields });
      void processUploads();
    },

    edit: uploads.update,

    async retry(uploadId) {
      const upload = uploads.findUpload(uploadId);
      if (upload?.state === 'failed') {
        // The ID of a deleted source cannot be used again.
        const isSourceDeleted = upload.failure?.code === 'not_found';
        const identity = isSourceDeleted ? { sourceId: randomUUID(), mediaKey: null } : {};
        await uploads.update(uploadId, { ...identity, state: 'pending', failure: null });
      }
      void processUploads();
    },

    async cancel(uploadId) {
      const upload = uploads.findUpload(uploadId);
      if (!upload) return;
      if (store.getState().transfer?.uploadId === uploadId) request?.abort();
      await uploads.update(uploadId, { state: 'cancelled', failure: null });
      await removeUploadFiles(files, upload);
      void processUploads();
    },

    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      request?.abort();
      unsubscribe();
    },
  };
}

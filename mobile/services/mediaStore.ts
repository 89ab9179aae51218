import {
  completeUploadEndpoint,
  deleteSourceEndpoint,
  getMediaUrlsEndpoint,
  listMissingPartsEndpoint,
  MAX_MEDIA_URL_COUNT,
  reportRefusedUploadEndpoint,
  startUploadEndpoint,
} from '@cuebook/core/api/sources';
import { CuebookError } from '@cuebook/core/errors';
import { UPLOAD_PART_SIZE_BYTES } from '@cuebook/core/limits';
import { MINUTE_MS } from '@cuebook/core/time';
import DataLoader from 'dataloader';
import type { z } from 'zod';
import type { ApiClient } from './apiClient';
import type { FileStore } from './fileStore';

export interface Transfer {
  /** The file's path in the `FileStore`. */
  path: string;
  sizeBytes: number;
  signal: AbortSignal;
  /** Receives the share of the file that storage holds, from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface MediaStore {
  /** Creates the source in `uploading` and returns its `mediaKey`. Idempotent for one `sourceId`. */
  startUpload(file: z.input<typeof startUploadEndpoint.request>): Promise<string>;
  /**
   * Sends the parts that storage lacks, one at a time, and resolves once the server has the whole file.
   * Rejects with `service_unavailable` after a dropped connection, `upload_refused` after a refusal.
   */
  resume(mediaKey: string, transfer: Transfer): Promise<void>;
  /** A signed URL, which expires. */
  getUrl(mediaKey: string): Promise<string>;
  /** Deletes the media together with its source, since neither exists without the other. */
  remove(mediaKey: string): Promise<void>;
}

/** Lets a part through at 14 KB/s. */
const PART_TIMEOUT_MS = 10 * MINUTE_MS;
const COMPLETION_TIMEOUT_MS = 2 * MINUTE_MS;
const URL_BATCH_DELAY_MS = 10;
const TRANSIENT_STATUSES = [408, 429, 500, 502, 503, 504];

/** Uses `fetch`, which passes bytes to the native side; XMLHttpRequest would encode them as base64. */
async function putPart(url: string, body: Uint8Array, signal: AbortSignal): Promise<number> {
  const request = new AbortController();
  const abortRequest = (): void => request.abort();
  const timer = setTimeout(abortRequest, PART_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  if (signal.aborted) abortRequest();
  try {
    const response = await fetch(url, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/octet-stream' },
      body: body as Uint8Array<ArrayBuffer>,
      signal: request.signal,
    });
    return response.status;
  } catch (error) {
    throw new CuebookError('service_unavailable', 'Part upload got no response', { cause: error });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
}

export function createMediaStore({ api, files }: { api: ApiClient; files: FileStore }): MediaStore {
  // A screen of thumbnails asks for its URLs at once. They expire, so none is cached.
  const urlLoader = new DataLoader<string, string>(
    async (mediaKeys) => (await api.call(getMediaUrlsEndpoint, { mediaKeys: [...mediaKeys] })).urls,
    {
      cache: false,
      maxBatchSize: MAX_MEDIA_URL_COUNT,
      batchScheduleFn: (dispatch) => setTimeout(dispatch, URL_BATCH_DELAY_MS),
    },
  );

  /** Resolves to the first part that storage refused, or to null when none is missing. */
  async function sendMissingParts(
    mediaKey: string,
    { path, sizeBytes, signal, onProgress }: Transfer,
  ): Promise<{ partNumber: number; status: number } | null> {
    const { parts } = await api.call(listMissingPartsEndpoint, { mediaKey }, { signal });
    const ranges = parts.map((part) => {
      const offset = (part.partNumber - 1) * UPLOAD_PART_SIZE_BYTES;
      return { ...part, offset, length: Math.min(UPLOAD_PART_SIZE_BYTES, sizeBytes - offset) };
    });
    let storedBytes = sizeBytes - ranges.reduce((sum, { length }) => sum + length, 0);
    onProgress(storedBytes / sizeBytes);
    for (const { partNumber, url, offset, length } of ranges) {
      const status = await putPart(url, await files.readBytes(path, { offset, length }), signal);
      if (TRANSIENT_STATUSES.includes(status)) {
        throw new CuebookError('service_unavailable', `Part ${partNumber} got HTTP ${status}`);
      }
      if (status >= 300) return { partNumber, status };
      storedBytes += length;
      onProgress(storedBytes / sizeBytes);
    }
    return null;
  }

  return {
    async startUpload(file) {
      return (await api.call(startUploadEndpoint, file)).mediaKey;
    },

    async resume(mediaKey, transfer) {
      // An expired URL is refused too, so a refusal is final only when a fresh URL gets it again.
      let refusal = await sendMissingParts(mediaKey, transfer);
      while (refusal) {
        const { partNumber } = refusal;
        refusal = await sendMissingParts(mediaKey, transfer);
        if (refusal?.partNumber === partNumber) {
          await api.call(reportRefusedUploadEndpoint, { mediaKey });
          throw new CuebookError('upload_refused', `Part ${partNumber} got HTTP ${refusal.status}`);
        }
      }
      const options = { signal: transfer.signal, timeoutMs: COMPLETION_TIMEOUT_MS };
      await api.call(completeUploadEndpoint, { mediaKey }, options);
    },

    getUrl: (mediaKey) => urlLoader.load(mediaKey),

    async remove(mediaKey) {
      // A key starts with its source's path, `users/{userId}/sources/{sourceId}`.
      const [, , , sourceId = ''] = mediaKey.split('/');
      await api.call(deleteSourceEndpoint, { sourceId });
    },
  };
}

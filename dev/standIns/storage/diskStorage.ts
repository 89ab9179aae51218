import type {
  MultipartUpload,
  ObjectStorage,
  UploadedPart,
} from '@cuebook/functions/ports/objectStorage';
import { randomUUID } from 'node:crypto';
import { createReadStream, mkdirSync, writeFileSync } from 'node:fs';
import { readdir, readFile, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import {
  BODY_FILE_NAME,
  CONTENT_TYPE_FILE_NAME,
  getKeyDirectory,
  getUploadDirectory,
  isMissingFileError,
  UPLOAD_DIRECTORY_PREFIX,
  writeFileAtomically,
} from './diskLayout';
import { signUrl } from './signedUrl';

export interface DiskStorageOptions {
  /** The same `directory` and `secret` as those of the storage server. */
  directory: string;
  secret: string;
  /** The address at which clients reach the storage server; it can differ from its bind address. */
  publicUrl: string;
}

function ignoreMissingFile(error: unknown): null {
  if (isMissingFileError(error)) return null;
  throw error;
}

/** Keeps objects on disk. Any number of processes can share one directory and one storage server. */
export function createDiskStorage(options: DiskStorageOptions): ObjectStorage {
  const { directory, secret, publicUrl } = options;
  const getBodyPath = (key: string): string =>
    join(getKeyDirectory(directory, key), BODY_FILE_NAME);

  // Synchronous, so that a body stream cannot emit an error before its consumer is attached.
  function createKey(key: string, contentType: string): void {
    mkdirSync(getKeyDirectory(directory, key), { recursive: true });
    writeFileSync(join(getKeyDirectory(directory, key), CONTENT_TYPE_FILE_NAME), contentType);
  }

  async function listParts(upload: MultipartUpload): Promise<UploadedPart[]> {
    const uploadDirectory = getUploadDirectory(directory, upload);
    const parts = await Promise.all(
      (await readdir(uploadDirectory)).map(async (name) => ({
        partNumber: Number(name),
        sizeBytes: (await stat(join(uploadDirectory, name))).size,
      })),
    );
    return parts.sort((first, second) => first.partNumber - second.partNumber);
  }

  async function* readParts(upload: MultipartUpload): AsyncGenerator<Uint8Array> {
    for (const { partNumber } of await listParts(upload)) {
      yield* createReadStream(join(getUploadDirectory(directory, upload), String(partNumber)));
    }
  }

  function abortUpload(upload: MultipartUpload): Promise<void> {
    return rm(getUploadDirectory(directory, upload), { recursive: true, force: true });
  }

  return {
    async createUpload(key, contentType) {
      const upload = { key, uploadId: randomUUID() };
      createKey(key, contentType);
      mkdirSync(getUploadDirectory(directory, upload));
      return upload;
    },
    signPartUrl: async (upload, part, expiresInSec) =>
      signUrl(publicUrl, secret, { method: 'PUT', ...upload, ...part }, expiresInSec),
    listParts,
    async completeUpload(upload) {
      await writeFileAtomically(directory, getBodyPath(upload.key), readParts(upload));
      await abortUpload(upload);
    },
    abortUpload,
    signReadUrl: async (key, expiresInSec, contentType) =>
      signUrl(publicUrl, secret, { method: 'GET', key, contentType }, expiresInSec),
    async putObject(key, body, contentType) {
      createKey(key, contentType);
      const chunks = body instanceof Uint8Array ? [body] : body;
      await writeFileAtomically(directory, getBodyPath(key), chunks);
    },
    getObject: (key) => readFile(getBodyPath(key)),
    getObjectSize: (key) => stat(getBodyPath(key)).then(({ size }) => size, ignoreMissingFile),
    async listKeys(prefix) {
      const paths = await readdir(getKeyDirectory(directory, prefix), { recursive: true }).catch(
        ignoreMissingFile,
      );
      const keys = (paths ?? [])
        .filter((path) => {
          const name = basename(path);
          return name === BODY_FILE_NAME || name.startsWith(UPLOAD_DIRECTORY_PREFIX);
        })
        .map((path) => prefix + dirname(path));
      return [...new Set(keys)].sort();
    },
    deletePrefix: (prefix) =>
      rm(getKeyDirectory(directory, prefix), { recursive: true, force: true, maxRetries: 3 }),
  };
}

import { randomUUID } from 'node:crypto';
import { createWriteStream, mkdirSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';

// Each key is a directory under `<directory>/keys`. It holds the object's two files and one
// directory of numbered parts for each unfinished upload.
export const BODY_FILE_NAME = '@body';
export const CONTENT_TYPE_FILE_NAME = '@content-type';
export const UPLOAD_DIRECTORY_PREFIX = '@upload-';

export function getKeyDirectory(directory: string, key: string): string {
  if (key.split('/').some((name) => name === '..' || name.startsWith('@'))) {
    throw new Error(`Key ${key} has a path segment that is ".." or starts with "@"`);
  }
  return resolve(directory, 'keys', key);
}

export function getUploadDirectory(
  directory: string,
  upload: { key: string; uploadId: string },
): string {
  return join(getKeyDirectory(directory, upload.key), UPLOAD_DIRECTORY_PREFIX + upload.uploadId);
}

export function isMissingFileError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

/** Readers see the whole file or none of it. The directory of `path` must exist. */
export async function writeFileAtomically(
  directory: string,
  path: string,
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>,
): Promise<void> {
  const temporaryDirectory = join(directory, 'incomplete');
  mkdirSync(temporaryDirectory, { recursive: true });
  const temporaryPath = join(temporaryDirectory, randomUUID());
  try {
    await pipeline(chunks, createWriteStream(temporaryPath));
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

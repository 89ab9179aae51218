import type { FileStore } from '../../services/fileStore';
import { getStoragePrefix } from './storageLayout';

/** JSON files in an account's cache directory. They hold data that was parsed before it was written. */
export interface CacheFiles {
  directory: string;
  readJson<Data>(name: string): Promise<Data | null>;
  /** Never rejects: when the disk is full, the app continues with the data in memory. */
  writeJson(name: string, data: unknown): Promise<void>;
  /** Waits for running writes and ignores later ones, so that the directory can be removed. */
  close(): Promise<void>;
}

export function createCacheFiles(files: FileStore, userId: string): CacheFiles {
  const directory = getStoragePrefix(userId, 'cache');
  // Operations run in order, so an older write never replaces a newer one.
  let lastWrite = Promise.resolve();
  let isClosed = false;
  return {
    directory,
    async readJson(name) {
      await lastWrite;
      const text = await files.readText(`${directory}/${name}.json`);
      return text === null ? null : JSON.parse(text);
    },
    writeJson(name, data) {
      if (isClosed) return lastWrite;
      lastWrite = lastWrite
        .then(() => files.write(`${directory}/${name}.json`, JSON.stringify(data)))
        .catch((error: unknown) => console.warn(`Cache write of ${name} failed`, error));
      return lastWrite;
    },
    close() {
      isClosed = true;
      return lastWrite;
    },
  };
}

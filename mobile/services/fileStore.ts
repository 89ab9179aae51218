import { Directory, File, Paths } from 'expo-file-system';

export interface ByteRange {
  offset: number;
  length: number;
}

/**
 * Files in the app's document directory. Paths are relative to it, because iOS moves that
 * directory on every app update. Writes create missing directories and replace the file whole.
 */
export interface FileStore {
  /** A URI for players, images and the share sheet. Never persist it. */
  getUri(path: string): string;
  /** The size of a file, or of a directory with its contents. Null when `path` does not exist. */
  getSize(path: string): Promise<number | null>;
  /** The entry names of a directory; empty when it does not exist. */
  list(path: string): Promise<string[]>;
  /** Null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  readBytes(path: string, range?: ByteRange): Promise<Uint8Array>;
  write(path: string, content: string | Uint8Array): Promise<void>;
  /** Copies a file from outside the store, such as a picked document. */
  importFile(sourceUri: string, path: string): Promise<void>;
  move(sourcePath: string, path: string): Promise<void>;
  download(url: string, path: string): Promise<void>;
  /** Deletes a file, or a directory with its contents. Idempotent. */
  remove(path: string): Promise<void>;
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function findEntry(path: string): File | Directory | null {
  const { exists, isDirectory } = Paths.info(getFile(path).uri);
  if (!exists) return null;
  return isDirectory ? new Directory(Paths.document, path) : getFile(path);
}

async function moveFile(file: File, path: string): Promise<void> {
  // With `overwrite`, iOS deletes the destination before it finds that the source is missing.
  if (!file.exists) throw new Error(`Cannot move to ${path}: the source file does not exist`);
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await file.move(destination, { overwrite: true });
}

let temporaryFileCount = 0;

/** Fills a temporary file first, so that a crash or a dropped connection leaves no partial file. */
async function replaceFile(path: string, fillFile: (file: File) => unknown): Promise<void> {
  temporaryFileCount += 1;
  const temporaryFile = new File(Paths.cache, `${Date.now()}-${temporaryFileCount}.partial`);
  try {
    await fillFile(temporaryFile);
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  }
  await moveFile(temporaryFile, path);
}

export const phoneFileStore: FileStore = {
  getUri: (path) => getFile(path).uri,
  getSize: async (path) => findEntry(path)?.size ?? null,
  async list(path) {
    const entry = findEntry(path);
    return entry instanceof Directory ? entry.list().map(({ name }) => name) : [];
  },
  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },
  async readBytes(path, range) {
    if (!range) return getFile(path).bytes();
    // `File.slice()` would load the whole file.
    const handle = getFile(path).open();
    try {
      handle.offset = range.offset;
      return handle.readBytes(range.length);
    } finally {
      handle.close();
    }
  },
  write: (path, content) => replaceFile(path, (file) => file.write(content)),
  importFile: (sourceUri, path) => replaceFile(path, (file) => new File(sourceUri).copy(file)),
  move: (sourcePath, path) => moveFile(getFile(sourcePath), path),
  download: (url, path) => replaceFile(path, (file) => File.downloadFileAsync(url, file)),
  remove: async (path) => findEntry(path)?.delete(),
};

import type { VaultDirectory } from '@cuebook/core/export/vault';
import { Directory, File } from 'expo-file-system';

export interface VaultPicker {
  /** Null when the user cancels. iOS grants access only until the app quits, so none is kept. */
  pickDirectory(): Promise<VaultDirectory | null>;
}

/** The error codes of iOS and of Android. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** With any other type, Android may append an extension of its own to the name. */
const GENERIC_MIME_TYPE = 'application/octet-stream';

/** Phone disks ignore case, and iOS may report accented letters decomposed. */
function normalizeName(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/** Android's document URIs cannot be joined like paths, so each directory is listed, once. */
function openVaultDirectory(root: Directory): VaultDirectory {
  const entriesByUri = new Map<string, Map<string, Directory | File>>();

  function getEntries(directory: Directory): Map<string, Directory | File> {
    const entries =
      entriesByUri.get(directory.uri) ??
      new Map(directory.list().map((entry) => [normalizeName(entry.name), entry]));
    entriesByUri.set(directory.uri, entries);
    return entries;
  }

  function findEntry(path: string): Directory | File | undefined {
    let entry: Directory | File | undefined = root;
    for (const name of path.split('/')) {
      entry = entry instanceof Directory ? getEntries(entry).get(normalizeName(name)) : undefined;
    }
    return entry;
  }

  function ensureDirectory(parent: Directory, name: string): Directory {
    const entries = getEntries(parent);
    const entry = entries.get(normalizeName(name));
    const directory = entry instanceof Directory ? entry : parent.createDirectory(name);
    entries.set(normalizeName(name), directory);
    return directory;
  }

  return {
    // Android names a top-level directory like `primary:Vault`.
    name: root.name.replace(/^\w+:/, ''),
    hasEntry: async (path) => findEntry(path) !== undefined,
    async readFile(path) {
      const entry = findEntry(path);
      if (!(entry instanceof File)) throw new Error(`Vault path ${path} is not a file`);
      return entry.bytes();
    },
    async writeFile(path, bytes) {
      const directory = path.split('/').slice(0, -1).reduce(ensureDirectory, root);
      const name = path.slice(path.lastIndexOf('/') + 1);
      // Android does not truncate a document that is opened for writing.
      findEntry(path)?.delete();
      const file = directory.createFile(name, GENERIC_MIME_TYPE);
      file.write(bytes);
      getEntries(directory).set(normalizeName(name), file);
    },
  };
}

export const phoneVaultPicker: VaultPicker = {
  async pickDirectory() {
    try {
      return openVaultDirectory(await Directory.pickDirectoryAsync());
    } catch (error) {
      if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code)) {
        return null;
      }
      throw error;
    }
  },
};

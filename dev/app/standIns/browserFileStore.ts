import type { FileStore } from '@cuebook/mobile/services/fileStore';

async function fetchBlob(url: string): Promise<Blob> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
  return response.blob();
}

/** Keeps files in memory until the page is reloaded. */
export function createBrowserFileStore(): FileStore {
  const entries = new Map<string, { blob: Blob; uri: string }>();
  const findPaths = (path: string): string[] =>
    [...entries.keys()].filter((key) => key === path || key.startsWith(`${path}/`));

  function getBlob(path: string): Blob {
    const blob = entries.get(path)?.blob;
    if (!blob) throw new Error(`File ${path} does not exist`);
    return blob;
  }

  function saveBlob(path: string, blob: Blob): void {
    // The fragment carries the file name, as the last segment of a phone's URI does.
    entries.set(path, {
      blob,
      uri: `${URL.createObjectURL(blob)}#/${encodeURIComponent(path.split('/').at(-1) ?? '')}`,
    });
  }

  return {
    getUri: (path) => entries.get(path)?.uri ?? '',
    async getSize(path) {
      const paths = findPaths(path);
      return paths.length === 0 ? null : paths.reduce((sum, key) => sum + getBlob(key).size, 0);
    },
    list: async (path) => [
      ...new Set(findPaths(path).flatMap((key) => key.slice(path.length + 1).split('/', 1))),
    ],
    readText: async (path) => (await entries.get(path)?.blob.text()) ?? null,
    readBytes: async (path, range) =>
      new Uint8Array(
        await getBlob(path)
          .slice(range?.offset, range && range.offset + range.length)
          .arrayBuffer(),
      ),
    write: async (path, content) =>
      saveBlob(path, new Blob([typeof content === 'string' ? content : new Uint8Array(content)])),
    importFile: async (sourceUri, path) => saveBlob(path, await fetchBlob(sourceUri)),
    download: async (url, path) => saveBlob(path, await fetchBlob(url)),
    async move(sourcePath, path) {
      saveBlob(path, getBlob(sourcePath));
      entries.delete(sourcePath);
    },
    remove: async (path) => findPaths(path).forEach((key) => entries.delete(key)),
  };
}

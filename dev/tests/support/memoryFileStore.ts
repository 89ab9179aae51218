const URI_PREFIX = 'memory:///';

/** A `FileStore` in a map. Files outside the store are entries of `externalFiles`, by URI. */
export function createMemoryFileStore() {
  const contents = new Map<string, Buffer>();
  const externalFiles = new Map<string, Buffer>();
  const listPaths = (path) =>
    [...contents.keys()].filter((other) => other === path || other.startsWith(`${path}/`));
  const getContent = (path) => {
    if (!contents.has(path)) throw new Error(`No file at ${path}`);
    return contents.get(path);
  };

  return {
    contents,
    externalFiles,
    getUri: (path) => URI_PREFIX + path,
    getSize: async (path) => contents.get(path)?.length ?? null,
    list: async (path) => listPaths(path).map((other) => other.slice(path.length + 1)),
    readText: async (path) => contents.get(path)?.toString() ?? null,
    readBytes: async (path, { offset, length }) =>
      getContent(path).subarray(offset, offset + length),
    write: async (path, content) => void contents.set(path, Buffer.from(content)),
    importFile: async (uri, path) => void contents.set(path, Buffer.from(externalFiles.get(uri))),
    async move(sourcePath, path) {
      // Like expo-file-system, it deletes the destination before it looks for the source.
      contents.delete(path);
      contents.set(path, getContent(sourcePath));
      contents.delete(sourcePath);
    },
    remove: async (path) => listPaths(path).forEach((other) => contents.delete(other)),
  };
}

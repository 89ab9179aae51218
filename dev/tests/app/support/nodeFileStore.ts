import {
  copyFile,
  mkdir,
  open,
  readdir,
  readFile,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

function ignoreMissing(error) {
  if (error.code === 'ENOENT') return null;
  throw error;
}

async function measureSize(path) {
  const stats = await stat(path).catch(ignoreMissing);
  if (!stats?.isDirectory()) return stats?.size ?? null;
  const sizes = await Promise.all(
    (await readdir(path)).map((name) => measureSize(join(path, name))),
  );
  return sizes.reduce((sum, size) => sum + size, 0);
}

/** The app's `FileStore` over `rootDirectory`. */
export function createNodeFileStore(rootDirectory) {
  const getPath = (path) => join(rootDirectory, path);

  async function moveFile(sourcePath, path) {
    await mkdir(dirname(getPath(path)), { recursive: true });
    await rename(sourcePath, getPath(path));
  }

  async function replaceFile(path, fillFile) {
    const temporaryPath = getPath(`${randomUUID()}.partial`);
    await fillFile(temporaryPath);
    await moveFile(temporaryPath, path);
  }

  return {
    getUri: (path) => pathToFileURL(getPath(path)).href,
    getSize: (path) => measureSize(getPath(path)),
    list: async (path) => (await readdir(getPath(path)).catch(ignoreMissing)) ?? [],
    readText: (path) => readFile(getPath(path), 'utf8').catch(ignoreMissing),
    async readBytes(path, range) {
      if (!range) return new Uint8Array(await readFile(getPath(path)));
      const handle = await open(getPath(path));
      const bytes = new Uint8Array(range.length);
      const { bytesRead } = await handle
        .read(bytes, 0, range.length, range.offset)
        .finally(() => handle.close());
      return bytes.subarray(0, bytesRead);
    },
    write: (path, content) =>
      replaceFile(path, (temporaryPath) => writeFile(temporaryPath, content)),
    importFile: (sourceUri, path) =>
      replaceFile(path, (temporaryPath) => copyFile(fileURLToPath(sourceUri), temporaryPath)),
    move: (sourcePath, path) => moveFile(getPath(sourcePath), path),
    async download(url, path) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
      const bytes = new Uint8Array(await response.arrayBuffer());
      await replaceFile(path, (temporaryPath) => writeFile(temporaryPath, bytes));
    },
    remove: (path) => rm(getPath(path), { recursive: true, force: true }),
  };
}

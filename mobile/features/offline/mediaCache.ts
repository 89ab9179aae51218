import type { FileStore } from '../../services/fileStore';

/** `thumbnails` are prefetched; `opened` holds full images and audio, and is evicted oldest first. */
export type MediaTier = 'thumbnails' | 'opened';

/** `extension` is appended to the cached file's name, for a key that has none. */
export interface MediaCache {
  /** The path of the cached copy, or null. */
  findPath(mediaKey: string, extension?: string): Promise<string | null>;
  /** The path of the cached copy, after downloading it if necessary. */
  loadPath(mediaKey: string, tier: MediaTier, extension?: string): Promise<string>;
  /** Makes running downloads discard their files. */
  close(): void;
}

interface MediaCacheOptions {
  files: FileStore;
  directory: string;
  getUrl(mediaKey: string): Promise<string>;
  openedBudgetBytes?: number;
}

const OPENED_BUDGET_BYTES = 1024 ** 3;
const MEDIA_TIERS: MediaTier[] = ['thumbnails', 'opened'];

export function createMediaCache({
  files,
  directory,
  getUrl,
  openedBudgetBytes = OPENED_BUDGET_BYTES,
}: MediaCacheOptions): MediaCache {
  const runningDownloads = new Map<string, Promise<string>>();
  let isClosed = false;

  /** A key is `users/<userId>/sources/<sourceId>/<name>`. */
  function getPath(mediaKey: string, tier: MediaTier): string {
    const [, , , sourceId, ...nameSegments] = mediaKey.split('/');
    return `${directory}/${tier}/${sourceId}/${nameSegments.join('_')}`;
  }

  async function findPath(mediaKey: string, extension = ''): Promise<string | null> {
    for (const tier of MEDIA_TIERS) {
      const path = getPath(mediaKey, tier) + extension;
      if ((await files.getSize(path)) !== null) return path;
    }
    return null;
  }

  /** Each source's directory holds the time of its last download in a file named `downloadedAt`. */
  async function evictOpenedMedia(newPath: string): Promise<void> {
    const openedDirectory = `${directory}/opened`;
    await files.write(newPath.replace(/[^/]+$/, 'downloadedAt'), String(Date.now()));
    if (((await files.getSize(openedDirectory)) ?? 0) <= openedBudgetBytes) return;
    const sourceDirectories = await Promise.all(
      (await files.list(openedDirectory)).map(async (sourceId) => {
        const path = `${openedDirectory}/${sourceId}`;
        return { path, downloadedAt: Number(await files.readText(`${path}/downloadedAt`)) };
      }),
    );
    for (const { path } of sourceDirectories.sort(
      (first, second) => first.downloadedAt - second.downloadedAt,
    )) {
      if (((await files.getSize(openedDirectory)) ?? 0) <= openedBudgetBytes) return;
      if (!newPath.startsWith(`${path}/`)) await files.remove(path);
    }
  }

  async function downloadMedia(
    mediaKey: string,
    tier: MediaTier,
    extension: string,
  ): Promise<string> {
    const cachedPath = await findPath(mediaKey, extension);
    if (cachedPath) return cachedPath;
    const path = getPath(mediaKey, tier) + extension;
    await files.download(await getUrl(mediaKey), path);
    if (isClosed) {
      await files.remove(path);
      throw new Error('The media cache was closed during the download');
    }
    if (tier === 'opened') await evictOpenedMedia(path);
    return path;
  }

  return {
    findPath,
    loadPath(mediaKey, tier, extension = '') {
      const download =
        runningDownloads.get(mediaKey) ??
        downloadMedia(mediaKey, tier, extension).finally(() => runningDownloads.delete(mediaKey));
      runningDownloads.set(mediaKey, download);
      return download;
    },
    close() {
      isClosed = true;
    },
  };
}

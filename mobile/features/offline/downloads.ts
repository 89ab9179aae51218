import type { Account } from '../../providers/account';

/** Cache directories with one subdirectory per source that are filled on demand and can be refilled. */
const DOWNLOAD_DIRECTORIES = ['opened', 'exports'];

export function getExportDirectory(account: Account, sourceId: string): string {
  return `${account.cacheFiles.directory}/exports/${sourceId}`;
}

export interface StorageUsage {
  /** Notes, transcripts and thumbnails, which stay for offline reading. */
  notesBytes: number;
  /** Audio, full images and exports, which `clearDownloads` removes. */
  downloadBytes: number;
}

export async function getStorageUsage({ files, cacheFiles }: Account): Promise<StorageUsage> {
  const sizes = await Promise.all(
    DOWNLOAD_DIRECTORIES.map((name) => files.getSize(`${cacheFiles.directory}/${name}`)),
  );
  const downloadBytes = sizes.reduce<number>((sum, size) => sum + (size ?? 0), 0);
  return {
    notesBytes: ((await files.getSize(cacheFiles.directory)) ?? 0) - downloadBytes,
    downloadBytes,
  };
}

export async function clearDownloads({
  files,
  cacheFiles,
  queryClient,
  userId,
}: Account): Promise<void> {
  for (const name of DOWNLOAD_DIRECTORIES) await files.remove(`${cacheFiles.directory}/${name}`);
  await queryClient.invalidateQueries({ queryKey: [userId, 'image'] });
}

/** Deletes everything cached for sources outside `sourceIds`. */
export async function removeOtherSources(
  { files, cacheFiles }: Account,
  sourceIds: ReadonlySet<string>,
): Promise<void> {
  for (const name of ['content', 'thumbnails', ...DOWNLOAD_DIRECTORIES]) {
    const directory = `${cacheFiles.directory}/${name}`;
    for (const entryName of await files.list(directory)) {
      if (!sourceIds.has(entryName.replace(/\.json$/, '')))
        await files.remove(`${directory}/${entryName}`);
    }
  }
}

import type { Source } from '@cuebook/core/source';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Account } from '../../providers/account';
import { loadContent } from '../source/contentCache';
import { removeOtherSources } from './downloads';

const PREFETCH_BUDGET_BYTES = 200 * 1024 ** 2;

/** By source ID: the prefetched version and the size of its text and thumbnails. */
type PrefetchIndex = Record<string, { contentVersion: number; sizeBytes: number }>;

async function prefetchSource(account: Account, source: Source): Promise<number> {
  const content = await loadContent(account, source);
  let sizeBytes = JSON.stringify(content).length;
  const thumbnailKeys = [
    source.coverKey,
    ...content.frames.map(({ thumbnailKey }) => thumbnailKey),
  ].filter((key) => key !== null);
  for (const path of await Promise.all(
    thumbnailKeys.map((key) => account.mediaCache.loadPath(key, 'thumbnails')),
  )) {
    sizeBytes += (await account.files.getSize(path)) ?? 0;
  }
  return sizeBytes;
}

/** Caches the text and thumbnails of ready sources, newest first, and drops those of deleted ones. */
export async function prefetchSources(
  account: Account,
  sources: Source[],
  signal: AbortSignal,
  budgetBytes = PREFETCH_BUDGET_BYTES,
): Promise<void> {
  const indexKey = `${account.cacheFiles.directory}/prefetchIndex`;
  const sourceIds = new Set(sources.map(({ id }) => id));
  const storedIndex: PrefetchIndex = JSON.parse((await AsyncStorage.getItem(indexKey)) ?? '{}');
  const index = Object.fromEntries(
    Object.entries(storedIndex).filter(([sourceId]) => sourceIds.has(sourceId)),
  );
  if (signal.aborted) return;
  await removeOtherSources(account, sourceIds);

  let usedBytes = 0;
  for (const source of sources.filter(({ status }) => status === 'ready')) {
    if (signal.aborted || usedBytes >= budgetBytes || !account.connectivity.getState().isOnline)
      break;
    if (index[source.id]?.contentVersion !== source.contentVersion) {
      try {
        index[source.id] = {
          contentVersion: source.contentVersion,
          sizeBytes: await prefetchSource(account, source),
        };
      } catch (error) {
        console.warn(`Prefetch of source ${source.id} failed; the next pass repeats it`, error);
      }
    }
    usedBytes += index[source.id]?.sizeBytes ?? 0;
  }
  if (!signal.aborted) await AsyncStorage.setItem(indexKey, JSON.stringify(index));
}

import type { Account } from '../../providers/account';

export type AccountCache = Pick<Account, 'userId' | 'cacheFiles' | 'queryClient'>;

export function getCacheKey({ userId }: AccountCache, cacheName: string): string[] {
  return [userId, 'live', cacheName];
}

/** Changes the data in memory and in its cache file. `getNext` returns undefined to change nothing. */
export function updateCachedData<Data>(
  account: AccountCache,
  cacheName: string,
  getNext: (previous: Data | null) => Data | undefined,
): void {
  const queryKey = getCacheKey(account, cacheName);
  const previous = account.queryClient.getQueryData<Data | null>(queryKey) ?? null;
  const next = account.queryClient.setQueryData<Data>(queryKey, getNext(previous));
  // Structural sharing keeps the reference when nothing changed.
  if (next !== undefined && next !== previous) void account.cacheFiles.writeJson(cacheName, next);
}

import { deleteSourceEndpoint } from '@cuebook/core/api/sources';
import type { Source } from '@cuebook/core/source';
import { updateCachedData, type AccountCache } from '../offline/cachedData';
import type { Write } from '../offline/writes';

export const SOURCES_CACHE_NAME = 'sources';

/** Without this, a deleted source would reappear until the listener reports its deletion. */
export function cacheSentDeletion(account: AccountCache, write: Write): void {
  if (write.kind !== 'call' || write.path !== deleteSourceEndpoint.path) return;
  updateCachedData<Source[]>(account, SOURCES_CACHE_NAME, (sources) =>
    sources?.filter(({ id }) => id !== write.data.sourceId),
  );
}

import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useAccount } from '../../providers/AccountProvider';
import { getCacheKey, updateCachedData } from './cachedData';
import { useIsOnline } from './useIsOnline';

export interface LiveData<Data> {
  data: Data;
  /** Nothing is cached, and the first server answer is still expected. */
  isLoading: boolean;
  error: Error | null;
  retry(): void;
}

/** Starts a server listener and returns the function that stops it. */
type Subscribe<Data> = (
  updateData: (getNext: (previous: Data | null) => Data) => void,
  reportError: (error: Error) => void,
) => () => void;

/** The cached copy of `cacheName`, without a listener of its own. */
function useCachedData<Data>(cacheName: string): { data: Data | null; isPending: boolean } {
  const account = useAccount();
  const { data = null, isPending } = useQuery({
    queryKey: getCacheKey(account, cacheName),
    queryFn: () => account.cacheFiles.readJson<Data>(cacheName),
    staleTime: Infinity,
    retry: false,
  });
  return { data, isPending };
}

/**
 * The cached copy of `cacheName` at once, then whatever `subscribe` reports, which is cached in
 * turn. The listener restarts when `subscriptionKey` changes. `subscribe` must report only
 * server-confirmed data: an offline snapshot is empty and would erase the cache.
 */
export function useLiveData<Data>(
  cacheName: string,
  subscribe: Subscribe<Data>,
  subscriptionKey: string | number = '',
): LiveData<Data | null> {
  const account = useAccount();
  const isOnline = useIsOnline();
  const [error, setError] = useState<Error | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const { data, isPending } = useCachedData<Data>(cacheName);

  const startListener = useEffectEvent(() =>
    subscribe((getNext) => updateCachedData(account, cacheName, getNext), setError),
  );
  useEffect(
    () => (isPending ? undefined : startListener()),
    [isPending, cacheName, subscriptionKey, attemptCount],
  );

  const retry = useCallback(() => {
    setError(null);
    setAttemptCount((count) => count + 1);
  }, []);
  return { data, isLoading: isPending || (data === null && isOnline && !error), error, retry };
}

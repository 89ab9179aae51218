import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../../providers/AccountProvider';
import { useSources } from '../library/SourcesProvider';
import { prefetchSources } from './prefetch';
import { useIsOnline } from './useIsOnline';

/** Lets a burst of changes, such as the pages of a translation, end before fetching. */
const SETTLE_DELAY_MS = 1000;

export function usePrefetch(): void {
  const account = useAccount();
  const isOnline = useIsOnline();
  const { data: sources, isKnown } = useSources();
  const versions = sources
    .map(({ id, status, contentVersion }) => `${id}:${status === 'ready' && contentVersion}`)
    .join();

  const startPrefetch = useEffectEvent((signal: AbortSignal) => {
    prefetchSources(account, sources, signal).catch((error: unknown) =>
      console.warn('Prefetch failed', error),
    );
  });
  useEffect(() => {
    if (!isKnown) return;
    const controller = new AbortController();
    const timer = setTimeout(() => startPrefetch(controller.signal), SETTLE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [isKnown, isOnline, versions]);
}

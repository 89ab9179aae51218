import { getCapabilitiesEndpoint, type Capabilities } from '@cuebook/core/api/capabilities';
import { editTranscriptEndpoint } from '@cuebook/core/api/transcript';
import type { SourceContent } from '@cuebook/core/content';
import type { Source } from '@cuebook/core/source';
import { HOUR_MS } from '@cuebook/core/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useAccount } from '../../providers/AccountProvider';
import { useIsOnline } from '../offline/useIsOnline';
import type { LiveData } from '../offline/useLiveData';
import { usePendingWrites } from '../offline/useWrites';
import { applyTranscriptWrites, getContentQueryOptions, refreshContent } from './contentCache';
import { keepContentSynced } from './fetchContent';

/** The cached content at once, refreshed whenever the source's `contentVersion` is newer. */
export function useSourceContent(source: Source): LiveData<SourceContent | null> {
  const account = useAccount();
  const isOnline = useIsOnline();
  const cachedQuery = useQuery(getContentQueryOptions(account, source.id));
  const cached = cachedQuery.data;
  const isOutdated =
    !cachedQuery.isPending && (cached?.contentVersion ?? -1) < source.contentVersion;

  const [hasBeenOutdated, setHasBeenOutdated] = useState(false);
  if (isOutdated && !hasBeenOutdated) setHasBeenOutdated(true);
  const { id, userId, targetLang } = source;
  useEffect(
    () =>
      hasBeenOutdated
        ? keepContentSynced(account.firestore, { id, userId, targetLang })
        : undefined,
    [account, hasBeenOutdated, id, userId, targetLang],
  );

  const refresh = useQuery({
    queryKey: [account.userId, 'contentRefresh', source.id, source.contentVersion],
    queryFn: () => refreshContent(account, source).then(() => null),
    enabled: isOutdated && isOnline,
    gcTime: 0,
  });

  const writes = usePendingWrites(editTranscriptEndpoint.path);
  const data = useMemo(
    () => (cached ? applyTranscriptWrites(cached.content, writes) : null),
    [cached, writes],
  );
  return {
    data,
    isLoading: cachedQuery.isPending || (data === null && isOnline && !refresh.error),
    error: refresh.error,
    retry: () => void refresh.refetch(),
  };
}

/** The languages that the server's models support. Null until known. */
export function useCapabilities(): Capabilities | null {
  const { api, userId } = useAccount();
  const { data } = useQuery({
    queryKey: [userId, 'capabilities'],
    queryFn: () => api.call(getCapabilitiesEndpoint, {}),
    enabled: useIsOnline(),
    staleTime: HOUR_MS,
  });
  return data ?? null;
}

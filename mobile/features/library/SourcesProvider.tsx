import { deleteSourceEndpoint } from '@cuebook/core/api/sources';
import { getUserCollectionPath } from '@cuebook/core/paths';
import { sourceSchema, type Source } from '@cuebook/core/source';
import { useQuery } from '@tanstack/react-query';
import { collection, getCountFromServer, limit, orderBy, query } from 'firebase/firestore';
import { createContext, use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '../../providers/AccountProvider';
import { watchQuery } from '../offline/queries';
import { useIsOnline } from '../offline/useIsOnline';
import { useLiveData, type LiveData } from '../offline/useLiveData';
import { usePendingWrites } from '../offline/useWrites';
import { applyWrites } from '../offline/writes';
import { SOURCES_CACHE_NAME } from './sourceCache';
import { mergeSourceWindow } from './sourceWindow';

export const SOURCE_PAGE_SIZE = 50;

interface Sources extends LiveData<Source[]> {
  /** False until the cache or the server has given a list. */
  isKnown: boolean;
  /** Makes at least the newest `count` sources live. */
  watchNewest(count: number): void;
}

const SourcesContext = createContext<Sources | null>(null);

/** Every source of the account, newest first, with unsent renames, moves and deletions applied. */
export function useSources(): Sources {
  const sources = use(SourcesContext);
  if (!sources) throw new Error('useSources requires a SourcesProvider');
  return sources;
}

/**
 * Listens to the newest page only, so a start costs the same for 50 sources as for 5,000. Older
 * sources come from the cache; when the server's count differs from it, all are read once.
 */
export function SourcesProvider({ children }: { children: ReactNode }): ReactElement {
  const { firestore, userId } = useAccount();
  const isOnline = useIsOnline();
  const path = getUserCollectionPath(userId, 'sources');
  const [windowSize, setWindowSize] = useState(SOURCE_PAGE_SIZE);

  const {
    data: cachedSources,
    isLoading,
    error,
    retry,
  } = useLiveData<Source[]>(
    SOURCES_CACHE_NAME,
    (updateData, reportError) =>
      watchQuery(
        query(collection(firestore, path), orderBy('createdAt', 'desc'), limit(windowSize)),
        sourceSchema,
        (sources) =>
          updateData((previous) => mergeSourceWindow(previous ?? [], sources, windowSize)),
        reportError,
      ),
    windowSize,
  );

  const cachedCount = cachedSources?.length ?? 0;
  const { data: serverCount } = useQuery({
    queryKey: [userId, 'sourceCount', cachedCount],
    queryFn: async () => (await getCountFromServer(collection(firestore, path))).data().count,
    enabled: isOnline && cachedCount >= windowSize,
    gcTime: 0,
  });
  if (serverCount !== undefined && serverCount !== cachedCount && windowSize <= serverCount) {
    setWindowSize(serverCount + SOURCE_PAGE_SIZE);
  }

  const documentWrites = usePendingWrites(path);
  const deletions = usePendingWrites(deleteSourceEndpoint.path);
  const sources = useMemo((): Sources => {
    const deletedIds = new Set(
      deletions.map((write) => write.kind === 'call' && write.data.sourceId),
    );
    return {
      data: applyWrites(cachedSources ?? [], path, documentWrites, sourceSchema).filter(
        ({ id }) => !deletedIds.has(id),
      ),
      isKnown: cachedSources !== null,
      isLoading,
      error,
      retry,
      // Each new limit reads its whole window again, so the window doubles.
      watchNewest: (count) =>
        setWindowSize((size) => (count > size ? Math.max(count, size * 2) : size)),
    };
  }, [cachedSources, path, documentWrites, deletions, isLoading, error, retry]);

  return <SourcesContext value={sources}>{children}</SourcesContext>;
}

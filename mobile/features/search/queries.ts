import { bookmarkSchema } from '@cuebook/core/annotations';
import { searchEndpoint } from '@cuebook/core/api/search';
import type { EntryKind } from '@cuebook/core/search/document';
import type { SearchResult } from '@cuebook/core/search/results';
import type { Source } from '@cuebook/core/source';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useAccount } from '../../providers/AccountProvider';
import { useUserCollection } from '../offline/queries';
import { useIsOnline } from '../offline/useIsOnline';
import { searchCache } from './searchCache';

export interface ResultGroup extends SearchResult {
  source: Source;
}

export interface Search {
  /** Null until the first result. While a changed query loads, those of the previous one. */
  groups: ResultGroup[] | null;
  isStale: boolean;
  isPartial: boolean;
  hasNextPage: boolean;
  /** The server's error. The groups then come from the phone's cache. */
  error: Error | null;
  /** Set when the groups come from the phone's cache. */
  cachedSourceCount: number | undefined;
  loadNextPage(): void;
  retry(): void;
}

/** Searches on the server, or in the cached copies of `sources` when it cannot be reached. */
export function useSearch(query: string, kind: EntryKind | null, sources: Source[]): Search {
  const account = useAccount();
  const isOnline = useIsOnline();
  const bookmarks = useUserCollection('bookmarks', bookmarkSchema).data;
  // Returning to the tab searches again, since the library can have changed.
  const isActive = useIsFocused() && query.trim() !== '';

  const serverSearch = useInfiniteQuery({
    queryKey: [account.userId, 'search', query, kind],
    queryFn: ({ pageParam, signal }) =>
      account.api.call(searchEndpoint, { query, kind, offset: pageParam }, { signal }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    enabled: isActive && isOnline,
    placeholderData: (previous) => previous,
    retry: false,
  });
  const usesCache = !isOnline || serverSearch.isLoadingError;
  const cacheSearch = useQuery({
    queryKey: [account.userId, 'cacheSearch', query, kind, sources.length],
    queryFn: ({ signal }) => searchCache(account, { query, kind, sources, bookmarks, signal }),
    enabled: isActive && usesCache,
    placeholderData: (previous) => previous,
  });

  const pages = usesCache ? cacheSearch.data && [cacheSearch.data] : serverSearch.data?.pages;
  // A source that was deleted on the phone leaves at once, and one that moved between pages shows once.
  const unlistedSources = new Map(sources.map((source) => [source.id, source]));
  const groups = pages
    ?.flatMap((page) => page.results)
    .flatMap((result) => {
      const source = unlistedSources.get(result.sourceId);
      unlistedSources.delete(result.sourceId);
      return source ? [{ ...result, source }] : [];
    });
  const hasNextPage = !usesCache && serverSearch.hasNextPage;
  return {
    groups: groups ?? null,
    isStale: (usesCache ? cacheSearch : serverSearch).isPlaceholderData,
    isPartial: pages?.[0]?.isPartial ?? false,
    hasNextPage,
    error: (isOnline ? serverSearch.error : null) ?? (usesCache ? cacheSearch.error : null),
    cachedSourceCount: usesCache ? cacheSearch.data?.cachedSourceCount : undefined,
    loadNextPage() {
      if (hasNextPage && !serverSearch.isFetching && !serverSearch.error)
        void serverSearch.fetchNextPage();
    },
    retry: () => void (isOnline ? serverSearch : cacheSearch).refetch(),
  };
}

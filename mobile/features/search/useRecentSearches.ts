import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../providers/AccountProvider';

const CACHE_NAME = 'recentSearches';
const MAX_RECENT_COUNT = 8;

export interface RecentSearches {
  /** Newest first. */
  queries: string[];
  addQuery(query: string): void;
  removeQuery(query: string): void;
  clearQueries(): void;
}

function omitQuery(queries: string[], query: string): string[] {
  return queries.filter((other) => other.toLowerCase() !== query.toLowerCase());
}

/** Kept on the phone only, and removed with the account's cache at sign-out. */
export function useRecentSearches(): RecentSearches {
  const { userId, cacheFiles, queryClient } = useAccount();
  const options = queryOptions({
    queryKey: [userId, CACHE_NAME],
    queryFn: async () => (await cacheFiles.readJson<string[]>(CACHE_NAME)) ?? [],
    staleTime: Infinity,
  });
  const { data } = useQuery(options);
  const { mutate: updateQueries } = useMutation({
    async mutationFn(getNext: (queries: string[]) => string[]) {
      // A search can be submitted before the stored list has loaded.
      const queries = getNext(await queryClient.ensureQueryData(options));
      queryClient.setQueryData(options.queryKey, queries);
      await cacheFiles.writeJson(CACHE_NAME, queries);
    },
  });
  return {
    queries: data ?? [],
    addQuery(text) {
      const query = text.trim();
      if (query)
        updateQueries((queries) =>
          [query, ...omitQuery(queries, query)].slice(0, MAX_RECENT_COUNT),
        );
    },
    removeQuery: (query) => updateQueries((queries) => omitQuery(queries, query)),
    clearQueries: () => updateQueries(() => []),
  };
}

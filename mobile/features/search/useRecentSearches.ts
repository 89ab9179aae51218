import { useAccount } from '../../providers/AccountProvider';
import { updateCachedData, useCachedData } from '../offline/useLiveData';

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
  const account = useAccount();
  const { data } = useCachedData<string[]>(CACHE_NAME);
  const updateQueries = (getNext: (queries: string[]) => string[]): void =>
    updateCachedData<string[]>(account, CACHE_NAME, (queries) => getNext(queries ?? []));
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

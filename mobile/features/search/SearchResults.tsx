import { formatCount } from '@cuebook/core/plurals';
import type { EntryKind } from '@cuebook/core/search/document';
import type { Source } from '@cuebook/core/source';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useBottomBarInset } from '../../components/BottomBar';
import { FilterChip, FilterChipRow } from '../../components/FilterChip';
import { InlineError } from '../../components/InlineError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SkeletonList } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { KIND_FILTERS } from './entryKinds';
import { NoResults } from './NoResults';
import { useSearch, type ResultGroup, type Search } from './queries';
import { SearchResultGroup } from './SearchResultGroup';

interface SearchResultsProps {
  query: string;
  sources: Source[];
  onOpenResult(): void;
}

function formatHitTotal({ groups, hasNextPage }: Search): string {
  if (!groups?.length) return '';
  const hitCount = groups.reduce((sum, group) => sum + Math.max(1, group.hitCount), 0);
  return ` ${hitCount}${hasNextPage ? '+' : ''}`;
}

function describeCacheCoverage(cachedSourceCount: number | undefined, sourceCount: number): string {
  if (cachedSourceCount === undefined) return 'Searching the sources saved on this phone.';
  if (cachedSourceCount >= sourceCount)
    return `Searched ${formatCount(sourceCount, 'source')} saved on this phone.`;
  return `Searched the ${cachedSourceCount} of ${formatCount(sourceCount, 'source')} saved on this phone, and all titles.`;
}

export function SearchResults({ query, sources, onOpenResult }: SearchResultsProps): ReactElement {
  const [kind, setKind] = useState<EntryKind | null>(null);
  const search = useSearch(query, kind, sources);
  const { groups, error, cachedSourceCount } = search;
  const paddingBottom = useBottomBarInset();
  const listRef = useRef<FlashListRef<ResultGroup>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [query, kind]);

  const isLoading = groups === null ? !error : groups.length === 0 && search.isStale;
  const errorMessage =
    cachedSourceCount === undefined
      ? "These results couldn't be updated."
      : "We can't reach Cuebook, so these results are only from this phone.";
  const header = (
    <>
      <OfflineBanner
        message={describeCacheCoverage(cachedSourceCount, sources.length)}
        className="mb-3"
      />
      {error && <InlineError message={errorMessage} onRetry={search.retry} className="mb-3" />}
      {search.isPartial && (
        <Text variant="footnote" color="textTertiary" className="px-1 pb-2">
          No moment has all of these words. Here are the closest.
        </Text>
      )}
    </>
  );
  const emptyState = groups && (
    <NoResults query={query} kind={kind} onClearFilter={() => setKind(null)} />
  );

  return (
    <>
      <FilterChipRow>
        {[{ kind: null, label: 'All' }, ...KIND_FILTERS].map((filter) => (
          <FilterChip
            key={filter.label}
            label={filter.label + (filter.kind === kind ? formatHitTotal(search) : '')}
            isSelected={filter.kind === kind}
            onPress={() => setKind(filter.kind)}
          />
        ))}
      </FilterChipRow>
      <View
        className="flex-1"
        aria-busy={search.isStale}
        style={{ opacity: search.isStale ? 0.6 : 1 }}
      >
        <FlashList
          ref={listRef}
          data={groups ?? []}
          renderItem={({ item }) => <SearchResultGroup group={item} onOpen={onOpenResult} />}
          keyExtractor={(group) => group.sourceId}
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={search.loadNextPage}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 2, paddingBottom }}
          ListHeaderComponent={header}
          ListEmptyComponent={isLoading ? <SkeletonList rowCount={5} /> : emptyState}
          ListFooterComponent={search.hasNextPage && !error ? <SkeletonList rowCount={2} /> : null}
        />
      </View>
    </>
  );
}

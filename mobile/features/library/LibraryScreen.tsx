import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useBottomBarInset } from '../../components/BottomBar';
import { ChatButton } from '../../components/ChatButton';
import { LargeHeader, SectionHeader } from '../../components/Headers';
import { InlineError } from '../../components/InlineError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SkeletonList } from '../../components/Skeleton';
import { CollectionsMenu } from '../collections/CollectionsMenu';
import { RejectedWritesNotice } from '../offline/RejectedWritesNotice';
import { StudyButton } from '../study/StudyButton';
import { useSourcesWithUploads } from '../uploads/useUploads';
import { EmptyLibrary } from './EmptyLibrary';
import { LibraryFilters } from './LibraryFilters';
import { createLibraryItems, EMPTY_FILTER, filterSources, type LibraryItem } from './libraryItems';
import { NoMatches, SearchInsideButton } from './NoMatches';
import { SelectionHeader } from './SelectionHeader';
import { SourceRow } from './SourceRow';
import { SOURCE_PAGE_SIZE, useSources } from './SourcesProvider';
import { showCollection, useShownCollection } from './useShownCollection';

export function LibraryScreen(): ReactElement {
  const { data: serverSources, isLoading, error, retry, watchNewest } = useSources();
  const sources = useSourcesWithUploads(serverSources);
  const collection = useShownCollection();
  const paddingBottom = useBottomBarInset();
  const [chosenFilter, setChosenFilter] = useState(EMPTY_FILTER);
  const [shownCount, setShownCount] = useState(SOURCE_PAGE_SIZE);
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);

  const filter = useMemo(
    () => ({ ...chosenFilter, collectionId: collection?.id ?? null }),
    [chosenFilter, collection],
  );
  const shownSources = useMemo(
    () => filterSources(sources, filter).slice(0, shownCount),
    [sources, filter, shownCount],
  );
  const items = useMemo(() => createLibraryItems(shownSources, Date.now()), [shownSources]);

  const lastShownIndex = serverSources.findIndex(({ id }) => id === shownSources.at(-1)?.id);
  useEffect(() => watchNewest(lastShownIndex + 1), [watchNewest, lastShownIndex]);

  const stopSelecting = useCallback(() => setSelectedIds(null), []);
  const toggleSource = useCallback(
    (sourceId: string) =>
      setSelectedIds((ids) =>
        ids?.includes(sourceId) ? ids.filter((id) => id !== sourceId) : [...(ids ?? []), sourceId],
      ),
    [],
  );

  function renderItem({ item, index }: { item: LibraryItem; index: number }): ReactElement {
    if (item.type === 'header')
      return <SectionHeader title={item.title} className={index === 0 ? 'pt-2' : 'pt-5'} />;
    const { source, dateText, isFirst, isLast } = item;
    return (
      <SourceRow
        {...{ source, dateText, isFirst, isLast }}
        isSelected={selectedIds?.includes(source.id)}
        onToggle={toggleSource}
      />
    );
  }

  function renderBody(): ReactElement {
    if (sources.length === 0 && (isLoading || error))
      return (
        <View className="px-4 pt-2">
          {isLoading && <SkeletonList hasThumbnails rowCount={5} />}
        </View>
      );
    if (sources.length === 0) {
      return (
        <ScrollView
          contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', paddingBottom }}
        >
          <EmptyLibrary />
        </ScrollView>
      );
    }
    return (
      <>
        <View className="flex-row gap-2 px-4">
          <SearchField
            placeholder="Search your library"
            value={filter.query}
            maxLength={200}
            onChangeText={(query) => setChosenFilter({ ...filter, query })}
          />
          <ChatButton collectionId={collection?.id} />
        </View>
        <LibraryFilters
          filter={filter}
          onChange={(changes) => setChosenFilter({ ...filter, ...changes })}
        />
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          // New sources arrive at the top and must come into view.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={() => setShownCount(shownSources.length + SOURCE_PAGE_SIZE)}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
          ListEmptyComponent={
            <NoMatches
              filter={filter}
              onClearFilter={() => setChosenFilter(EMPTY_FILTER)}
              onSelectSources={() => {
                showCollection(null);
                setSelectedIds([]);
              }}
            />
          }
          ListFooterComponent={
            items.length > 0 && filter.query.trim() !== '' ? (
              <SearchInsideButton query={filter.query} />
            ) : null
          }
          ListFooterComponentStyle={{ paddingTop: 16 }}
        />
      </>
    );
  }

  const headerButtons = (
    <>
      <CollectionsMenu
        collection={collection}
        onShowCollection={showCollection}
        onSelectSources={() => setSelectedIds([])}
      />
      <StudyButton collectionId={collection?.id} />
    </>
  );
  return (
    <Screen>
      {selectedIds ? (
        <SelectionHeader
          sources={serverSources.filter(({ id }) => selectedIds.includes(id))}
          onDone={stopSelecting}
        />
      ) : (
        <LargeHeader
          title={collection?.name ?? 'Library'}
          trailing={sources.length > 0 && headerButtons}
        />
      )}
      <OfflineBanner className="mx-4 mb-2.5" />
      <RejectedWritesNotice />
      {error && (
        <InlineError
          message="Your library couldn't be refreshed."
          onRetry={retry}
          className="mx-4 mb-2.5"
        />
      )}
      {renderBody()}
    </Screen>
  );
}

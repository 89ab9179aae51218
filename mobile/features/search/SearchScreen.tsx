import { MAX_QUERY_LENGTH } from '@cuebook/core/api/search';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useBottomBarInset } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ChatButton } from '../../components/ChatButton';
import { EmptyState } from '../../components/EmptyState';
import { LargeHeader } from '../../components/Headers';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useSources } from '../library/SourcesProvider';
import { useIsOnline } from '../offline/useIsOnline';
import { SearchResults } from './SearchResults';
import { SearchStart } from './SearchStart';
import { useRecentSearches } from './useRecentSearches';

const TYPING_DEBOUNCE_MS = 220;

function NothingToSearch({ isProcessing }: { isProcessing: boolean }): ReactElement {
  const isOnline = useIsOnline();
  const message = isProcessing
    ? 'As soon as your notes are ready, you can find every word here.'
    : 'Add a video or a recording, and you can find every word of it here.';
  return (
    <EmptyState icon="search" title="Nothing to search yet" message={message}>
      {!isProcessing && (
        <Button
          label="Add a link or file"
          icon="add"
          isDisabled={!isOnline}
          onPress={() => router.push('/add')}
        />
      )}
    </EmptyState>
  );
}

export function SearchScreen(): ReactElement {
  const { data: sources, isKnown } = useSources();
  const readySources = useMemo(() => sources.filter(({ status }) => status === 'ready'), [sources]);
  const recentSearches = useRecentSearches();
  const paddingBottom = useBottomBarInset();
  const [text, setText] = useState('');
  const [query] = useDebounce(text, TYPING_DEBOUNCE_MS);

  // The Library hands over its search text. The parameter is cleared so that it can be sent again.
  const { query: queryParam } = useLocalSearchParams();
  useEffect(() => {
    if (typeof queryParam !== 'string' || queryParam === '') return;
    setText(queryParam.slice(0, MAX_QUERY_LENGTH));
    router.setParams({ query: '' });
  }, [queryParam]);

  const isEmpty = isKnown && readySources.length === 0;
  const hasQuery = text.trim() !== '' && query.trim() !== '';
  return (
    <Screen>
      <LargeHeader title="Search" />
      <View className="flex-row gap-2 px-4">
        <SearchField
          placeholder="Search everything"
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setText}
          onSubmitEditing={() => recentSearches.addQuery(text)}
        />
        <ChatButton />
      </View>
      {hasQuery && !isEmpty ? (
        <SearchResults
          query={query}
          sources={readySources}
          onOpenResult={() => recentSearches.addQuery(query)}
        />
      ) : (
        <ScrollView
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
        >
          <OfflineBanner
            message="You can search the sources saved on this phone."
            className="mt-3"
          />
          {isEmpty ? (
            <NothingToSearch isProcessing={sources.some(({ status }) => status !== 'failed')} />
          ) : (
            <SearchStart recentSearches={recentSearches} onSelectQuery={setText} />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { SectionHeader } from '../../components/Headers';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import type { RecentSearches } from './useRecentSearches';

interface SearchStartProps {
  recentSearches: RecentSearches;
  onSelectQuery(query: string): void;
}

function RecentSearchList({ recentSearches, onSelectQuery }: SearchStartProps): ReactElement {
  const clearButton = (
    <Button
      label="Clear"
      accessibilityLabel="Clear recent searches"
      variant="plain"
      size="small"
      className="-my-1.5 -mr-3"
      onPress={recentSearches.clearQueries}
    />
  );
  return (
    <>
      <SectionHeader title="Recent" trailing={clearButton} />
      <GroupedList>
        {recentSearches.queries.map((query) => (
          <View key={query} className="flex-row items-center pr-1">
            <Pressable
              role="button"
              onPress={() => onSelectQuery(query)}
              className="min-h-12 flex-1 flex-row items-center gap-3 pl-3.5 active:opacity-60"
            >
              <Icon name="history" color="textTertiary" />
              <Text numberOfLines={1} className="flex-1">
                {query}
              </Text>
            </Pressable>
            <RoundButton
              icon="close"
              label={`Remove ${query}`}
              variant="plain"
              iconSize={15}
              color="textTertiary"
              onPress={() => recentSearches.removeQuery(query)}
            />
          </View>
        ))}
      </GroupedList>
      <SectionHeader title="Tips" />
    </>
  );
}

/** What the tab shows before anything is typed. */
export function SearchStart(props: SearchStartProps): ReactElement {
  return (
    <>
      {props.recentSearches.queries.length > 0 ? (
        <RecentSearchList {...props} />
      ) : (
        <EmptyState
          icon="search"
          title="Find any moment"
          message="Type a few words and jump to where they came up."
        />
      )}
      <GroupedList>
        <ListRow
          icon="waveform"
          label="Every word that was said"
          description="Transcripts, summaries and translations"
        />
        <ListRow
          icon="slide"
          label="Even text on slides"
          description="And the notes on your bookmarks"
        />
        <ListRow icon="quote" label="Exact phrases" description="Put them in “quotation marks”" />
      </GroupedList>
    </>
  );
}

import { MAX_NOTION_QUERY_LENGTH } from '@cuebook/core/api/notion';
import { getUserMessage } from '@cuebook/core/errors';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { BottomSheet } from '../../components/Sheet';
import { SkeletonList } from '../../components/Skeleton';
import { PageIcon } from './PageIcon';
import { useNotionPages, useSetParentPage } from './queries';

const SEARCH_DELAY_MS = 300;

interface PageChoiceProps {
  selectedPageId: string | undefined;
  onClose(): void;
  /** Opens Notion's consent page again, where the user picks the pages to share. */
  onShareMore(): void;
}

function PageChoice({ selectedPageId, onClose, onShareMore }: PageChoiceProps): ReactElement {
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  const { data: pages, error, refetch } = useNotionPages(query);
  const setParent = useSetParentPage();

  function renderPages(): ReactElement {
    if (error)
      return <InlineError message={getUserMessage(error)} onRetry={() => void refetch()} />;
    if (!pages) return <SkeletonList rowCount={3} />;
    if (pages.length === 0) {
      return (
        <EmptyState
          icon="search"
          title={query ? 'No page matches' : 'No pages shared yet'}
          message="Cuebook sees only the pages you share with it in Notion."
        />
      );
    }
    return (
      <GroupedList>
        {pages.map((page) => (
          <ListRow
            key={page.id}
            leading={<PageIcon page={page} />}
            label={page.title}
            isChecked={page.id === selectedPageId}
            trailing={
              setParent.isPending && setParent.variables === page.id && <ActivityIndicator />
            }
            isDisabled={setParent.isPending}
            onPress={() => setParent.mutate(page.id, { onSuccess: onClose })}
          />
        ))}
      </GroupedList>
    );
  }

  return (
    <>
      <View className="flex-row">
        <SearchField
          placeholder="Search pages"
          value={text}
          onChangeText={setText}
          maxLength={MAX_NOTION_QUERY_LENGTH}
        />
      </View>
      {setParent.error && <InlineError message={getUserMessage(setParent.error)} />}
      {renderPages()}
      <Button
        label="Share more pages"
        variant="plain"
        size="medium"
        icon="add"
        onPress={onShareMore}
      />
    </>
  );
}

export function ParentPageSheet({
  isOpen,
  onShareMore,
  ...choiceProps
}: PageChoiceProps & { isOpen: boolean }): ReactElement {
  const [isSharingRequested, setIsSharingRequested] = useState(false);
  return (
    <BottomSheet
      title="Choose a page"
      subtitle="Your notes become pages inside it."
      isOpen={isOpen}
      onClose={choiceProps.onClose}
      // iOS dismisses a browser that was opened over a closing sheet.
      onClosed={() => {
        if (isSharingRequested) onShareMore();
        setIsSharingRequested(false);
      }}
    >
      <PageChoice
        {...choiceProps}
        onShareMore={() => {
          setIsSharingRequested(true);
          choiceProps.onClose();
        }}
      />
    </BottomSheet>
  );
}

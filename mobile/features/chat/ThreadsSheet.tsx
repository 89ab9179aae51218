import type { ChatThread } from '@cuebook/core/chat';
import { getUserMessage } from '@cuebook/core/errors';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { RoundButton } from '../../components/RoundButton';
import { BottomSheet } from '../../components/Sheet';
import { SkeletonList } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { useCollections } from '../collections/queries';
import { useSources } from '../library/SourcesProvider';
import { useIsOnline } from '../offline/useIsOnline';
import type { LiveData } from '../offline/useLiveData';
import { SCOPE_ICONS } from './chatScope';
import { useDeleteThread } from './queries';

interface ThreadsSheetProps {
  isOpen: boolean;
  threads: LiveData<ChatThread[]>;
  onClose(): void;
  onOpenThread(thread: ChatThread): void;
}

export function ThreadsSheet({
  isOpen,
  threads,
  onClose,
  onOpenThread,
}: ThreadsSheetProps): ReactElement {
  const sources = useSources().data;
  const collections = useCollections();
  const isOnline = useIsOnline();
  const deleteThread = useDeleteThread();
  const [threadToDelete, setThreadToDelete] = useState<ChatThread | null>(null);

  function getScopeName({ scope, sourceId, collectionId }: ChatThread): string | undefined {
    if (scope === 'source') return sources.find(({ id }) => id === sourceId)?.title;
    if (scope === 'library') return 'Whole library';
    return collections.find(({ id }) => id === collectionId)?.name ?? 'Deleted collection';
  }

  function renderThread(thread: ChatThread): ReactElement {
    return (
      <View key={thread.id} className="flex-row items-center pr-1">
        <Pressable
          role="button"
          onPress={() => onOpenThread(thread)}
          className="flex-1 flex-row items-center gap-3 py-2.5 pl-3.5 active:opacity-60"
        >
          <Icon name={SCOPE_ICONS[thread.scope]} color="textSecondary" />
          <View className="flex-1">
            <Text numberOfLines={2}>{thread.title}</Text>
            <Text variant="footnote" color="textTertiary" numberOfLines={1}>
              {`${format(thread.updatedAt, 'MMM d')} · ${getScopeName(thread)}`}
            </Text>
          </View>
        </Pressable>
        <RoundButton
          icon="delete"
          label={`Delete chat: ${thread.title}`}
          variant="plain"
          iconSize={18}
          color="textTertiary"
          isDisabled={!isOnline}
          onPress={() => setThreadToDelete(thread)}
        />
      </View>
    );
  }

  function renderContent(): ReactElement {
    if (threads.error)
      return <InlineError message="Your chats couldn't be loaded." onRetry={threads.retry} />;
    if (threads.isLoading && isOnline) return <SkeletonList rowCount={3} />;
    if (threads.isLoading)
      return (
        <EmptyState
          icon="offline"
          tone="warning"
          title="You're offline"
          message="Your chats will be here when you're back online."
        />
      );
    // The thread of a deleted source goes with it.
    const shownThreads = threads.data.filter((thread) => getScopeName(thread) !== undefined);
    if (shownThreads.length === 0)
      return (
        <EmptyState icon="chat" title="No chats yet" message="Every conversation is saved here." />
      );
    return <GroupedList>{shownThreads.map(renderThread)}</GroupedList>;
  }

  return (
    <BottomSheet isOpen={isOpen} title="Your chats" onClose={onClose}>
      {renderContent()}
      <ConfirmSheet
        isOpen={threadToDelete !== null}
        onClose={() => setThreadToDelete(null)}
        title="Delete this chat?"
        message="Its questions and answers will be removed. Your sources stay."
        confirmLabel="Delete chat"
        onConfirm={() => {
          if (!threadToDelete) return;
          deleteThread.mutate(threadToDelete.id, {
            onError: (error) => showToast(getUserMessage(error), 'error'),
          });
        }}
      />
    </BottomSheet>
  );
}

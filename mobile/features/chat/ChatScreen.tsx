import type { ChatScope, ChatThread } from '@cuebook/core/chat';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { ScreenHeader } from '../../components/Headers';
import { InlineError } from '../../components/InlineError';
import { OfflineBanner } from '../../components/OfflineBanner';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonList } from '../../components/Skeleton';
import { useCollections } from '../collections/queries';
import { useSources } from '../library/SourcesProvider';
import { useIsOnline } from '../offline/useIsOnline';
import { filterScopeSources, LIBRARY_SCOPE, SCOPE_ICONS, toChatScope } from './chatScope';
import { ChatStart } from './ChatStart';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useThreads } from './queries';
import { ThreadsSheet } from './ThreadsSheet';
import { useConversation } from './useConversation';
import { useOpenThread } from './useOpenThread';

const SCOPE_TEXTS = {
  source: { label: 'This source', placeholder: 'Ask about this source' },
  collection: { label: 'This collection', placeholder: 'Ask about this collection' },
  library: { label: 'Whole library', placeholder: 'Ask about your library' },
};

interface ChatScreenProps {
  initialScope: ChatScope;
  initialDraft: string;
}

export function ChatScreen({ initialScope, initialDraft }: ChatScreenProps): ReactElement {
  const isOnline = useIsOnline();
  const sources = useSources();
  const collections = useCollections();
  const threads = useThreads();
  const thread = useOpenThread(threads, initialScope, initialDraft === '');
  const { scope } = thread;
  const [draft, setDraft] = useState(initialDraft);
  const conversation = useConversation(thread.threadId, scope, setDraft);
  /** The left side of the scope switch; the switch is hidden when this is the library too. */
  const [narrowScope, setNarrowScope] = useState(initialScope);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);

  const scopeSources = filterScopeSources(sources.data, scope);
  const canAsk = isOnline && scopeSources.length > 0 && !conversation.isAnswering;
  const hasMessages = conversation.data.length > 0;

  function askQuestion(question: string): void {
    Keyboard.dismiss();
    thread.keepThread();
    conversation.askQuestion(question);
  }

  function openThread(storedThread: ChatThread): void {
    if (storedThread.scope !== 'library') setNarrowScope(toChatScope(storedThread));
    thread.openThread(storedThread);
    setIsHistoryOpen(false);
  }

  function renderBody(): ReactElement {
    if (hasMessages) {
      return (
        <MessageList
          key={thread.threadId}
          exchanges={conversation.data}
          scope={scope.scope}
          canAsk={canAsk}
          onAsk={askQuestion}
          onRepeat={conversation.repeatQuestion}
          onWidenScope={(question) => {
            thread.openScope(LIBRARY_SCOPE);
            setDraft(question);
          }}
        />
      );
    }
    const isLoading =
      thread.isResolving || sources.isLoading || (thread.isResumed && conversation.isLoading);
    if (isLoading && isOnline) {
      return (
        <View className="flex-1 px-4 pt-3">
          <SkeletonList rowCount={3} />
        </View>
      );
    }
    const collection = collections.find(
      ({ id }) => scope.scope === 'collection' && id === scope.collectionId,
    );
    return (
      <ChatStart
        scope={scope.scope}
        sources={scopeSources}
        collectionName={collection?.name}
        canAsk={canAsk}
        onAsk={askQuestion}
      />
    );
  }

  const headerButton = hasMessages ? (
    <RoundButton icon="compose" label="New chat" onPress={thread.startThread} />
  ) : (
    <RoundButton icon="history" label="Your chats" onPress={() => setIsHistoryOpen(true)} />
  );
  return (
    <Screen hasBottomInset>
      <ScreenHeader
        title="Ask Cuebook"
        subtitle="Answers come only from your notes"
        trailing={headerButton}
      />
      {narrowScope.scope !== 'library' && (
        <SegmentedControl
          options={[narrowScope.scope, LIBRARY_SCOPE.scope].map((value) => ({
            value,
            label: SCOPE_TEXTS[value].label,
            icon: SCOPE_ICONS[value],
          }))}
          value={scope.scope}
          onChange={(value) =>
            value !== scope.scope &&
            thread.openScope(value === 'library' ? LIBRARY_SCOPE : narrowScope)
          }
          className="mx-4 mb-1"
        />
      )}
      <OfflineBanner
        message="Asking needs a connection. Search still works."
        className="mx-4 mt-2"
      />
      {conversation.error && (
        <InlineError
          message="This chat couldn't be loaded."
          onRetry={conversation.retry}
          className="mx-4 mt-2"
        />
      )}
      {renderBody()}
      <Composer
        draft={draft}
        placeholder={isOnline ? SCOPE_TEXTS[scope.scope].placeholder : "You're offline"}
        canAsk={canAsk}
        onChangeDraft={setDraft}
        onSend={() => {
          askQuestion(draft.trim());
          setDraft('');
        }}
      />
      <ThreadsSheet
        isOpen={isHistoryOpen}
        threads={threads}
        onClose={() => setIsHistoryOpen(false)}
        onOpenThread={openThread}
      />
    </Screen>
  );
}

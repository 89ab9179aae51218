import type { ChatScope } from '@cuebook/core/chat';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { Exchange } from './exchanges';
import { ExchangeView } from './ExchangeView';
import { SuggestionChip } from './SuggestionChip';

interface MessageListProps {
  exchanges: Exchange[];
  scope: ChatScope['scope'];
  canAsk: boolean;
  onAsk(question: string): void;
  onRepeat(exchange: Exchange): void;
  /** Moves a declined question to a chat about the whole library. */
  onWidenScope(question: string): void;
}

const SCROLL_MARGIN = 12;

export function MessageList({
  exchanges,
  scope,
  canAsk,
  onAsk,
  onRepeat,
  onWidenScope,
}: MessageListProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const anchor = useRef({ questionId: '', offset: 0, isFollowed: true });
  const lastExchange = exchanges.at(-1);

  // The latest question moves to the top as its answer grows, so a long answer is read from its start.
  function scrollToAnchor(): void {
    const { offset, isFollowed } = anchor.current;
    if (isFollowed) scrollRef.current?.scrollTo({ y: Math.max(0, offset - SCROLL_MARGIN) });
  }

  function setAnchor(questionId: string, offset: number): void {
    const isFollowed = anchor.current.isFollowed || anchor.current.questionId !== questionId;
    anchor.current = { questionId, offset, isFollowed };
    scrollToAnchor();
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToAnchor}
      onLayout={scrollToAnchor}
      onScrollBeginDrag={() => (anchor.current.isFollowed = false)}
      contentContainerClassName="grow gap-6 px-4 pb-2.5 pt-3"
    >
      {exchanges.map((exchange) => (
        <View
          key={exchange.questionId}
          onLayout={({ nativeEvent }) => {
            if (exchange === lastExchange) setAnchor(exchange.questionId, nativeEvent.layout.y);
          }}
        >
          <ExchangeView
            exchange={exchange}
            scope={scope}
            onRepeat={
              canAsk && (exchange === lastExchange || exchange.errorMessage)
                ? () => onRepeat(exchange)
                : undefined
            }
          />
        </View>
      ))}
      {canAsk && lastExchange && (
        <View className="grow justify-end gap-1.5">
          {lastExchange.followUps.map((question) => (
            <SuggestionChip key={question} label={question} onPress={() => onAsk(question)} />
          ))}
          {lastExchange.status === 'declined' && scope !== 'library' && (
            <SuggestionChip
              label="Ask your whole library"
              icon="library"
              onPress={() => onWidenScope(lastExchange.question)}
            />
          )}
        </View>
      )}
    </ScrollView>
  );
}

import type { ChatScope } from '@cuebook/core/chat';
import { formatCount } from '@cuebook/core/plurals';
import type { Source } from '@cuebook/core/source';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SourceCover } from '../../components/SourceCover';
import { useIsShortScreen } from '../../theme/screenSize';
import { useIsOnline } from '../offline/useIsOnline';
import { useSuggestedQuestions } from './queries';
import { SuggestionChip } from './SuggestionChip';

interface ChatStartProps {
  scope: ChatScope['scope'];
  /** The ready sources in scope, newest first. */
  sources: Source[];
  collectionName: string | undefined;
  canAsk: boolean;
  onAsk(question: string): void;
}

const NO_SOURCE_MESSAGES = {
  source: "This source isn't ready, or it's no longer in your library.",
  collection: 'Move a source into this collection, then ask anything about it.',
  library: 'Add a video or a recording. Once its notes are ready, you can ask anything about it.',
};

const SIDE_COVER_ROTATIONS = ['-10deg', '10deg'];

function CoverStack({ sources: [front, ...others] }: { sources: Source[] }): ReactElement {
  return (
    <View className="h-24 w-48 items-center justify-center">
      {others.slice(0, SIDE_COVER_ROTATIONS.length).map((source, index) => (
        <View
          key={source.id}
          className="absolute"
          style={{
            transform: [
              { translateX: index === 0 ? -54 : 54 },
              { translateY: 6 },
              { rotate: SIDE_COVER_ROTATIONS[index] ?? '0deg' },
            ],
          }}
        >
          <SourceCover source={source} size={64} />
        </View>
      ))}
      {front && (
        <View className="rounded-[22px] bg-background p-1">
          <SourceCover source={front} size={84} />
        </View>
      )}
    </View>
  );
}

function describeScope({ scope, sources, collectionName }: ChatStartProps): string {
  if (scope === 'source') return `“${sources[0]?.title}”`;
  const sourceCount = formatCount(sources.length, 'source');
  return collectionName ? `the ${sourceCount} in “${collectionName}”` : `your ${sourceCount}`;
}

/** A thread without messages. */
export function ChatStart(props: ChatStartProps): ReactElement {
  const { scope, sources, canAsk, onAsk } = props;
  const isOnline = useIsOnline();
  const questions = useSuggestedQuestions(sources, scope === 'source');
  const isShort = useIsShortScreen();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      <View className="grow justify-center">
        {sources.length === 0 ? (
          <EmptyState
            icon="sparkles"
            title="Nothing to ask about yet"
            message={NO_SOURCE_MESSAGES[scope]}
          >
            {scope === 'library' && (
              <Button
                label="Add a link or file"
                icon="add"
                isDisabled={!isOnline}
                onPress={() => router.push('/add')}
              />
            )}
          </EmptyState>
        ) : (
          <EmptyState
            illustration={!isShort && <CoverStack sources={sources} />}
            title="Ask anything"
            message={`Answers come from ${describeScope(props)} and take you to the moment.`}
          />
        )}
      </View>
      {canAsk && (
        <View className="gap-1.5 px-4 pb-2.5">
          {questions.map((question) => (
            <SuggestionChip
              key={question}
              label={question}
              icon="sparkles"
              onPress={() => onAsk(question)}
            />
          ))}
        </View>
      )}
    </ScrollView>
  );
}

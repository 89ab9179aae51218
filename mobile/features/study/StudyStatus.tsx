import { getUserMessage } from '@cuebook/core/errors';
import type { Source } from '@cuebook/core/source';
import { formatDuration } from '@cuebook/core/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { SectionHeader } from '../../components/Headers';
import { ListRow } from '../../components/ListRow';
import { SkeletonList } from '../../components/Skeleton';
import { SourceCover } from '../../components/SourceCover';
import { useColors } from '../../theme/useColors';
import { goBack } from '../navigation/navigation';
import { useIsOnline } from '../offline/useIsOnline';
import { DeckIllustration } from './DeckIllustration';
import type { StudyData } from './queries';
import { describeNextReview } from './studyCards';
import type { DeckRequests } from './useDeckRequests';

const MAX_SUGGESTION_COUNT = 5;

function listSourcesWithoutCards({ sources, decks }: StudyData): Source[] {
  const deckIds = new Set(decks.filter(({ status }) => status === 'ready').map(({ id }) => id));
  return sources.filter(({ id, status }) => status === 'ready' && !deckIds.has(id));
}

/** The newest ready sources without cards. Choosing one makes its cards. */
function SourceSuggestions({ data }: { data: StudyData }): ReactElement | null {
  const suggestions = listSourcesWithoutCards(data);
  if (suggestions.length === 0) return null;
  return (
    <View className="w-full max-w-[640px] self-center px-4">
      <SectionHeader title="Make cards from" className="pt-0" />
      <GroupedList separatorInset={66}>
        {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((source) => (
          <ListRow
            key={source.id}
            label={source.title}
            description={formatDuration(source.durationSec)}
            leading={<SourceCover source={source} size={40} />}
            hasChevron
            onPress={() => router.setParams({ sourceId: source.id })}
          />
        ))}
      </GroupedList>
    </View>
  );
}

function PendingDecks(): ReactElement {
  const colors = useColors();
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon="offline"
        tone="warning"
        title="You're offline"
        message="We'll make these cards when you're back online. After that, they work without a connection."
      />
    );
  }
  return (
    <EmptyState
      illustration={<DeckIllustration icon="sparkles" />}
      title="Making your cards"
      message="We're picking out what's worth remembering. You can leave, and they'll be here when you return."
    >
      <ActivityIndicator aria-label="Making cards" color={colors.progress} />
    </EmptyState>
  );
}

function describeMissingCards(data: StudyData): {
  title: string;
  message: string;
} {
  if (data.cards.length > 0) {
    return {
      title: 'No cards left',
      message: 'You removed them all. You can restore any of them under All cards.',
    };
  }
  if (!data.sources.some(({ status }) => status === 'ready')) {
    return {
      title: 'No cards yet',
      message: 'Cards are made from finished notes. Come back once a video or recording is ready.',
    };
  }
  if (listSourcesWithoutCards(data).length === 0) {
    return {
      title: 'Nothing to quiz',
      message: "We didn't find key terms to ask about. Lectures and talks work best.",
    };
  }
  return {
    title: 'Remember what you learn',
    message: 'Flashcards bring each idea back just before you would forget it.',
  };
}

interface StudyStatusProps {
  data: StudyData;
  deckRequests: DeckRequests;
}

/** What Study shows while no card is due. */
export function StudyStatus({ data, deckRequests }: StudyStatusProps): ReactElement {
  if (data.isLoading) {
    return (
      <View className="grow p-4">
        <SkeletonList />
      </View>
    );
  }
  const failure = data.error
    ? { title: "Your cards didn't load", message: getUserMessage(data.error), retry: data.retry }
    : deckRequests.errorMessage && {
        title: "We couldn't make your cards",
        message: deckRequests.errorMessage,
        retry: deckRequests.retry,
      };
  if (failure) {
    return (
      <EmptyState icon="error" tone="danger" title={failure.title} message={failure.message}>
        <Button label="Retry" onPress={failure.retry} />
      </EmptyState>
    );
  }
  if (deckRequests.pendingCount > 0) return <PendingDecks />;
  return (
    <>
      {data.cards.some(({ isRemoved }) => !isRemoved) ? (
        <EmptyState
          illustration={<DeckIllustration icon="check" tone="success" />}
          title="You're all caught up"
          message={describeNextReview(data.cards, Date.now())}
        >
          <Button label="Done" onPress={goBack} />
        </EmptyState>
      ) : (
        <EmptyState
          illustration={<DeckIllustration icon="study" />}
          {...describeMissingCards(data)}
        />
      )}
      <SourceSuggestions data={data} />
    </>
  );
}

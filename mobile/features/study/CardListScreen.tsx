import { formatCount } from '@cuebook/core/plurals';
import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/Headers';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { TimestampChip } from '../../components/TimestampChip';
import { CardSheet } from './CardSheet';
import { useSaveCard, useStudyData } from './queries';
import { ReplaySheet } from './ReplaySheet';
import { formatDueDay, getDueAt, type StudyCard, type StudyScope } from './studyCards';
import { useAnkiExport } from './useAnkiExport';
import { useScopeName } from './useScopeName';

function describeCardState(card: StudyCard): string {
  if (card.isRemoved) return 'Removed';
  return card.memory ? `Due ${formatDueDay(getDueAt(card), Date.now())}` : 'New';
}

interface CardRowProps {
  card: StudyCard;
  showsSource: boolean;
  onEdit(card: StudyCard): void;
  onReplay(card: StudyCard): void;
}

function CardRow({ card, showsSource, onEdit, onReplay }: CardRowProps): ReactElement {
  const saveCard = useSaveCard();
  const { isRemoved } = card;
  return (
    <View className="mb-2.5 overflow-hidden rounded-card bg-surface">
      <Pressable
        role="button"
        accessibilityHint="Edits the card"
        disabled={isRemoved}
        onPress={() => onEdit(card)}
        className="gap-1 px-3.5 pb-2 pt-3.5 active:opacity-60"
      >
        <Text color={isRemoved ? 'textTertiary' : 'text'}>{card.question}</Text>
        <Text
          weight="semibold"
          color={isRemoved ? 'textTertiary' : 'text'}
          className={clsx(isRemoved ? 'line-through' : 'no-underline')}
        >
          {card.answer}
        </Text>
      </Pressable>
      <View className="flex-row items-center gap-3 px-3.5 pb-3.5">
        <Text variant="footnote" color="textTertiary" numberOfLines={1} className="flex-1">
          {describeCardState(card)} · {showsSource ? card.source.title : card.sectionTitle}
        </Text>
        {isRemoved ? (
          <Button
            label="Restore"
            variant="tinted"
            size="small"
            onPress={() => saveCard({ ...card, isRemoved: false })}
          />
        ) : (
          <TimestampChip timeMs={card.startMs} onPress={() => onReplay(card)} />
        )}
      </View>
    </View>
  );
}

/** Every card of the scope, to browse, edit, remove and restore. */
export function CardListScreen({ scope }: { scope: StudyScope }): ReactElement {
  const { cards, isLoading } = useStudyData(scope);
  const scopeName = useScopeName(scope);
  const exportCards = useAnkiExport();
  const insets = useSafeAreaInsets();
  const [editedCard, setEditedCard] = useState<StudyCard | null>(null);
  const [replayedCard, setReplayedCard] = useState<StudyCard | null>(null);
  const keptCount = cards.filter(({ isRemoved }) => !isRemoved).length;
  return (
    <Screen>
      <ScreenHeader
        title={formatCount(keptCount, 'card')}
        subtitle={scopeName}
        trailing={
          <RoundButton
            icon="share"
            label="Export to Anki"
            isDisabled={keptCount === 0}
            onPress={() => void exportCards(cards, scopeName)}
          />
        }
      />
      <FlashList
        data={cards}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CardRow
            card={item}
            showsSource={!scope.sourceId}
            onEdit={setEditedCard}
            onReplay={setReplayedCard}
          />
        )}
        ListEmptyComponent={
          isLoading ? (
            <SkeletonList />
          ) : (
            <EmptyState
              icon="cards"
              title="No cards yet"
              message="Open a video or recording and tap Study to make some."
            />
          )
        }
        contentContainerStyle={{ padding: 16, paddingTop: 8, paddingBottom: insets.bottom + 16 }}
      />
      {editedCard && <CardSheet card={editedCard} onClosed={() => setEditedCard(null)} />}
      {replayedCard && <ReplaySheet card={replayedCard} onClosed={() => setReplayedCard(null)} />}
    </Screen>
  );
}

import { formatCount } from '@cuebook/core/plurals';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { playHaptic } from '../../theme/haptics';
import { goBack } from '../navigation/navigation';
import { DeckIllustration } from './DeckIllustration';
import { summarizeSession, type Session } from './session';
import { describeNextReview, type StudyCard } from './studyCards';

function Statistic({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible className="flex-1 items-center rounded-card bg-surface px-2 py-3.5">
      <Text variant="title" isTabular>
        {value}
      </Text>
      <Text variant="footnote" color="textTertiary" className="text-center">
        {label}
      </Text>
    </View>
  );
}

interface SessionFinishProps {
  session: Session;
  cards: StudyCard[];
  dueCount: number;
  onContinue(): void;
  onUndo(): void;
}

export function SessionFinish({
  session,
  cards,
  dueCount,
  onContinue,
  onUndo,
}: SessionFinishProps): ReactElement {
  const { cardCount, recalledCount } = summarizeSession(session);
  useEffect(() => playHaptic('success'), []);
  return (
    <EmptyState
      illustration={<DeckIllustration icon="check" tone="success" />}
      title={dueCount > 0 ? 'Nice work' : "That's all for today"}
      message={
        dueCount > 0
          ? `${formatCount(dueCount, 'more card')} due today.`
          : describeNextReview(cards, Date.now())
      }
    >
      <View className="mb-3 flex-row gap-2.5">
        <Statistic
          value={String(cardCount)}
          label={cardCount === 1 ? 'card reviewed' : 'cards reviewed'}
        />
        <Statistic
          value={`${Math.round((100 * recalledCount) / cardCount)}%`}
          label="on the first try"
        />
      </View>
      {dueCount > 0 && <Button label="Keep going" onPress={onContinue} />}
      <Button label="Done" variant={dueCount > 0 ? 'secondary' : 'primary'} onPress={goBack} />
      <Button label="Undo last answer" icon="undo" variant="plain" size="medium" onPress={onUndo} />
    </EmptyState>
  );
}

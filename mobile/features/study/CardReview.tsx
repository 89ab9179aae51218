import type { Grade } from '@cuebook/core/study';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { RoundButton } from '../../components/RoundButton';
import { Text } from '../../components/Text';
import { MOTION_MS } from '../../theme/tokens';
import { Flashcard } from './Flashcard';
import { GradeButtons } from './GradeButtons';
import { ReplaySheet } from './ReplaySheet';
import type { StudyCard } from './studyCards';

interface CardReviewProps {
  card: StudyCard;
  followingCount: number;
  onGrade(grade: Grade): void;
  /** Takes back the previous grade. Null on the first card. */
  onUndo: (() => void) | null;
}

/** One showing of a card: the question, then the answer and the grades. */
export function CardReview({
  card,
  followingCount,
  onGrade,
  onUndo,
}: CardReviewProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const [isReplaying, setIsReplaying] = useState(false);

  function revealAnswer(): void {
    setIsRevealed(true);
    AccessibilityInfo.announceForAccessibility(card.answer);
  }

  return (
    <>
      <Animated.View entering={FadeIn.duration(MOTION_MS.crossfade)} style={{ flex: 1 }}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName="w-full max-w-[640px] grow self-center px-4 pb-6 pt-3.5"
        >
          <Pressable
            accessible={false}
            onPress={isRevealed ? undefined : revealAnswer}
            className="grow"
          >
            <Flashcard
              card={card}
              isRevealed={isRevealed}
              followingCount={followingCount}
              onReplay={() => setIsReplaying(true)}
            />
          </Pressable>
        </ScrollView>
      </Animated.View>
      <View className="w-full max-w-[640px] gap-2.5 self-center px-4 pb-1 pt-1">
        <Text variant="footnote" color="textTertiary" className="text-center">
          {isRevealed ? 'How well did you remember it?' : 'Think of the answer first.'}
        </Text>
        {isRevealed ? (
          <GradeButtons memory={card.memory} onGrade={onGrade} />
        ) : (
          <View className="min-h-[62px] flex-row items-center gap-2.5">
            {onUndo && (
              <RoundButton icon="undo" label="Undo last answer" size={52} onPress={onUndo} />
            )}
            <Button label="Show answer" className="flex-1" onPress={revealAnswer} />
          </View>
        )}
      </View>
      {isReplaying && <ReplaySheet card={card} onClosed={() => setIsReplaying(false)} />}
    </>
  );
}

import { getTextDirection } from '@cuebook/core/languages';
import { CLOZE_BLANK, splitCloze } from '@cuebook/core/study';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { SourceCover } from '../../components/SourceCover';
import { StoredImage } from '../../components/StoredImage';
import { Text } from '../../components/Text';
import { TimestampChip } from '../../components/TimestampChip';
import { useIsShortScreen } from '../../theme/screenSize';
import { getPaletteColor, RADII, SHADOWS } from '../../theme/tokens';
import type { StudyCard } from './studyCards';

/** A longer question is set in smaller type. */
const MAX_LARGE_QUESTION_LENGTH = 110;
const MIN_SLIDE_ASPECT_RATIO = 4 / 3;

interface CardFaceProps {
  card: StudyCard;
  isRevealed: boolean;
}

function CardQuestion({ card: { question, answer }, isRevealed }: CardFaceProps): ReactElement {
  const isCompact = useIsShortScreen() || question.length > MAX_LARGE_QUESTION_LENGTH;
  const variant = isCompact ? 'sectionTitle' : 'sheetTitle';
  const cloze = splitCloze(question);
  if (!cloze)
    return (
      <Text role="heading" variant={variant}>
        {question}
      </Text>
    );
  return (
    <Text
      role="heading"
      variant={variant}
      aria-label={cloze.before + (isRevealed ? answer : 'blank') + cloze.after}
    >
      {cloze.before}
      <Text variant={variant} color="accent" className="bg-accentTint">
        {isRevealed ? answer : CLOZE_BLANK}
      </Text>
      {cloze.after}
    </Text>
  );
}

/** A cloze card shows its answer in the blank, so only its explanation appears here. */
function CardAnswer({
  card: { question, answer, explanation },
}: {
  card: StudyCard;
}): ReactElement | null {
  const isCloze = splitCloze(question) !== null;
  if (isCloze && !explanation) return null;
  const separator = /[.!?。！？]$/.test(answer) ? ' ' : '\n';
  return (
    <View className="border-t border-border pt-5">
      <Text aria-live="polite" variant="sectionTitle" weight="regular" className="leading-[27px]">
        {!isCloze && (
          <Text variant="sectionTitle" className="leading-[27px]">
            {answer}
            {explanation && separator}
          </Text>
        )}
        {explanation}
      </Text>
    </View>
  );
}

/** Screen readers use the "Show answer" button instead. */
function AnswerCover(): ReactElement {
  return (
    <View
      aria-hidden
      className="min-h-24 grow items-center justify-center gap-2 rounded-card bg-activeRow"
    >
      <Icon name="insight" size={26} color="textTertiary" />
      <Text variant="label" color="textTertiary">
        Tap to reveal
      </Text>
    </View>
  );
}

interface FlashcardProps extends CardFaceProps {
  /** The number of cards that follow; up to two show as edges below this one. */
  followingCount: number;
  onReplay(): void;
}

export function Flashcard({
  card,
  isRevealed,
  followingCount,
  onReplay,
}: FlashcardProps): ReactElement {
  const { slide, source, sectionTitle, sectionIndex, answer } = card;
  // The chapter's title can contain the answer.
  const isTitleHidden = !isRevealed && sectionTitle.toLowerCase().includes(answer.toLowerCase());
  return (
    <View className="grow pb-[18px]">
      {followingCount > 1 && (
        <View className="absolute inset-x-7 bottom-0 h-16 rounded-sheet bg-border opacity-60" />
      )}
      {followingCount > 0 && (
        <View className="absolute inset-x-3.5 bottom-[9px] h-16 rounded-sheet bg-surface opacity-60" />
      )}
      <View className="grow gap-4 rounded-sheet bg-surface px-5 pb-5 pt-6" style={SHADOWS.floating}>
        <View className="grow gap-5" style={{ direction: getTextDirection(source.sourceLang) }}>
          <View className="gap-2">
            <Text
              variant="footnote"
              weight="semibold"
              color={getPaletteColor(sectionIndex)}
              numberOfLines={1}
            >
              {isTitleHidden ? `Chapter ${sectionIndex + 1}` : sectionTitle}
            </Text>
            <CardQuestion card={card} isRevealed={isRevealed} />
          </View>
          {isRevealed ? <CardAnswer card={card} /> : <AnswerCover />}
          {isRevealed && slide && (
            <View
              accessible
              role="img"
              aria-label={`Slide: ${slide.caption}`}
              className="w-full overflow-hidden rounded-thumbnail border border-border bg-fill"
              style={{ aspectRatio: Math.max(MIN_SLIDE_ASPECT_RATIO, slide.width / slide.height) }}
            >
              <StoredImage
                thumbnailKey={slide.thumbnailKey}
                imageKey={slide.imageKey}

                contentFit="contain"
                style={{ flex: 1, borderRadius: RADII.thumbnail }}
              />
            </View>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <SourceCover source={source} size={26} />
          <Text variant="footnote" color="textSecondary" numberOfLines={1} className="flex-1">
            {source.title}
          </Text>
          <TimestampChip timeMs={card.startMs} onPress={onReplay} />
        </View>
      </View>
    </View>
  );
}

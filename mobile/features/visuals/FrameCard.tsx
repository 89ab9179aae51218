import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../../components/Text';
import { TimestampChip } from '../../components/TimestampChip';
import { usePlayback } from '../player/usePlayback';
import { FrameImage } from './FrameImage';
import { FRAME_KINDS, type FrameItem } from './frameItems';

/** A portrait picture would otherwise fill the screen. */
const MIN_FEATURED_ASPECT_RATIO = 4 / 3;

/** The first card is large; the others are rows of one group. */
export type CardPosition = 'featured' | 'only' | 'first' | 'middle' | 'last';

const POSITION_CLASSES: Record<CardPosition, string> = {
  featured: 'mb-2.5 rounded-card',
  only: 'rounded-card',
  first: 'rounded-t-card',
  middle: '',
  last: 'rounded-b-card',
};

export function getCardPosition(index: number, count: number): CardPosition {
  if (index === 0) return 'featured';
  if (index === 1) return count === 2 ? 'only' : 'first';
  return index === count - 1 ? 'last' : 'middle';
}

interface FrameCardProps {
  item: FrameItem;
  position: CardPosition;
  isActive: boolean;
  onOpen(item: FrameItem): void;
}

export const FrameCard = memo(function FrameCard({
  item,
  position,
  isActive,
  onOpen,
}: FrameCardProps): ReactElement {
  const { frame, title, excerpt } = item;
  const { playFrom } = usePlayback();
  const isFeatured = position === 'featured';
  return (
    <Pressable
      accessible={false}
      onPress={() => onOpen(item)}
      className={clsx(
        'overflow-hidden active:opacity-70',
        !isFeatured && 'flex-row items-center gap-3 pl-2',
        isActive ? 'bg-activeRow' : 'bg-surface',
        POSITION_CLASSES[position],
      )}
    >
      <Pressable
        role="button"
        aria-label={`Open ${FRAME_KINDS[frame.kind].label.toLowerCase()}: ${title}`}
        aria-selected={isActive}
        onPress={() => onOpen(item)}
        className="active:opacity-70"
      >
        {isFeatured ? (
          <FrameImage
            frame={frame}
            isFullSize
            style={{ aspectRatio: Math.max(MIN_FEATURED_ASPECT_RATIO, frame.width / frame.height) }}
          />
        ) : (
          <FrameImage
            frame={frame}
            className="my-2 h-[65px] w-[114px] rounded-thumbnail border border-border"
          />
        )}
      </Pressable>
      <View
        className={clsx(
          isFeatured
            ? 'gap-1 px-3.5 py-3'
            : 'flex-1 justify-center gap-0.5 self-stretch py-2.5 pr-3',
          (position === 'middle' || position === 'last') && 'border-t border-border',
        )}
      >
        <View className="flex-row items-start gap-2">
          <Text
            variant={isFeatured ? 'headline' : 'label'}
            numberOfLines={3}
            className="flex-1 pt-0.5"
          >
            {title}
          </Text>
          <TimestampChip timeMs={frame.timeMs} isActive={isActive} onPress={playFrom} />
        </View>
        {excerpt ? (
          <Text
            variant={isFeatured ? 'callout' : 'footnote'}
            color={isFeatured ? 'textSecondary' : 'textTertiary'}
            numberOfLines={2}
          >
            {excerpt}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
});

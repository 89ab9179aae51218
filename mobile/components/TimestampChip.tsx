import { formatSpokenTime, formatTimestamp } from '@cuebook/core/time';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { playHaptic } from '../theme/haptics';
import { Icon } from './Icon';
import { Text } from './Text';

interface TimestampChipProps {
  timeMs: number;
  /** Without it the chip is a label, and touches reach the row around it. */
  onPress?(timeMs: number): void;
  /** The playhead is at this moment. */
  isActive?: boolean;
}

export function TimestampChip({
  timeMs,
  onPress,
  isActive = false,
}: TimestampChipProps): ReactElement {
  const color = isActive ? 'white' : 'accent';
  return (
    <Pressable
      role={onPress && 'button'}
      accessible={onPress !== undefined}
      aria-label={onPress && `Play from ${formatSpokenTime(timeMs)}`}
      aria-selected={isActive}
      pointerEvents={onPress ? 'auto' : 'none'}
      hitSlop={{ top: 10, bottom: 10 }}
      onPress={() => {
        playHaptic('light');
        onPress?.(timeMs);
      }}
      className={clsx(
        'min-h-6 min-w-[62px] flex-row items-center justify-center gap-1 rounded-full px-2 active:opacity-70',
        isActive ? 'bg-accentFill' : 'bg-accentTint',
      )}
    >
      <Icon name="play" size={9} color={color} />
      <Text variant="timestamp" color={color} isTabular maxFontSizeMultiplier={1.4}>
        {formatTimestamp(timeMs)}
      </Text>
    </Pressable>
  );
}

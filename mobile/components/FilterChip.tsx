import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { playHaptic } from '../theme/haptics';
import { Icon } from './Icon';
import { Text } from './Text';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  /** Shows a chevron: the chip opens a list of choices. */
  hasMenu?: boolean;
}

export function FilterChip({
  label,
  isSelected,
  onPress,
  hasMenu = false,
}: FilterChipProps): ReactElement {
  const color = isSelected ? 'onInverse' : 'textSecondary';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={{ top: 5, bottom: 5 }}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className={clsx(
        'min-h-[34px] min-w-11 flex-row items-center justify-center gap-0.5 rounded-full px-[11px] active:opacity-70',
        isSelected ? 'bg-inverse' : 'bg-surface',
      )}
    >
      <Text variant="label" color={color} numberOfLines={1} className="max-w-44">
        {label}
      </Text>
      {hasMenu && <Icon name="chevronDown" size={14} color={color} />}
    </Pressable>
  );
}

/** Spans the screen's width and includes its side margins. */
export function FilterChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-4 py-2.5"
    >
      {children}
    </ScrollView>
  );
}

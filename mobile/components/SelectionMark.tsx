import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';

interface SelectionMarkProps {
  isSelected: boolean;
  /** The diameter. */
  size: number;
}

/** Decorative: the row around it carries the checked state. */
export function SelectionMark({ isSelected, size }: SelectionMarkProps): ReactElement {
  return (
    <View
      className={clsx(
        'items-center justify-center rounded-full',
        isSelected ? 'bg-accentFill' : 'border-[1.5px] border-textTertiary',
      )}
      style={{ width: size, height: size }}
    >
      {isSelected && <Icon name="check" size={Math.round(size * 0.65)} color="white" />}
    </View>
  );
}

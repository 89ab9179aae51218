import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { playHaptic } from '../theme/haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
  className?: string;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" className={clsx('flex-row rounded-full bg-fill p-[3px]', className)}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            hitSlop={{ top: 3, bottom: 3 }}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            className={clsx(
              'min-h-[38px] flex-1 flex-row items-center justify-center gap-1.5 rounded-full px-2 active:opacity-70',
              isSelected && 'bg-selectedSegment',
            )}
          >
            {option.icon && <Icon name={option.icon} size={17} color={color} />}
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="shrink"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

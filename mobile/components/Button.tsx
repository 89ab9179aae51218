import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-accentFill', color: 'white' },
  secondary: { className: 'border border-border bg-surface', color: 'text' },
  tinted: { className: 'bg-accentTint', color: 'accent' },
  inverse: { className: 'bg-inverse', color: 'onInverse' },
  danger: { className: 'bg-dangerTint', color: 'danger' },
  plain: { className: '', color: 'accent' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'medium' | 'small';
  icon?: IconName;
  /** Shown before the label in place of `icon`, such as a brand logo. */
  leading?: ReactNode;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

const SIZE_CLASSES = {
  large: 'min-h-[52px] gap-2 px-5',
  medium: 'min-h-11 gap-1.5 px-4',
  small: 'min-h-9 gap-1.5 px-3.5',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  leading,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  className,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const color = isDisabled ? 'textTertiary' : VARIANTS[variant].color;
  const leadingElement = icon ? (
    <Icon name={icon} size={size === 'small' ? 16 : 20} color={color} />
  ) : (
    leading
  );
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={size === 'small' ? 4 : 0}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center rounded-full py-1.5 active:opacity-70',
        SIZE_CLASSES[size],
        isDisabled && variant !== 'plain' ? 'bg-fill' : VARIANTS[variant].className,
        className,
      )}
    >
      {isLoading ? <ActivityIndicator size="small" color={colors[color]} /> : leadingElement}
      <Text
        variant={size === 'small' ? 'label' : 'headline'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

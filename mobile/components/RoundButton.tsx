import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { SHADOWS, type ColorName } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  raised: { className: 'bg-raised', color: 'text' },
  inverse: { className: 'bg-inverse', color: 'onInverse' },
  accent: { className: 'bg-accentFill', color: 'white' },
  record: { className: 'bg-record', color: 'white' },
  fill: { className: 'bg-fill', color: 'text' },
  plain: { className: '', color: 'text' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface RoundButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** The diameter. */
  size?: number;
  iconSize?: number;
  color?: ColorName;
  isDisabled?: boolean;
}

const MIN_TARGET_SIZE = 44;

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  size = MIN_TARGET_SIZE,
  iconSize = 20,
  color,
  isDisabled = false,
}: RoundButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      hitSlop={Math.max(0, (MIN_TARGET_SIZE - size) / 2)}
      onPress={onPress}
      style={{ width: size, height: size, ...(variant === 'raised' && SHADOWS.control) }}
      className={clsx(
        'items-center justify-center rounded-full',
        isDisabled ? 'opacity-40' : 'opacity-100',
        'active:opacity-60',
        VARIANTS[variant].className,
      )}
    >
      <Icon name={icon} size={iconSize} color={color ?? VARIANTS[variant].color} />
    </Pressable>
  );
}

import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  /** Sets the height and layout. */
  className?: string;
}

export function ProgressBar({
  fraction,
  label,
  color = 'progress',
  className = 'h-1.5',
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={clsx('overflow-hidden rounded-full bg-fill', className)}
    >
      <View className={`h-full rounded-full bg-${color}`} style={{ width: `${percent}%` }} />
    </View>
  );
}

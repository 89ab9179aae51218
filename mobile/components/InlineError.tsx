import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface InlineErrorProps {
  message: string;
  /** With it the error is a tinted card with a Retry button. */
  onRetry?(): void;
  className?: string;
}

export function InlineError({ message, onRetry, className }: InlineErrorProps): ReactElement {
  return (
    <View
      className={clsx(
        'flex-row gap-2',
        onRetry ? 'items-center rounded-card bg-dangerTint p-3.5' : 'px-1',
        className,
      )}
    >
      <View className="pt-px">
        <Icon name="error" size={18} color="danger" />
      </View>
      <Text
        role="alert"
        aria-live="polite"
        variant="label"
        weight="medium"
        color="danger"
        className="flex-1"
      >
        {message}
      </Text>
      {onRetry && <Button label="Retry" size="small" variant="secondary" onPress={onRetry} />}
    </View>
  );
}

import { clsx } from 'clsx';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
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
  // `aria-live` works only on Android.
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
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

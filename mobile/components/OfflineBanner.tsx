import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../features/offline/useIsOnline';
import { Icon } from './Icon';
import { Text } from './Text';

interface OfflineBannerProps {
  /** What still works, or what needs a connection. */
  message?: string;
  className?: string;
}

/** Renders nothing while the phone is online. */
export function OfflineBanner({
  message = 'You can still read, export and record.',
  className,
}: OfflineBannerProps): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <View
      accessible
      role="alert"
      className={clsx(
        'flex-row items-center gap-3 rounded-card bg-warningTint px-3.5 py-2.5',
        className,
      )}
    >
      <Icon name="offline" size={22} color="warning" />
      <View className="flex-1">
        <Text variant="label" color="warning">
          {"You're offline"}
        </Text>
        <Text variant="footnote">{message}</Text>
      </View>
    </View>
  );
}

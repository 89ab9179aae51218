import { formatCount } from '@cuebook/core/plurals';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useMinuteBalance } from './minutes';

interface MinutesEstimateProps {
  minutes: number;
  /** Some duration is unknown until the server has measured it. */
  isMinimum?: boolean;
}

/** The minutes that an addition will use, against the month's allowance. */
export function MinutesEstimate({
  minutes,
  isMinimum = false,
}: MinutesEstimateProps): ReactElement {
  const balance = useMinuteBalance();
  const minutesAfter = (balance?.available ?? Infinity) - minutes;
  const isOverLimit = minutesAfter < 0;
  return (
    <View accessible className="gap-2 px-3.5 pb-3.5 pt-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label">{`Uses ${isMinimum ? 'at least ' : ''}${formatCount(minutes, 'minute')}`}</Text>
        {balance && (
          <Text variant="footnote" color={isOverLimit ? 'danger' : 'textTertiary'}>
            {isOverLimit
              ? `${balance.available > 0 ? `Only ${balance.available}` : 'None'} left this month`
              : `${minutesAfter.toLocaleString('en-US')} of ${balance.limit.toLocaleString('en-US')} left after this`}
          </Text>
        )}
      </View>
      {balance && (
        <View className="h-1.5 flex-row gap-0.5 overflow-hidden rounded-full bg-fill">
          {balance.available < balance.limit && (
            <View
              className="min-w-1.5 rounded-full bg-textTertiary opacity-70"
              style={{ flex: balance.limit - balance.available }}
            />
          )}
          <View
            className={`min-w-1.5 rounded-full ${isOverLimit ? 'bg-danger' : 'bg-progress'}`}
            style={{ flex: minutes }}
          />
          {minutesAfter > 0 && <View style={{ flex: minutesAfter }} />}
        </View>
      )}
    </View>
  );
}

import { getActivePlan, getUsage, type Usage } from '@cuebook/core/plans';
import type { User } from '@cuebook/core/user';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { GroupedList } from '../../components/GroupedList';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatResetDate } from '../billing/paywallCause';

const WARNING_FRACTION = 0.9;

function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

function UsageBar({
  label,
  usage,
  className,
}: {
  label: string;
  usage: Usage;
  className?: string;
}): ReactElement {
  const fraction = usage.used / usage.limit;
  const warningColor = fraction >= 1 ? 'danger' : 'orange';
  return (
    <ProgressBar
      label={label}
      fraction={fraction}
      color={fraction >= WARNING_FRACTION ? warningColor : 'progress'}
      className={className}
    />
  );
}

function UsageMeter({ label, usage }: { label: string; usage: Usage }): ReactElement {
  const isLimited = usage.limit !== Infinity;
  return (
    <View className="flex-1 justify-end">
      <Text variant="footnote" color="textTertiary">
        {label}
      </Text>
      <Text variant="footnote" color="textTertiary" className="mb-1.5 leading-6">
        <Text variant="sectionTitle">{formatNumber(usage.used)}</Text>
        {isLimited ? ` of ${usage.limit}` : ' · no limit'}
      </Text>
      {isLimited && <UsageBar label={label} usage={usage} />}
    </View>
  );
}

/** The account, its plan and its three meters. */
export function UsageCard({ user }: { user: User }): ReactElement {
  const nowMs = Date.now();
  const isPro = getActivePlan(user, nowMs) === 'pro';
  const minutes = getUsage(user, 'minutes', nowMs);
  return (
    <GroupedList separatorInset={14}>
      <View accessible className="flex-row items-center gap-3 px-3.5 py-3">
        <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-violet">
          <Text variant="sectionTitle" color="onInverse" allowFontScaling={false}>
            {user.email.charAt(0).toUpperCase()}
          </Text>
        </View>
        <View className="flex-1">
          <Text variant="headline" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
          <Text variant="footnote" color="textTertiary">
            {isPro ? 'Pro' : 'Free'} plan · minutes reset on {formatResetDate(nowMs)}
          </Text>
        </View>
      </View>
      <View className="gap-3.5 p-3.5 pt-3">
        <View className="gap-2">
          <View className="flex-row items-baseline gap-2">
            <Text variant="callout" color="textTertiary" className="flex-1 leading-9">
              <Text variant="title">{formatNumber(minutes.used)}</Text>
              {` of ${formatNumber(minutes.limit)} minutes used`}
            </Text>
            <Text variant="footnote" weight="semibold">
              {formatNumber(minutes.remaining)} left
            </Text>
          </View>
          <UsageBar label="Minutes this month" usage={minutes} className="h-2" />
        </View>
        <View className="flex-row gap-5">
          <UsageMeter label="Podcasts this month" usage={getUsage(user, 'podcasts', nowMs)} />
          <UsageMeter label="Questions today" usage={getUsage(user, 'chatMessages', nowMs)} />
        </View>
        <Button
          label={isPro ? 'Manage plan' : 'Upgrade to Pro'}
          variant={isPro ? 'tinted' : 'primary'}
          size="medium"
          onPress={() => router.push('/paywall')}
        />
      </View>
    </GroupedList>
  );
}

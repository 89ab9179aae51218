import type { User } from '@cuebook/core/user';
import { format } from 'date-fns/format';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { GroupedList } from '../../components/GroupedList';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/Toast';
import { goBack } from '../navigation/navigation';
import { describeMinuteShortage, type PaywallCause } from './paywallCause';
import { PaywallLayout } from './PaywallLayout';
import { PlanComparison } from './PlanComparison';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

/** Only the store can change or cancel a subscription. */
export function ManageSubscriptionRow({ description }: { description?: string }): ReactElement {
  return (
    <ListRow
      icon="settings"
      label="Manage subscription"
      description={description}
      trailing={<Icon name="external" size={16} color="textTertiary" />}
      onPress={() => {
        openURL(SUBSCRIPTIONS_URL).catch(() => showToast("We couldn't open the store.", 'error'));
      }}
    />
  );
}

interface ProStatusProps {
  user: User | null;
  cause: PaywallCause;
  /** True when Pro began while the paywall was open. */
  isNew: boolean;
}

/** The paywall of an account that has Pro. */
export function ProStatus({ user, cause, isNew }: ProStatusProps): ReactElement {
  const isOutOfMinutes = !isNew && user && cause.reason === 'quota_exceeded';
  const expiresAt = user?.planExpiresAt;
  return (
    <PaywallLayout
      title={isNew ? 'Welcome to Pro' : 'You have Pro'}
      message={
        isOutOfMinutes
          ? describeMinuteShortage(user, cause.minutes, Date.now())
          : 'Everything in Cuebook is yours to use.'
      }
      comparison={<PlanComparison highlightedBenefit={null} />}
      footer={<Button label={isNew ? 'Continue' : 'Done'} onPress={goBack} />}
    >
      {expiresAt ? (
        <GroupedList>
          <ManageSubscriptionRow description={`Paid until ${format(expiresAt, 'MMM d, yyyy')}`} />
        </GroupedList>
      ) : null}
    </PaywallLayout>
  );
}

import { getUserMessage } from '@cuebook/core/errors';
import { getActivePlan } from '@cuebook/core/plans';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { InlineError } from '../../components/InlineError';
import { Text } from '../../components/Text';
import { playHaptic } from '../../theme/haptics';
import { LegalNotice } from '../account/LegalNotice';
import { goBack } from '../navigation/navigation';
import { useUser } from '../offline/queries';
import { useIsOnline } from '../offline/useIsOnline';
import { describePaywallCause, type PaywallCause } from './paywallCause';
import { PaywallLayout } from './PaywallLayout';
import { PlanChoice } from './PlanChoice';
import { PlanComparison } from './PlanComparison';
import { ProStatus } from './ProStatus';
import { useBillingPlans, useStoreRequest } from './queries';

const UNCHANGED_PLAN_MESSAGES: Partial<Record<string, string>> = {
  cancelled: "Purchase cancelled. You weren't charged.",
  nothingToRestore: 'We found no active subscription to restore.',
};

/** One line, since `OfflineBanner` would cover a plan card. */
function OfflineNotice(): ReactElement {
  return (
    <View accessible role="alert" className="flex-row items-center justify-center gap-2">
      <Icon name="offline" size={18} color="warning" />
      <Text variant="label" color="warning" className="shrink">
        {"You're offline. Connect to buy or restore Pro."}
      </Text>
    </View>
  );
}

export function PaywallScreen({ cause }: { cause: PaywallCause }): ReactElement {
  const { data: user } = useUser();
  const isOnline = useIsOnline();
  const plans = useBillingPlans();
  const request = useStoreRequest();
  const [productId, setProductId] = useState<string>();

  const hasUpgraded = request.data === 'purchased' || request.data === 'restored';
  if (hasUpgraded || (user && getActivePlan(user, Date.now()) === 'pro')) {
    return <ProStatus user={user} cause={cause} isNew={!request.isIdle} />;
  }

  const selectedPlan = plans.data?.find((plan) => plan.productId === productId) ?? plans.data?.[0];
  const pendingKind = request.isPending ? request.variables.kind : null;
  const { message, benefit } = describePaywallCause(cause, user, Date.now());
  const outcomeMessage = request.data && UNCHANGED_PLAN_MESSAGES[request.data];

  function purchasePlan(planId: string): void {
    request.mutate(
      { kind: 'purchase', productId: planId },
      { onSuccess: (outcome) => outcome === 'purchased' && playHaptic('success') },
    );
  }

  return (
    <PaywallLayout
      title="Room for every lecture"
      message={message}
      headerAction={
        <Button
          label="Restore"
          variant="plain"
          size="medium"
          isDisabled={!isOnline || pendingKind === 'purchase'}
          isLoading={pendingKind === 'restore'}
          onPress={() => request.mutate({ kind: 'restore' })}
          className="-mr-3"
        />
      }
      comparison={<PlanComparison highlightedBenefit={benefit} />}
      footer={
        <>
          {!isOnline && <OfflineNotice />}
          {request.error && <InlineError message={getUserMessage(request.error)} />}
          {outcomeMessage ? (
            <Text
              role="alert"
              aria-live="polite"
              variant="label"
              weight="medium"
              color="textSecondary"
              className="text-center"
            >
              {outcomeMessage}
            </Text>
          ) : null}
          {selectedPlan ? (
            <>
              <Button
                label={`Get Pro for ${selectedPlan.formattedPrice} a ${selectedPlan.period}`}
                isDisabled={!isOnline || pendingKind === 'restore'}
                isLoading={pendingKind === 'purchase'}
                onPress={() => purchasePlan(selectedPlan.productId)}
              />
              <LegalNotice text="Renews automatically. Cancel any time." />
            </>
          ) : (
            !plans.isLoading && <Button label="Not now" variant="secondary" onPress={goBack} />
          )}
        </>
      }
    >
      <PlanChoice plans={plans} selectedPlan={selectedPlan} onSelect={setProductId} />
    </PaywallLayout>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GroupedList } from '../../components/GroupedList';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { SkeletonList } from '../../components/Skeleton';
import type { BillingPlan } from '../../services/billing';
import { playHaptic } from '../../theme/haptics';
import type { LiveData } from '../offline/useLiveData';
import { PlanCard } from './PlanCard';

interface PlanChoiceProps {
  plans: LiveData<BillingPlan[] | null>;
  selectedPlan: BillingPlan | undefined;
  onSelect(productId: string): void;
}

/** The plan cards, or the reason why there are none. */
export function PlanChoice({ plans, selectedPlan, onSelect }: PlanChoiceProps): ReactElement {
  if (plans.isLoading) return <SkeletonList rowCount={2} />;
  if (!plans.data && plans.error) {
    return (
      <InlineError message="We couldn't load the prices from the store." onRetry={plans.retry} />
    );
  }
  if (!plans.data?.length) {
    return (
      <GroupedList className="py-1.5">
        {plans.data ? (
          <ListRow
            icon="info"
            label="The store isn't available"
            description="Pro can't be bought on this phone right now. Your free plan keeps working."
          />
        ) : (
          <ListRow
            icon="info"
            label="Prices aren't loaded yet"
            description="They will appear when you're back online."
          />
        )}
      </GroupedList>
    );
  }
  const monthlyPlan = plans.data.find(({ period }) => period === 'month');
  return (
    <View role="radiogroup" className="gap-2">
      {plans.data.map((plan) => (
        <PlanCard
          key={plan.productId}
          plan={plan}
          monthlyPlan={monthlyPlan}
          isSelected={plan === selectedPlan}
          onSelect={() => {
            playHaptic('selection');
            onSelect(plan.productId);
          }}
        />
      ))}
    </View>
  );
}

import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { SelectionMark } from '../../components/SelectionMark';
import { Text } from '../../components/Text';
import type { BillingPlan } from '../../services/billing';

interface PlanCardProps {
  plan: BillingPlan;
  /** The basis of a yearly plan's saving. */
  monthlyPlan: BillingPlan | undefined;
  isSelected: boolean;
  onSelect(): void;
}

const MONTHS_PER_YEAR = 12;

function describeBilling({ period, price, currencyCode }: BillingPlan): string {
  if (period === 'month') return 'Billed every month';
  const currency = new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode });
  return `${currency.format(price / MONTHS_PER_YEAR)} a month`;
}

/** Rounded down, so that the badge never overstates it. */
function getSavingPercent(plan: BillingPlan, monthlyPlan: BillingPlan | undefined): number {
  if (plan.period === 'month' || !monthlyPlan) return 0;
  return Math.floor(100 * (1 - plan.price / (MONTHS_PER_YEAR * monthlyPlan.price)));
}

export function PlanCard({ plan, monthlyPlan, isSelected, onSelect }: PlanCardProps): ReactElement {
  const savingPercent = getSavingPercent(plan, monthlyPlan);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={clsx(
        'min-h-16 flex-row items-center gap-3 rounded-card border-2 px-3 py-2 active:opacity-70',
        isSelected ? 'border-progress bg-activeRow' : 'border-surface bg-surface',
      )}
    >
      <SelectionMark isSelected={isSelected} size={22} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="headline">{plan.period === 'year' ? 'Yearly' : 'Monthly'}</Text>
          {savingPercent > 0 && <Badge label={`Save ${savingPercent}%`} tone="success" />}
        </View>
        <Text variant="footnote" color="textTertiary">
          {describeBilling(plan)}
        </Text>
      </View>
      <Text variant="sectionTitle">{plan.formattedPrice}</Text>
    </Pressable>
  );
}

import { PLAN_LIMITS, type Meter } from '@cuebook/core/plans';
import type { Plan } from '@cuebook/core/user';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GroupedList } from '../../components/GroupedList';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Benefit } from './paywallCause';

/** A limit as text, or whether the plan has the feature. */
type Allowance = string | boolean;

function formatLimits(meter: Meter): Record<Plan, string> {
  const formatLimit = (limit: number): string =>
    limit === Infinity ? 'Unlimited' : limit.toLocaleString('en-US');
  return { free: formatLimit(PLAN_LIMITS.free[meter]), pro: formatLimit(PLAN_LIMITS.pro[meter]) };
}

const ROWS: ({ benefit: Benefit; icon: IconName; label: string } & Record<Plan, Allowance>)[] = [
  { benefit: 'minutes', icon: 'clock', label: 'Minutes a month', ...formatLimits('minutes') },
  {
    benefit: 'podcasts',
    icon: 'headphones',
    label: 'Podcasts a month',
    ...formatLimits('podcasts'),
  },
  {
    benefit: 'chatMessages',
    icon: 'sparkles',
    label: 'Questions a day',
    ...formatLimits('chatMessages'),
  },
  { benefit: 'exports', icon: 'document', label: 'Word and HTML', free: false, pro: true },
  { benefit: 'notion', icon: 'sync', label: 'Notion sync', free: false, pro: true },
];

const COLUMN_CLASSES = { free: 'w-11 items-center', pro: 'w-[84px] items-center' };
const MAX_CELL_FONT_SCALE = 1.15;

function describeAllowance(allowance: Allowance): string {
  if (typeof allowance === 'string') return allowance;
  return allowance ? 'included' : 'not included';
}

function AllowanceCell({ plan, allowance }: { plan: Plan; allowance: Allowance }): ReactElement {
  const color = plan === 'pro' ? 'accent' : 'textTertiary';
  return (
    <View className={COLUMN_CLASSES[plan]}>
      {typeof allowance === 'string' ? (
        <Text
          variant="label"
          weight={plan === 'pro' ? 'bold' : 'regular'}
          color={color}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        >
          {allowance}
        </Text>
      ) : (
        <Icon name={allowance ? 'check' : 'minus'} size={allowance ? 20 : 14} color={color} />
      )}
    </View>
  );
}

/** `highlightedBenefit` is the row of the limit that opened the paywall. */
export function PlanComparison({
  highlightedBenefit,
}: {
  highlightedBenefit: Benefit | null;
}): ReactElement {
  return (
    <View className="overflow-hidden rounded-card bg-surface">
      <View aria-hidden className="flex-row justify-end gap-1 pb-1 pr-2 pt-3">
        {(['free', 'pro'] as const).map((plan) => (
          <View key={plan} className={COLUMN_CLASSES[plan]}>
            <Text
              variant="caption"
              weight="semibold"
              color={plan === 'pro' ? 'accent' : 'textTertiary'}
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            >
              {plan === 'pro' ? 'Pro' : 'Free'}
            </Text>
          </View>
        ))}
      </View>
      <GroupedList className="rounded-t-none">
        {ROWS.map(({ benefit, icon, label, free, pro }) => (
          <View
            key={benefit}
            accessible
            aria-label={`${label}. Free: ${describeAllowance(free)}. Pro: ${describeAllowance(pro)}.`}
            className={clsx(
              'min-h-11 flex-row items-center gap-1 py-1.5 pl-3.5 pr-2',
              benefit === highlightedBenefit && 'bg-activeRow',
            )}
          >
            <Icon name={icon} color={benefit === highlightedBenefit ? 'accent' : 'textSecondary'} />
            <Text
              variant="callout"
              weight={benefit === highlightedBenefit ? 'semibold' : 'regular'}
              className="ml-2 flex-1"
            >
              {label}
            </Text>
            <AllowanceCell plan="free" allowance={free} />
            <AllowanceCell plan="pro" allowance={pro} />
          </View>
        ))}
      </GroupedList>
    </View>
  );
}

import { getUsageDay, getUsageMonth, type Plan, type User } from './user';

export type Meter = 'minutes' | 'podcasts' | 'chatMessages';

/** Minutes and podcasts are per UTC calendar month, chat messages per UTC day. */
export const PLAN_LIMITS: Record<Plan, Record<Meter, number>> = {
  free: { minutes: 120, podcasts: 3, chatMessages: 20 },
  pro: { minutes: 3000, podcasts: Infinity, chatMessages: Infinity },
};

export const EXPORT_FORMATS = ['pdf', 'markdown', 'word', 'html'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const PRO_FEATURES: readonly string[] = ['word', 'html', 'notion'];

export function isFeatureIncluded(plan: Plan, feature: ExportFormat | 'notion'): boolean {
  return plan === 'pro' || !PRO_FEATURES.includes(feature);
}

export function getActivePlan(user: User, nowMs: number): Plan {
  return user.planExpiresAt !== null && user.planExpiresAt <= nowMs ? 'free' : user.plan;
}

export function getBillableMinutes(durationSec: number): number {
  return Math.ceil(durationSec / 60);
}

export function getUsagePeriod(meter: Meter, nowMs: number): string {
  return meter === 'chatMessages' ? getUsageDay(nowMs) : getUsageMonth(nowMs);
}

export interface Usage {
  used: number;
  limit: number;
  remaining: number;
}

const METER_FIELDS = {
  minutes: { counter: 'minutesUsedThisMonth', period: 'usageMonth' },
  podcasts: { counter: 'podcastsUsedThisMonth', period: 'usageMonth' },
  chatMessages: { counter: 'chatMessagesUsedToday', period: 'usageDay' },
} as const;

export function getUsage(user: User, meter: Meter, nowMs: number): Usage {
  const { counter, period } = METER_FIELDS[meter];
  const used = user[period] === getUsagePeriod(meter, nowMs) ? user[counter] : 0;
  const limit = PLAN_LIMITS[getActivePlan(user, nowMs)][meter];
  return { used, limit, remaining: Math.max(0, limit - used) };
}

export type UsageFields = Pick<User, (typeof METER_FIELDS)[Meter]['counter' | 'period']>;

/** The usage fields of `user` after rolling over to the current periods and adding `amount`. */
export function addUsage(user: User, meter: Meter, amount: number, nowMs: number): UsageFields {
  const fields: UsageFields = {
    usageMonth: getUsageMonth(nowMs),
    usageDay: getUsageDay(nowMs),
    minutesUsedThisMonth: getUsage(user, 'minutes', nowMs).used,
    podcastsUsedThisMonth: getUsage(user, 'podcasts', nowMs).used,
    chatMessagesUsedToday: getUsage(user, 'chatMessages', nowMs).used,
  };
  const { counter } = METER_FIELDS[meter];
  return { ...fields, [counter]: Math.max(0, fields[counter] + amount) };
}

/** The start of the next UTC month, when minutes and podcasts reset. */
export function getMonthlyResetTime(nowMs: number): number {
  const now = new Date(nowMs);
  return Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1);
}

import { getMonthlyResetTime, getUsage, PLAN_LIMITS } from '@cuebook/core/plans';
import { formatCount } from '@cuebook/core/plurals';
import type { User } from '@cuebook/core/user';
import { format } from 'date-fns/format';
import { z } from 'zod';

/** The paywall's route parameters. An invalid one is ignored, since a deep link can set them. */
export const paywallCauseSchema = z.object({
  reason: z
    .enum(['quota_exceeded', 'podcast_limit_reached', 'chat_limit_reached', 'pro_required'])
    .optional()
    .catch(undefined),
  /** The billable minutes of the refused source. */
  minutes: z.coerce.number().int().positive().optional().catch(undefined),
  feature: z.enum(['word', 'html', 'notion']).optional().catch(undefined),
});
export type PaywallCause = z.infer<typeof paywallCauseSchema>;

export type Benefit = 'minutes' | 'podcasts' | 'chatMessages' | 'exports' | 'notion';

const FEATURE_NAMES = { word: 'Word export', html: 'HTML export', notion: 'Notion sync' };

/** `Feb 1` with a no-break space, in the phone's time zone. */
export function formatResetDate(nowMs: number): string {
  return format(getMonthlyResetTime(nowMs), 'MMM\u00a0d');
}

export function describeMinuteShortage(
  user: User,
  minutes: number | undefined,
  nowMs: number,
): string {
  const { remaining } = getUsage(user, 'minutes', nowMs);
  const reset = `Minutes reset on ${formatResetDate(nowMs)}.`;
  if (remaining === 0) return `You've used all of this month's minutes. ${reset}`;
  const need = minutes ? `This needs ${formatCount(minutes, 'minute')}` : 'This needs more minutes';
  return `${need}, and you have ${remaining.toLocaleString('en-US')} left. ${reset}`;
}

/** Why the paywall opened, and the Pro benefit that removes the limit. */
export function describePaywallCause(
  { reason, minutes, feature }: PaywallCause,
  user: User | null,
  nowMs: number,
): { message: string; benefit: Benefit | null } {
  const { free, pro } = PLAN_LIMITS;
  if (reason === 'quota_exceeded' && user) {
    return { benefit: 'minutes', message: describeMinuteShortage(user, minutes, nowMs) };
  }
  if (reason === 'podcast_limit_reached') {
    const message = `You've made this month's ${free.podcasts} free podcasts. They reset on ${formatResetDate(nowMs)}.`;
    return { benefit: 'podcasts', message };
  }
  if (reason === 'chat_limit_reached') {
    const message = `You've asked today's ${free.chatMessages} free questions.`;
    return { benefit: 'chatMessages', message };
  }
  if (feature) {
    const message = `${FEATURE_NAMES[feature]} is part of Cuebook Pro.`;
    return { benefit: feature === 'notion' ? 'notion' : 'exports', message };
  }
  return { benefit: null, message: `Cuebook Pro gives you ${pro.minutes / 60} hours a month.` };
}

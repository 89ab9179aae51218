import { z } from 'zod';
import { languageCodeSchema, spokenLanguageSchema } from './languages';

export const planSchema = z.enum(['free', 'pro']);
export type Plan = z.infer<typeof planSchema>;

/** Stored counters are valid only for their period; read them through `getUsage` in `plans.ts`. */
export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  createdAt: z.number(),
  plan: planSchema,
  planExpiresAt: z.number().nullable(),
  /** UTC month of the two monthly counters, as `2027-01`. */
  usageMonth: z.string(),
  minutesUsedThisMonth: z.number(),
  podcastsUsedThisMonth: z.number(),
  /** UTC day of the daily counter, as `2027-01-10`. */
  usageDay: z.string(),
  chatMessagesUsedToday: z.number(),
  defaultLang: spokenLanguageSchema,
  defaultTargetLang: languageCodeSchema.nullable(),
  notificationsEnabled: z.boolean(),
  noteToolConnected: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export function getUsageMonth(nowMs: number): string {
  return new Date(nowMs).toISOString().slice(0, 7);
}

export function getUsageDay(nowMs: number): string {
  return new Date(nowMs).toISOString().slice(0, 10);
}

/** The document of an account at its first sign-in. */
export function createUser(id: string, email: string, nowMs: number): User {
  return {
    id,
    email,
    createdAt: nowMs,
    plan: 'free',
    planExpiresAt: null,
    usageMonth: getUsageMonth(nowMs),
    minutesUsedThisMonth: 0,
    podcastsUsedThisMonth: 0,
    usageDay: getUsageDay(nowMs),
    chatMessagesUsedToday: 0,
    defaultLang: 'auto',
    defaultTargetLang: null,
    notificationsEnabled: true,
    noteToolConnected: false,
  };
}

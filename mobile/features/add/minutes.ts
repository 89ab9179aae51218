import { getUsage } from '@cuebook/core/plans';
import { router } from 'expo-router';
import { useSources } from '../library/SourcesProvider';
import { useUser } from '../offline/queries';
import { getRequiredMinutes } from '../uploads/upload';

export interface MinuteBalance {
  available: number;
  limit: number;
}

/** Like the server, it counts sources that wait for processing as spent. Null until the user has loaded. */
export function useMinuteBalance(): MinuteBalance | null {
  const user = useUser().data;
  const sources = useSources().data;
  if (!user) return null;
  const { remaining, limit } = getUsage(user, 'minutes', Date.now());
  const reservedMinutes = sources
    .filter(({ status }) => status === 'uploading' || status === 'queued')
    .reduce((sum, source) => sum + getRequiredMinutes(source), 0);
  return { available: Math.max(0, remaining - reservedMinutes), limit };
}

export function openMinutesPaywall(requiredMinutes?: number): void {
  router.push({
    pathname: '/paywall',
    params: { reason: 'quota_exceeded', ...(requiredMinutes && { minutes: requiredMinutes }) },
  });
}

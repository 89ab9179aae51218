import { getActivePlan, type ExportFormat } from '@cuebook/core/plans';
import type { Plan } from '@cuebook/core/user';
import { router } from 'expo-router';
import { useUser } from '../offline/queries';

/** Decides only what the screen shows; the server checks the plan again. */
export function useActivePlan(): Plan {
  const user = useUser().data;
  return user ? getActivePlan(user, Date.now()) : 'free';
}

export function openFeaturePaywall(feature: ExportFormat | 'notion'): void {
  router.push({ pathname: '/paywall', params: { reason: 'pro_required', feature } });
}

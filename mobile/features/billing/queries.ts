import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import { createBilling, type Billing, type BillingPlan } from '../../services/billing';
import { useIsOnline } from '../offline/useIsOnline';
import { useLiveData, type LiveData } from '../offline/useLiveData';

function useBilling(): Billing {
  return createBilling(useServices().storeBilling, useAccount().api);
}

/** The store's plans, cached for offline display. Null when they have never loaded. */
export function useBillingPlans(): LiveData<BillingPlan[] | null> {
  const billing = useBilling();
  const isOnline = useIsOnline();
  return useLiveData<BillingPlan[]>(
    'billingPlans',
    (updateData, reportError) => {
      let isSubscribed = isOnline;
      function receivePlans(plans: BillingPlan[]): void {
        if (isSubscribed) updateData(() => plans);
      }
      if (isOnline) billing.getPlans().then(receivePlans, reportError);
      return () => {
        isSubscribed = false;
      };
    },
    String(isOnline),
  );
}

type StoreRequest = { kind: 'purchase'; productId: string } | { kind: 'restore' };
type StoreOutcome = Awaited<ReturnType<Billing['purchase'] | Billing['restore']>>;

/** One mutation for both requests, so that only the latest outcome is on screen. */
export function useStoreRequest(): UseMutationResult<StoreOutcome, Error, StoreRequest> {
  const billing = useBilling();
  return useMutation<StoreOutcome, Error, StoreRequest>({
    mutationFn: (request) =>
      request.kind === 'purchase' ? billing.purchase(request.productId) : billing.restore(),
  });
}

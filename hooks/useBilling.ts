import type { Entitlement, Plan } from '@dockmile/domain/plan';
import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import type { Billing, PlanOffer, PurchaseOutcome } from '@/services/billing';

import type { QueryView } from './queryView';
import { useAppRuntime, useServices } from './useAppRuntime';
import { usePolling } from './usePolling';
import { useMember } from './useSession';

const PLANS_QUERY_KEY = ['plans'] as const;

export interface PlanOverview {
  offers: PlanOffer[];
  entitlement: Entitlement;
}

export function usePlanOverview(): QueryView<PlanOverview> {
  const billing = useBilling();
  return useQuery({
    queryKey: PLANS_QUERY_KEY,
    queryFn: async () => {
      const [offers, entitlement] = await Promise.all([
        billing.getPlans(),
        billing.currentEntitlement(),
      ]);
      return { offers, entitlement };
    },
    ...usePolling(),
  });
}

export type PlanPurchase = UseMutationResult<PurchaseOutcome, Error, Plan>;

export function usePurchasePlan(): PlanPurchase {
  const billing = useBilling();
  return useMutation({ mutationFn: (plan) => billing.purchase(plan), onSuccess: useRefreshPlan() });
}

export function useRestorePurchases(): UseMutationResult<Entitlement, Error, void> {
  const billing = useBilling();
  return useMutation({ mutationFn: () => billing.restore(), onSuccess: useRefreshPlan() });
}

function useBilling(): Billing {
  return useServices().createBilling(useMember().api);
}

/** The returned function never rejects, because a failed refresh does not undo the purchase. */
function useRefreshPlan(): () => Promise<unknown> {
  const { sessionManager } = useAppRuntime();
  const { queryClient } = useMember();
  return () =>
    Promise.allSettled([
      queryClient.invalidateQueries({ queryKey: PLANS_QUERY_KEY }),
      sessionManager.refreshSession(),
    ]);
}

import { type Entitlement, type Plan, PLANS } from '@dockmile/domain/plan';

import { getEntitlement, requestUpgrade } from '@/apis/billing';
import type { HttpClient } from '@/apis/client';

export interface PlanOffer {
  plan: Plan;
  /** True when `purchase` only sends a request to the operator, and takes no payment. */
  isRequestOnly: boolean;
}

export type PurchaseOutcome = 'success' | 'cancelled' | 'pending';

export interface Billing {
  /** Ordered from the smallest plan to the largest. */
  getPlans(): Promise<PlanOffer[]>;
  /** Rejects when the purchase fails or the server refuses it. */
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}

export type CreateBilling = (api: HttpClient) => Billing;

/** Billing without a vendor: the server emails the operator, who applies the plan after payment. */
export const createUpgradeRequestBilling: CreateBilling = (api) => ({
  getPlans: async () => PLANS.map((plan) => ({ plan, isRequestOnly: true })),
  async purchase(plan) {
    await requestUpgrade(api, plan);
    return 'pending';
  },
  restore: () => getEntitlement(api),
  currentEntitlement: () => getEntitlement(api),
});

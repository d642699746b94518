import { type Plan, PLANS } from '@dockmile/domain/plan';

import type { HttpClient } from '@/apis/client';
import {
  type CreateBilling,
  createUpgradeRequestBilling,
  type PurchaseOutcome,
} from '@/services/billing';

import { createFakeReceipt } from './receipts';

export type FakePurchaseOutcome = PurchaseOutcome | 'failure';

/** A store whose purchases end in `outcome`. With 'pending', it behaves as production does. */
export class FakeBilling {
  outcome: FakePurchaseOutcome = 'success';

  readonly createBilling: CreateBilling = (api) => ({
    ...createUpgradeRequestBilling(api),
    getPlans: async () =>
      PLANS.map((plan) => ({ plan, isRequestOnly: this.outcome === 'pending' })),
    purchase: (plan) => this.purchasePlan(api, plan),
  });

  private async purchasePlan(api: HttpClient, plan: Plan): Promise<PurchaseOutcome> {
    if (this.outcome === 'failure') throw new Error(`Simulated purchase failure: plan=${plan}`);
    if (this.outcome === 'cancelled') return 'cancelled';
    if (this.outcome === 'pending') return createUpgradeRequestBilling(api).purchase(plan);
    const json = { receipt: createFakeReceipt(plan) };
    await api.sendRequest((routes) => routes.billing.purchases.$post({ json }));
    return 'success';
  }
}

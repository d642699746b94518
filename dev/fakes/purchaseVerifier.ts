import { PLANS } from '@dockmile/domain/plan';
import type { PurchaseVerifier } from '@dockmile/server/billing/purchaseVerifier';

import { createFakeReceipt } from './receipts';

export const fakePurchaseVerifier: PurchaseVerifier = {
  verifyReceipt: (receipt) =>
    Promise.resolve(PLANS.find((plan) => createFakeReceipt(plan) === receipt) ?? null),
};

import type { Plan } from '@dockmile/domain/plan';

export interface PurchaseVerifier {
  /** Resolves to the plan that `receipt` proves `companyId` bought, or null if it proves none. */
  verifyReceipt(receipt: string, companyId: string): Promise<Plan | null>;
}

/** Without a billing vendor no receipt can be verified, so none is accepted. */
export const rejectingPurchaseVerifier: PurchaseVerifier = {
  verifyReceipt: () => Promise.resolve(null),
};

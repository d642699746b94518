import type { CreateBilling } from '@/services/billing';

export class FakeBilling {
  readonly createBilling: CreateBilling = () => ({});
}

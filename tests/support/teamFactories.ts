import type { ServerAddresses } from '../../dev/apiClient';
import { createFakeReceipt } from '../../dev/fakes/receipts';
import { createTestCarrier, createTestMember } from './factories';

// These factories use only HTTP, so that Vitest, Jest and browser tests can share them.

export function purchaseTestPlan(admin, plan = 'starter') {
  return admin.post('/billing/purchases', { receipt: createFakeReceipt(plan) });
}

/** Returns a carrier on the Starter plan with `admin`, `driver` and `secondDriver`. */
export async function createTwoDriverCarrier(server: ServerAddresses) {
  const carrier = await createTestCarrier(server);
  await purchaseTestPlan(carrier.admin, 'starter');
  return {
    ...carrier,
    secondDriver: await createTestMember(carrier.admin, { name: 'Tess Okafor' }),
  };
}

import { getLatestCode, type ServerAddresses, signIn } from '../../dev/apiClient';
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

/** Returns a carrier whose `driver` is deactivated, and whose client holds the ended session. */
export async function createCarrierWithInactiveDriver(server: ServerAddresses) {
  const carrier = await createTestCarrier(server);
  await carrier.admin.post(`/users/${carrier.driver.user.id}/deactivate`);
  return carrier;
}

/** Signs `email` in and redeems a new invite of the admin's company. */
export async function joinTestCompany(admin, email: string, role = 'driver') {
  const { code } = await admin.post('/invites', { role });
  const client = await signIn(admin.server, email);
  return Object.assign(client, await client.post('/invites/redeem', { code, name: 'Marcus Reed' }));
}

export async function requestDeletionCode(client) {
  const { email } = await client.get('/auth/session');
  await client.post('/account/deletion/code');
  return getLatestCode(client.server, email);
}

export async function deleteTestAccount(client, { isCompanyDeletionConfirmed = false } = {}) {
  const code = await requestDeletionCode(client);
  await client.post('/account/deletion', { code, isCompanyDeletionConfirmed });
}

export async function getSessionStatus(client) {
  return (await client.sendRequest('GET', '/auth/session')).status;
}

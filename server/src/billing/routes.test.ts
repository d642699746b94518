import { DAY_MS } from '@dockmile/domain/time';
import { describe, expect, it } from 'vitest';

import { listEmails } from '@/dev/apiClient';
import { createFakeReceipt } from '@/dev/fakes/receipts';
import { createTestAdmin } from '@/tests/support/factories';
import { createTwoDriverCarrier, purchaseTestPlan } from '@/tests/support/teamFactories';
import { startTestServer } from '@/tests/support/testServer';

import { waitForOutboxFlushes } from '../mail/outbox';

const server = await startTestServer();

function requestPlan(admin, plan) {
  return admin.sendRequest('POST', '/billing/upgrade-requests', { plan });
}

async function listOperatorEmails({ company }) {
  await waitForOutboxFlushes();
  const emails = await listEmails(server, server.dependencies.settings.upgradeRequestEmail);
  return emails.filter(({ text }) => text.includes(company.id));
}

describe('GET /billing/entitlement', () => {
  it('counts an owner-operator as the one seat of Solo', async () => {
    const admin = await createTestAdmin(server, { hasDriverRole: true });

    expect(await admin.get('/billing/entitlement')).toEqual({
      plan: 'solo',
      seats: { usedCount: 1, limit: 1 },
      pendingPlan: null,
    });
  });
});

describe('POST /billing/upgrade-requests', () => {
  it('records the plan as pending without granting it', async () => {
    const admin = await createTestAdmin(server);

    await requestPlan(admin, 'growth');

    expect(await admin.get('/billing/entitlement')).toMatchObject({
      plan: 'solo',
      pendingPlan: 'growth',
    });
  });

  it('emails the set-plan command to the operator', async () => {
    const admin = await createTestAdmin(server);

    await requestPlan(admin, 'growth');

    const [email] = await listOperatorEmails(admin);
    expect(email.text).toContain(`npm run set-plan -- ${admin.company.id} growth`);
  });

  it('sends one email for concurrent requests of the same plan', async () => {
    const admin = await createTestAdmin(server);

    await Promise.all([requestPlan(admin, 'growth'), requestPlan(admin, 'growth')]);

    expect(await listOperatorEmails(admin)).toHaveLength(1);
  });

  it('emails the operator again when the request is repeated a day later', async () => {
    const admin = await createTestAdmin(server);
    await requestPlan(admin, 'growth');
    await waitForOutboxFlushes();
    server.advanceClock(DAY_MS);

    await requestPlan(admin, 'growth');

    expect(await listOperatorEmails(admin)).toHaveLength(2);
  });

  it('answers the eleventh request in a rate-limit window with 429', async () => {
    const admin = await createTestAdmin(server);
    await Promise.all(Array.from({ length: 10 }, () => requestPlan(admin, 'growth')));

    expect((await requestPlan(admin, 'starter')).status).toBe(429);
  });

  it('replaces the pending plan with a later request', async () => {
    const admin = await createTestAdmin(server);
    await requestPlan(admin, 'growth');

    await requestPlan(admin, 'starter');

    expect((await admin.get('/billing/entitlement')).pendingPlan).toBe('starter');
  });

  it('refuses the current plan', async () => {
    const admin = await createTestAdmin(server);

    expect((await requestPlan(admin, 'solo')).body.error.code).toBe('plan_already_active');
  });

  it('refuses a plan with fewer seats than are in use', async () => {
    const { admin } = await createTwoDriverCarrier(server);

    expect((await requestPlan(admin, 'solo')).body.error.code).toBe('plan_too_small');
  });
});

describe('POST /billing/purchases', () => {
  const sendReceipt = (admin, receipt) =>
    admin.sendRequest('POST', '/billing/purchases', { receipt });

  it.each([
    ['starter', 3],
    ['growth', 10],
    ['professional', 25],
  ])('grants %s with %i seats for a verified receipt', async (plan, limit) => {
    const admin = await createTestAdmin(server);

    await purchaseTestPlan(admin, plan);

    expect(await admin.get('/billing/entitlement')).toMatchObject({ plan, seats: { limit } });
  });

  it('closes the pending upgrade request', async () => {
    const admin = await createTestAdmin(server);
    await requestPlan(admin, 'growth');

    await purchaseTestPlan(admin, 'growth');

    expect((await admin.get('/billing/entitlement')).pendingPlan).toBeNull();
  });

  it('refuses a receipt that the verifier rejects', async () => {
    const admin = await createTestAdmin(server);

    expect((await sendReceipt(admin, 'growth')).body.error.code).toBe('invalid_receipt');
  });

  it('refuses a plan with fewer seats than are in use', async () => {
    const { admin } = await createTwoDriverCarrier(server);

    const response = await sendReceipt(admin, createFakeReceipt('solo'));

    expect(response.body.error.code).toBe('plan_too_small');
  });
});

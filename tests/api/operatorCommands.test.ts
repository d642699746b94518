import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestAdmin, createTestCarrier } from '../support/factories';
import { spawnEntry } from '@/dev/serverProcess';
import { createTwoDriverCarrier, getSessionStatus } from '../support/teamFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const environment = { DATABASE_URL: server.databaseUrl };

function buildFailure(text) {
  return { exitCode: 1, output: expect.stringContaining(text) };
}

describe('set-plan', () => {
  const runSetPlan = (...commandArguments) =>
    spawnEntry('server/src/billing/setPlanCommand.ts', environment, commandArguments).waitForExit();

  it('applies a requested plan by company id', async () => {
    const admin = await createTestAdmin(server);
    await admin.post('/billing/upgrade-requests', { plan: 'growth' });

    await runSetPlan(admin.company.id, 'growth');

    expect(await admin.get('/billing/entitlement')).toMatchObject({
      plan: 'growth',
      pendingPlan: null,
    });
  });

  it("finds the company by an admin's email, in any case", async () => {
    const admin = await createTestAdmin(server);

    await runSetPlan(admin.user.email.toUpperCase(), 'Starter');

    expect((await admin.get('/billing/entitlement')).plan).toBe('starter');
  });

  it('refuses a plan with fewer seats than are in use', async () => {
    const { admin } = await createTwoDriverCarrier(server);

    expect(await runSetPlan(admin.company.id, 'solo')).toEqual(buildFailure('usedSeatCount=2'));
  });

  it('refuses an unknown company', async () => {
    expect(await runSetPlan(randomUUID(), 'solo')).toEqual(buildFailure('Company not found'));
  });

  it('prints the usage for an unknown plan', async () => {
    expect(await runSetPlan(randomUUID(), 'gold')).toEqual(buildFailure('Usage:'));
  });
});

describe('delete-account', () => {
  const runDeleteAccount = (...commandArguments) =>
    spawnEntry(
      'server/src/privacy/deleteAccountCommand.ts',
      environment,
      commandArguments,
    ).waitForExit();

  it("deletes a member's account", async () => {
    const { admin, driver } = await createTestCarrier(server);

    await runDeleteAccount(driver.user.email);

    expect((await admin.get('/users')).users).toMatchObject([{ id: admin.user.id }]);
  });

  it('refuses the last admin without --delete-company', async () => {
    const { user } = await createTestAdmin(server);

    expect(await runDeleteAccount(user.email)).toEqual(buildFailure('deletes the company'));
  });

  it('deletes the company with --delete-company', async () => {
    const { admin, driver } = await createTestCarrier(server);

    await runDeleteAccount(admin.user.email, '--delete-company');

    expect(await getSessionStatus(driver)).toBe(401);
  });
});

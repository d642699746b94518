import { describe, expect, it } from 'vitest';

import { signIn } from '@/dev/apiClient';
import {
  createDispatchedLoad,
  createInTransitLoad,
  createTestAdmin,
  createTestCarrier,
  createTestLoad,
  createTestMember,
} from '@/tests/support/factories';
import {
  createCarrierWithInactiveDriver,
  getSessionStatus,
  joinTestCompany,
} from '@/tests/support/teamFactories';
import { startTestServer } from '@/tests/support/testServer';

import { lockCompany } from '../companies/lockCompany';
import { assignDriver } from '../loads/assignDriver';

const server = await startTestServer();
const { database, getCurrentTime } = server.dependencies;

function deactivateUser(admin, { user }) {
  return admin.sendRequest('POST', `/users/${user.id}/deactivate`);
}

function reactivateUser(admin, { user }) {
  return admin.sendRequest('POST', `/users/${user.id}/reactivate`);
}

async function countBlockedQueries() {
  const statement = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await database.execute(statement)).rowCount;
}

/** Commits the transaction of `takeLocks` only once every request is waiting for a lock. */
async function sendWhileLocked(takeLocks, sendRequests) {
  const requests = await database.transaction(async (transaction) => {
    await takeLocks(transaction);
    const blockedRequests = sendRequests();
    await expect.poll(countBlockedQueries, { timeout: 30_000 }).toBe(blockedRequests.length);
    return blockedRequests;
  });
  return Promise.all(requests);
}

describe('POST /users/:id/deactivate', () => {
  it("ends the user's sessions", async () => {
    const { admin, driver } = await createTestCarrier(server);

    await deactivateUser(admin, driver);

    expect(await getSessionStatus(driver)).toBe(401);
  });

  it('leaves the user without a company on the next sign-in', async () => {
    const { driver } = await createCarrierWithInactiveDriver(server);

    const client = await signIn(server, driver.user.email);

    expect(await client.get('/auth/session')).toMatchObject({
      user: null,
      company: null,
      isDeactivated: true,
    });
  });

  it.each([
    ['dispatched', createDispatchedLoad],
    ['in_transit', createInTransitLoad],
  ])('refuses a driver whose load is %s', async (_, createLoad) => {
    const { admin, driver } = await createTestCarrier(server);
    await createLoad({ admin, driver });

    expect((await deactivateUser(admin, driver)).body.error.code).toBe('driver_has_active_load');
  });

  it('refuses a driver whose assignment commits during the request', async () => {
    const { admin, driver } = await createTestCarrier(server);
    const load = await createTestLoad(admin);
    const actor = { user: admin.user, company: admin.company, now: getCurrentTime() };

    const [response] = await sendWhileLocked(
      (transaction) => assignDriver(transaction, actor, load.id, { driverId: driver.user.id }),
      () => [deactivateUser(admin, driver)],
    );

    expect(response.body.error.code).toBe('driver_has_active_load');
  });

  it('refuses the last admin', async () => {
    const admin = await createTestAdmin(server);

    expect((await deactivateUser(admin, admin)).body.error.code).toBe('last_admin');
  });

  it('leaves one admin when two deactivate each other concurrently', async () => {
    const admin = await createTestAdmin(server);
    const secondAdmin = await createTestMember(admin, { role: 'admin' });

    const responses = await sendWhileLocked(
      (transaction) => lockCompany(transaction, admin.company.id),
      () => [deactivateUser(admin, secondAdmin), deactivateUser(secondAdmin, admin)],
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('revokes the open admin invites that a deactivated admin could have seen', async () => {
    const admin = await createTestAdmin(server);
    const secondAdmin = await createTestMember(admin, { role: 'admin' });
    await secondAdmin.post('/invites', { role: 'admin' });
    const driverInvite = await secondAdmin.post('/invites', { role: 'driver' });

    await deactivateUser(admin, secondAdmin);

    expect((await admin.get('/users')).openInvites).toEqual([driverInvite]);
  });

  it('keeps the sessions of an inactive user who has joined another company', async () => {
    const { admin, driver } = await createCarrierWithInactiveDriver(server);
    const client = await joinTestCompany(await createTestAdmin(server), driver.user.email);

    await deactivateUser(admin, driver);

    expect(await getSessionStatus(client)).toBe(200);
  });
});

describe('POST /users/:id/reactivate', () => {
  it('restores the membership', async () => {
    const { admin, driver } = await createCarrierWithInactiveDriver(server);

    await reactivateUser(admin, driver);

    const client = await signIn(server, driver.user.email);
    expect((await client.get('/auth/session')).user).toEqual(driver.user);
  });

  it('does not restore the ended sessions', async () => {
    const { admin, driver } = await createCarrierWithInactiveDriver(server);

    await reactivateUser(admin, driver);

    expect(await getSessionStatus(driver)).toBe(401);
  });

  it('refuses a driver whose seat has been taken', async () => {
    const { admin, driver } = await createCarrierWithInactiveDriver(server);
    await createTestMember(admin);

    expect((await reactivateUser(admin, driver)).body.error.code).toBe('plan_limit_reached');
  });

  it('refuses a user whose email is active in another company', async () => {
    const { admin, driver } = await createCarrierWithInactiveDriver(server);
    await joinTestCompany(await createTestAdmin(server), driver.user.email);

    expect((await reactivateUser(admin, driver)).body.error.code).toBe('already_member');
  });
});

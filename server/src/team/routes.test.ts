import { describe, expect, it } from 'vitest';

import {
  createDeliveredLoad,
  createDispatchedLoad,
  createInTransitLoad,
  createTestAdmin,
  createTestCarrier,
} from '@/tests/support/factories';
import { purchaseTestPlan } from '@/tests/support/teamFactories';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();

async function getListedDriver({ admin, driver }) {
  return (await admin.get('/users')).users.find(({ id }) => id === driver.user.id);
}

describe('GET /users', () => {
  it('prefers an in-transit load to an older dispatched load as currentLoad', async () => {
    const carrier = await createTestCarrier(server);
    await createDispatchedLoad(carrier);
    const load = await createInTransitLoad(carrier);

    expect((await getListedDriver(carrier)).currentLoad).toMatchObject({
      id: load.id,
      subStatus: 'en_route',
    });
  });

  it('has no currentLoad after delivery', async () => {
    const carrier = await createTestCarrier(server);
    await createDeliveredLoad(carrier);

    expect((await getListedDriver(carrier)).currentLoad).toBeNull();
  });

  it('lists an open driver invite and counts it as a seat', async () => {
    const { admin } = await createTestCarrier(server);
    await purchaseTestPlan(admin, 'starter');
    const invite = await admin.post('/invites', { role: 'driver' });

    expect(await admin.get('/users')).toMatchObject({
      openInvites: [invite],
      plan: 'starter',
      seats: { usedCount: 2, limit: 3 },
    });
  });
});

describe('PATCH /users/:id', () => {
  it.each([
    [' 104 ', '104'],
    ['', null],
  ])('stores truckNumber %j as %j', async (truckNumber, expected) => {
    const carrier = await createTestCarrier(server);

    await carrier.admin.patch(`/users/${carrier.driver.user.id}`, { truckNumber });

    expect((await getListedDriver(carrier)).truckNumber).toBe(expected);
  });
});

describe('PATCH /profile', () => {
  const setDriverRole = (client, hasDriverRole) =>
    client.sendRequest('PATCH', '/profile', { hasDriverRole });

  it("changes the caller's name, phone and truck number", async () => {
    const { driver } = await createTestCarrier(server);

    await driver.patch('/profile', {
      name: 'Marc Reed',
      phone: '(303) 555-0142',
      truckNumber: '7',
    });

    expect((await driver.get('/auth/session')).user).toMatchObject({
      name: 'Marc Reed',
      phone: '+13035550142',
      truckNumber: '7',
    });
  });

  it('ignores role, email and active', async () => {
    const { driver } = await createTestCarrier(server);

    const user = await driver.patch('/profile', {
      role: 'admin',
      email: 'a@b.test',
      active: false,
    });

    expect(user).toEqual(driver.user);
  });

  it.each([true, false])("sets an admin's hasDriverRole to %s", async (hasDriverRole) => {
    const admin = await createTestAdmin(server, { hasDriverRole: !hasDriverRole });

    expect((await setDriverRole(admin, hasDriverRole)).body.hasDriverRole).toBe(hasDriverRole);
  });

  it('refuses to turn hasDriverRole on when every seat is used', async () => {
    const { admin } = await createTestCarrier(server);

    expect((await setDriverRole(admin, true)).body.error.code).toBe('plan_limit_reached');
  });

  it('refuses to turn hasDriverRole off while the admin holds a load', async () => {
    const admin = await createTestAdmin(server, { hasDriverRole: true });
    await createDispatchedLoad({ admin, driver: admin });

    expect((await setDriverRole(admin, false)).body.error.code).toBe('driver_has_active_load');
  });

  it('refuses to turn hasDriverRole off for a driver', async () => {
    const { driver } = await createTestCarrier(server);

    expect((await setDriverRole(driver, false)).body.error.fields).toHaveProperty('hasDriverRole');
  });
});

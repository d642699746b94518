import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { listEmails } from '@/dev/apiClient';
import { confirmArrival, sendPositions } from '@/tests/support/driving';
import {
  createDeliveredLoad,
  createDispatchedLoad,
  createInTransitLoad,
  createTestAdmin,
  createTestCarrier,
  createTestLoad,
} from '@/tests/support/factories';
import { PICKUP_COORDINATES } from '@/tests/support/locations';
import { createTwoDriverCarrier } from '@/tests/support/teamFactories';
import { startTestServer } from '@/tests/support/testServer';

import { waitForOutboxFlushes } from '../mail/outbox';

const server = await startTestServer();
const carrier = await createTwoDriverCarrier(server);
const { admin, driver, secondDriver } = carrier;

const FACTORY_BY_STATUS = {
  new: () => createTestLoad(admin),
  dispatched: () => createDispatchedLoad(carrier),
  in_transit: () => createInTransitLoad(carrier),
  delivered: () => createDeliveredLoad(carrier),
  paid: async () => admin.post(`/loads/${(await createDeliveredLoad(carrier)).id}/mark-paid`),
  cancelled: async () => admin.post(`/loads/${(await createInTransitLoad(carrier)).id}/cancel`),
};

const REQUEST_BY_ACTION = {
  assign: [admin, 'assign', { driverId: secondDriver.user.id }],
  unassign: [admin, 'assign', { driverId: null }],
  accept: [driver, 'accept', {}],
  set_sub_status: [admin, 'sub-status', { subStatus: 'loaded' }],
  cancel: [admin, 'cancel', {}],
  mark_paid: [admin, 'mark-paid', {}],
  undo_paid: [admin, 'undo-paid', {}],
};

async function sendAction(action, initialStatus) {
  const load = await FACTORY_BY_STATUS[initialStatus]();
  const [client, route, body] = REQUEST_BY_ACTION[action];
  return client.sendRequest('POST', `/loads/${load.id}/${route}`, body);
}

describe('status transitions', () => {
  it.each([
    ['assign', 'new', 'dispatched'],
    ['assign', 'dispatched', 'dispatched'],
    ['unassign', 'dispatched', 'new'],
    ['unassign', 'in_transit', 'new'],
    ['accept', 'dispatched', 'in_transit'],
    ['set_sub_status', 'in_transit', 'in_transit'],
    ['cancel', 'new', 'cancelled'],
    ['cancel', 'dispatched', 'cancelled'],
    ['cancel', 'in_transit', 'cancelled'],
    ['mark_paid', 'delivered', 'paid'],
    ['undo_paid', 'paid', 'delivered'],
  ])('applies %s from %s to %s', async (action, initialStatus, expectedStatus) => {
    expect((await sendAction(action, initialStatus)).body.status).toBe(expectedStatus);
  });

  describe.each([
    ['assign', ['in_transit', 'delivered', 'paid', 'cancelled']],
    ['unassign', ['delivered', 'paid', 'cancelled']],
    ['accept', ['in_transit', 'delivered', 'paid', 'cancelled']],
    ['set_sub_status', ['new', 'dispatched', 'delivered', 'paid', 'cancelled']],
    ['cancel', ['delivered', 'paid', 'cancelled']],
    ['mark_paid', ['new', 'dispatched', 'in_transit', 'paid', 'cancelled']],
    ['undo_paid', ['new', 'dispatched', 'in_transit', 'delivered', 'cancelled']],
  ])('%s', (action, refusedStatuses) => {
    it.each(refusedStatuses)('answers 409 in status %s', async (initialStatus) => {
      expect((await sendAction(action, initialStatus)).status).toBe(409);
    });
  });
});

describe('POST /loads/:id/assign', () => {
  it('dispatches the load to the driver', async () => {
    expect(await createDispatchedLoad(carrier)).toMatchObject({
      status: 'dispatched',
      driverId: driver.user.id,
    });
  });

  it('refuses an admin who does not drive', async () => {
    const load = await createTestLoad(admin);

    const response = await admin.sendRequest('POST', `/loads/${load.id}/assign`, {
      driverId: admin.user.id,
    });

    expect(response.body.error.code).toBe('driver_unavailable');
  });

  it("answers 404 for another company's driver", async () => {
    const load = await createTestLoad(admin);
    const otherCarrier = await createTestCarrier(server);

    const response = await admin.sendRequest('POST', `/loads/${load.id}/assign`, {
      driverId: otherCarrier.driver.user.id,
    });

    expect(response.status).toBe(404);
  });

  it('keeps the current driver when previousDriverId names another', async () => {
    const load = await createInTransitLoad(carrier);

    await admin.sendRequest('POST', `/loads/${load.id}/assign`, {
      driverId: null,
      previousDriverId: secondDriver.user.id,
    });

    expect(await admin.get(`/loads/${load.id}`)).toEqual(load);
  });

  it('refuses the second of two concurrent assignments of a new load', async () => {
    const load = await createTestLoad(admin);

    const responses = await Promise.all(
      [driver, secondDriver].map(({ user }) =>
        admin.sendRequest('POST', `/loads/${load.id}/assign`, {
          driverId: user.id,
          previousDriverId: null,
        }),
      ),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('clears the sub-status, stop times, acceptedAt and lastPosition when it unassigns', async () => {
    const load = await createInTransitLoad(carrier);
    await sendPositions(driver, load, [[0, PICKUP_COORDINATES]]);
    await confirmArrival(driver, load, 'pickup', PICKUP_COORDINATES);
    await driver.post(`/loads/${load.id}/sub-status`, { subStatus: 'loaded' });

    expect(await admin.post(`/loads/${load.id}/assign`, { driverId: null })).toMatchObject({
      subStatus: 'none',
      acceptedAt: null,
      lastPosition: null,
      pickup: { arrivedAt: null, departedAt: null },
    });
  });

  it('keeps the timeline when it unassigns', async () => {
    const load = await createInTransitLoad(carrier);

    const { statusEvents } = await admin.post(`/loads/${load.id}/assign`, { driverId: null });

    expect(statusEvents.map(({ to }) => to)).toEqual(['dispatched', 'in_transit', 'new']);
  });
});

describe('POST /loads/:id/accept', () => {
  it('dates the acceptance at occurredAt', async () => {
    const load = await createDispatchedLoad(carrier);

    const { acceptedAt } = await driver.post(`/loads/${load.id}/accept`, {
      occurredAt: '2026-01-08T07:05:00-07:00',
    });

    expect(acceptedAt).toBe('2026-01-08T14:05:00.000Z');
  });

  it('replaces an occurredAt in the future with the server time', async () => {
    const load = await createDispatchedLoad(carrier);
    const now = new Date().toISOString();
    server.setCurrentTime(now);

    const { acceptedAt } = await driver.post(`/loads/${load.id}/accept`, {
      occurredAt: '2099-01-01T00:00:00Z',
    });

    expect(acceptedAt).toBe(now);
  });

  it('refuses an admin who is not the assigned driver', async () => {
    const load = await createDispatchedLoad(carrier);

    expect((await admin.sendRequest('POST', `/loads/${load.id}/accept`)).status).toBe(403);
  });

  it('gives concurrent requests with one Idempotency-Key the same response', async () => {
    const load = await createDispatchedLoad(carrier);
    const headers = { 'Idempotency-Key': randomUUID() };
    const sendAccept = () => driver.sendRequest('POST', `/loads/${load.id}/accept`, {}, headers);

    const [first, second] = await Promise.all([sendAccept(), sendAccept()]);

    expect(second).toMatchObject({ status: 200, body: first.body });
  });
});

describe('emails to the driver', () => {
  async function listLoadEmails(client, { referenceNumbers: [loadNumber] }) {
    await waitForOutboxFlushes();
    const emails = await listEmails(server, client.user.email);
    return emails.filter(({ subject }) => subject.includes(loadNumber));
  }

  it('announces a dispatched load with its appointment', async () => {
    const load = await createDispatchedLoad(carrier, {
      referenceNumbers: ['MAIL-1'],
      pickup: { address: 'Denver, CO', localDate: '2027-01-08', localStartTime: '08:00' },
    });

    expect(await listLoadEmails(driver, load)).toMatchObject([
      {
        subject: 'New load MAIL-1 from Blue Mesa Trucking LLC',
        text: expect.stringContaining('Jan 8, 8:00 AM MST'),
      },
    ]);
  });

  it.each([
    ['a cancellation', 'cancel', {}, 'is cancelled'],
    ['an unassignment', 'assign', { driverId: null }, 'is no longer yours'],
    ['a reassignment', 'assign', { driverId: secondDriver.user.id }, 'is no longer yours'],
  ])('announces %s', async (_, route, body, expectedSuffix) => {
    const loadNumber = randomUUID().slice(0, 8);
    const load = await createDispatchedLoad(carrier, { referenceNumbers: [loadNumber] });

    await admin.post(`/loads/${load.id}/${route}`, body);

    expect(await listLoadEmails(driver, load)).toContainEqual(
      expect.objectContaining({ subject: `Load ${loadNumber} ${expectedSuffix}` }),
    );
  });

  it('sends none to an admin who assigns a load to themselves', async () => {
    const owner = await createTestAdmin(server, { hasDriverRole: true });

    const load = await createDispatchedLoad({ admin: owner, driver: owner });

    expect(await listLoadEmails(owner, load)).toEqual([]);
  });
});

it('rejects delivered as a manual sub-status', async () => {
  const load = await createInTransitLoad(carrier);

  const response = await driver.sendRequest('POST', `/loads/${load.id}/sub-status`, {
    subStatus: 'delivered',
  });

  expect(response.status).toBe(400);
});

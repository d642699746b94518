import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { listEmails } from '@/dev/apiClient';
import {
  createDeliveredLoad,
  createDispatchedLoad,
  createInTransitLoad,
  createTestCarrier,
  createTestLoad,
} from '@/tests/support/factories';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();
const carrier = await createTestCarrier(server);
const { admin, driver } = carrier;

describe('POST /loads/:id/assign', () => {
  it('dispatches the load to the driver', async () => {
    expect(await createDispatchedLoad(carrier)).toMatchObject({
      status: 'dispatched',
      driverId: driver.user.id,
    });
  });

  it('emails the driver', async () => {
    await createDispatchedLoad(carrier, { referenceNumbers: ['MAIL-1'] });

    await expect
      .poll(() => listEmails(server, driver.user.email), { timeout: 10_000 })
      .toContainEqual(
        expect.objectContaining({ subject: 'New load MAIL-1 from Blue Mesa Trucking LLC' }),
      );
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

it('refuses to cancel a delivered load', async () => {
  const load = await createDeliveredLoad(carrier);

  const response = await admin.sendRequest('POST', `/loads/${load.id}/cancel`, {});

  expect(response).toMatchObject({
    status: 409,
    body: { error: { code: 'invalid_status_transition' } },
  });
});

it('rejects delivered as a manual sub-status', async () => {
  const load = await createInTransitLoad(carrier);

  const response = await driver.sendRequest('POST', `/loads/${load.id}/sub-status`, {
    subStatus: 'delivered',
  });

  expect(response.status).toBe(400);
});

import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { sendPositions } from '@/tests/support/driving';
import {
  buildLoadInput,
  createDeliveredLoad,
  createDispatchedLoad,
  createInTransitLoad,
  createTestAdmin,
  createTestCarrier,
  createTestLoad,
  createTestMember,
  uploadTestDocument,
} from '@/tests/support/factories';
import { createInvoicedLoad, createPaidLoad } from '@/tests/support/invoiceFactories';
import { PICKUP_ADDRESS } from '@/tests/support/locations';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();
const carrier = await createTestCarrier(server);
const { admin, driver } = carrier;
const otherCompanyAdmin = await createTestAdmin(server);

function buildDatedStop(localDate) {
  return { address: PICKUP_ADDRESS, localDate };
}

describe('POST /loads', () => {
  it('creates a new load', async () => {
    const input = buildLoadInput();

    expect(await admin.post('/loads', input)).toMatchObject({ ...input, status: 'new' });
  });

  it('returns the existing load for a repeated id', async () => {
    const load = await createTestLoad(admin);

    expect(await createTestLoad(admin, { id: load.id, rateCents: 1 })).toEqual(load);
  });

  it("answers 404 for the id of another company's load", async () => {
    const { id } = await createTestLoad(otherCompanyAdmin);

    expect((await admin.sendRequest('POST', '/loads', buildLoadInput({ id }))).status).toBe(404);
  });

  it.each([
    ['brokerName', { brokerName: ' ' }],
    ['brokerEmail', { brokerEmail: 'ap@' }],
    ['rateCents', { rateCents: 0 }],
    ['rateCents', { rateCents: 100_000_001 }],
    ['pickup.address', { pickup: { address: '' } }],
    ['pickup.lat', { pickup: { address: PICKUP_ADDRESS, lng: -104.9 } }],
    ['pickup.localDate', { pickup: { address: PICKUP_ADDRESS, localStartTime: '08:00' } }],
    [
      'delivery.localDate',
      { pickup: buildDatedStop('2027-01-09'), delivery: buildDatedStop('2027-01-08') },
    ],
  ])('reports %s for %j', async (field, overrides) => {
    const response = await admin.sendRequest('POST', '/loads', buildLoadInput(overrides));

    expect(Object.keys(response.body.error.fields)).toEqual([field]);
  });
});

describe('PATCH /loads/:id', () => {
  it('changes only the given fields', async () => {
    const load = await createTestLoad(admin);

    expect(await admin.patch(`/loads/${load.id}`, { rateCents: 185_000 })).toEqual({
      ...load,
      rateCents: 185_000,
      version: 2,
      updatedAt: expect.any(String),
    });
  });

  it('refuses a pickup after the stored delivery date', async () => {
    const load = await createTestLoad(admin, { delivery: buildDatedStop('2027-01-08') });

    const response = await admin.sendRequest('PATCH', `/loads/${load.id}`, {
      pickup: buildDatedStop('2027-01-09'),
    });

    expect(Object.keys(response.body.error.fields)).toEqual(['delivery.localDate']);
  });

  it('edits a cancelled load without reopening it', async () => {
    const load = await createTestLoad(admin);
    await admin.post(`/loads/${load.id}/cancel`);

    expect(await admin.patch(`/loads/${load.id}`, { ...load, rateCents: 15_000 })).toMatchObject({
      status: 'cancelled',
      rateCents: 15_000,
    });
  });

  it('changes the rate once the invoice is voided', async () => {
    const load = await createInvoicedLoad(carrier);
    await admin.post(`/invoices/${load.invoiceId}/void`);

    expect((await admin.patch(`/loads/${load.id}`, { rateCents: 100 })).rateCents).toBe(100);
  });

  describe.each([
    ['an invoiced load', createInvoicedLoad, 'load_invoiced'],
    ['a paid load', createPaidLoad, 'load_paid'],
  ])('on %s', (_, createLoad, expectedCode) => {
    it.each(['rateCents', 'detentionFreeMinutes', 'detentionHourlyRateCents'])(
      'refuses to change %s',
      async (field) => {
        const load = await createLoad(carrier);

        const response = await admin.sendRequest('PATCH', `/loads/${load.id}`, { [field]: 100 });

        expect(response.body.error.code).toBe(expectedCode);
      },
    );

    it('corrects the reference and broker email when the rate is sent back unchanged', async () => {
      const load = await createLoad(carrier);
      const changes = { referenceNumbers: ['SF-1'], brokerEmail: 'pay@summitfreight.test' };

      expect(await admin.patch(`/loads/${load.id}`, { ...load, ...changes })).toMatchObject(
        changes,
      );
    });
  });
});

describe('DELETE /loads/:id', () => {
  it('deletes a new load', async () => {
    const load = await createTestLoad(admin);

    await admin.delete(`/loads/${load.id}`);

    expect((await admin.sendRequest('GET', `/loads/${load.id}`)).status).toBe(404);
  });

  it("deletes the load's files", async () => {
    const load = await createTestLoad(admin);
    const { storageKey } = await uploadTestDocument(admin, load, { type: 'rate_con' });

    await admin.delete(`/loads/${load.id}`);

    expect(existsSync(join(server.mediaDirectory, storageKey))).toBe(false);
  });

  it("refuses an unassigned load that holds its former driver's POD", async () => {
    const load = await createInTransitLoad(carrier);
    await admin.post(`/loads/${load.id}/assign`, { driverId: null });
    await uploadTestDocument(driver, load);

    const response = await admin.sendRequest('DELETE', `/loads/${load.id}`);

    expect(response.body.error.code).toBe('load_has_pod');
  });

  it('refuses a dispatched load', async () => {
    const load = await createDispatchedLoad(carrier);

    const response = await admin.sendRequest('DELETE', `/loads/${load.id}`);

    expect(response.body.error.code).toBe('load_not_deletable');
  });
});

describe('access', () => {
  it('answers 404 to a driver for a load that is not theirs', async () => {
    const load = await createTestLoad(admin);

    expect((await driver.sendRequest('GET', `/loads/${load.id}`)).status).toBe(404);
  });

  it("redacts money and the tracking token in a driver's view", async () => {
    const load = await createInvoicedLoad(carrier);
    await uploadTestDocument(admin, load, { type: 'rate_con' });
    await admin.post(`/loads/${load.id}/tracking-link`);

    expect(await driver.get(`/loads/${load.id}`)).toMatchObject({
      rateCents: null,
      brokerEmail: null,
      invoice: null,
      invoiceId: null,
      trackingToken: null,
      documents: [{ type: 'pod' }],
    });
  });
});

describe('dispatching', () => {
  it("lists an assigned load in the driver's GET /my-loads", async () => {
    const { id } = await createDispatchedLoad(carrier);

    expect((await driver.get('/my-loads')).loads).toContainEqual(
      expect.objectContaining({ id, status: 'dispatched', acceptedAt: null }),
    );
  });

  it('shows an accepted load on GET /map with its position and nearest city', async () => {
    const load = await createInTransitLoad(carrier);
    const position = { lat: 39.27, lng: -103.7 };
    await sendPositions(driver, load, [[0, position]]);

    const { loads } = await admin.get('/map');

    expect(loads.find(({ id }) => id === load.id)).toMatchObject({
      subStatus: 'en_route',
      lastPosition: { ...position, nearestCity: 'Limon, CO' },
      eta: expect.any(String),
    });
  });

  it("limits GET /map to the company's active loads", async () => {
    const newCarrier = await createTestCarrier(server);
    await createTestLoad(newCarrier.admin);
    await createDeliveredLoad(newCarrier);
    const { id } = await createDispatchedLoad(newCarrier);

    expect((await newCarrier.admin.get('/map')).loads).toMatchObject([{ id }]);
  });

  it(
    'keeps one consistent timeline when two admins assign and cancel at once',
    { repeats: 9 },
    async () => {
      const secondAdmin = await createTestMember(admin, { role: 'admin' });
      const load = await createTestLoad(admin);

      const [assignment] = await Promise.all([
        admin.sendRequest('POST', `/loads/${load.id}/assign`, { driverId: driver.user.id }),
        secondAdmin.post(`/loads/${load.id}/cancel`),
      ]);

      const expectedByAssignmentStatus = {
        200: {
          status: 'cancelled',
          driverId: driver.user.id,
          statusEvents: [
            { from: 'new', to: 'dispatched' },
            { from: 'dispatched', to: 'cancelled' },
          ],
        },
        409: {
          status: 'cancelled',
          driverId: null,
          statusEvents: [{ from: 'new', to: 'cancelled' }],
        },
      };
      expect(await admin.get(`/loads/${load.id}`)).toMatchObject(
        expectedByAssignmentStatus[assignment.status],
      );
    },
  );
});

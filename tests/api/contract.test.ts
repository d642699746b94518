import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { createServerResources, startServerProcess } from '@/dev/serverProcess';

import { sendPositions } from '../support/driving';
import {
  buildLoadInput,
  createDeliveredLoad,
  createDispatchedLoad,
  createInTransitLoad,
  createTestCarrier,
  uploadTestDocument,
} from '../support/factories';
import { createTestInvoice } from '../support/invoiceFactories';
import { DELIVERY_ADDRESS, PICKUP_ADDRESS, PICKUP_COORDINATES } from '../support/locations';

// The app's client is typed from the routes. These tests cover what other clients rely on.

const resources = await createServerResources();
const server = await startServerProcess(resources);
afterAll(async () => {
  await server.stop();
  await resources.close();
});

const carrier = await createTestCarrier(server);
const { admin, driver } = carrier;

async function postText({ token }, path, body, headers = {}) {
  const response = await fetch(server.apiUrl + path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, ...headers },
    body,
  });
  return response.json();
}

describe('request bodies', () => {
  describe.each([{}, { 'Content-Type': 'application/json' }])('with the headers %j', (headers) => {
    it.each([
      ['accept', driver, createDispatchedLoad, 'in_transit'],
      ['cancel', admin, createDispatchedLoad, 'cancelled'],
      ['mark-paid', admin, createDeliveredLoad, 'paid'],
    ])('are optional for %s', async (action, client, createLoad, expectedStatus) => {
      const { id } = await createLoad(carrier);

      const load = await postText(client, `/loads/${id}/${action}`, undefined, headers);

      expect(load.status).toBe(expectedStatus);
    });
  });

  it.each(['text/plain', 'application/x-www-form-urlencoded'])(
    'are read as JSON when sent as %s',
    async (contentType) => {
      const { id } = await createDeliveredLoad(carrier);
      const payment = { paidAmountCents: 150_000, shortPayReason: 'deduction' };

      const load = await postText(admin, `/loads/${id}/mark-paid`, JSON.stringify(payment), {
        'Content-Type': contentType,
      });

      expect(load).toMatchObject(payment);
    },
  );

  it.each([
    ['{"role":', 'invalid_request'],
    ['[]', 'invalid_input'],
    ['', 'invalid_input'],
  ])('like %j are refused with %s where a field is required', async (body, expectedCode) => {
    expect((await postText(admin, '/invites', body)).error.code).toBe(expectedCode);
  });

  it('need no optional field to create a load', async () => {
    const input = {
      id: randomUUID(),
      brokerName: 'Summit Freight',
      referenceNumbers: [],
      rateCents: 1,
      pickup: { address: PICKUP_ADDRESS },
      delivery: { address: DELIVERY_ADDRESS },
    };

    expect(await admin.post('/loads', input)).toMatchObject(input);
  });

  it('cannot set a field that the server controls', async () => {
    expect((await admin.post('/loads', buildLoadInput({ status: 'paid' }))).status).toBe('new');
  });
});

describe('responses', async () => {
  const { id } = await createInTransitLoad(carrier);
  const positionResult = await sendPositions(driver, { id }, [[0, PICKUP_COORDINATES]]);
  const document = await uploadTestDocument(driver, { id });
  const invoice = await createTestInvoice(admin, { id });
  const load = await admin.get(`/loads/${id}`);
  const invite = await admin.post('/invites', { role: 'admin' });

  it.each([
    ['session', await admin.get('/auth/session'), 'email user company'],
    [
      'company',
      admin.company,
      'id name mcNumber dotNumber address billingEmail plan nextInvoiceNo paymentTermsDays createdAt',
    ],
    ['user', driver.user, 'id companyId role name email phone truckNumber active'],
    ['invite', invite, 'code companyId role expiresAt usedBy'],
    ['load page', await admin.get('/loads'), 'loads countsByStatus nextCursor'],
    [
      'load',
      load,
      `id companyId status subStatus driverId acceptedAt brokerName brokerEmail referenceNumbers
       rateCents currency pickup delivery trackingToken trackingActive invoiceId createdAt updatedAt
       documents statusEvents lastPosition eta`,
    ],
    [
      'stop',
      load.pickup,
      'address lat lng locationPrecision windowStart windowEnd arrivedAt departedAt',
    ],
    ['status event', load.statusEvents[0], 'loadId from to source at'],
    ['last position', load.lastPosition, 'lat lng recordedAt speedMps heading accuracyMeters'],
    ['position result', positionResult, 'storedCount rejectedCount loads'],
    ['document', document, 'id loadId type storageKey mime uploaded createdAt'],
    ['invoice', invoice, 'id loadId number issuedAt dueAt lineItems totalCents sentAt paidAt'],
    [
      'revenue',
      await admin.get('/revenue'),
      'earnedCents outstandingCents paidCents weeklyTotals overdueInvoices',
    ],
  ])('keep the stable fields of the %s', (_, body, expectedFields) => {
    expect(Object.keys(body)).toEqual(expect.arrayContaining(expectedFields.split(/\s+/)));
  });
});

it.each(['GET', 'HEAD'])('answers %s /health with 204', async (method) => {
  expect((await fetch(`${server.apiUrl}/health`, { method })).status).toBe(204);
});

import { suggestLineItems } from '@dockmile/domain/invoiceDraft';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  createInTransitLoad,
  createTestCarrier,
  createTestLoad,
  uploadTestDocument,
} from '@/tests/support/factories';
import { createTestInvoice } from '@/tests/support/invoiceFactories';
import { offsetNorth, PICKUP_ADDRESS, PICKUP_COORDINATES } from '@/tests/support/locations';
import { startTestServer } from '@/tests/support/testServer';

const CURRENT_TIME = toTimestamp('18:00');
const CONTINUOUS_TRACE = { '07:40': 50, '07:42': 50, '11:29': 400, '11:30': 700 };
const TRACE_WITH_GAP = { '07:40': 50, '07:42': 50, '08:30': 50, '14:00': 300_000 };

const server = await startTestServer();
server.setCurrentTime(CURRENT_TIME);
const carrier = await createTestCarrier(server);
const { admin, driver } = carrier;
await admin.patch('/company', { detentionHourlyRateCents: 6000 });
const { company } = await admin.get('/auth/session');

beforeEach(() => server.setCurrentTime(CURRENT_TIME));

function toTimestamp(localTime: string) {
  return new Date(`2027-01-08T${localTime}-07:00`).toISOString();
}

/** The pickup appointment is at 08:00. `trace` maps local times to meters from the pickup. */
async function createTrackedLoad(trace: Record<string, number>) {
  server.setCurrentTime(toTimestamp('06:00'));
  const { id } = await createInTransitLoad(carrier, {
    pickup: {
      address: PICKUP_ADDRESS,
      ...PICKUP_COORDINATES,
      localDate: '2027-01-08',
      localStartTime: '08:00',
    },
  });
  server.setCurrentTime(CURRENT_TIME);
  const positions = Object.entries(trace).map(([localTime, distanceMeters]) => ({
    loadId: id,
    recordedAt: toTimestamp(localTime),
    ...offsetNorth(PICKUP_COORDINATES, distanceMeters),
  }));
  await driver.post('/positions', { positions });
  return admin.get(`/loads/${id}`);
}

function confirmPickupDeparture(client, load, localTime: string) {
  return client.sendRequest('POST', `/loads/${load.id}/departure`, {
    stopKind: 'pickup',
    departedAt: toTimestamp(localTime),
  });
}

describe('detention from positions', () => {
  it('suggests $90 for an arrival at 07:40 and a departure at 11:30', async () => {
    const load = await createTrackedLoad(CONTINUOUS_TRACE);

    expect(suggestLineItems(load, company, CURRENT_TIME)).toEqual([
      { label: 'Detention at pickup', amountCents: 9000, detentionStopKind: 'pickup' },
    ]);
  });

  it('suggests nothing when positions stop at 08:30 and resume 300 km away at 14:00', async () => {
    const load = await createTrackedLoad(TRACE_WITH_GAP);

    expect(suggestLineItems(load, company, CURRENT_TIME)).toEqual([]);
  });

  it('records the billed times and their sources on the invoice', async () => {
    const load = await createTrackedLoad(CONTINUOUS_TRACE);
    await uploadTestDocument(driver, load);

    const invoice = await createTestInvoice(admin, load, {
      extraLineItems: suggestLineItems(load, company, CURRENT_TIME),
    });

    expect(invoice.snapshot.detentions).toMatchObject([
      {
        stopKind: 'pickup',
        arrival: { at: toTimestamp('07:40'), source: 'gps' },
        departure: { at: toTimestamp('11:30'), source: 'gps' },
      },
    ]);
  });

  it('refuses an invoice whose detention was calculated before the departure was corrected', async () => {
    const load = await createTrackedLoad(CONTINUOUS_TRACE);
    await uploadTestDocument(driver, load);
    const extraLineItems = suggestLineItems(load, company, CURRENT_TIME);
    await confirmPickupDeparture(driver, load, '10:30');

    const creation = createTestInvoice(admin, load, {
      extraLineItems,
      expectedDetentionCents: 9000,
    });

    await expect(creation).rejects.toThrow('The detention just changed');
  });

  it('bills no detention that the request omits', async () => {
    const load = await createTrackedLoad(CONTINUOUS_TRACE);
    await uploadTestDocument(driver, load);

    expect(await createTestInvoice(admin, load)).toMatchObject({
      totalCents: 200_000,
      snapshot: { detentions: [] },
    });
  });
});

describe('POST /loads/:id/departure', () => {
  it.each(['driver', 'admin'])('stores the time from the %s as manual', async (role) => {
    const load = await createTrackedLoad(TRACE_WITH_GAP);

    const response = await confirmPickupDeparture(carrier[role], load, '11:00');

    expect(response.body.pickup).toMatchObject({
      departedAt: toTimestamp('11:00'),
      departureSource: 'manual',
    });
  });

  it('makes the confirmed time billable', async () => {
    const load = await createTrackedLoad(TRACE_WITH_GAP);

    const response = await confirmPickupDeparture(admin, load, '11:00');

    expect(suggestLineItems(response.body, company, CURRENT_TIME)).toMatchObject([
      { amountCents: 6000 },
    ]);
  });

  it.each([
    ['before the arrival', '07:39'],
    ['in the future', '18:30'],
  ])('refuses a time %s', async (_description, localTime) => {
    const response = await confirmPickupDeparture(
      driver,
      await createTrackedLoad(TRACE_WITH_GAP),
      localTime,
    );

    expect(response.body.error.code).toBe('departure_out_of_range');
  });

  it('refuses a pickup departure after the arrival at the delivery', async () => {
    const load = await createTrackedLoad(TRACE_WITH_GAP);
    await driver.post(`/loads/${load.id}/sub-status`, {
      subStatus: 'at_delivery',
      occurredAt: toTimestamp('16:00'),
    });

    const response = await confirmPickupDeparture(driver, load, '16:01');

    expect(response.body.error.code).toBe('departure_out_of_range');
  });

  it('refuses while the truck is at the pickup', async () => {
    const load = await createTrackedLoad({ '07:40': 50, '07:42': 50 });

    expect((await confirmPickupDeparture(driver, load, '11:00')).body.error.code).toBe(
      'stop_not_departed',
    );
  });

  it('answers 404 to a driver who is not assigned', async () => {
    expect(
      (await confirmPickupDeparture(driver, await createTestLoad(admin), '11:00')).status,
    ).toBe(404);
  });
});

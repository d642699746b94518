import { formatAppointment } from '@dockmile/domain/stopTimeFormat';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { confirmArrival } from '@/tests/support/driving';
import { createInTransitLoad, createTestCarrier, createTestLoad } from '@/tests/support/factories';
import {
  DELIVERY_ADDRESS,
  offsetNorth,
  PICKUP_ADDRESS,
  PICKUP_COORDINATES,
} from '@/tests/support/locations';
import { startTestServer } from '@/tests/support/testServer';

import { findZipCode } from './zipTable';

const server = await startTestServer();
const carrier = await createTestCarrier(server, { timeZone: 'America/Chicago' });
const { admin, driver } = carrier;

const APPROXIMATE_STOP = { address: PICKUP_ADDRESS };
const PRECISE_STOP = { address: PICKUP_ADDRESS, ...PICKUP_COORDINATES };
const UNKNOWN_STOP = { address: 'The old mill' };
const DOCK = offsetNorth(PICKUP_COORDINATES, 1000);

/** Sends back the loaded pickup without its locationPrecision, and with `changes`. */
async function editPickup(load, changes = {}) {
  const pickup = { ...load.pickup, locationPrecision: undefined, ...changes };
  return (await admin.patch(`/loads/${load.id}`, { pickup })).pickup;
}

describe.each([
  ['precise', PRECISE_STOP],
  ['approximate', APPROXIMATE_STOP],
  ['unknown', UNKNOWN_STOP],
])('a stop with locationPrecision %s', (locationPrecision, pickup) => {
  it('keeps its location when it is saved again', async () => {
    const load = await createTestLoad(admin, { pickup });

    expect(await editPickup(load)).toEqual({ ...load.pickup, locationPrecision });
  });

  it("keeps the driver's location after a stale edit", async () => {
    const staleLoad = await createInTransitLoad(carrier, { pickup });
    await confirmArrival(driver, staleLoad, 'pickup', DOCK);

    expect(await editPickup(staleLoad)).toMatchObject({ ...DOCK, locationPrecision: 'precise' });
  });

  it('moves to the new centroid when its address changes to another city', async () => {
    const load = await createTestLoad(admin, { pickup });
    const { lat, lng } = findZipCode('66106');

    expect(await editPickup(load, { address: DELIVERY_ADDRESS })).toMatchObject({
      lat,
      lng,
      locationPrecision: 'approximate',
    });
  });

  it('takes a new pin', async () => {
    const load = await createTestLoad(admin, { pickup });

    expect(await editPickup(load, DOCK)).toMatchObject({ ...DOCK, locationPrecision: 'precise' });
  });
});

describe('a pin', () => {
  it.each([
    ['corrects the address', { address: '4810 Dahlia St, Denver, CO' }],
    ['omits the coordinates', { lat: undefined, lng: undefined }],
  ])('survives an edit that %s', async (_, changes) => {
    const load = await createTestLoad(admin);

    expect(await editPickup(load, changes)).toMatchObject(PICKUP_COORDINATES);
  });

  it('is removed by null coordinates', async () => {
    const load = await createTestLoad(admin);

    expect((await editPickup(load, { lat: null, lng: null })).locationPrecision).toBe(
      'approximate',
    );
  });
});

describe.each([
  ['2027-03-13', '2027-03-13T15:00:00.000Z', 'Mar 13, 8:00 AM MST'],
  ['2027-03-14', '2027-03-14T14:00:00.000Z', 'Mar 14, 8:00 AM MDT'],
  ['2027-11-07', '2027-11-07T15:00:00.000Z', 'Nov 7, 8:00 AM MST'],
])(
  '08:00 on %s in Denver, saved three times from Chicago',
  (localDate, windowStart, expectedText) => {
    async function createResavedLoad() {
      const load = await createInTransitLoad(carrier, {
        pickup: { ...APPROXIMATE_STOP, localDate, localStartTime: '08:00' },
      });
      const editedLoad = await admin.patch(`/loads/${load.id}`, load);
      return admin.patch(`/loads/${load.id}`, editedLoad);
    }

    it(`starts at ${windowStart}`, async () => {
      expect((await createResavedLoad()).pickup.windowStart).toBe(windowStart);
    });

    it.each(['admin', 'driver'])(`reads ${expectedText} to the %s`, async (role) => {
      const load = await createResavedLoad();

      const { pickup } = await carrier[role].get(`/loads/${load.id}`);

      expect(formatAppointment(pickup)).toBe(expectedText);
    });

    it(`reads ${expectedText} to the broker`, async () => {
      const load = await createResavedLoad();
      const { url } = await admin.post(`/loads/${load.id}/tracking-link`);

      expect(await (await fetch(url)).text()).toContain(expectedText);
    });
  },
);

it('saves or refuses a stop with any address and coordinates, without a server error', async () => {
  const load = await createTestLoad(admin);
  const anyCharacter = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom(PICKUP_ADDRESS, ' 80216', ' CO', ',', '\n', '\0', '\uD800'),
  );
  const anyCoordinates = fc.record({
    lat: fc.double({ min: -90, max: 90 }),
    lng: fc.double({ min: -180, max: 180 }),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: anyCharacter }),
      fc.option(anyCoordinates),
      async (address, coordinates) => {
        const pickup = {
          address,
          ...coordinates,
          localDate: '2027-03-14',
          localStartTime: '02:30',
        };
        const { status } = await admin.sendRequest('PATCH', `/loads/${load.id}`, { pickup });
        expect([200, 400]).toContain(status);
      },
    ),
    { seed: 20_270_108, numRuns: 150 },
  );
});

it('labels a deadline on the day of a daylight-saving change with the new abbreviation', async () => {
  const { pickup } = await createTestLoad(admin, {
    pickup: { ...APPROXIMATE_STOP, localDate: '2027-03-14', localEndTime: '14:00' },
  });

  expect(formatAppointment(pickup)).toBe('Mar 14, by 2:00 PM MDT');
});

it("moves an unknown stop's appointment to the zone of the driver's arrival", async () => {
  const load = await createInTransitLoad(carrier, {
    pickup: { ...UNKNOWN_STOP, localDate: '2027-01-08', localStartTime: '08:00' },
  });

  const { pickup } = await confirmArrival(driver, load, 'pickup', DOCK);

  expect(pickup.windowStart).toBe('2027-01-08T15:00:00.000Z');
});

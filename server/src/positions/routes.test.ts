import { DAY_MS, MINUTE_MS } from '@dockmile/domain/time';
import { expect, it } from 'vitest';

import { createInTransitLoad, createTestCarrier } from '@/tests/support/factories';
import { offsetNorth, PICKUP_COORDINATES } from '@/tests/support/locations';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();
const carrier = await createTestCarrier(server);
const { admin, driver } = carrier;

function buildPosition(load, ageMs, overrides = {}) {
  const recordedAt = new Date(Date.now() - ageMs).toISOString();
  return { loadId: load.id, ...offsetNorth(PICKUP_COORDINATES, 250), recordedAt, ...overrides };
}

const buildDwell = (load) => [buildPosition(load, 2 * MINUTE_MS), buildPosition(load, 0)];
const sendPositions = (positions) => driver.post('/positions', { positions });

async function listGpsEvents(load) {
  const { statusEvents } = await admin.get(`/loads/${load.id}`);
  return statusEvents.filter(({ source }) => source === 'gps');
}

it('acceptance check 6: 2 minutes within 300 m of the pickup sets at_pickup with source gps', async () => {
  const load = await createInTransitLoad(carrier);

  await sendPositions(buildDwell(load));

  expect(await admin.get(`/loads/${load.id}`)).toMatchObject({
    subStatus: 'at_pickup',
    statusEvents: expect.arrayContaining([
      expect.objectContaining({ to: 'at_pickup', source: 'gps' }),
    ]),
  });
});

it('stores each row once when a batch is sent twice concurrently', async () => {
  const dwell = buildDwell(await createInTransitLoad(carrier));

  const results = await Promise.all([sendPositions(dwell), sendPositions(dwell)]);

  expect(results.map(({ storedCount }) => storedCount).sort()).toEqual([0, 2]);
});

it('logs each StatusEvent once when a batch is sent twice concurrently', async () => {
  const load = await createInTransitLoad(carrier);
  const dwell = buildDwell(load);

  await Promise.all([sendPositions(dwell), sendPositions(dwell)]);

  expect(await listGpsEvents(load)).toHaveLength(1);
});

it('completes a dwell whose batches arrive out of order', async () => {
  const load = await createInTransitLoad(carrier);
  const [earlierPosition, laterPosition] = buildDwell(load);
  await sendPositions([laterPosition]);

  await sendPositions([earlierPosition]);

  expect(await listGpsEvents(load)).toMatchObject([
    { to: 'at_pickup', at: earlierPosition.recordedAt },
  ]);
});

it("ignores an earlier assignment's dwell when a batch arrives out of order", async () => {
  const load = await createInTransitLoad(carrier);
  await sendPositions(buildDwell(load));
  await admin.post(`/loads/${load.id}/assign`, { driverId: null });
  await admin.post(`/loads/${load.id}/assign`, { driverId: driver.user.id });
  await driver.post(`/loads/${load.id}/accept`);
  const highwayCoordinates = offsetNorth(PICKUP_COORDINATES, 50_000);

  await sendPositions([buildPosition(load, -2 * MINUTE_MS, highwayCoordinates)]);
  await sendPositions([buildPosition(load, -MINUTE_MS, highwayCoordinates)]);

  expect((await admin.get(`/loads/${load.id}`)).subStatus).toBe('en_route');
});

it.each([
  ['latitude 999', MINUTE_MS, { lat: 999 }],
  ['a time over 10 minutes in the future', -11 * MINUTE_MS, {}],
  ['a time over 14 days old', 15 * DAY_MS, {}],
])(
  'rejects a position with %s and stores the rest of its batch',
  async (_title, ageMs, overrides) => {
    const load = await createInTransitLoad(carrier);
    const [first, last] = buildDwell(load);

    const result = await sendPositions([first, buildPosition(load, ageMs, overrides), last]);

    expect(result).toEqual({
      storedCount: 2,
      rejectedCount: 1,
      loads: [{ id: load.id, shouldTrack: true }],
    });
  },
);

it('stores an unknown speed of -1 as null', async () => {
  const load = await createInTransitLoad(carrier);

  await sendPositions([buildPosition(load, 0, { speedMps: -1 })]);

  expect((await admin.get(`/loads/${load.id}`)).lastPosition.speedMps).toBeNull();
});

it("rejects a former driver's positions and stops their tracking", async () => {
  const load = await createInTransitLoad(carrier);
  await admin.post(`/loads/${load.id}/assign`, { driverId: null });

  expect(await sendPositions(buildDwell(load))).toEqual({
    storedCount: 0,
    rejectedCount: 2,
    loads: [{ id: load.id, shouldTrack: false }],
  });
});

it('refuses a batch of 501 positions and names the limit', async () => {
  const response = await driver.sendRequest('POST', '/positions', {
    positions: Array(501).fill({}),
  });

  expect(response.body.error.message).toContain('at most 500 positions');
});

it('records lastInsideAt while the truck waits at the pickup', async () => {
  const load = await createInTransitLoad(carrier);
  await sendPositions(buildDwell(load));
  const laterPosition = buildPosition(load, -MINUTE_MS);

  await sendPositions([laterPosition]);

  expect((await admin.get(`/loads/${load.id}`)).pickup.lastInsideAt).toBe(laterPosition.recordedAt);
});

it('dates the arrival at the first position when two are sent in concurrent requests', async () => {
  const load = await createInTransitLoad(carrier);
  const dwell = buildDwell(load);

  await Promise.all(dwell.map((position) => sendPositions([position])));

  expect(await listGpsEvents(load)).toMatchObject([{ to: 'at_pickup', at: dwell[0].recordedAt }]);
});

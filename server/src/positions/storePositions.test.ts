import { MINUTE_MS, shiftTimestamp } from '@dockmile/domain/time';
import { describe, expect, it } from 'vitest';

import { createInTransitLoad, createTestCarrier } from '@/tests/support/factories';
import { startTestServer } from '@/tests/support/testServer';

import { storePositions } from './storePositions';

const server = await startTestServer();
const { database } = server.dependencies;
const [carrier, otherCarrier] = await Promise.all([
  createTestCarrier(server),
  createTestCarrier(server),
]);
const now = new Date().toISOString();

/** Stores `positionCount` positions far from both stops, and returns the stored count. */
async function storeHighwayPositions({ driver: { user, company } }, load, positionCount) {
  const positions = Array.from({ length: positionCount }, (_, index) => ({
    loadId: load.id,
    lat: 35,
    lng: -100,
    recordedAt: shiftTimestamp(now, -index * MINUTE_MS),
  }));
  return (await storePositions(database, { user, company, now }, positions)).storedCount;
}

describe('calls that share one batched query', () => {
  it('get their own stored counts', async () => {
    const load = await createInTransitLoad(carrier);
    const otherLoad = await createInTransitLoad(otherCarrier);

    const storedCounts = await Promise.all([
      storeHighwayPositions(carrier, load, 3),
      storeHighwayPositions(otherCarrier, otherLoad, 1),
    ]);

    expect(storedCounts).toEqual([3, 1]);
  });

  it('store each position once when they overlap on one load', async () => {
    const load = await createInTransitLoad(carrier);

    const [firstCount, secondCount] = await Promise.all([
      storeHighwayPositions(carrier, load, 2),
      storeHighwayPositions(carrier, load, 5),
    ]);

    expect(firstCount + secondCount).toBe(5);
  });

  it("store nothing for another company's driver", async () => {
    const load = await createInTransitLoad(carrier);

    const storedCounts = await Promise.all([
      storeHighwayPositions(otherCarrier, load, 2),
      storeHighwayPositions(carrier, load, 1),
    ]);

    expect(storedCounts).toEqual([0, 1]);
  });

  it('do not wait for the lock on another load', async () => {
    const lockedLoad = await createInTransitLoad(carrier);
    const otherLoad = await createInTransitLoad(otherCarrier);
    const client = await database.$client.connect();
    await client.query(`begin; select from loads where id = '${lockedLoad.id}' for update`);

    const blockedCall = storeHighwayPositions(carrier, lockedLoad, 1);
    const storedCount = await storeHighwayPositions(otherCarrier, otherLoad, 1);

    client.release(true);
    await blockedCall;
    expect(storedCount).toBe(1);
  });
});

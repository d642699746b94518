import { buildLoad } from '@/tests/support/buildLoad';
import { DELIVERY_COORDINATES } from '@/tests/support/locations';

import { listActiveLoads, listRemainingPoints, listTrucks } from './mapLoads';

const olderPosition = { lat: 39, lng: -103, recordedAt: '2027-01-08T10:00:00.000Z' };
const newerPosition = { lat: 39, lng: -102, recordedAt: '2027-01-08T11:00:00.000Z' };

function buildInTransitLoad(id, overrides = {}) {
  return buildLoad({
    id,
    status: 'in_transit',
    subStatus: 'loaded',
    driverId: 'driver',
    ...overrides,
  });
}

describe('listActiveLoads', () => {
  it('omits a load whose cancellation is queued', () => {
    const load = buildInTransitLoad('load');
    const pendingLoad = {
      id: load.id,
      confirmed: load,
      predicted: { ...load, status: 'cancelled' },
    };

    expect(listActiveLoads([load], [pendingLoad])).toEqual([]);
  });

  it('lists in-transit loads by acceptance time, and then dispatched loads', () => {
    const loads = [
      buildLoad({ id: 'third', status: 'dispatched' }),
      buildInTransitLoad('second', { acceptedAt: '2027-01-08T09:00:00.000Z' }),
      buildInTransitLoad('first', { acceptedAt: '2027-01-08T08:00:00.000Z' }),
    ];

    expect(listActiveLoads(loads, []).map(({ id }) => id)).toEqual(['first', 'second', 'third']);
  });
});

describe('listTrucks', () => {
  it("merges a driver's loads into one truck with the first load and the newest position", () => {
    const firstLoad = buildInTransitLoad('first', { lastPosition: olderPosition });
    const secondLoad = buildInTransitLoad('second', { lastPosition: newerPosition });

    expect(listTrucks([firstLoad, secondLoad])).toEqual([
      { load: firstLoad, position: newerPosition },
    ]);
  });

  it('omits a driver without a position', () => {
    expect(listTrucks([buildInTransitLoad('load')])).toEqual([]);
  });
});

describe('listRemainingPoints', () => {
  it('skips the pickup once the truck is loaded', () => {
    const load = buildInTransitLoad('load', { lastPosition: newerPosition });

    expect(listRemainingPoints(load)).toEqual([newerPosition, DELIVERY_COORDINATES]);
  });
});

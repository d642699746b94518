import { expect, it } from 'vitest';

import { buildLoad, buildStop } from '@/tests/support/buildLoad';
import { offsetNorth, PICKUP_COORDINATES } from '@/tests/support/locations';

import { applyManualSubStatus } from './subStatus';

const OCCURRED_AT = '2027-01-08T09:00:00.000Z';

function markArrived(locationPrecision, position) {
  const load = buildLoad({ pickup: buildStop({ locationPrecision }) });
  return applyManualSubStatus(load, { subStatus: 'at_pickup', position }, OCCURRED_AT).load;
}

it('logs a manual sub-status with source manual', () => {
  const { statusEvents } = applyManualSubStatus(buildLoad(), { subStatus: 'loaded' }, OCCURRED_AT);

  expect(statusEvents).toMatchObject([
    { from: 'en_route', to: 'loaded', source: 'manual', at: OCCURRED_AT },
  ]);
});

it('never moves the sub-status backward', () => {
  const load = buildLoad({ subStatus: 'loaded' });

  expect(applyManualSubStatus(load, { subStatus: 'at_pickup' }, OCCURRED_AT)).toEqual({
    load,
    statusEvents: [],
  });
});

it('locates an approximate stop at the arrival position', () => {
  const position = offsetNorth(PICKUP_COORDINATES, 2000);

  expect(markArrived('approximate', position).pickup).toMatchObject({
    ...position,
    locationPrecision: 'precise',
  });
});

it('keeps a precise stop that is within 300 m of the arrival position', () => {
  expect(markArrived('precise', offsetNorth(PICKUP_COORDINATES, 200)).pickup).toMatchObject(
    PICKUP_COORDINATES,
  );
});

it('keeps the stop location when the arrival is marked over 15 km away', () => {
  expect(
    markArrived('approximate', offsetNorth(PICKUP_COORDINATES, 16_000)).pickup.locationPrecision,
  ).toBe('approximate');
});

it('keeps the stop location when the arrival position is inaccurate', () => {
  expect(
    markArrived('approximate', { ...PICKUP_COORDINATES, accuracyMeters: 3000 }).pickup
      .locationPrecision,
  ).toBe('approximate');
});

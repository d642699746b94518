import { expect, it } from 'vitest';

import { buildLoad, buildStop } from '@/tests/support/buildLoad';
import { offsetNorth, PICKUP_COORDINATES } from '@/tests/support/locations';

import { calculateEta } from './eta';
import { calculateElapsedMs, MINUTE_MS } from './time';

const lastPosition = {
  ...offsetNorth(PICKUP_COORDINATES, 100_000),
  recordedAt: '2027-01-08T08:30:00.000Z',
};

function calculateMinutesToArrival(recentPositions) {
  const eta = calculateEta(buildLoad({ lastPosition }), recentPositions);
  return Math.round(calculateElapsedMs(lastPosition.recordedAt, eta) / MINUTE_MS);
}

it('divides 1.2 times the straight-line distance by the average speed', () => {
  const earlierPosition = {
    ...offsetNorth(PICKUP_COORDINATES, 150_000),
    recordedAt: '2027-01-08T08:00:00.000Z',
  };

  expect(calculateMinutesToArrival([earlierPosition, lastPosition])).toBe(72);
});

it('uses 50 km/h for a parked truck', () => {
  expect(calculateMinutesToArrival([lastPosition])).toBe(144);
});

it('returns null when the next stop has no coordinates', () => {
  const pickup = buildStop({ lat: null, lng: null, locationPrecision: 'unknown' });

  expect(calculateEta(buildLoad({ lastPosition, pickup }), [])).toBeNull();
});

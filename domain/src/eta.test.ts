import { describe, expect, it } from 'vitest';

import { buildLoad, buildStop } from '@/tests/support/buildLoad';
import { offsetNorth, PICKUP_COORDINATES } from '@/tests/support/locations';

import { calculateEta, isPositionStale, isRunningLate } from './eta';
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

describe('isRunningLate', () => {
  const BEFORE = '2027-01-08T14:00:00.000Z';
  const WINDOW_END = '2027-01-08T15:00:00.000Z';
  const AFTER = '2027-01-08T15:01:00.000Z';
  const stop = buildStop({ windowEnd: WINDOW_END });

  it.each([
    ['the ETA is after windowEnd', { pickup: stop, eta: AFTER }, BEFORE],
    ['windowEnd has passed with a stale ETA', { pickup: stop, eta: BEFORE }, AFTER],
    ['windowEnd has passed with no ETA', { pickup: stop }, AFTER],
    ['a dispatched load missed its pickup', { pickup: stop, status: 'dispatched' }, AFTER],
    ['a loaded truck missed its delivery', { delivery: stop, subStatus: 'loaded' }, AFTER],
  ])('is true when %s', (_, overrides, now) => {
    expect(isRunningLate(buildLoad(overrides), now)).toBe(true);
  });

  it.each([
    ['the ETA equals windowEnd', { pickup: stop, eta: WINDOW_END }, BEFORE],
    ['the stop has no appointment', { eta: AFTER }, AFTER],
    ['the truck has reached the stop', { pickup: stop, subStatus: 'at_pickup' }, AFTER],
    ['the load is cancelled', { pickup: stop, status: 'cancelled' }, AFTER],
  ])('is false when %s', (_, overrides, now) => {
    expect(isRunningLate(buildLoad(overrides), now)).toBe(false);
  });
});

describe('isPositionStale', () => {
  it.each([
    [false, '2027-01-08T15:30:00.000Z'],
    [true, '2027-01-08T15:30:00.001Z'],
  ])('is %s at %s for a position from 15:00', (expected, now) => {
    expect(isPositionStale({ recordedAt: '2027-01-08T15:00:00.000Z' }, now)).toBe(expected);
  });
});

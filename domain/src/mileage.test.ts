import { expect, it } from 'vitest';

import { buildLoad, buildStop } from '@/tests/support/buildLoad';
import { offsetNorth, PICKUP_COORDINATES } from '@/tests/support/locations';

import { calculateRatePerMileCents, estimateLoadMiles } from './mileage';

const STOP_500_MILES_NORTH = buildStop(offsetNorth(PICKUP_COORDINATES, 804_672));

it('estimates miles as 1.2 times the straight line', () => {
  expect(estimateLoadMiles(buildLoad({ delivery: STOP_500_MILES_NORTH }))).toBe(600);
});

it('rounds the rate per mile to whole cents', () => {
  expect(calculateRatePerMileCents(buildLoad({ delivery: STOP_500_MILES_NORTH }))).toBe(333);
});

it.each([
  ['a stop has no coordinates', { delivery: buildStop({ lat: null, lng: null }) }],
  ['both stops share one location', { delivery: buildStop() }],
  ['the rate is redacted', { rateCents: null }],
])('has no rate per mile when %s', (_, overrides) => {
  expect(calculateRatePerMileCents(buildLoad(overrides))).toBeNull();
});

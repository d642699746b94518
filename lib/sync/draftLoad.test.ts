import { buildLoad, buildStop } from '@/tests/support/buildLoad';

import { applyLoadInput } from './draftLoad';

it.each([
  ['precise', { lat: null, lng: null }, 'unknown'],
  ['precise', {}, 'precise'],
  ['approximate', { lat: null, lng: null }, 'approximate'],
  ['approximate', { lat: 39.7, lng: -104.9 }, 'precise'],
])('shows a %s stop edited with %j as %s', (locationPrecision, coordinates, expectedPrecision) => {
  const load = buildLoad({ pickup: buildStop({ locationPrecision }) });

  const { pickup } = applyLoadInput(load, {
    pickup: { address: load.pickup.address, ...coordinates },
  });

  expect(pickup.locationPrecision).toBe(expectedPrecision);
});

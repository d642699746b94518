import fc from 'fast-check';
import { expect, it } from 'vitest';

import { findNearestCity } from './nearestCity';
import { formatCityState, listLocalities, selectNearestLocality } from './zipTable';

it('returns null far from any US city', () => {
  expect(findNearestCity({ lat: 53.5, lng: -113.5 })).toBeNull();
});

it('agrees with a scan of the whole table', () => {
  const localities = [...listLocalities()];
  const anyMidwestPosition = fc.record({
    lat: fc.integer({ min: 3600, max: 4100 }).map((centidegrees) => centidegrees / 100),
    lng: fc.integer({ min: -10_000, max: -8400 }).map((centidegrees) => centidegrees / 100),
  });

  fc.assert(
    fc.property(anyMidwestPosition, (position) => {
      const expected = formatCityState(selectNearestLocality(localities, position));
      expect(findNearestCity(position)).toBe(expected);
    }),
    { seed: 20_270_108 },
  );
});

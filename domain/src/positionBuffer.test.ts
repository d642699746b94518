import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildLoad, buildStop } from '@/tests/support/buildLoad';
import { offsetNorth, PICKUP_COORDINATES } from '@/tests/support/locations';
import { buildReadings, buildTrack, getTripTime } from '@/tests/support/readings';

import { applyPositions } from './geofence';
import { selectPositionsToDrop } from './positionBuffer';

const LOAD = buildLoad({ delivery: buildStop(offsetNorth(PICKUP_COORDINATES, 5000)) });

function selectDroppedPositions(positions) {
  const { pickup, delivery } = applyPositions(LOAD, positions).load;
  return selectPositionsToDrop(positions, [pickup, delivery]);
}

function evaluateStops(positions) {
  const { pickup, delivery } = applyPositions(LOAD, positions).load;
  return { pickup, delivery };
}

const APPROACH_TRACK = buildTrack(-20_000, [{ count: 30, intervalSeconds: 20, stepMeters: 520 }]);

// Visits of 1 to 8 positions to the zones of both stops, with outliers and gaps.
const arbitraryTrack = fc
  .array(
    fc.record({
      distanceMeters: fc.constantFrom(0, 290, 310, 490, 510, 718, 2500, 4600, 5000),
      intervals: fc.array(fc.constantFrom(1, 12, 60, 120, 3000), { minLength: 1, maxLength: 8 }),
    }),
    { maxLength: 20, size: 'max' },
  )
  .map((visits) => {
    let [elapsedSeconds] = APPROACH_TRACK.at(-1);
    return visits.flatMap(({ distanceMeters, intervals }) =>
      intervals.map((intervalSeconds) => [(elapsedSeconds += intervalSeconds), distanceMeters]),
    );
  });

describe('selectPositionsToDrop', () => {
  it('drops every second position on the road, except the first and the last', () => {
    const track = buildTrack(20_000, [{ count: 6, intervalSeconds: 20, stepMeters: 520 }]);

    const dropped = selectDroppedPositions(buildReadings(track));

    expect(dropped.map(({ recordedAt }) => recordedAt)).toEqual([20, 60, 100].map(getTripTime));
  });

  it('keeps the positions at a stop while there are others to drop', () => {
    const track = buildTrack(0, [
      { count: 10, intervalSeconds: 120 },
      { count: 30, intervalSeconds: 20, stepMeters: -520 },
    ]);

    const [firstDropped] = selectDroppedPositions(buildReadings(track));

    expect(firstDropped.recordedAt > getTripTime(1200)).toBe(true);
  });

  it('frees space when all 500 positions are at the dock', () => {
    const track = buildTrack(0, [{ count: 499, intervalSeconds: 120 }]);

    expect(selectDroppedPositions(buildReadings(track)).length).toBeGreaterThan(200);
  });

  it('frees space when all 500 positions alternate across a geofence', () => {
    const track = Array.from({ length: 500 }, (_, index) => [index, index % 2 ? 295 : 305]);

    expect(selectDroppedPositions(buildReadings(track)).length).toBeGreaterThan(200);
  });

  it('changes no stop time, whenever in a trip the buffer fills', () => {
    const property = fc.property(arbitraryTrack, fc.nat(100), (track, visitedCount) => {
      const positions = buildReadings([...APPROACH_TRACK, ...track]);
      const bufferedCount = APPROACH_TRACK.length + visitedCount;

      const dropped = selectDroppedPositions(positions.slice(0, bufferedCount));

      const remaining = positions.filter((position) => !dropped.includes(position));
      expect(evaluateStops(remaining)).toEqual(evaluateStops(positions));
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

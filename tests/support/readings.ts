import { DAY_MS, SECOND_MS, shiftTimestamp } from '@dockmile/domain/time';

import { offsetNorth, PICKUP_COORDINATES } from './locations';

// A day ago, so that the readings of a whole trip are in the past for the server's clock.
const TRIP_START = shiftTimestamp(new Date().toISOString(), -DAY_MS);

export function getTripTime(elapsedSeconds: number) {
  return shiftTimestamp(TRIP_START, elapsedSeconds * SECOND_MS);
}

/** Builds a device reading from each `[elapsedSeconds, metersNorthOfOrigin, accuracyMeters?]`. */
export function buildReadings(track: number[][], origin = PICKUP_COORDINATES) {
  return track.map(([elapsedSeconds, distanceMeters, accuracyMeters = 10]) => ({
    ...offsetNorth(origin, distanceMeters),
    recordedAt: getTripTime(elapsedSeconds),
    accuracyMeters,
  }));
}

/** Joins legs of `count` readings, `intervalSeconds` and `stepMeters` apart, into one track. */
export function buildTrack(startMeters: number, legs) {
  const track = [[0, startMeters]];
  for (const { count, intervalSeconds, stepMeters = 0 } of legs) {
    for (let index = 0; index < count; index++) {
      const [elapsedSeconds, distanceMeters] = track.at(-1);
      track.push([elapsedSeconds + intervalSeconds, distanceMeters + stepMeters]);
    }
  }
  return track;
}

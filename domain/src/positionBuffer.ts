import { calculateDistanceMeters } from './geometry';
import { isAccurate, type Position } from './position';
import { crossesGeofence } from './positionRecording';
import { DEPARTURE_RADIUS_METERS, getGeofenceCenter, type Stop } from './stop';

export const MAX_BUFFERED_POSITIONS = 500;

// With fewer candidates, the buffer would be full again after a few positions.
const MIN_CANDIDATE_COUNT = 20;

/**
 * Returns every second position away from `stops`, given one load's positions in order. After a
 * long outage at a dock there are too few of those, and positions at the stops are dropped as well.
 */
export function selectPositionsToDrop(
  positions: readonly Position[],
  stops: readonly Stop[],
): Position[] {
  const accuratePositions = positions.filter(isAccurate);
  const stopTimePositions = findAdjacentPairs(
    accuratePositions,
    (from, to) => setsStopTime(stops, from) || setsStopTime(stops, to),
  );
  const crossingPositions = findAdjacentPairs(accuratePositions, (from, to) =>
    stops.some((stop) => crossesGeofence(stop, from, to)),
  );

  const droppable = positions.slice(1, -1).filter((position) => !stopTimePositions.has(position));
  const withoutCrossings = droppable.filter((position) => !crossingPositions.has(position));
  const awayFromStops = withoutCrossings.filter((position) => !isAtAnyStop(stops, position));
  // Crossings fill the buffer only when a truck is parked on a geofence's edge.
  const candidates =
    [awayFromStops, withoutCrossings].find(({ length }) => length >= MIN_CANDIDATE_COUNT) ??
    droppable;
  return candidates.filter((_, index) => index % 2 === 0);
}

/** Returns both positions of every adjacent pair that satisfies `isMatch`. */
function findAdjacentPairs(
  positions: readonly Position[],
  isMatch: (from: Position, to: Position) => boolean,
): Set<Position> {
  const matches = new Set<Position>();
  for (const [index, to] of positions.entries()) {
    const from = positions[index - 1];
    if (from && isMatch(from, to)) matches.add(from).add(to);
  }
  return matches;
}

function setsStopTime(stops: readonly Stop[], { recordedAt }: Position): boolean {
  return stops.some((stop) =>
    [stop.arrivedAt, stop.lastInsideAt, stop.departedAt].includes(recordedAt),
  );
}

function isAtAnyStop(stops: readonly Stop[], position: Position): boolean {
  return stops
    .map(getGeofenceCenter)
    .some(
      (center) => center && calculateDistanceMeters(center, position) <= DEPARTURE_RADIUS_METERS,
    );
}

import { calculateDistanceMeters, estimateRoadDistanceMeters } from './geometry';
import type { Load, LoadProgress } from './load';
import { isAccurate, type Position, sortByRecordedAt } from './position';
import type { SubStatus } from './status';
import { getCoordinates, type StopKind } from './stop';
import { calculateElapsedMs, MINUTE_MS, SECOND_MS, shiftTimestamp } from './time';

export const SPEED_WINDOW_MS = 30 * MINUTE_MS;
const MAX_FRESH_POSITION_AGE_MS = 30 * MINUTE_MS;
const MIN_SPEED_MPS = 50 / 3.6;

const ETA_STOP_BY_SUB_STATUS: Partial<Record<SubStatus, StopKind>> = {
  en_route: 'pickup',
  at_pickup: 'delivery',
  loaded: 'delivery',
};

/** The next stop that the truck has not reached, or null when there is none. */
export function getEtaStopKind(load: Pick<LoadProgress, 'status' | 'subStatus'>): StopKind | null {
  if (load.status !== 'in_transit') return null;
  return ETA_STOP_BY_SUB_STATUS[load.subStatus] ?? null;
}

/** `recentPositions` are those within SPEED_WINDOW_MS before the load's `lastPosition`. */
export function calculateEta(
  load: LoadProgress,
  recentPositions: readonly Position[],
): string | null {
  const stopKind = getEtaStopKind(load);
  const destination = stopKind && getCoordinates(load[stopKind]);
  if (!destination || !load.lastPosition) return null;

  const distanceMeters = estimateRoadDistanceMeters(load.lastPosition, destination);
  const speedMps = Math.max(calculateAverageSpeedMps(recentPositions), MIN_SPEED_MPS);
  return shiftTimestamp(load.lastPosition.recordedAt, (distanceMeters / speedMps) * SECOND_MS);
}

/** Whether the ETA, or else `now`, is past the appointment at the next stop not yet reached. */
export function isRunningLate(
  load: Pick<Load, 'status' | 'subStatus' | 'eta' | StopKind>,
  now: string,
): boolean {
  const stopKind = load.status === 'dispatched' ? 'pickup' : getEtaStopKind(load);
  const windowEnd = stopKind && load[stopKind].windowEnd;
  if (!windowEnd) return false;
  return now > windowEnd || (load.eta !== null && load.eta > windowEnd);
}

export function isPositionStale(
  { recordedAt }: Pick<Position, 'recordedAt'>,
  now: string,
): boolean {
  return calculateElapsedMs(recordedAt, now) > MAX_FRESH_POSITION_AGE_MS;
}

function calculateAverageSpeedMps(positions: readonly Position[]): number {
  let distanceMeters = 0;
  let elapsedMs = 0;
  let previous: Position | undefined;
  for (const position of sortByRecordedAt(positions.filter(isAccurate))) {
    if (previous) {
      distanceMeters += calculateDistanceMeters(previous, position);
      elapsedMs += calculateElapsedMs(previous.recordedAt, position.recordedAt);
    }
    previous = position;
  }
  return elapsedMs === 0 ? 0 : distanceMeters / (elapsedMs / SECOND_MS);
}

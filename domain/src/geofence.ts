import { calculateDistanceMeters } from './geometry';
import { type GeofenceState, getCurrentStopKind, type LoadChange, type LoadProgress } from './load';
import {
  calculateSpeedMps,
  isAccurate,
  isRecordedAfter,
  type Position,
  sortByRecordedAt,
} from './position';
import type { StatusEvent } from './status';
import { ARRIVAL_RADIUS_METERS, DEPARTURE_RADIUS_METERS, getGeofenceCenter } from './stop';
import { advanceSubStatus } from './subStatus';
import { calculateElapsedMs, MINUTE_MS } from './time';

const PICKUP_DWELL_MS = 2 * MINUTE_MS;
const MAX_PARKED_SPEED_MPS = 1;
const MAX_PLAUSIBLE_SPEED_MPS = 35;

/** Updates `lastPosition` and advances the sub-status. The phone and the server both call this. */
export function applyPositions<Subject extends LoadProgress>(
  initialLoad: Subject,
  positions: readonly Position[],
): LoadChange<Subject> {
  let load = initialLoad;
  const statusEvents: StatusEvent[] = [];
  if (load.status !== 'in_transit') return { load, statusEvents };

  for (const position of sortByRecordedAt(positions)) {
    if (isRecordedAfter(position, load.lastPosition)) {
      load = { ...load, lastPosition: position, isLocationOff: false };
    }
    if (!canChangeSubStatus(load, position)) continue;
    const change = evaluatePosition(load, position);
    load = setGeofenceState(change.load, { previousPosition: position }).load;
    statusEvents.push(...change.statusEvents);
  }
  return { load, statusEvents };
}

function canChangeSubStatus(load: LoadProgress, position: Position): boolean {
  const latestStopTime = load.delivery.arrivedAt ?? load.pickup.departedAt ?? load.pickup.arrivedAt;
  return (
    isAccurate(position) &&
    isRecordedAfter(position, load.geofenceState.previousPosition) &&
    (latestStopTime === null || position.recordedAt >= latestStopTime)
  );
}

function evaluatePosition<Subject extends LoadProgress>(
  load: Subject,
  position: Position,
): LoadChange<Subject> {
  const change = evaluateCurrentStop(load, position);
  if (change.statusEvents.length === 0) return change;
  // The first position after a gap can prove an arrival, a departure and the next arrival.
  const next = evaluatePosition(change.load, position);
  return { load: next.load, statusEvents: [...change.statusEvents, ...next.statusEvents] };
}

function evaluateCurrentStop<Subject extends LoadProgress>(
  load: Subject,
  position: Position,
): LoadChange<Subject> {
  const noChange = { load, statusEvents: [] };
  const center = getGeofenceCenter(load[getCurrentStopKind(load)]);
  if (!center) return noChange;
  const distanceMeters = calculateDistanceMeters(center, position);
  const hasArrived = distanceMeters <= ARRIVAL_RADIUS_METERS;
  const hasLeft = distanceMeters > DEPARTURE_RADIUS_METERS;

  switch (load.subStatus) {
    case 'en_route':
      return hasArrived ? continueDwell(load, position) : endDwell(load, position);
    case 'at_pickup':
      return hasLeft ? leavePickup(load, position) : recordPresence(load, position);
    case 'loaded':
      return hasArrived
        ? advanceSubStatus(load, 'at_delivery', 'gps', position.recordedAt)
        : noChange;
    case 'at_delivery':
      return hasLeft ? noChange : recordPresence(load, position);
    default:
      return noChange;
  }
}

function continueDwell<Subject extends LoadProgress>(
  load: Subject,
  position: Position,
): LoadChange<Subject> {
  const dwellStartedAt = load.geofenceState.dwellStartedAt ?? position.recordedAt;
  if (calculateElapsedMs(dwellStartedAt, position.recordedAt) >= PICKUP_DWELL_MS) {
    return advanceSubStatus(load, 'at_pickup', 'gps', dwellStartedAt);
  }
  return setGeofenceState(load, { dwellStartedAt, unconfirmedExitAt: null });
}

function endDwell<Subject extends LoadProgress>(
  load: Subject,
  position: Position,
): LoadChange<Subject> {
  const { dwellStartedAt, previousPosition, unconfirmedExitAt } = load.geofenceState;
  if (!dwellStartedAt || !previousPosition) return { load, statusEvents: [] };

  if (!unconfirmedExitAt && wasParkedDuringGap(previousPosition, position)) {
    const parkedLoad = recordPresence(load, previousPosition).load;
    return advanceSubStatus(parkedLoad, 'at_pickup', 'gps', dwellStartedAt);
  }
  if (needsExitConfirmation(load.geofenceState, position)) {
    return setGeofenceState(load, { unconfirmedExitAt: position.recordedAt });
  }
  return setGeofenceState(load, { dwellStartedAt: null, unconfirmedExitAt: null });
}

function leavePickup<Subject extends LoadProgress>(
  load: Subject,
  position: Position,
): LoadChange<Subject> {
  if (needsExitConfirmation(load.geofenceState, position)) {
    return setGeofenceState(load, { unconfirmedExitAt: position.recordedAt });
  }
  const departedAt = load.geofenceState.unconfirmedExitAt ?? position.recordedAt;
  return advanceSubStatus(load, 'loaded', 'gps', departedAt);
}

function recordPresence<Subject extends LoadProgress>(
  load: Subject,
  position: Position,
): LoadChange<Subject> {
  const stopKind = getCurrentStopKind(load);
  const stop = { ...load[stopKind], lastInsideAt: position.recordedAt };
  return setGeofenceState({ ...load, [stopKind]: stop }, { unconfirmedExitAt: null });
}

function wasParkedDuringGap(before: Position, after: Position): boolean {
  return (
    calculateElapsedMs(before.recordedAt, after.recordedAt) >= PICKUP_DWELL_MS &&
    calculateSpeedMps(before, after) < MAX_PARKED_SPEED_MPS
  );
}

/** An exit at an implausible speed may be a GPS outlier, so the next position must confirm it. */
function needsExitConfirmation(state: GeofenceState, position: Position): boolean {
  if (state.unconfirmedExitAt || !state.previousPosition) return false;
  return calculateSpeedMps(state.previousPosition, position) > MAX_PLAUSIBLE_SPEED_MPS;
}

function setGeofenceState<Subject extends LoadProgress>(
  load: Subject,
  state: Partial<GeofenceState>,
): LoadChange<Subject> {
  return {
    load: { ...load, geofenceState: { ...load.geofenceState, ...state } },
    statusEvents: [],
  };
}

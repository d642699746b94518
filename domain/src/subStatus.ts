import { RuleViolationError } from './errors';
import { calculateDistanceMeters, type Coordinates } from './geometry';
import { getCurrentStopKind, type LoadChange, type LoadProgress } from './load';
import type { SetSubStatusInput } from './loadInput';
import { isAccurate } from './position';
import { type EventSource, hasReachedSubStatus, type StopSubStatus } from './status';
import { ARRIVAL_RADIUS_METERS, getCoordinates, type Stop, VICINITY_RADIUS_METERS } from './stop';

/** Sets a later sub-status and records the arrival or departure time on its stop. */
export function advanceSubStatus<Subject extends LoadProgress>(
  load: Subject,
  subStatus: StopSubStatus,
  source: EventSource,
  occurredAt: string,
): LoadChange<Subject> {
  const stopKind = subStatus === 'at_delivery' ? 'delivery' : 'pickup';
  const stopTimes =
    subStatus === 'loaded'
      ? { departedAt: occurredAt, departureSource: source }
      : { arrivedAt: occurredAt, arrivalSource: source };
  return {
    load: {
      ...load,
      subStatus,
      [stopKind]: { ...load[stopKind], ...stopTimes },
      geofenceState: { ...load.geofenceState, dwellStartedAt: null, unconfirmedExitAt: null },
    },
    statusEvents: [
      { loadId: load.id, from: load.subStatus, to: subStatus, source, at: occurredAt },
    ],
  };
}

/**
 * Applies a manual status button. A sub-status that the load has already reached changes nothing,
 * because GPS can get there while the button's write is still queued.
 */
export function applyManualSubStatus<Subject extends LoadProgress>(
  load: Subject,
  { subStatus, position }: SetSubStatusInput,
  occurredAt: string,
): LoadChange<Subject> {
  if (load.status !== 'in_transit') {
    throw new RuleViolationError(
      'invalid_status_transition',
      `Sub-status requires status in_transit: loadId=${load.id}, status=${load.status}`,
    );
  }
  if (hasReachedSubStatus(load.subStatus, subStatus)) return { load, statusEvents: [] };

  const stopKind = getCurrentStopKind({ subStatus });
  const isLocatedArrival = subStatus !== 'loaded' && position && isAccurate(position);
  const stop = isLocatedArrival ? relocateStop(load[stopKind], position) : load[stopKind];
  return advanceSubStatus({ ...load, [stopKind]: stop }, subStatus, 'manual', occurredAt);
}

function relocateStop(stop: Stop, arrival: Coordinates): Stop {
  if (!isLocationCorrection(stop, arrival)) return stop;
  return { ...stop, lat: arrival.lat, lng: arrival.lng, locationPrecision: 'precise' };
}

function isLocationCorrection(stop: Stop, arrival: Coordinates): boolean {
  const coordinates = getCoordinates(stop);
  if (!coordinates) return true;
  const distanceMeters = calculateDistanceMeters(coordinates, arrival);
  // An arrival marked from further away is a late button press, and the position is not the dock.
  if (distanceMeters > VICINITY_RADIUS_METERS) return false;
  return stop.locationPrecision !== 'precise' || distanceMeters > ARRIVAL_RADIUS_METERS;
}

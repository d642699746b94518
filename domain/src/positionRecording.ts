import { applyPositions } from './geofence';
import { calculateDistanceMeters, type Coordinates, coordinatesSchema } from './geometry';
import { getCurrentStopKind, type LoadProgress } from './load';
import { hasPlausibleTime, isAccurate, isRecordedAfter, type Position } from './position';
import {
  ARRIVAL_RADIUS_METERS,
  DEPARTURE_RADIUS_METERS,
  getGeofenceCenter,
  type StopLocation,
} from './stop';
import { calculateElapsedMs, MINUTE_MS } from './time';

const RECORDING_INTERVAL_MS = 2 * MINUTE_MS;
const RECORDING_DISTANCE_METERS = 500;

export interface RecordingState {
  /** Includes every position recorded so far. */
  load: LoadProgress;
  /** The latest accurate device reading, whether or not it was recorded. */
  previousReading: Position | null;
}

/** A device can repeat a reading, or substitute one from before the load was accepted. */
export function isNewReading(
  { load, previousReading }: RecordingState,
  reading: Position,
  now: string,
): boolean {
  return (
    coordinatesSchema.safeParse(reading).success &&
    hasPlausibleTime(reading, now) &&
    load.acceptedAt !== null &&
    reading.recordedAt >= load.acceptedAt &&
    isRecordedAfter(reading, previousReading) &&
    isRecordedAfter(reading, load.lastPosition)
  );
}

/** Returns nothing, `reading`, or the readings on both sides of a geofence crossing. */
export function selectPositionsToRecord(
  { load, previousReading }: RecordingState,
  reading: Position,
): Position[] {
  const stop = load[getCurrentStopKind(load)];
  if (previousReading && isAccurate(reading) && crossesGeofence(stop, previousReading, reading)) {
    const isPreviousUnrecorded = isRecordedAfter(
      previousReading,
      load.geofenceState.previousPosition,
    );
    return isPreviousUnrecorded ? [previousReading, reading] : [reading];
  }
  return isRecordingDue(load.lastPosition, reading) || changesSubStatus(load, reading)
    ? [reading]
    : [];
}

/** Whether `from` and `to` are on different sides of the stop's arrival or departure radius. */
export function crossesGeofence(stop: StopLocation, from: Coordinates, to: Coordinates): boolean {
  const center = getGeofenceCenter(stop);
  if (!center) return false;
  return [ARRIVAL_RADIUS_METERS, DEPARTURE_RADIUS_METERS].some((radiusMeters) => {
    const wasInside = calculateDistanceMeters(center, from) <= radiusMeters;
    const isInside = calculateDistanceMeters(center, to) <= radiusMeters;
    return wasInside !== isInside;
  });
}

function isRecordingDue(lastPosition: Position | null, reading: Position): boolean {
  if (!lastPosition) return true;
  const elapsedMs = calculateElapsedMs(lastPosition.recordedAt, reading.recordedAt);
  if (elapsedMs >= RECORDING_INTERVAL_MS) return true;
  // Inaccurate readings of a parked truck can be kilometers apart.
  return (
    isAccurate(reading) &&
    calculateDistanceMeters(lastPosition, reading) >= RECORDING_DISTANCE_METERS
  );
}

function changesSubStatus(load: LoadProgress, reading: Position): boolean {
  return applyPositions(load, [reading]).statusEvents.length > 0;
}

import * as z from 'zod';

import { RuleViolationError } from './errors';
import { timestampSchema } from './fields';
import { calculateDistanceMeters } from './geometry';
import { getCurrentStopKind, type LoadChange, type LoadProgress } from './load';
import { isAccurate } from './position';
import { DEPARTURE_RADIUS_METERS, getGeofenceCenter, STOP_KINDS, type StopKind } from './stop';
import { calculateElapsedMs, MINUTE_MS } from './time';

/** A longer time without a position inside the geofence can hide the departure. */
const MAX_POSITION_GAP_MS = 15 * MINUTE_MS;

export interface StopTime {
  at: string;
  source: 'gps' | 'manual' | 'pod';
}

export interface StopVisit {
  arrival: StopTime;
  /** Null while the truck is at the stop. */
  departure: StopTime | null;
  /** `departure` is only the last time that the truck is known to have been at the stop. */
  isDepartureUncertain: boolean;
}

/** Returns null until the truck has arrived at the stop. */
export function getStopVisit(load: LoadProgress, stopKind: StopKind): StopVisit | null {
  const { arrivedAt, arrivalSource, lastInsideAt } = load[stopKind];
  if (!arrivedAt) return null;
  const arrival: StopTime = { at: arrivedAt, source: arrivalSource === 'gps' ? 'gps' : 'manual' };
  const lastPresence: StopTime = lastInsideAt ? { at: lastInsideAt, source: 'gps' } : arrival;

  const departure = getRecordedDeparture(load, stopKind);
  const isDepartureUncertain = departure
    ? isAfterPositionGap(load, departure, lastPresence)
    : hasLeftStop(load, stopKind);
  return {
    arrival,
    departure: isDepartureUncertain ? lastPresence : departure,
    isDepartureUncertain,
  };
}

function getRecordedDeparture(load: LoadProgress, stopKind: StopKind): StopTime | null {
  const { departedAt, departureSource } = load[stopKind];
  if (departedAt) return { at: departedAt, source: departureSource === 'gps' ? 'gps' : 'manual' };
  if (stopKind === 'delivery' && load.deliveredAt) return { at: load.deliveredAt, source: 'pod' };
  return null;
}

function isAfterPositionGap(
  load: LoadProgress,
  departure: StopTime,
  lastPresence: StopTime,
): boolean {
  if (departure.source === 'manual') return false;
  // Without any position at or after the delivery, the POD is the only evidence of its end.
  const isUntrackedDelivery =
    departure.source === 'pod' && lastPresence.source === 'manual' && !hasLeftDelivery(load);
  if (isUntrackedDelivery) return false;
  return isPositionGap(lastPresence.at, departure.at);
}

/** True when the truck could have left unnoticed between the two timestamps. */
export function isPositionGap(lastInsideAt: string, laterTimestamp: string): boolean {
  return calculateElapsedMs(lastInsideAt, laterTimestamp) > MAX_POSITION_GAP_MS;
}

function hasLeftStop(load: LoadProgress, stopKind: StopKind): boolean {
  if (load.status !== 'in_transit') return true;
  return stopKind === 'pickup' ? getCurrentStopKind(load) === 'delivery' : hasLeftDelivery(load);
}

/** No sub-status marks a departure from the delivery, so `lastPosition` is the evidence. */
function hasLeftDelivery({ delivery, lastPosition }: LoadProgress): boolean {
  const center = getGeofenceCenter(delivery);
  if (!center || !lastPosition || !delivery.arrivedAt) return false;
  return (
    lastPosition.recordedAt > delivery.arrivedAt &&
    isAccurate(lastPosition) &&
    calculateDistanceMeters(center, lastPosition) > DEPARTURE_RADIUS_METERS
  );
}

export const confirmDepartureSchema = z.object({
  stopKind: z.enum(STOP_KINDS),
  departedAt: timestampSchema,
});
export type ConfirmDepartureInput = z.output<typeof confirmDepartureSchema>;

export interface DepartureRange {
  earliestAt: string;
  latestAt: string;
}

/** The times that `confirmDeparture` accepts, or null while the stop has no departure to set. */
export function getDepartureRange(
  load: LoadProgress,
  stopKind: StopKind,
  now: string,
): DepartureRange | null {
  const { arrivedAt } = load[stopKind];
  if (!arrivedAt) return null;
  const loadEndedAt = load.deliveredAt ?? now;
  if (stopKind === 'delivery') return { earliestAt: arrivedAt, latestAt: loadEndedAt };
  if (!hasLeftStop(load, 'pickup')) return null;
  return { earliestAt: arrivedAt, latestAt: load.delivery.arrivedAt ?? loadEndedAt };
}

/** Sets a stop's departure time as entered manually. Throws RuleViolationError when impossible. */
export function confirmDeparture<Subject extends LoadProgress>(
  load: Subject,
  { stopKind, departedAt }: ConfirmDepartureInput,
  now: string,
): LoadChange<Subject> {
  const range = getDepartureRange(load, stopKind, now);
  if (!range) {
    throw new RuleViolationError(
      'stop_not_departed',
      `Stop has no departure to confirm: loadId=${load.id}, stopKind=${stopKind}`,
    );
  }
  if (departedAt < range.earliestAt || departedAt > range.latestAt) {
    throw new RuleViolationError(
      'departure_out_of_range',
      `Departure is out of range: departedAt=${departedAt}, earliestAt=${range.earliestAt}, latestAt=${range.latestAt}`,
    );
  }
  const stop = { ...load[stopKind], departedAt, departureSource: 'manual' };
  return { load: { ...load, [stopKind]: stop }, statusEvents: [] };
}

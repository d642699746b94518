import type { Company } from './company';
import { getDepartureRange, getStopVisit, type StopTime } from './departure';
import type { Load, LoadProgress } from './load';
import type { Stop, StopKind } from './stop';
import { MINUTE_MS, shiftTimestamp } from './time';

const FREE_TIME_WARNING_MINUTES = 30;

type DetentionSetting = 'detentionFreeMinutes' | 'detentionHourlyRateCents';
type DetentionLoad = LoadProgress & Pick<Load, DetentionSetting | 'rateCents'>;
export type DetentionDefaults = Pick<Company, DetentionSetting>;

export interface Detention {
  stopKind: StopKind;
  arrival: StopTime;
  /** Null while the clock runs. */
  departure: StopTime | null;
  /** The later of the arrival and the appointment's start. */
  startedAt: string;
  freeMinutes: number;
  freeTimeEndsAt: string;
  elapsedMinutes: number;
  billableMinutes: number;
  /** The rate and the amount are null in a driver's view. */
  hourlyRateCents: number | null;
  amountCents: number | null;
  /** A position gap hides the departure, and the real time could be after free time ended. */
  needsConfirmation: boolean;
}

/** Why a stop that the truck has reached starts no clock. */
export type DetentionExclusion = 'no_appointment_time' | 'late_arrival';

/** Returns the stop's detention clock at `now`, or null where the stop earns no detention. */
export function calculateDetention(
  load: DetentionLoad,
  stopKind: StopKind,
  company: DetentionDefaults,
  now: string,
): Detention | null {
  const visit = getStopVisit(load, stopKind);
  const { windowStart } = load[stopKind];
  if (!visit || !windowStart || !hasDetentionTerms(load, company)) return null;
  if (findDetentionExclusion(load[stopKind])) return null;

  const { arrival, departure, isDepartureUncertain } = visit;
  const startedAt = arrival.at > windowStart ? arrival.at : windowStart;
  const freeMinutes = getFreeMinutes(load, company);
  const freeTimeEndsAt = shiftTimestamp(startedAt, freeMinutes * MINUTE_MS);
  const elapsedMinutes = countClockMinutes(startedAt, departure?.at ?? now);
  const billableMinutes = Math.max(0, elapsedMinutes - freeMinutes);
  const hourlyRateCents = getVisibleHourlyRateCents(load, company);
  const latestDepartureAt =
    load[stopKind].departedAt ?? getDepartureRange(load, stopKind, now)?.latestAt ?? now;
  return {
    stopKind,
    arrival,
    departure,
    startedAt,
    freeMinutes,
    freeTimeEndsAt,
    elapsedMinutes,
    billableMinutes,
    hourlyRateCents,
    amountCents:
      hourlyRateCents === null ? null : Math.round((billableMinutes * hourlyRateCents) / 60),
    needsConfirmation: isDepartureUncertain && latestDepartureAt > freeTimeEndsAt,
  };
}

/** True while the clock runs, from 30 minutes before free time ends. */
export function isDetentionNoticeDue(detention: Detention): boolean {
  const remainingFreeMinutes = detention.freeMinutes - detention.elapsedMinutes;
  return detention.departure === null && remainingFreeMinutes <= FREE_TIME_WARNING_MINUTES;
}

/** A driver's view has no hourly rate, and has free time exactly when a rate applies. */
export function hasDetentionTerms(load: DetentionLoad, company: DetentionDefaults): boolean {
  if (isDriverView(load)) return load.detentionFreeMinutes !== null;
  return getVisibleHourlyRateCents(load, company) !== null;
}

export function getFreeMinutes(load: DetentionLoad, company: DetentionDefaults): number {
  return load.detentionFreeMinutes ?? company.detentionFreeMinutes;
}

/** Returns null before the arrival, and for a stop that can earn detention. */
export function findDetentionExclusion(stop: Stop): DetentionExclusion | null {
  if (!stop.arrivedAt) return null;
  if (stop.localStartTime === null && stop.localEndTime === null) return 'no_appointment_time';
  const isLate = stop.windowEnd !== null && countClockMinutes(stop.windowEnd, stop.arrivedAt) > 0;
  return isLate ? 'late_arrival' : null;
}

function isDriverView(load: DetentionLoad): boolean {
  return load.rateCents === null;
}

function getVisibleHourlyRateCents(load: DetentionLoad, company: DetentionDefaults): number | null {
  if (isDriverView(load)) return null;
  return load.detentionHourlyRateCents ?? company.detentionHourlyRateCents;
}

/** Ignores the seconds of both times, so that the count agrees with the times that are printed. */
function countClockMinutes(startTimestamp: string, endTimestamp: string): number {
  const startMinute = Math.floor(Date.parse(startTimestamp) / MINUTE_MS);
  const endMinute = Math.floor(Date.parse(endTimestamp) / MINUTE_MS);
  return Math.max(0, endMinute - startMinute);
}

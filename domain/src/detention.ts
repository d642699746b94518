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
  /** The rate and the amount are null in a driver's view, and where no rate is set. */
  hourlyRateCents: number | null;
  amountCents: number | null;
  /** A position gap hides the departure, and the real time could be after free time ended. */
  needsConfirmation: boolean;
}

/** Returns the stop's detention clock at `now`, or null where the stop earns no detention. */
export function calculateDetention(
  load: DetentionLoad,
  stopKind: StopKind,
  company: DetentionDefaults,
  now: string,
): Detention | null {
  const visit = getStopVisit(load, stopKind);
  if (!visit || !hasDetentionTerms(load, company)) return null;
  const { arrival, departure, isDepartureUncertain } = visit;
  const startedAt = getClockStart(load[stopKind], arrival.at);
  if (!startedAt) return null;

  const freeMinutes = load.detentionFreeMinutes ?? company.detentionFreeMinutes;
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

/** A driver's view hides the load's own rate, so its own free time also turns the clock on. */
function hasDetentionTerms(load: DetentionLoad, company: DetentionDefaults): boolean {
  return (
    company.detentionHourlyRateCents !== null ||
    load.detentionHourlyRateCents !== null ||
    load.detentionFreeMinutes !== null
  );
}

function getVisibleHourlyRateCents(load: DetentionLoad, company: DetentionDefaults): number | null {
  const isDriverView = load.rateCents === null;
  if (isDriverView) return null;
  return load.detentionHourlyRateCents ?? company.detentionHourlyRateCents;
}

function getClockStart(stop: Stop, arrivedAt: string): string | null {
  const hasAppointmentTime = stop.localStartTime !== null || stop.localEndTime !== null;
  if (!hasAppointmentTime || !stop.windowStart || !stop.windowEnd) return null;
  const isLate = countClockMinutes(stop.windowEnd, arrivedAt) > 0;
  if (isLate) return null;
  return arrivedAt > stop.windowStart ? arrivedAt : stop.windowStart;
}

/** Ignores the seconds of both times, so that the count agrees with the times that are printed. */
function countClockMinutes(startTimestamp: string, endTimestamp: string): number {
  const startMinute = Math.floor(Date.parse(startTimestamp) / MINUTE_MS);
  const endMinute = Math.floor(Date.parse(endTimestamp) / MINUTE_MS);
  return Math.max(0, endMinute - startMinute);
}

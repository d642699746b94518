import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { Stop } from './stop';
import { calculateElapsedMs, DAY_MS, HOUR_MS, MINUTE_MS, shiftDate, shiftTimestamp } from './time';

/** Hermes has no reliable time zone database, so times are formatted from a fixed offset. */
type ZoneOffset = Pick<Stop, 'utcOffsetMinutes' | 'timeZoneAbbreviation'>;
type Appointment = ZoneOffset &
  Pick<Stop, 'localDate' | 'localStartTime' | 'localEndTime' | 'windowEnd'>;

const NO_BREAK_SPACE = '\u00a0';

/** Returns `Jan 8, 8:00 AM MST`. A stop that has no zone yet uses the device's offset. */
export function formatStopTime(timestamp: string, zone: ZoneOffset): string {
  const offsetMinutes = zone.utcOffsetMinutes ?? -new Date(timestamp).getTimezoneOffset();
  const { date, time } = getLocalDateTime(timestamp, offsetMinutes);
  return appendAbbreviation(formatDateTime(date, time), zone);
}

/** Formats the date and times as they were entered, or returns null when there is no date. */
export function formatAppointment(stop: Appointment): string | null {
  const { localDate, localStartTime, localEndTime } = stop;
  if (!localDate) return null;
  if (!localStartTime) {
    if (!localEndTime) return formatDate(localDate);
    return appendAbbreviation(`${formatDate(localDate)}, by ${formatTime(localEndTime)}`, stop);
  }
  const start = formatDateTime(localDate, localStartTime);
  if (!localEndTime || localEndTime === localStartTime) return appendAbbreviation(start, stop);

  const endDate = localEndTime < localStartTime ? shiftDate(localDate, 1) : localDate;
  if (endDate !== localDate || hasOffsetChange(stop)) {
    // A narrow card wraps this text after the dash, and not before the last `AM`.
    const end = formatDateTime(endDate, localEndTime).replaceAll(' ', NO_BREAK_SPACE);
    // timeZoneAbbreviation is the one in force at windowStart, and may not apply at windowEnd.
    return `${appendAbbreviation(start, stop)} – ${end}`;
  }
  return appendAbbreviation(`${start} – ${formatTime(localEndTime)}`, stop);
}

/** Returns `just now`, `12 min ago`, `2 hr 5 min ago` or `3 days ago`. */
export function formatPositionAge(recordedAt: string, now: string): string {
  const ageMs = calculateElapsedMs(recordedAt, now);
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs >= 2 * DAY_MS) return `${Math.floor(ageMs / DAY_MS)} days ago`;
  const hourCount = Math.floor(ageMs / HOUR_MS);
  const minuteCount = Math.floor((ageMs % HOUR_MS) / MINUTE_MS);
  if (hourCount === 0) return `${minuteCount} min ago`;
  return minuteCount === 0 ? `${hourCount} hr ago` : `${hourCount} hr ${minuteCount} min ago`;
}

function hasOffsetChange({ windowEnd, utcOffsetMinutes, localEndTime }: Appointment): boolean {
  if (!windowEnd || utcOffsetMinutes === null) return false;
  return getLocalDateTime(windowEnd, utcOffsetMinutes).time !== localEndTime;
}

function getLocalDateTime(
  timestamp: string,
  offsetMinutes: number,
): { date: string; time: string } {
  const localTimestamp = shiftTimestamp(timestamp, offsetMinutes * MINUTE_MS);
  return { date: localTimestamp.slice(0, 10), time: localTimestamp.slice(11, 16) };
}

function appendAbbreviation(text: string, { timeZoneAbbreviation }: ZoneOffset): string {
  return timeZoneAbbreviation ? `${text} ${timeZoneAbbreviation}` : text;
}

function formatDateTime(date: string, time: string): string {
  return `${formatDate(date)}, ${formatTime(time)}`;
}

function formatDate(date: string): string {
  return format(parseISO(date), 'MMM d');
}

/** Uses a fixed date, because the device's zone can skip `time` on a daylight-saving date. */
export function formatTime(time: string): string {
  return format(parseISO(`2001-01-01T${time}`), 'h:mm a');
}

import { TZDate } from '@date-fns/tz';

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Converts a `YYYY-MM-DD` date and an `HH:mm` time in `timeZone` to a UTC timestamp. */
export function convertLocalTime(date: string, time: string, timeZone: string): string {
  const wallClock = new Date(`${date}T${time}Z`);
  const zonedDate = new TZDate(
    wallClock.getUTCFullYear(),
    wallClock.getUTCMonth(),
    wallClock.getUTCDate(),
    wallClock.getUTCHours(),
    wallClock.getUTCMinutes(),
    timeZone,
  );
  return new Date(zonedDate.getTime()).toISOString();
}

/** Returns the `YYYY-MM-DD` date of `timestamp` in `timeZone`. */
export function getLocalDate(timestamp: string, timeZone: string): string {
  return new TZDate(timestamp, timeZone).toISOString().slice(0, 10);
}

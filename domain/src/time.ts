export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function calculateElapsedMs(startTimestamp: string, endTimestamp: string): number {
  return Date.parse(endTimestamp) - Date.parse(startTimestamp);
}

export function shiftTimestamp(timestamp: string, offsetMs: number): string {
  return new Date(Date.parse(timestamp) + offsetMs).toISOString();
}

/** Adds calendar days to a `YYYY-MM-DD` date, independently of any time zone. */
export function shiftDate(date: string, dayCount: number): string {
  return shiftTimestamp(date, dayCount * DAY_MS).slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return calculateElapsedMs(startDate, endDate) / DAY_MS;
}

/** Returns the Monday on or before a `YYYY-MM-DD` date. */
export function getWeekStart(date: string): string {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return shiftDate(date, -daysSinceMonday);
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(date: string): string {
  const dateInNextMonth = shiftDate(getMonthStart(date), 31);
  return shiftDate(getMonthStart(dateInNextMonth), -1);
}

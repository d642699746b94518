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

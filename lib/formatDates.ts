import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats a `YYYY-MM-DD` date, or a timestamp in the phone's zone, as `Jan 8, 2027`. */
export function formatFullDate(dateOrTimestamp: string): string {
  return format(parseISO(dateOrTimestamp), 'MMM d, yyyy');
}

/** The date of `time` in the phone's zone, as `YYYY-MM-DD`. */
export function getDeviceDate(time = new Date()): string {
  return format(time, 'yyyy-MM-dd');
}

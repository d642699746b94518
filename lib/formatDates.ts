import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats a `YYYY-MM-DD` date, or a timestamp in the phone's zone, as `Jan 8, 2027`. */
export function formatFullDate(dateOrTimestamp: string): string {
  return format(parseISO(dateOrTimestamp), 'MMM d, yyyy');
}

/** The phone's current date as `YYYY-MM-DD`. */
export function getDeviceDate(): string {
  return format(new Date(), 'yyyy-MM-dd');
}

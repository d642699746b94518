import { format } from 'date-fns/format';

/** Formats a timestamp in the phone's zone as `Jan 8, 2:05 PM`. */
export function formatDeviceTime(timestamp: string): string {
  return format(timestamp, 'MMM d, h:mm a');
}

import { createValidationError } from '../http/errors';
import { isTimeZone } from '../timeZones';

export function assertTimeZone(timeZone: string): void {
  if (!isTimeZone(timeZone)) throw createValidationError({ timeZone: 'Choose a time zone' });
}

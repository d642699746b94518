import { detentionFreeMinutesSchema } from '@dockmile/domain/loadInput';
import * as z from 'zod';

/** Detention free time as a user types it in hours, converted to minutes. */
export const freeHoursTextSchema = z
  .string()
  .trim()
  .regex(/^(\d+\.?|\d*\.\d+)$/, 'Enter the hours, like 2 or 1.5')
  .transform((text) => Math.round(Number(text) * 60))
  .pipe(detentionFreeMinutesSchema);

/** Two decimals are enough for `freeHoursTextSchema` to return the same minutes. */
export function formatFreeHours(freeMinutes: number): string {
  return String(Number((freeMinutes / 60).toFixed(2)));
}

import { allowBlank } from '@dockmile/domain/fields';
import { type Coordinates, coordinatesSchema } from '@dockmile/domain/geometry';
import {
  hasOrderedStopDates,
  loadFieldsSchema,
  referenceNumbersSchema,
  STOP_DATE_ORDER_ISSUE,
} from '@dockmile/domain/loadInput';
import { amountTextSchema } from '@dockmile/domain/money';
import { stopInputSchema, type StopKind } from '@dockmile/domain/stop';
import type { FieldPath } from 'react-hook-form';
import * as z from 'zod';

import { freeHoursTextSchema } from '../freeHours';

const stopValuesSchema = z.object({
  facilityName: z.string(),
  address: z.string(),
  /** `pin.address` is the stop's address at the time that the pin was set. */
  pin: coordinatesSchema.extend({ address: z.string() }).nullable(),
  localDate: z.string(),
  localStartTime: z.string(),
  localEndTime: z.string(),
});
export type StopValues = z.input<typeof stopValuesSchema>;

const stopFormSchema = stopValuesSchema
  .transform((stop): z.input<typeof stopInputSchema> => ({
    ...stop,
    ...(getActivePin(stop) ?? { lat: null, lng: null }),
  }))
  .pipe(stopInputSchema);

// Issues are reported without their array index, because one field holds every reference.
const referenceTextSchema = z.string().transform((text, context) => {
  const { data, error } = referenceNumbersSchema.safeParse(splitReferenceNumbers(text));
  for (const { message } of error?.issues ?? []) context.addIssue(message);
  return data ?? z.NEVER;
});

/** Converts the text of each field to the domain value of the same name. */
export const loadFormSchema = loadFieldsSchema
  .extend({
    referenceNumbers: referenceTextSchema,
    rateCents: amountTextSchema,
    pickup: stopFormSchema,
    delivery: stopFormSchema,
    detentionFreeMinutes: allowBlank(freeHoursTextSchema),
    detentionHourlyRateCents: allowBlank(amountTextSchema),
  })
  .refine(hasOrderedStopDates, { ...STOP_DATE_ORDER_ISSUE });
export type LoadFormValues = z.input<typeof loadFormSchema>;
export type LoadFormOutput = z.output<typeof loadFormSchema>;
/** The name of a field that holds text. */
export type FieldName = Exclude<FieldPath<LoadFormValues>, StopKind | `${string}.pin${string}`>;

/** A space is no separator, because references such as `PO 77120` contain one. */
export function splitReferenceNumbers(text: string): string[] {
  return text
    .split(/[,;\t\n]/)
    .map((reference) => reference.trim())
    .filter((reference) => reference !== '');
}

/** A pin applies only while the stop has the address that the pin was set for. */
export function getActivePin({
  pin,
  address,
}: Pick<StopValues, 'pin' | 'address'>): Coordinates | null {
  return pin?.address.trim() === address.trim() ? { lat: pin.lat, lng: pin.lng } : null;
}

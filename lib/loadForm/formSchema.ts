import { allowBlank } from '@dockmile/domain/fields';
import { type Coordinates, coordinatesSchema } from '@dockmile/domain/geometry';
import {
  detentionFreeMinutesSchema,
  hasOrderedStopDates,
  loadFieldsSchema,
  referenceNumbersSchema,
  STOP_DATE_ORDER_ISSUE,
} from '@dockmile/domain/loadInput';
import { amountTextSchema } from '@dockmile/domain/money';
import { stopInputSchema } from '@dockmile/domain/stop';
import * as z from 'zod';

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

const freeHoursTextSchema = z
  .string()
  .transform((hours) => Math.round(Number(hours) * 60))
  .pipe(z.number('Enter the hours, like 2 or 1.5'))
  .pipe(detentionFreeMinutesSchema);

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

import * as z from 'zod';

import { allowBlank, createTextSchema, emailSchema, idSchema, timestampSchema } from './fields';
import { coordinatesSchema } from './geometry';
import { amountCentsSchema } from './money';
import { LOAD_STATUSES, STOP_SUB_STATUSES } from './status';
import { type StopInput, stopInputSchema } from './stop';

export const referenceNumbersSchema = z
  .array(createTextSchema(60))
  .max(30, 'Use at most 30 reference numbers')
  .transform((references) => [...new Set(references.filter((reference) => reference !== ''))]);

export const detentionFreeMinutesSchema = z
  .int('Enter the free time')
  .min(0, 'Enter the free time')
  .max(24 * 60, 'Enter at most 24 hours');

export const loadFieldsSchema = z.object({
  brokerName: createTextSchema(120).min(1, "Enter the broker's name"),
  brokerEmail: allowBlank(emailSchema).optional(),
  referenceNumbers: referenceNumbersSchema,
  rateCents: amountCentsSchema,
  pickup: stopInputSchema,
  delivery: stopInputSchema,
  detentionFreeMinutes: detentionFreeMinutesSchema.nullish(),
  detentionHourlyRateCents: amountCentsSchema.nullish(),
});

export const STOP_DATE_ORDER_ISSUE = {
  path: ['delivery', 'localDate'],
  message: "Delivery can't be before pickup",
};

type DatedStop = Pick<StopInput, 'localDate'>;

export function hasOrderedStopDates(load: { pickup: DatedStop; delivery: DatedStop }): boolean {
  const { pickup, delivery } = load;
  return !pickup.localDate || !delivery.localDate || pickup.localDate <= delivery.localDate;
}

export const createLoadSchema = loadFieldsSchema
  .extend({ id: idSchema })
  .refine(hasOrderedStopDates, { ...STOP_DATE_ORDER_ISSUE });
export type CreateLoadInput = z.output<typeof createLoadSchema>;

export const updateLoadSchema = loadFieldsSchema.partial();
export type UpdateLoadInput = z.output<typeof updateLoadSchema>;

export const listLoadsSchema = z.object({
  status: allowBlank(z.string().pipe(z.enum(LOAD_STATUSES))).optional(),
  searchText: createTextSchema(120).optional(),
  referenceNumber: createTextSchema(60).optional(),
  cursor: createTextSchema(200).optional(),
});
export type ListLoadsInput = z.output<typeof listLoadsSchema>;

export const listBrokersSchema = listLoadsSchema.pick({ searchText: true });

export const timedActionSchema = z.object({ occurredAt: timestampSchema.optional() });

export const assignDriverSchema = timedActionSchema.extend({
  driverId: idSchema.nullable(),
  /** The driver that the admin saw on the load. The write is refused if the load has another. */
  previousDriverId: idSchema.nullish(),
});
export type AssignDriverInput = z.output<typeof assignDriverSchema>;

export const setSubStatusSchema = timedActionSchema.extend({
  subStatus: z.enum(STOP_SUB_STATUSES),
  position: coordinatesSchema.extend({ accuracyMeters: z.number().nullish() }).optional(),
});
export type SetSubStatusInput = z.output<typeof setSubStatusSchema>;

export const locationStatusSchema = z.object({ isLocationOff: z.boolean() });

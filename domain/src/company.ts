import * as z from 'zod';

import { allowBlank, createTextSchema, emailSchema } from './fields';
import { detentionFreeMinutesSchema } from './loadInput';
import { amountCentsSchema } from './money';
import type { Plan } from './plan';
import { personNameSchema } from './user';

export interface FactoringSettings {
  factorName: string;
  remitToAddress: string;
  submissionEmail: string;
  noticeOfAssignment: string;
}

export interface Company {
  id: string;
  name: string;
  mcNumber: string | null;
  dotNumber: string | null;
  address: string;
  billingEmail: string;
  timeZone: string;
  plan: Plan;
  invoicePrefix: string;
  nextInvoiceNo: number;
  paymentTermsDays: number;
  detentionFreeMinutes: number;
  /** Null for a carrier that does not bill detention. */
  detentionHourlyRateCents: number | null;
  factoring: FactoringSettings | null;
  createdAt: string;
}

/** Accepts `MC-123456`, `usdot # 123456` or `123456`, and keeps the digits. */
const registrationNumberSchema = createTextSchema(30)
  .transform((text) => text.replace(/^(MC|US ?DOT|DOT)/i, '').replace(/[\s#:.-]/g, ''))
  .pipe(z.string().regex(/^\d{1,9}$/, 'Enter the number, like 123456'));

export const companyDetailsSchema = z.object({
  name: createTextSchema(120).min(1, 'Enter your company name'),
  address: createTextSchema(300).min(1, 'Enter the address for your invoices'),
  billingEmail: emailSchema,
  timeZone: createTextSchema(64).min(1, 'Choose a time zone'),
  mcNumber: allowBlank(registrationNumberSchema).optional(),
  dotNumber: allowBlank(registrationNumberSchema).optional(),
});

export const createCompanySchema = companyDetailsSchema.extend({
  ownerName: personNameSchema,
  hasDriverRole: z.boolean(),
});
export type CreateCompanyInput = z.output<typeof createCompanySchema>;

export const invoiceDefaultsSchema = z.object({
  // An invoice number also appears in file names and email subjects.
  invoicePrefix: createTextSchema(12).regex(/^[A-Za-z0-9-]*$/, 'Use letters, numbers and dashes'),
  nextInvoiceNo: z
    .int('Enter a whole number')
    .min(1, 'Enter a number above 0')
    .max(999_999_999, 'Use at most 9 digits'),
  paymentTermsDays: z
    .int('Enter the number of days')
    .min(0, 'Enter the number of days')
    .max(365, 'Enter at most 365 days'),
});

export const factoringSettingsSchema = z.object({
  factorName: createTextSchema(120).min(1, "Enter your factoring company's name"),
  remitToAddress: createTextSchema(300).min(1, 'Enter the address where brokers send payment'),
  submissionEmail: emailSchema,
  noticeOfAssignment: createTextSchema(1000).min(1, 'Enter the notice from your factoring company'),
});

export const updateCompanySchema = z
  .object({
    ...companyDetailsSchema.shape,
    ...invoiceDefaultsSchema.shape,
    detentionFreeMinutes: detentionFreeMinutesSchema,
    detentionHourlyRateCents: amountCentsSchema.nullable(),
    factoring: factoringSettingsSchema.nullable(),
  })
  .partial();
export type UpdateCompanyInput = z.output<typeof updateCompanySchema>;

export function getNextInvoiceNumber({ invoicePrefix, nextInvoiceNo }: Company): string {
  return `${invoicePrefix}${nextInvoiceNo}`;
}

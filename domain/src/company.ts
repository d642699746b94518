import * as z from 'zod';

import { allowBlank, createTextSchema, emailSchema } from './fields';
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

export const createCompanySchema = z.object({
  name: createTextSchema(120).min(1, 'Enter your company name'),
  address: createTextSchema(300).min(1, 'Enter the address for your invoices'),
  billingEmail: emailSchema,
  timeZone: createTextSchema(64).min(1, 'Choose a time zone'),
  ownerName: personNameSchema,
  hasDriverRole: z.boolean(),
  mcNumber: allowBlank(registrationNumberSchema).optional(),
  dotNumber: allowBlank(registrationNumberSchema).optional(),
});
export type CreateCompanyInput = z.output<typeof createCompanySchema>;

import {
  type Company,
  type companyDetailsSchema,
  factoringSettingsSchema,
  invoiceDefaultsSchema,
} from '@dockmile/domain/company';
import { allowBlank } from '@dockmile/domain/fields';
import { amountTextSchema, formatCents } from '@dockmile/domain/money';
import * as z from 'zod';

import { formatFreeHours, freeHoursTextSchema } from '../freeHours';

const EMPTY_FACTORING_FIELDS = {
  factorName: '',
  remitToAddress: '',
  submissionEmail: '',
  noticeOfAssignment:
    'This invoice has been assigned to the factoring company named on it, and must be paid only to that company at its remit-to address. Payment to anyone else does not settle this invoice. Report any claim or dispute to the factoring company right away.',
};

const wholeNumberTextSchema = z
  .string()
  .trim()
  .regex(/^\d+(,\d{3})*$/, 'Enter a whole number')
  .transform((text) => Number(text.replaceAll(',', '')));

export function getCompanyDetailsFormValues(
  company: Company,
): z.input<typeof companyDetailsSchema> {
  const { name, address, billingEmail, timeZone, mcNumber, dotNumber } = company;
  return {
    name,
    address,
    billingEmail,
    timeZone,
    mcNumber: mcNumber ?? '',
    dotNumber: dotNumber ?? '',
  };
}

export const invoiceDefaultsFormSchema = invoiceDefaultsSchema.extend({
  nextInvoiceNo: wholeNumberTextSchema.pipe(invoiceDefaultsSchema.shape.nextInvoiceNo),
  paymentTermsDays: wholeNumberTextSchema.pipe(invoiceDefaultsSchema.shape.paymentTermsDays),
});

export function getInvoiceDefaultsFormValues(
  company: Company,
): z.input<typeof invoiceDefaultsFormSchema> {
  return {
    invoicePrefix: company.invoicePrefix,
    nextInvoiceNo: String(company.nextInvoiceNo),
    paymentTermsDays: String(company.paymentTermsDays),
  };
}

export const detentionFormSchema = z
  .object({ hourlyRate: allowBlank(amountTextSchema), freeHours: freeHoursTextSchema })
  .transform((fields) => ({
    detentionHourlyRateCents: fields.hourlyRate,
    detentionFreeMinutes: fields.freeHours,
  }));

export function getDetentionFormValues({
  detentionHourlyRateCents,
  detentionFreeMinutes,
}: Company): z.input<typeof detentionFormSchema> {
  return {
    hourlyRate: detentionHourlyRateCents === null ? '' : formatCents(detentionHourlyRateCents),
    freeHours: formatFreeHours(detentionFreeMinutes),
  };
}

export const factoringFormSchema = z
  .discriminatedUnion('isEnabled', [
    z.object({ isEnabled: z.literal(true), factoring: factoringSettingsSchema }),
    z.object({ isEnabled: z.literal(false), factoring: z.unknown() }),
  ])
  .transform((fields) => ({ factoring: fields.isEnabled ? fields.factoring : null }));

export function getFactoringFormValues({
  factoring,
}: Company): z.input<typeof factoringFormSchema> {
  return { isEnabled: factoring !== null, factoring: factoring ?? EMPTY_FACTORING_FIELDS };
}

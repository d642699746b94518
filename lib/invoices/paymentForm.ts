import { dateSchema } from '@dockmile/domain/fields';
import { formatCents, parseAmountCents } from '@dockmile/domain/money';
import { findPaymentViolation, type MarkPaidInput, markPaidSchema } from '@dockmile/domain/payment';
import * as z from 'zod';

interface PaymentFormValues extends Pick<MarkPaidInput, 'shortPayReason'> {
  paidDate: string;
  paidAmountCents: string;
}

// amountTextSchema does not fit: an invoice total can exceed its limit of $1,000,000.
const paidAmountTextSchema = z
  .string()
  .transform(parseAmountCents)
  .pipe(z.number('Enter dollars and cents, like 1,850.00'))
  .pipe(markPaidSchema.shape.paidAmountCents.unwrap());

export function createPaymentFormSchema(
  amountDueCents: number,
  today: string,
): z.ZodType<MarkPaidInput, PaymentFormValues> {
  return z
    .object({
      paidDate: dateSchema.refine((date) => date <= today, "The date can't be in the future"),
      paidAmountCents: paidAmountTextSchema,
      shortPayReason: markPaidSchema.shape.shortPayReason,
    })
    .refine(
      (payment) => findPaymentViolation(payment, amountDueCents) !== 'payment_exceeds_amount_due',
      { path: ['paidAmountCents'], message: `Enter at most ${formatCents(amountDueCents)}` },
    )
    .refine(
      (payment) => findPaymentViolation(payment, amountDueCents) !== 'short_pay_reason_required',
      { path: ['shortPayReason'], message: 'Choose why it was paid short' },
    );
}

import * as z from 'zod';

import { RuleViolationError } from './errors';
import { dateSchema } from './fields';
import {
  type Load,
  type LoadChange,
  type LoadProgress,
  SHORT_PAY_REASONS,
  type ShortPayReason,
} from './load';
import { timedActionSchema } from './loadInput';
import { applyTransition } from './transitions';

export const SHORT_PAY_REASON_LABELS: Record<ShortPayReason, string> = {
  factoring_fee: 'Factoring fee',
  quick_pay_fee: 'Quick-pay fee',
  deduction: 'Deduction',
};

export const markPaidSchema = timedActionSchema.extend({
  /** A date in the company's time zone. Defaults to the date of `occurredAt`. */
  paidDate: dateSchema.optional(),
  /** Defaults to the amount due. */
  paidAmountCents: z.int('Enter an amount').positive('Enter an amount above $0').optional(),
  shortPayReason: z.enum(SHORT_PAY_REASONS, 'Choose a reason').nullish(),
});
export type MarkPaidInput = z.output<typeof markPaidSchema>;

type Payment = Pick<MarkPaidInput, 'paidAmountCents' | 'shortPayReason'>;
type PayableLoad = LoadProgress & Pick<Load, 'paidAmountCents' | 'shortPayReason'>;

/** The invoice total, or the rate of a load that has no invoice. */
export function getAmountDueCents(load: {
  rateCents: number | null;
  invoice: { totalCents: number } | null;
}): number {
  return load.invoice?.totalCents ?? load.rateCents ?? 0;
}

/** Returns the error code with which `applyPayment` would refuse the payment. */
export function findPaymentViolation(
  { paidAmountCents, shortPayReason }: Payment,
  amountDueCents: number,
): 'payment_exceeds_amount_due' | 'short_pay_reason_required' | null {
  if (paidAmountCents === undefined) return null;
  if (paidAmountCents > amountDueCents) return 'payment_exceeds_amount_due';
  if (paidAmountCents < amountDueCents && !shortPayReason) return 'short_pay_reason_required';
  return null;
}

/** Throws RuleViolationError unless the load is delivered and the payment is valid. */
export function applyPayment<Subject extends PayableLoad>(
  load: Subject,
  payment: Payment,
  amountDueCents: number,
  paidAt: string,
): LoadChange<Subject> {
  const change = applyTransition(load, { type: 'mark_paid' }, paidAt);
  const { paidAmountCents = amountDueCents, shortPayReason = null } = payment;
  const violation = findPaymentViolation(payment, amountDueCents);
  if (violation) {
    throw new RuleViolationError(
      violation,
      `Invalid payment: paidAmountCents=${paidAmountCents}, amountDueCents=${amountDueCents}, shortPayReason=${shortPayReason}`,
    );
  }
  const isShort = paidAmountCents < amountDueCents;
  return {
    ...change,
    load: { ...change.load, paidAmountCents, shortPayReason: isShort ? shortPayReason : null },
  };
}

export function undoPayment<Subject extends PayableLoad>(
  load: Subject,
  occurredAt: string,
): LoadChange<Subject> {
  const change = applyTransition(load, { type: 'undo_paid' }, occurredAt);
  return { ...change, load: { ...change.load, paidAmountCents: null, shortPayReason: null } };
}

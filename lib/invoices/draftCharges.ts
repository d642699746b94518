import { type Invoice, type InvoiceLineItem, lineItemSchema } from '@dockmile/domain/invoice';
import { signedAmountTextSchema } from '@dockmile/domain/money';
import * as z from 'zod';

/** An extra line item of an invoice that is not issued yet. */
export interface DraftCharge extends InvoiceLineItem {
  /** The amount is the suggested one, and changes with it, as when a departure is corrected. */
  followsSuggestion: boolean;
}

/** The decimal keypad has no minus sign, so `isCredit` makes the amount negative. */
export const chargeFormSchema = z
  .object({
    label: lineItemSchema.shape.label,
    amountCents: signedAmountTextSchema,
    isCredit: z.boolean(),
  })
  .transform(({ label, amountCents, isCredit }) => ({
    label,
    amountCents: isCredit ? -Math.abs(amountCents) : amountCents,
  }));

/** An amount that the user typed no longer follows a suggestion. */
export function editCharge(
  charge: DraftCharge,
  { label, amountCents }: InvoiceLineItem,
): DraftCharge {
  const followsSuggestion = charge.followsSuggestion && amountCents === charge.amountCents;
  return { ...charge, label, amountCents, followsSuggestion };
}

/**
 * Gives each charge that follows a suggestion its current amount. Drops a charge when the
 * suggestion that it follows is gone, or when its receipt was deleted.
 */
export function applySuggestions(
  charges: readonly DraftCharge[],
  suggestions: readonly InvoiceLineItem[],
): DraftCharge[] {
  return charges.flatMap((charge) => {
    const suggestion = suggestions.find((candidate) => hasSameSource(candidate, charge));
    if (!suggestion) return charge.followsSuggestion || charge.receiptDocumentId ? [] : charge;
    return charge.followsSuggestion ? { ...charge, amountCents: suggestion.amountCents } : charge;
  });
}

export function listUnbilledSuggestions(
  charges: readonly DraftCharge[],
  suggestions: readonly InvoiceLineItem[],
): InvoiceLineItem[] {
  return suggestions.filter(
    (suggestion) => !charges.some((charge) => hasSameSource(suggestion, charge)),
  );
}

/** The extras of a void invoice, as the starting point of its replacement. */
export function copyInvoiceCharges({ lineItems, snapshot }: Invoice): DraftCharge[] {
  return lineItems.slice(1).map((lineItem) => ({
    ...lineItem,
    followsSuggestion: snapshot.detentions.some(
      ({ stopKind, amountCents }) =>
        stopKind === lineItem.detentionStopKind && amountCents === lineItem.amountCents,
    ),
  }));
}

function hasSameSource(suggestion: InvoiceLineItem, charge: InvoiceLineItem): boolean {
  return (
    suggestion.receiptDocumentId === charge.receiptDocumentId &&
    suggestion.detentionStopKind === charge.detentionStopKind
  );
}

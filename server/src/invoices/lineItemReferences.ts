import type { Detention } from '@dockmile/domain/detention';
import type { LoadDocument } from '@dockmile/domain/document';
import type { InvoiceLineItem } from '@dockmile/domain/invoice';

import { createValidationError } from '../http/errors';

/** Throws 400 unless each receipt and detention belongs to the load and is billed only once. */
export function validateLineItemReferences(
  extraLineItems: InvoiceLineItem[],
  documents: LoadDocument[],
  detentions: Detention[],
): void {
  const receipts = documents.filter((document) => document.type === 'receipt');
  const unbilledReceiptIds = new Set(receipts.map((receipt) => receipt.id));
  const unbilledStopKinds = new Set(detentions.map((detention) => detention.stopKind));

  for (const [index, { receiptDocumentId, detentionStopKind }] of extraLineItems.entries()) {
    if (receiptDocumentId && !unbilledReceiptIds.delete(receiptDocumentId)) {
      throw createValidationError({
        [`extraLineItems.${index}.receiptDocumentId`]:
          "This receipt is already on the invoice, or isn't from this load",
      });
    }
    if (detentionStopKind && !unbilledStopKinds.delete(detentionStopKind)) {
      throw createValidationError({
        [`extraLineItems.${index}.detentionStopKind`]:
          'This stop has no detention, or it is already on the invoice',
      });
    }
  }
}

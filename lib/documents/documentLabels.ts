import type {
  CreateDocumentInput,
  DocumentType,
  LoadDocument,
  ReceiptKind,
} from '@dockmile/domain/document';
import { formatCents } from '@dockmile/domain/money';

export const DOCUMENT_TYPE_LABELS: Record<DocumentType, string> = {
  rate_con: 'Rate confirmation',
  bol: 'Bill of lading',
  pod: 'POD',
  invoice: 'Invoice',
  receipt: 'Receipt',
};

export const RECEIPT_KIND_LABELS: Record<ReceiptKind, string> = {
  lumper: 'Lumper',
  scale: 'Scale',
  toll: 'Toll',
};

/** `POD, page 2` or `Lumper receipt, $185.00`. */
export function getDocumentLabel(document: LoadDocument | CreateDocumentInput): string {
  const { type, receiptKind, amountCents, pageNumber, pageCount = 1 } = document;
  if (receiptKind && amountCents) {
    return `${RECEIPT_KIND_LABELS[receiptKind]} receipt, ${formatCents(amountCents)}`;
  }
  const typeLabel = DOCUMENT_TYPE_LABELS[type];
  return pageCount > 1 ? `${typeLabel}, page ${pageNumber}` : typeLabel;
}

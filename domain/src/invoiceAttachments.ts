import { getPodProgress, type LoadDocument } from './document';
import type { Invoice } from './invoice';

export interface InvoiceAttachments {
  /** The uploaded rate confirmations, POD pages and billed receipts, in that order. */
  documents: LoadDocument[];
  /** The files not uploaded yet, except POD pages that the invoice went ahead without. */
  pendingCount: number;
}

/** Selects the documents that support an invoice from those of its load. */
export function getInvoiceAttachments(
  invoice: Pick<Invoice, 'lineItems' | 'snapshot'>,
  loadDocuments: readonly LoadDocument[],
): InvoiceAttachments {
  const rateConfirmations = loadDocuments.filter((document) => document.type === 'rate_con');
  const podPages = loadDocuments.filter((document) => document.type === 'pod');
  const receipts = invoice.lineItems.flatMap(
    (lineItem) => loadDocuments.find(({ id }) => id === lineItem.receiptDocumentId) ?? [],
  );

  const { uploadedCount, expectedCount } = getPodProgress(podPages);
  const pendingPodPageCount = invoice.snapshot.isPodPartial ? 0 : expectedCount - uploadedCount;
  const otherPendingDocuments = [...rateConfirmations, ...receipts].filter(
    (document) => !document.uploaded,
  );
  return {
    documents: [...rateConfirmations, ...podPages, ...receipts].filter(
      (document) => document.uploaded,
    ),
    pendingCount: pendingPodPageCount + otherPendingDocuments.length,
  };
}

import type { LoadDocument } from '@dockmile/domain/document';
import { getInvoiceBaseName, type Invoice } from '@dockmile/domain/invoice';
import { getInvoiceAttachments } from '@dockmile/domain/invoiceAttachments';

import type { HttpClient } from '@/apis/client';
import { downloadDocument, uploadDocument } from '@/apis/documents';
import { downloadMergedPdf } from '@/apis/invoices';
import type { Services } from '@/services/services';
import { confirmAction } from '@/store/dialogStore';

import { renderInvoiceHtml } from './invoiceHtml';

export const PDF_MIME = 'application/pdf';

interface FileDependencies {
  api: HttpClient;
  services: Pick<Services, 'files' | 'generateId' | 'print'>;
}

/** An invoice and its load's documents, as the server has them now. */
export interface InvoiceWithDocuments {
  invoice: Invoice;
  loadDocuments: LoadDocument[];
}

/** Resolves with the URI of the invoice's stored PDF, which is printed and stored if missing. */
export async function prepareInvoicePdf(
  { api, services }: FileDependencies,
  { invoice, loadDocuments }: InvoiceWithDocuments,
): Promise<string> {
  const { id: invoiceId, loadId, documentId } = invoice;
  const baseName = getInvoiceBaseName(invoice);
  if (documentId) return downloadDocument(api, { id: documentId, mime: PDF_MIME }, baseName);

  const printedUri = await services.print.printToPdf(renderInvoiceHtml(invoice));
  const uri = await services.files.copyToCache(printedUri, `${baseName}.pdf`);
  // Reusing the document of an interrupted upload leaves none that is pending forever.
  const pendingDocument = loadDocuments.find((document) => document.invoiceId === invoiceId);
  const id = pendingDocument?.id ?? services.generateId();
  await uploadDocument(api, { id, loadId, invoiceId, type: 'invoice', mime: PDF_MIME }, uri);
  return uri;
}

/** Resolves with the merged PDF's URI, or with null when the user waits for pending uploads. */
export async function prepareMergedPdf(
  dependencies: FileDependencies,
  { invoice, loadDocuments }: InvoiceWithDocuments,
): Promise<string | null> {
  if (!invoice.documentId) await prepareInvoicePdf(dependencies, { invoice, loadDocuments });
  const { pendingCount } = getInvoiceAttachments(invoice, loadDocuments);
  if (pendingCount > 0 && !(await confirmOmission(pendingCount))) return null;
  return downloadMergedPdf(dependencies.api, invoice.id, {
    fileName: `${getInvoiceBaseName(invoice)}-with-documents.pdf`,
    omitPending: pendingCount > 0,
  });
}

/**
 * Resolves with the URIs to attach: the merged PDF for a factor, and otherwise the invoice, POD and
 * billed receipts. Resolves with null when the user waits for pending uploads.
 */
export async function prepareMailAttachments(
  dependencies: FileDependencies,
  { invoice, loadDocuments }: InvoiceWithDocuments,
): Promise<string[] | null> {
  if (invoice.snapshot.factoring) {
    const mergedUri = await prepareMergedPdf(dependencies, { invoice, loadDocuments });
    return mergedUri === null ? null : [mergedUri];
  }

  const invoiceUri = await prepareInvoicePdf(dependencies, { invoice, loadDocuments });
  // The broker wrote the rate confirmation, and needs no copy.
  const candidates = loadDocuments.filter((document) => document.type !== 'rate_con');
  const { documents, pendingCount } = getInvoiceAttachments(invoice, candidates);
  if (pendingCount > 0 && !(await confirmOmission(pendingCount))) return null;
  const documentUris = await Promise.all(
    documents.map((document) =>
      downloadDocument(
        dependencies.api,
        document,
        `${getInvoiceBaseName(invoice)}-${getAttachmentSuffix(document, documents)}`,
      ),
    ),
  );
  return [invoiceUri, ...documentUris];
}

/** Returns `POD-2` for the second POD page in `documents`. */
function getAttachmentSuffix(document: LoadDocument, documents: LoadDocument[]): string {
  const index = documents.filter(({ type }) => type === document.type).indexOf(document);
  return `${document.type === 'pod' ? 'POD' : 'Receipt'}-${index + 1}`;
}

function confirmOmission(pendingCount: number): Promise<boolean> {
  return confirmAction({
    title: 'Still uploading',
    message:
      pendingCount === 1
        ? "1 file for this invoice hasn't been uploaded yet, and would be left out."
        : `${pendingCount} files for this invoice haven't been uploaded yet, and would be left out.`,
    confirmLabel: 'Send anyway',
    cancelLabel: 'Wait',
  });
}

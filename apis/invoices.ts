import type { CreateInvoiceInput, Invoice, InvoicePreview } from '@dockmile/domain/invoice';

import type { HttpClient } from './client';

export function getInvoicePreview(api: HttpClient, loadId: string): Promise<InvoicePreview> {
  return api.sendRequest((routes) =>
    routes.loads[':id']['invoice-preview'].$get({ param: { id: loadId } }),
  );
}

/** Resolves with the load's current invoice, then its void ones from the most recently voided. */
export async function listLoadInvoices(api: HttpClient, loadId: string): Promise<Invoice[]> {
  const { invoices } = await api.sendRequest((routes) =>
    routes.loads[':id'].invoices.$get({ param: { id: loadId } }),
  );
  return invoices;
}

export function getInvoice(api: HttpClient, id: string): Promise<Invoice> {
  return api.sendRequest((routes) => routes.invoices[':id'].$get({ param: { id } }));
}

/** Repeating `json.id` returns the same invoice and uses no number. */
export function createInvoice(api: HttpClient, json: CreateInvoiceInput): Promise<Invoice> {
  return api.sendRequest((routes) => routes.invoices.$post({ json }));
}

export function markInvoiceSent(api: HttpClient, id: string): Promise<Invoice> {
  return api.sendRequest((routes) =>
    routes.invoices[':id']['mark-sent'].$post({ param: { id }, json: {} }),
  );
}

export function voidInvoice(api: HttpClient, id: string): Promise<Invoice> {
  return api.sendRequest((routes) => routes.invoices[':id'].void.$post({ param: { id } }));
}

/** Resolves with the URI of a cache file named `fileName`. */
export function downloadMergedPdf(
  api: HttpClient,
  id: string,
  { fileName, omitPending }: { fileName: string; omitPending: boolean },
): Promise<string> {
  return api.downloadFile(`/invoices/${id}/merged-pdf?omitPending=${omitPending}`, fileName);
}

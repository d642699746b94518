import { calculateDetention, type Detention, type DetentionDefaults } from './detention';
import { getPodProgress, type LoadDocument, type ReceiptKind } from './document';
import type { InvoiceLineItem } from './invoice';
import type { Load } from './load';
import { STOP_KINDS } from './stop';

/** Each value is also the error code with which `POST /invoices` refuses the load. */
export type InvoiceBlocker =
  | 'already_invoiced'
  | 'load_already_paid'
  | 'load_not_delivered'
  | 'reference_required'
  | 'pod_required'
  | 'pod_incomplete';

const RECEIPT_LABELS: Record<ReceiptKind, string> = {
  lumper: 'Lumper fee',
  scale: 'Scale ticket',
  toll: 'Toll',
};

/** Only `pod_incomplete` can be overridden. A missing broker email blocks sending, not creating. */
export function listInvoiceBlockers(
  load: Pick<Load, 'status' | 'invoiceId' | 'referenceNumbers' | 'documents'>,
): InvoiceBlocker[] {
  if (load.invoiceId) return ['already_invoiced'];
  if (load.status === 'paid') return ['load_already_paid'];
  if (load.status !== 'delivered') return ['load_not_delivered'];

  const blockers: InvoiceBlocker[] = [];
  if (load.referenceNumbers.length === 0) blockers.push('reference_required');
  const { uploadedCount, expectedCount } = getPodProgress(load.documents);
  if (uploadedCount === 0) blockers.push('pod_required');
  else if (uploadedCount < expectedCount) blockers.push('pod_incomplete');
  return blockers;
}

/** The extras that the preview offers. They are billed only when sent as `extraLineItems`. */
export function suggestLineItems(
  load: Load,
  company: DetentionDefaults,
  now: string,
): InvoiceLineItem[] {
  const detentions = STOP_KINDS.flatMap(
    (stopKind) => calculateDetention(load, stopKind, company, now) ?? [],
  );
  return [
    ...detentions.flatMap((detention) => buildDetentionLineItem(detention) ?? []),
    ...load.documents.flatMap((document) => buildReceiptLineItem(document) ?? []),
  ];
}

/** The clocks of the stops whose detention `lineItems` bills. */
export function listBilledDetentions(
  lineItems: readonly InvoiceLineItem[],
  load: Load,
  company: DetentionDefaults,
  now: string,
): Detention[] {
  return lineItems
    .flatMap((lineItem) => lineItem.detentionStopKind ?? [])
    .flatMap((stopKind) => calculateDetention(load, stopKind, company, now) ?? []);
}

export function sumDetentionCents(detentions: readonly Detention[]): number {
  return detentions.reduce((totalCents, { amountCents }) => totalCents + (amountCents ?? 0), 0);
}

function buildDetentionLineItem({ stopKind, amountCents }: Detention): InvoiceLineItem | null {
  if (!amountCents) return null;
  return { label: `Detention at ${stopKind}`, amountCents, detentionStopKind: stopKind };
}

function buildReceiptLineItem(document: LoadDocument): InvoiceLineItem | null {
  const { id, receiptKind, amountCents } = document;
  if (!receiptKind || !amountCents) return null;
  return { label: RECEIPT_LABELS[receiptKind], amountCents, receiptDocumentId: id };
}

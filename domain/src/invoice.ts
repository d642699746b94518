import * as z from 'zod';

import type { Company, FactoringSettings } from './company';
import type { Detention } from './detention';
import { createTextSchema, idSchema } from './fields';
import type { Load } from './load';
import { signedAmountCentsSchema } from './money';
import { type Stop, STOP_KINDS } from './stop';

const MAX_EXTRA_LINE_ITEMS = 50;

export const lineItemSchema = z.object({
  label: createTextSchema(200).min(1, 'Say what this charge is for'),
  amountCents: signedAmountCentsSchema,
  /** The receipt that this line bills, which then joins the merged PDF. */
  receiptDocumentId: idSchema.optional(),
  /** The stop whose detention this line bills, whose times the invoice then prints. */
  detentionStopKind: z.enum(STOP_KINDS).optional(),
});
export type InvoiceLineItem = z.output<typeof lineItemSchema>;

export const createInvoiceSchema = z.object({
  id: idSchema,
  loadId: idSchema,
  extraLineItems: z
    .array(lineItemSchema)
    .max(MAX_EXTRA_LINE_ITEMS, `Use at most ${MAX_EXTRA_LINE_ITEMS} extra charges`)
    .optional(),
  /** Goes ahead although some POD pages are not uploaded. */
  allowPartialPod: z.boolean().optional(),
  /** False bills the broker directly although the company has a factor. */
  useFactoring: z.boolean().optional(),
  /** The total that the user approved. Any other total refuses the request. */
  expectedTotalCents: z.int().optional(),
  /** The calculated detention of the billed stops, as the user saw it. Any other sum refuses. */
  expectedDetentionCents: z.int().optional(),
});
export type CreateInvoiceInput = z.output<typeof createInvoiceSchema>;

export interface InvoiceStop extends Pick<
  Stop,
  'address' | 'facilityName' | 'cityState' | 'timeZoneAbbreviation' | 'utcOffsetMinutes'
> {
  /** The local date on which the truck was there, or else the appointment's date. */
  date: string | null;
}

/** The details that the PDF prints, as they were when the invoice was created. */
export interface InvoiceSnapshot {
  carrier: Pick<Company, 'name' | 'address' | 'billingEmail' | 'mcNumber' | 'dotNumber'>;
  /** When null, payment is remitted to the carrier's address. */
  factoring: FactoringSettings | null;
  /** False when the admin switched factoring off for this invoice. */
  useFactoring: boolean;
  broker: { name: string; email: string | null };
  referenceNumbers: string[];
  pickup: InvoiceStop;
  delivery: InvoiceStop;
  paymentTermsDays: number;
  /** One entry for each stop that a line item bills. */
  detentions: Detention[];
  /** The admin chose to go ahead while POD pages were missing. */
  isPodPartial: boolean;
}

/** What an invoice created now would get. `number` is not reserved. */
export interface InvoicePreview {
  number: string;
  issuedAt: string;
  dueAt: string;
}

export interface Invoice extends InvoicePreview {
  id: string;
  loadId: string;
  /** The linehaul, then the extras. */
  lineItems: InvoiceLineItem[];
  totalCents: number;
  snapshot: InvoiceSnapshot;
  /** See `getInvoiceRecipient`. */
  recipientEmail: string | null;
  /** The invoice's most recently uploaded PDF. */
  documentId: string | null;
  sentAt: string | null;
  /** Days from `dueAt` to the company's current date. Zero unless the invoice is overdue. */
  daysOverdue: number;
  paidAt: string | null;
  voidedAt: string | null;
  createdAt: string;
}

export const NONPOSITIVE_TOTAL_MESSAGE = 'The invoice total must be above $0';

export function buildLineItems(
  rateCents: number,
  extraLineItems: readonly InvoiceLineItem[],
): InvoiceLineItem[] {
  return [{ label: 'Linehaul', amountCents: rateCents }, ...extraLineItems];
}

/** Also the prefix of the names of the invoice's attachments. */
export function getInvoiceBaseName({ number }: Pick<Invoice, 'number'>): string {
  return `Invoice-${number}`;
}

export function calculateTotalCents(lineItems: readonly InvoiceLineItem[]): number {
  return lineItems.reduce((totalCents, lineItem) => totalCents + lineItem.amountCents, 0);
}

/**
 * The address for an invoice that was issued with `invoiceFactoring`. It follows the load and the
 * company instead of the snapshot, so that a missing or mistyped email can be fixed afterwards.
 */
export function getInvoiceRecipient(
  invoiceFactoring: FactoringSettings | null,
  load: Pick<Load, 'brokerEmail'>,
  { factoring }: Pick<Company, 'factoring'>,
): string | null {
  if (!invoiceFactoring) return load.brokerEmail;
  if (factoring?.factorName === invoiceFactoring.factorName) return factoring.submissionEmail;
  return invoiceFactoring.submissionEmail;
}

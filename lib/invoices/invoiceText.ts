import type { Invoice, InvoiceSnapshot, InvoiceStop } from '@dockmile/domain/invoice';
import { formatCents } from '@dockmile/domain/money';

import { formatFullDate } from '../formatDates';

export function formatPaymentTerms(paymentTermsDays: number): string {
  return paymentTermsDays === 0 ? 'Due on receipt' : `Net ${paymentTermsDays}`;
}

/** Returns `MC 123456 · USDOT 7654321`, without a number that the carrier does not have. */
export function formatRegistrations({ mcNumber, dotNumber }: InvoiceSnapshot['carrier']): string {
  return [mcNumber && `MC ${mcNumber}`, dotNumber && `USDOT ${dotNumber}`]
    .filter(Boolean)
    .join(' · ');
}

/** The email to the broker, or to the factor of a factored invoice. */
export function buildInvoiceEmail(invoice: Invoice): { subject: string; body: string } {
  const { carrier, broker, factoring, referenceNumbers, pickup, delivery } = invoice.snapshot;
  const introduction = factoring
    ? `Please fund invoice ${invoice.number}. It is attached with its supporting documents.`
    : `Invoice ${invoice.number} is attached with the signed POD.`;
  const details = [
    `Billed to: ${broker.name}`,
    `Reference: ${referenceNumbers.join(', ')}`,
    `Route: ${getStopName(pickup)} to ${getStopName(delivery)}`,
    `Amount: ${formatCents(invoice.totalCents)}`,
    `Due: ${formatFullDate(invoice.dueAt)}`,
  ];
  const signature = [
    'Thank you,',
    carrier.name,
    formatRegistrations(carrier),
    carrier.billingEmail,
  ];
  return {
    subject: `Invoice ${invoice.number} for load ${referenceNumbers[0]} from ${carrier.name}`,
    body: ['Hello,', introduction, details.join('\n'), signature.filter(Boolean).join('\n')].join(
      '\n\n',
    ),
  };
}

function getStopName(stop: InvoiceStop): string {
  return stop.cityState ?? stop.address;
}

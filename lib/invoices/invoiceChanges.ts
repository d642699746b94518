import type { Company } from '@dockmile/domain/company';
import type { Invoice } from '@dockmile/domain/invoice';
import type { Load } from '@dockmile/domain/load';
import { STOP_KINDS } from '@dockmile/domain/stop';

const CARRIER_FIELDS = ['name', 'address', 'billingEmail', 'mcNumber', 'dotNumber'] as const;
const PRINTED_FACTOR_FIELDS = ['factorName', 'remitToAddress', 'noticeOfAssignment'] as const;

/** Names, in the user's words, what has changed since `invoice` was created. */
export function listInvoiceChanges(invoice: Invoice, load: Load, company: Company): string[] {
  // A new company setting would otherwise flag every invoice that is waiting for payment.
  const companyChanges = invoice.sentAt ? [] : listCompanyChanges(invoice, company);
  return [...listLoadChanges(invoice, load), ...companyChanges];
}

function listLoadChanges({ snapshot, createdAt }: Invoice, load: Load): string[] {
  const changes: string[] = [];
  if (snapshot.broker.name !== load.brokerName) changes.push('broker');
  if (snapshot.referenceNumbers.join() !== load.referenceNumbers.join()) {
    changes.push('reference numbers');
  }
  if (STOP_KINDS.some((stopKind) => snapshot[stopKind].address !== load[stopKind].address)) {
    changes.push('stops');
  }
  const receipts = load.documents.filter((document) => document.type === 'receipt');
  if (receipts.some((receipt) => receipt.createdAt > createdAt)) changes.push('receipts');
  return changes;
}

function listCompanyChanges({ snapshot }: Invoice, company: Company): string[] {
  const changes: string[] = [];
  if (CARRIER_FIELDS.some((field) => snapshot.carrier[field] !== company[field])) {
    changes.push('company details');
  }
  if (snapshot.paymentTermsDays !== company.paymentTermsDays) changes.push('payment terms');
  const factoring = snapshot.useFactoring ? company.factoring : null;
  if (PRINTED_FACTOR_FIELDS.some((field) => snapshot.factoring?.[field] !== factoring?.[field])) {
    changes.push('factoring');
  }
  return changes;
}

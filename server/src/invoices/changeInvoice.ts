import { RuleViolationError } from '@dockmile/domain/errors';
import type { Invoice } from '@dockmile/domain/invoice';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { invoices } from '../db/schema/invoices';
import { type Actor, resolveActionTime } from '../http/context';
import { lockLoad, touchLoad } from '../loads/loadStore';
import { getInvoice } from './readInvoices';

/** `sentAt` keeps the time of the first sending. */
export function markInvoiceSent(
  transaction: Transaction,
  actor: Actor,
  invoiceId: string,
  occurredAt?: string,
): Promise<Invoice> {
  return changeInvoice(transaction, actor, invoiceId, (invoice) => {
    assertNotVoided(invoice);
    return { sentAt: invoice.sentAt ?? resolveActionTime(actor, occurredAt) };
  });
}

export function voidInvoice(
  transaction: Transaction,
  actor: Actor,
  invoiceId: string,
): Promise<Invoice> {
  return changeInvoice(transaction, actor, invoiceId, (invoice) => {
    if (invoice.paidAt) {
      throw new RuleViolationError(
        'invoice_paid',
        `A paid invoice cannot be voided: id=${invoiceId}`,
      );
    }
    return { voidedAt: invoice.voidedAt ?? actor.now };
  });
}

export function assertNotVoided(invoice: Invoice): void {
  if (!invoice.voidedAt) return;
  throw new RuleViolationError('invoice_voided', `Invoice is void: id=${invoice.id}`);
}

/** The load's lock guards its invoices, so the invoice is read again once that lock is held. */
async function changeInvoice(
  transaction: Transaction,
  actor: Actor,
  invoiceId: string,
  getChangedFields: (invoice: Invoice) => Partial<Pick<Invoice, 'sentAt' | 'voidedAt'>>,
): Promise<Invoice> {
  const { loadId } = await getInvoice(transaction, actor, invoiceId);
  const lockedLoad = await lockLoad(transaction, actor, loadId);
  const invoice = await getInvoice(transaction, actor, invoiceId);
  const changedFields = getChangedFields(invoice);
  await transaction.update(invoices).set(changedFields).where(eq(invoices.id, invoiceId));
  await touchLoad(transaction, lockedLoad, actor.now);
  return getInvoice(transaction, actor, invoiceId);
}

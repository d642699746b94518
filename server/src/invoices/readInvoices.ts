import { getInvoiceRecipient, type Invoice } from '@dockmile/domain/invoice';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { QueryExecutor } from '../db/database';
import { documents } from '../db/schema/documents';
import { invoices } from '../db/schema/invoices';
import { loads } from '../db/schema/loads';
import type { Actor } from '../http/context';
import { createNotFoundError } from '../http/errors';
import { countDaysOverdue } from './countDaysOverdue';

/** The condition that joins a load to its one invoice that is not void. */
export const IS_CURRENT_INVOICE = sql`${invoices.loadId} = ${loads.id} and ${invoices.voidedAt} is null`;

export const INVOICE_DOCUMENT_ID = sql<string | null>`(
  select ${documents.id} from ${documents}
  where ${documents.invoiceId} = ${invoices.id} and ${documents.uploaded}
  order by ${documents.createdAt} desc limit 1
)`;

/** Returns the company's invoices that match `condition`: current ones, then the last voided. */
export async function findInvoices(
  executor: QueryExecutor,
  actor: Actor,
  condition: SQL,
): Promise<Invoice[]> {
  const { company } = actor;
  const rows = await executor
    .select({
      invoice: invoices,
      documentId: INVOICE_DOCUMENT_ID,
      paidAt: loads.paidAt,
      brokerEmail: loads.brokerEmail,
    })
    .from(invoices)
    .innerJoin(loads, eq(loads.id, invoices.loadId))
    .where(and(eq(invoices.companyId, company.id), condition))
    .orderBy(desc(invoices.voidedAt));
  return rows.map(({ invoice: { companyId, ...invoice }, documentId, paidAt, brokerEmail }) => ({
    ...invoice,
    documentId,
    paidAt: invoice.voidedAt ? null : paidAt,
    daysOverdue: paidAt || invoice.voidedAt ? 0 : countDaysOverdue(actor, invoice.dueAt),
    recipientEmail: getInvoiceRecipient(invoice.snapshot.factoring, { brokerEmail }, company),
  }));
}

export async function getInvoice(
  executor: QueryExecutor,
  actor: Actor,
  invoiceId: string,
): Promise<Invoice> {
  const [invoice] = await findInvoices(executor, actor, eq(invoices.id, invoiceId));
  if (!invoice) throw createNotFoundError('Invoice', invoiceId);
  return invoice;
}

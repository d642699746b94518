import type { Company } from '@dockmile/domain/company';
import { getInvoiceRecipient } from '@dockmile/domain/invoice';
import type { OverdueInvoice, Receivables, UninvoicedLoad } from '@dockmile/domain/revenue';
import { countDaysBetween } from '@dockmile/domain/time';
import { and, type Column, eq, isNotNull, isNull, lt, type SQL, sql } from 'drizzle-orm';

import { getSingleRow, type QueryExecutor } from '../db/database';
import { invoices } from '../db/schema/invoices';
import { loads } from '../db/schema/loads';
import { INVOICE_DOCUMENT_ID, IS_CURRENT_INVOICE } from '../invoices/readInvoices';
import { getLocalDate } from '../timeZones';
import { DELIVERED_AT } from './columns';

const MAX_LIST_LENGTH = 200;

export async function getReceivables(
  executor: QueryExecutor,
  company: Company,
  today: string,
): Promise<Receivables> {
  const isUninvoiced = isNull(invoices.loadId);
  const totals = await executor
    .select({
      outstandingCents: sumWhere(invoices.totalCents, isNotNull(invoices.loadId)),
      overdueCents: sumWhere(invoices.totalCents, isPastDue(today)),
      overdueCount: countWhere(isPastDue(today)),
      uninvoicedCents: sumWhere(loads.rateCents, isUninvoiced),
      uninvoicedCount: countWhere(isUninvoiced),
    })
    .from(loads)
    .leftJoin(invoices, IS_CURRENT_INVOICE)
    .where(isAwaitingPayment(company));
  return {
    ...getSingleRow(totals),
    overdueInvoices: await listOverdueInvoices(executor, company, today),
    uninvoicedLoads: await listUninvoicedLoads(executor, company),
  };
}

async function listOverdueInvoices(
  executor: QueryExecutor,
  company: Company,
  today: string,
): Promise<OverdueInvoice[]> {
  const rows = await executor
    .select({
      id: invoices.id,
      loadId: invoices.loadId,
      number: invoices.number,
      issuedAt: invoices.issuedAt,
      dueAt: invoices.dueAt,
      totalCents: invoices.totalCents,
      sentAt: invoices.sentAt,
      documentId: INVOICE_DOCUMENT_ID,
      snapshot: invoices.snapshot,
      brokerEmail: loads.brokerEmail,
    })
    .from(loads)
    .innerJoin(invoices, IS_CURRENT_INVOICE)
    .where(and(isAwaitingPayment(company), isPastDue(today)))
    .orderBy(invoices.dueAt, invoices.createdAt)
    .limit(MAX_LIST_LENGTH);
  return rows.map(({ snapshot, brokerEmail, ...invoice }) => ({
    ...invoice,
    daysOverdue: countDaysBetween(invoice.dueAt, today),
    brokerName: snapshot.broker.name,
    referenceNumbers: snapshot.referenceNumbers,
    factorName: snapshot.factoring?.factorName ?? null,
    recipientEmail: getInvoiceRecipient(snapshot.factoring, { brokerEmail }, company),
  }));
}

async function listUninvoicedLoads(
  executor: QueryExecutor,
  company: Company,
): Promise<UninvoicedLoad[]> {
  const rows = await executor
    .select({
      id: loads.id,
      brokerName: loads.brokerName,
      referenceNumbers: loads.referenceNumbers,
      rateCents: loads.rateCents,
      deliveredAt: DELIVERED_AT,
    })
    .from(loads)
    .leftJoin(invoices, IS_CURRENT_INVOICE)
    .where(and(isAwaitingPayment(company), isNull(invoices.loadId)))
    .orderBy(loads.deliveredAt, loads.id)
    .limit(MAX_LIST_LENGTH);
  return rows.map(({ deliveredAt, ...load }) => ({
    ...load,
    deliveredDate: getLocalDate(deliveredAt, company.timeZone),
  }));
}

function isAwaitingPayment(company: Company): SQL | undefined {
  return and(eq(loads.companyId, company.id), eq(loads.status, 'delivered'));
}

function isPastDue(today: string): SQL {
  return lt(invoices.dueAt, today);
}

function sumWhere(column: Column, condition: SQL): SQL<number> {
  return sql`coalesce(sum(${column}) filter (where ${condition}), 0)`.mapWith(Number);
}

function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

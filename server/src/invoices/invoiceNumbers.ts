import { type Company, getNextInvoiceNumber } from '@dockmile/domain/company';
import type { InvoicePreview } from '@dockmile/domain/invoice';
import { shiftDate } from '@dockmile/domain/time';
import { eq, sql } from 'drizzle-orm';

import { getSingleRow, type QueryExecutor, type Transaction } from '../db/database';
import { companies } from '../db/schema/accounts';
import { invoices } from '../db/schema/invoices';
import { getLocalDate } from '../timeZones';

export async function previewNumberAndDates(
  executor: QueryExecutor,
  company: Company,
  now: string,
): Promise<InvoicePreview> {
  return buildNumberAndDates(company, await findUnusedSequenceNumber(executor, company), now);
}

export async function allocateNumberAndDates(
  transaction: Transaction,
  lockedCompany: Company,
  now: string,
): Promise<InvoicePreview> {
  const sequenceNumber = await findUnusedSequenceNumber(transaction, lockedCompany);
  await transaction
    .update(companies)
    .set({ nextInvoiceNo: sequenceNumber + 1 })
    .where(eq(companies.id, lockedCompany.id));
  return buildNumberAndDates(lockedCompany, sequenceNumber, now);
}

/** After a change to `invoicePrefix` or `nextInvoiceNo`, the counter can reach issued numbers. */
async function findUnusedSequenceNumber(
  executor: QueryExecutor,
  company: Company,
): Promise<number> {
  const { rows } = await executor.execute<{ value: number }>(sql`
    with recursive candidates (value) as (
      select ${company.nextInvoiceNo}::integer
      union all
      select value + 1 from candidates where (
        select true from ${invoices}
        where ${invoices.companyId} = ${company.id}
          and ${invoices.number} = ${company.invoicePrefix}::text || value
      )
    )
    select max(value) as value from candidates`);
  return getSingleRow(rows).value;
}

function buildNumberAndDates(
  company: Company,
  sequenceNumber: number,
  now: string,
): InvoicePreview {
  const issuedAt = getLocalDate(now, company.timeZone);
  return {
    number: getNextInvoiceNumber({ ...company, nextInvoiceNo: sequenceNumber }),
    issuedAt,
    dueAt: shiftDate(issuedAt, company.paymentTermsDays),
  };
}

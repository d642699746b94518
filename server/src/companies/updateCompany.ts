import {
  type Company,
  getNextInvoiceNumber,
  type UpdateCompanyInput,
} from '@dockmile/domain/company';
import { and, eq } from 'drizzle-orm';

import { getSingleRow, type Transaction } from '../db/database';
import { companies } from '../db/schema/accounts';
import { invoices } from '../db/schema/invoices';
import type { Actor } from '../http/context';
import { createValidationError } from '../http/errors';
import { assertTimeZone } from './assertTimeZone';
import { lockCompany } from './lockCompany';

export async function updateCompany(
  transaction: Transaction,
  actor: Actor,
  changes: UpdateCompanyInput,
): Promise<Company> {
  if (changes.timeZone) assertTimeZone(changes.timeZone);
  const company = await lockCompany(transaction, actor.company.id);
  if (Object.keys(changes).length === 0) return company;

  const updatedCompany = getSingleRow(
    await transaction
      .update(companies)
      .set(changes)
      .where(eq(companies.id, company.id))
      .returning(),
  );
  const invoiceNumber = getNextInvoiceNumber(updatedCompany);
  if (invoiceNumber !== getNextInvoiceNumber(company)) {
    await assertInvoiceNumberUnused(transaction, company.id, invoiceNumber);
  }
  return updatedCompany;
}

/** A voided invoice keeps its number. */
async function assertInvoiceNumberUnused(
  transaction: Transaction,
  companyId: string,
  invoiceNumber: string,
): Promise<void> {
  const invoiceCount = await transaction.$count(
    invoices,
    and(eq(invoices.companyId, companyId), eq(invoices.number, invoiceNumber)),
  );
  if (invoiceCount > 0) {
    throw createValidationError({
      nextInvoiceNo: `Invoice ${invoiceNumber} was already issued. Enter a number you haven't used.`,
    });
  }
}

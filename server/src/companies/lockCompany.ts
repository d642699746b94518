import type { Company } from '@dockmile/domain/company';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { companies } from '../db/schema/accounts';
import { createNotFoundError } from '../http/errors';

/** Serializes seat checks and invoice numbering. Take this lock before any load or user lock. */
export async function lockCompany(transaction: Transaction, companyId: string): Promise<Company> {
  const [company] = await transaction
    .select()
    .from(companies)
    .where(eq(companies.id, companyId))
    .for('no key update');
  if (!company) throw createNotFoundError('Company', companyId);
  return company;
}

import type { Company, CreateCompanyInput } from '@dockmile/domain/company';
import type { User } from '@dockmile/domain/user';

import { getSingleRow } from '../db/database';
import { companies } from '../db/schema/accounts';
import type { Dependencies } from '../dependencies';
import { insertMember } from '../team/memberStore';
import { assertTimeZone } from './assertTimeZone';

export async function createCompany(
  { database, getCurrentTime }: Dependencies,
  email: string,
  { ownerName, hasDriverRole, ...companyFields }: CreateCompanyInput,
): Promise<{ user: User; company: Company }> {
  assertTimeZone(companyFields.timeZone);
  return database.transaction(async (transaction) => {
    const company = getSingleRow(
      await transaction
        .insert(companies)
        .values({ ...companyFields, createdAt: getCurrentTime() })
        .returning(),
    );
    const user = await insertMember(transaction, {
      companyId: company.id,
      role: 'admin',
      hasDriverRole,
      name: ownerName,
      email,
    });
    return { user, company };
  });
}

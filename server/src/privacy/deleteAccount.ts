import type { AccountDeletionPreview } from '@dockmile/domain/accountDeletion';
import { RuleViolationError } from '@dockmile/domain/errors';
import type { Session } from '@dockmile/domain/session';
import { and, eq } from 'drizzle-orm';

import { deleteSessionsByEmail } from '../auth/sessions';
import { lockCompany } from '../companies/lockCompany';
import type { Database, Transaction } from '../db/database';
import { companies, pendingMediaDeletions, users } from '../db/schema/accounts';
import { oneTimeCodes } from '../db/schema/auth';
import { loads } from '../db/schema/loads';
import { outboxEmails } from '../db/schema/outbox';
import { findDriverActiveLoads } from '../team/activeLoads';
import { findMembersByEmail, isLastAdmin } from '../team/memberStore';
import { deleteMember } from './deleteMember';

interface AccountDeletion {
  email: string;
  isCompanyDeletionConfirmed: boolean;
  now: string;
}

export async function previewAccountDeletion(
  database: Database,
  { email, user }: Session,
): Promise<AccountDeletionPreview> {
  const userIds = (await findMembersByEmail(database, email)).map((member) => member.id);
  if (!user) return { willDeleteCompany: false, activeLoadCount: 0, userIds };
  return {
    willDeleteCompany: await isLastAdmin(database, user),
    activeLoadCount: (await findDriverActiveLoads(database, user.id)).length,
    userIds,
  };
}

/**
 * Deletes every user with `email`, deactivated ones included, and returns their count. The files
 * of a deleted company remain until `deletePendingMedia` runs.
 */
export function deleteAccount(
  database: Database,
  { email, isCompanyDeletionConfirmed, now }: AccountDeletion,
): Promise<number> {
  return database.transaction(async (transaction) => {
    // The fixed order of company locks prevents a deadlock between two deletions.
    const members = await findMembersByEmail(transaction, email);
    for (const member of members) {
      const company = await lockCompany(transaction, member.companyId);
      if (await isLastAdmin(transaction, member)) {
        assertCompanyDeletionConfirmed(isCompanyDeletionConfirmed);
        await deleteCompany(transaction, company.id);
      } else {
        await deleteMember(transaction, { user: member, company, now });
      }
    }
    await deleteEmailRecords(transaction, email);
    return members.length;
  });
}

export function assertCompanyDeletionConfirmed(isCompanyDeletionConfirmed: boolean): void {
  if (isCompanyDeletionConfirmed) return;
  throw new RuleViolationError(
    'company_deletion_not_confirmed',
    'Deleting the last admin deletes the company: isCompanyDeletionConfirmed=false',
  );
}

async function deleteCompany(transaction: Transaction, companyId: string): Promise<void> {
  // The email of a deactivated member may belong to another company by now.
  const activeMembers = await transaction
    .select()
    .from(users)
    .where(and(eq(users.companyId, companyId), users.active));
  // Deleting the loads first waits for uploads in progress, which hold their load's lock.
  await transaction.delete(loads).where(eq(loads.companyId, companyId));
  await transaction.delete(companies).where(eq(companies.id, companyId));
  await transaction.insert(pendingMediaDeletions).values({ companyId });
  for (const { email } of activeMembers) await deleteEmailRecords(transaction, email);
}

/** Deletes the rows that reference a person by email, which no foreign key cascades to. */
async function deleteEmailRecords(transaction: Transaction, email: string): Promise<void> {
  await deleteSessionsByEmail(transaction, email);
  await transaction.delete(oneTimeCodes).where(eq(oneTimeCodes.email, email));
  await transaction.delete(outboxEmails).where(eq(outboxEmails.to, email));
}

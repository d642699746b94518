import { RuleViolationError } from '@dockmile/domain/errors';
import type { User } from '@dockmile/domain/user';
import { and, eq } from 'drizzle-orm';

import {
  getSingleRow,
  isConstraintViolation,
  type QueryExecutor,
  type Transaction,
} from '../db/database';
import { ACTIVE_EMAIL_INDEX, users } from '../db/schema/accounts';
import { createNotFoundError } from '../http/errors';

type MemberFields = typeof users.$inferInsert;

export async function insertMember(transaction: Transaction, fields: MemberFields): Promise<User> {
  const insertion = transaction.insert(users).values(fields).returning();
  return getSingleRow(await insertion.catch(convertDuplicateEmailError));
}

export async function saveMemberChanges(
  transaction: Transaction,
  userId: string,
  changes: Partial<MemberFields>,
): Promise<User> {
  const update = transaction.update(users).set(changes).where(eq(users.id, userId)).returning();
  return getSingleRow(await update.catch(convertDuplicateEmailError));
}

/** Conflicts with the share lock of an assignment, so the member's loads cannot increase. */
export async function lockMember(
  transaction: Transaction,
  companyId: string,
  userId: string,
): Promise<User> {
  const [member] = await transaction
    .select()
    .from(users)
    .where(and(eq(users.id, userId), eq(users.companyId, companyId)))
    .for('no key update');
  if (!member) throw createNotFoundError('User', userId);
  return member;
}

/** Returns the users with `email` in every company, deactivated ones included, by company id. */
export function findMembersByEmail(executor: QueryExecutor, email: string): Promise<User[]> {
  return executor.select().from(users).where(eq(users.email, email)).orderBy(users.companyId);
}

export function findActiveAdmins(executor: QueryExecutor, companyId: string): Promise<User[]> {
  return executor
    .select()
    .from(users)
    .where(and(eq(users.companyId, companyId), eq(users.role, 'admin'), users.active));
}

/** The result holds until the transaction ends only if the company is locked. */
export async function isLastAdmin(executor: QueryExecutor, member: User): Promise<boolean> {
  const admins = await findActiveAdmins(executor, member.companyId);
  return admins.length === 1 && admins[0]?.id === member.id;
}

function convertDuplicateEmailError(error: unknown): never {
  if (!isConstraintViolation(error, ACTIVE_EMAIL_INDEX)) throw error;
  throw new RuleViolationError('already_member', 'The email already has an active user');
}

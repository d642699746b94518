import { RuleViolationError } from '@dockmile/domain/errors';
import type { User } from '@dockmile/domain/user';

import type { Transaction } from '../db/database';
import { users } from '../db/schema/accounts';

export async function insertMember(
  transaction: Transaction,
  fields: typeof users.$inferInsert,
): Promise<User> {
  const [user] = await transaction.insert(users).values(fields).onConflictDoNothing().returning();
  if (!user) {
    throw new RuleViolationError('already_member', 'The email already has an active user');
  }
  return user;
}

import type { User } from '@dockmile/domain/user';
import { eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import type { Actor } from '../http/context';

export function listMembers(database: Database, actor: Actor): Promise<User[]> {
  return database
    .select()
    .from(users)
    .where(eq(users.companyId, actor.company.id))
    .orderBy(users.name, users.id);
}

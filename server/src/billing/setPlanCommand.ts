import { emailSchema, idSchema } from '@dockmile/domain/fields';
import { PLAN_NAMES, PLANS } from '@dockmile/domain/plan';
import { and, eq } from 'drizzle-orm';
import * as z from 'zod';

import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { exitWithError } from '../lifecycle';
import { runCommand } from '../runCommand';
import { setPlan } from './entitlements';

const USAGE = `Usage: npm run set-plan -- <company id | admin email> <${PLANS.join(' | ')}>`;

const argumentsSchema = z.tuple([
  z.union([idSchema, emailSchema]),
  z.string().toLowerCase().pipe(z.enum(PLANS)),
]);

async function resolveCompanyId(database: Database, idOrEmail: string): Promise<string> {
  if (!idOrEmail.includes('@')) return idOrEmail;
  const [admin] = await database
    .select()
    .from(users)
    .where(and(eq(users.email, idOrEmail), eq(users.role, 'admin'), users.active));
  return admin?.companyId ?? exitWithError(`Active admin not found: email=${idOrEmail}`);
}

const [idOrEmail, plan] =
  argumentsSchema.safeParse(process.argv.slice(2)).data ?? exitWithError(USAGE);

await runCommand(async (database) => {
  const companyId = await resolveCompanyId(database, idOrEmail);
  const { seats } = await database.transaction((transaction) =>
    setPlan(transaction, companyId, plan, new Date().toISOString()),
  );
  return `Company ${companyId} is on ${PLAN_NAMES[plan]}, with ${seats.usedCount} of ${seats.limit} seats in use.`;
});

import { emailSchema } from '@dockmile/domain/fields';
import * as z from 'zod';

import { exitWithError } from '../lifecycle';
import { runCommand } from '../runCommand';
import { deleteAccount } from './deleteAccount';

const USAGE = 'Arguments: <email> [--delete-company]';

const argumentsSchema = z.tuple([emailSchema, z.literal('--delete-company').optional()]);

const [email, companyFlag] =
  argumentsSchema.safeParse(process.argv.slice(2)).data ?? exitWithError(USAGE);

await runCommand(async (database) => {
  const membershipCount = await deleteAccount(database, {
    email,
    isCompanyDeletionConfirmed: companyFlag !== undefined,
    now: new Date().toISOString(),
  });
  if (membershipCount === 0) exitWithError(`User not found: email=${email}`);
  return `Deleted the account: email=${email}, membershipCount=${membershipCount}`;
});

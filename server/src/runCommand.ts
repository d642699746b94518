import { RuleViolationError } from '@dockmile/domain/errors';

import type { Database } from './db/database';
import { databaseEnvironmentSchema, readEnvironment } from './environment';
import { HttpError } from './http/errors';
import { connectDatabase, exitWithError } from './lifecycle';
import { createLogger } from './logger';

/** Runs an operator command against DATABASE_URL, and prints its result or its refusal. */
export async function runCommand(command: (database: Database) => Promise<string>): Promise<void> {
  const { DATABASE_URL } = readEnvironment(databaseEnvironmentSchema);
  const database = await connectDatabase(DATABASE_URL, createLogger('warn'));
  try {
    console.log(await command(database));
  } catch (error) {
    if (error instanceof RuleViolationError || error instanceof HttpError) {
      exitWithError(error.message);
    }
    throw error;
  } finally {
    await database.$client.end();
  }
}

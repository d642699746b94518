import type { Logger } from 'pino';

import { type Database, openDatabase } from './db/database';

const SHUTDOWN_TIMEOUT_MS = 25_000;

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Opens the database, or exits with the reason that the first connection failed. */
export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const database = openDatabase(databaseUrl, logger);
  await database.$client.query('select 1').catch((error: NodeJS.ErrnoException) => {
    const { host, pathname } = new URL(databaseUrl);
    // A host with several addresses fails with an AggregateError, whose message is empty.
    const reason = error.message || error.code;
    exitWithError(`Cannot connect to PostgreSQL at ${host}${pathname} (DATABASE_URL): ${reason}`);
  });
  return database;
}

/** Resolves on SIGTERM or SIGINT, and ends the process if it outlives SHUTDOWN_TIMEOUT_MS. */
export async function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  const signal = await new Promise<NodeJS.Signals>((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  const message = `Shutdown timed out: timeoutMs=${SHUTDOWN_TIMEOUT_MS}`;
  setTimeout(() => exitWithError(message), SHUTDOWN_TIMEOUT_MS).unref();
  return signal;
}

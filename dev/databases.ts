import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { devSettings } from './settings';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (!name) throw new Error('DATABASE_URL must end with a database name, such as /dockmile_dev.');
  const existing = await runServerQuery(
    databaseUrl,
    `select from pg_database where datname = ${pg.escapeLiteral(name)}`,
  );
  if (existing.rowCount === 0) {
    await runServerQuery(databaseUrl, `create database ${pg.escapeIdentifier(name)}`);
  }
}

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `dockmile_scratch_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(devSettings.DATABASE_URL, name);
  await ensureDatabase(url);
  return {
    url,
    async drop() {
      // `with (force)` fails when an autovacuum worker, which this user cannot end, is connected.
      await runServerQuery(
        url,
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and usename = current_user`,
      );
      await runServerQuery(url, `drop database ${name}`);
    },
  };
}

async function runServerQuery(databaseUrl: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(statement);
  } catch (error) {
    throw new Error(describeFailure(new URL(databaseUrl), error as Error), { cause: error });
  } finally {
    await client.end();
  }
}

function describeFailure({ host, username }: URL, error: Error): string {
  // pg raises a SASL error itself when the server asks for a password and the URL has none.
  const isRefusal = error instanceof pg.DatabaseError || error.message.startsWith('SASL');
  const problem = isRefusal
    ? `PostgreSQL at ${host} refused the user "${username}": ${error.message}.`
    : `PostgreSQL is not reachable at ${host}.`;
  return [
    problem,
    'Start PostgreSQL and create the development user, with the password "dockmile":',
    '',
    '  sudo -u postgres createuser --createdb --pwprompt dockmile',
    '',
    'Or set DATABASE_URL to a server and a user that can create databases.',
  ].join('\n');
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

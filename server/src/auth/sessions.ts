import { hash, randomBytes } from 'node:crypto';

import type { Session } from '@dockmile/domain/session';
import { calculateElapsedMs, DAY_MS, HOUR_MS } from '@dockmile/domain/time';
import { and, eq, sql } from 'drizzle-orm';

import { redactCompany } from '../companies/redactCompany';
import { defineBatchedQuery } from '../db/batchedQuery';
import type { Database, Transaction } from '../db/database';
import { companies, users } from '../db/schema/accounts';
import { sessions } from '../db/schema/auth';
import { findMembersByEmail } from '../team/memberStore';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
// Updating lastUsedAt on every request would turn each read into a write.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

const findSessionRow = defineBatchedQuery((database) => {
  const statement = database
    .select({ session: sessions, user: users, company: companies })
    .from(sessions)
    .leftJoin(users, and(eq(users.email, sessions.email), users.active))
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('find_sessions');

  return async (tokenHashes: readonly string[]) => {
    const rows = await statement.execute({ tokenHashes });
    return tokenHashes.map((tokenHash) => rows.find((row) => row.session.tokenHash === tokenHash));
  };
});

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  database: Database,
  email: string,
  now: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.insert(sessions).values({ tokenHash: hashToken(token), email, lastUsedAt: now });
  return token;
}

export async function findSession(
  database: Database,
  token: string,
  now: string,
): Promise<Session | null> {
  const tokenHash = hashToken(token);
  const row = await findSessionRow(database, tokenHash);
  if (!row) return null;

  const { session, user, company } = row;
  const idleMs = calculateElapsedMs(session.lastUsedAt, now);
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) return null;
  if (idleMs >= LAST_USED_RESOLUTION_MS) {
    await database
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return { email: session.email, user, company };
}

export async function buildSessionResponse(
  database: Database,
  { email, user, company }: Session,
): Promise<Session> {
  if (user && company) return { email, user, company: redactCompany(company, user) };
  const members = await findMembersByEmail(database, email);
  if (members.length === 0) return { email, user, company };
  return { email, user, company, isDeactivated: true };
}

export async function deleteSession(database: Database, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

export async function deleteSessionsByEmail(
  transaction: Transaction,
  email: string,
): Promise<void> {
  await transaction.delete(sessions).where(eq(sessions.email, email));
}

function hashToken(token: string): string {
  return hash('sha256', token);
}

import { DAY_MS, shiftTimestamp } from '@dockmile/domain/time';
import { lte } from 'drizzle-orm';

import { SESSION_IDLE_TIMEOUT_MS } from '../auth/sessions';
import { invites } from '../db/schema/accounts';
import { oneTimeCodes, rateLimits, sessions } from '../db/schema/auth';
import { idempotencyKeys } from '../db/schema/idempotency';
import type { Dependencies } from '../dependencies';

// A phone retries a queued write after any time offline, even once its session has expired.
const IDEMPOTENCY_KEY_LIFETIME_MS = SESSION_IDLE_TIMEOUT_MS + 30 * DAY_MS;

export async function deleteExpiredRows({ database, getCurrentTime }: Dependencies): Promise<void> {
  const now = getCurrentTime();
  await database.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, now));
  await database.delete(invites).where(lte(invites.expiresAt, now));
  await database.delete(rateLimits).where(lte(rateLimits.expire, Date.parse(now)));
  await database
    .delete(sessions)
    .where(lte(sessions.lastUsedAt, shiftTimestamp(now, -SESSION_IDLE_TIMEOUT_MS)));
  await database
    .delete(idempotencyKeys)
    .where(lte(idempotencyKeys.createdAt, shiftTimestamp(now, -IDEMPOTENCY_KEY_LIFETIME_MS)));
}

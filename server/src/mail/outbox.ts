import { calculateElapsedMs, DAY_MS, MINUTE_MS, shiftTimestamp } from '@dockmile/domain/time';
import { eq, lte } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { outboxEmails } from '../db/schema/outbox';
import type { Dependencies } from '../dependencies';
import type { EmailMessage } from './mailer';

const RETRY_DELAY_MS = MINUTE_MS;
const MAX_EMAIL_AGE_MS = 2 * DAY_MS;

const activeFlushes = new Set<Promise<void>>();

/** Stores an email with the write that causes it, so that an SMTP outage fails neither. */
export async function enqueueEmail(
  transaction: Transaction,
  message: EmailMessage,
  now: string,
): Promise<void> {
  await transaction.insert(outboxEmails).values({ ...message, createdAt: now, nextAttemptAt: now });
}

/** Sends every email that is due. Logs failures and never rejects, so callers need not wait. */
export function flushOutbox(dependencies: Dependencies): Promise<void> {
  const flush = sendDueEmails(dependencies).finally(() => activeFlushes.delete(flush));
  activeFlushes.add(flush);
  return flush;
}

/** Closing the database during a flush would leave a sent email in the outbox, to be sent again. */
export async function waitForOutboxFlushes(): Promise<void> {
  await Promise.all(activeFlushes);
}

async function sendDueEmails(dependencies: Dependencies): Promise<void> {
  const { database, logger } = dependencies;
  const now = dependencies.getCurrentTime();
  try {
    // Moving nextAttemptAt claims the rows, so that no other process sends them too.
    const dueEmails = await database
      .update(outboxEmails)
      .set({ nextAttemptAt: shiftTimestamp(now, RETRY_DELAY_MS) })
      .where(lte(outboxEmails.nextAttemptAt, now))
      .returning();
    await Promise.all(dueEmails.map((email) => sendOutboxEmail(dependencies, email, now)));
  } catch (error) {
    logger.error({ err: error }, 'Outbox flush failed');
  }
}

async function sendOutboxEmail(
  { database, mailer, logger }: Dependencies,
  email: typeof outboxEmails.$inferSelect,
  now: string,
): Promise<void> {
  try {
    await mailer.sendEmail(email);
  } catch (error) {
    const willRetry = calculateElapsedMs(email.createdAt, now) < MAX_EMAIL_AGE_MS;
    logger.warn({ err: error, outboxEmailId: email.id, willRetry }, 'Email delivery failed');
    if (willRetry) return;
  }
  await database.delete(outboxEmails).where(eq(outboxEmails.id, email.id));
}

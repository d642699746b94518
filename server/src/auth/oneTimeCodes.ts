import { hash, randomInt } from 'node:crypto';

import { CODE_LIFETIME_MINUTES } from '@dockmile/domain/session';
import { MINUTE_MS, shiftTimestamp } from '@dockmile/domain/time';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { oneTimeCodes } from '../db/schema/auth';
import type { Dependencies } from '../dependencies';
import { HttpError } from '../http/errors';

type CodePurpose = typeof oneTimeCodes.$inferSelect.purpose;

const MAX_ATTEMPT_COUNT = 5;

const EMAIL_TEXT_BY_PURPOSE: Record<CodePurpose, { subject: string; action: string }> = {
  sign_in: { subject: 'Your Dockmile sign-in code', action: 'sign in to Dockmile' },
  delete_account: {
    subject: 'Confirm deleting your Dockmile account',
    action: 'delete your Dockmile account',
  },
};

/** Emails a new code, which replaces any earlier code for the same email and purpose. */
export async function sendOneTimeCode(
  { database, mailer, logger, getCurrentTime }: Dependencies,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fields = {
    codeHash: hash('sha256', code),
    attemptCount: 0,
    expiresAt: shiftTimestamp(getCurrentTime(), CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insert(oneTimeCodes)
    .values({ email, purpose, ...fields })
    .onConflictDoUpdate({ target: [oneTimeCodes.email, oneTimeCodes.purpose], set: fields });

  const { subject, action } = EMAIL_TEXT_BY_PURPOSE[purpose];
  const text = [
    `Your code is ${code}.`,
    `Enter it within ${CODE_LIFETIME_MINUTES} minutes to ${action}.`,
    "If you didn't ask for it, you can ignore this email.",
  ].join('\n\n');
  try {
    await mailer.sendEmail({ to: email, subject, text });
  } catch (error) {
    logger.error({ err: error, purpose }, 'One-time code delivery failed');
    throw new HttpError(503, 'mail_unavailable', 'The SMTP server did not accept the message');
  }
}

/** Uses up one attempt, and throws unless `code` is correct, unexpired and unused. */
export async function consumeOneTimeCode(
  { database, getCurrentTime }: Dependencies,
  email: string,
  purpose: CodePurpose,
  code: string,
): Promise<void> {
  const isThisCode = and(eq(oneTimeCodes.email, email), eq(oneTimeCodes.purpose, purpose));
  const attempt = await database
    .update(oneTimeCodes)
    .set({ attemptCount: sql`${oneTimeCodes.attemptCount} + 1` })
    .where(
      and(
        isThisCode,
        lt(oneTimeCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(oneTimeCodes.expiresAt, getCurrentTime()),
      ),
    );
  if (attempt.rowCount === 0) throw createInvalidCodeError();

  const deletion = await database
    .delete(oneTimeCodes)
    .where(and(isThisCode, eq(oneTimeCodes.codeHash, hash('sha256', code))));
  if (deletion.rowCount === 0) throw createInvalidCodeError();
}

function createInvalidCodeError(): HttpError {
  return new HttpError(400, 'invalid_code', 'The code is wrong, expired or out of attempts');
}

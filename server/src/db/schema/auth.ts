import { bigint, index, integer, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../columns';

export const codePurposeEnum = pgEnum('code_purpose', ['sign_in', 'delete_account']);

export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    email: text().notNull(),
    purpose: codePurposeEnum().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.purpose] })],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    lastUsedAt: isoTimestamp().notNull(),
  },
  (table) => [index('sessions_email_index').on(table.email)],
);

/** rate-limiter-flexible requires these columns in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

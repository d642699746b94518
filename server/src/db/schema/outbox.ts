import { bigint, pgTable, text } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../columns';

export const outboxEmails = pgTable('outbox_emails', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  to: text('recipient').notNull(),
  subject: text().notNull(),
  text: text('body').notNull(),
  createdAt: isoTimestamp().notNull(),
  nextAttemptAt: isoTimestamp().notNull(),
});

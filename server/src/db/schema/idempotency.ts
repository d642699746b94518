import { index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../columns';
import { users } from './accounts';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** SHA-256 of the request's method, path and Idempotency-Key header. */
    requestHash: text().notNull(),
    responseBody: json(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.requestHash] }),
    index('idempotency_keys_created_at_index').on(table.createdAt),
  ],
);

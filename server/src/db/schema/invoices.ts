import type { InvoiceLineItem, InvoiceSnapshot } from '@dockmile/domain/invoice';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  date,
  index,
  jsonb,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../columns';
import { companies } from './accounts';
import { loads } from './loads';

export const invoices = pgTable(
  'invoices',
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    loadId: uuid()
      .notNull()
      .references(() => loads.id, { onDelete: 'cascade' }),
    number: text().notNull(),
    issuedAt: date().notNull(),
    dueAt: date().notNull(),
    lineItems: jsonb().$type<InvoiceLineItem[]>().notNull(),
    totalCents: bigint({ mode: 'number' }).notNull(),
    snapshot: jsonb().$type<InvoiceSnapshot>().notNull(),
    sentAt: isoTimestamp(),
    voidedAt: isoTimestamp(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    unique('invoices_company_number_unique').on(table.companyId, table.number),
    uniqueIndex('invoices_current_per_load_unique')
      .on(table.loadId)
      .where(sql`${table.voidedAt} is null`),
    index('invoices_load_index').on(table.loadId),
    check('invoices_total_positive', sql`${table.totalCents} > 0`),
    check('invoices_due_not_before_issue', sql`${table.dueAt} >= ${table.issuedAt}`),
  ],
);

import { DOCUMENT_TYPES, type DocumentMimeType, RECEIPT_KINDS } from '@dockmile/domain/document';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../columns';
import { users } from './accounts';
import { invoices } from './invoices';
import { loads } from './loads';

export const documentTypeEnum = pgEnum('document_type', DOCUMENT_TYPES);
export const receiptKindEnum = pgEnum('receipt_kind', RECEIPT_KINDS);

export const documents = pgTable(
  'documents',
  {
    id: uuid().primaryKey(),
    loadId: uuid()
      .notNull()
      .references(() => loads.id, { onDelete: 'cascade' }),
    type: documentTypeEnum().notNull(),
    mime: text().$type<DocumentMimeType>().notNull(),
    storageKey: text().notNull(),
    uploaded: boolean().notNull().default(false),
    pageCount: smallint().notNull().default(1),
    pageNumber: smallint().notNull().default(1),
    receiptKind: receiptKindEnum(),
    amountCents: integer(),
    invoiceId: uuid().references(() => invoices.id, { onDelete: 'cascade' }),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    capturedAt: isoTimestamp().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    index('documents_load_index').on(table.loadId),
    index('documents_invoice_index').on(table.invoiceId),
    check(
      'documents_receipt_has_amount',
      sql`(${table.type} = 'receipt') = (${table.receiptKind} is not null and ${table.amountCents} is not null)`,
    ),
  ],
);

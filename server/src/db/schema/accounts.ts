import type { FactoringSettings } from '@dockmile/domain/company';
import { PLANS } from '@dockmile/domain/plan';
import { ROLES } from '@dockmile/domain/user';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../columns';

export const planEnum = pgEnum('plan', PLANS);
export const roleEnum = pgEnum('role', ROLES);

export const companies = pgTable(
  'companies',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    mcNumber: text(),
    dotNumber: text(),
    address: text().notNull(),
    billingEmail: text().notNull(),
    timeZone: text().notNull(),
    plan: planEnum().notNull().default('solo'),
    invoicePrefix: text().notNull().default(''),
    nextInvoiceNo: integer().notNull().default(1001),
    paymentTermsDays: integer().notNull().default(30),
    detentionFreeMinutes: integer().notNull().default(120),
    detentionHourlyRateCents: integer(),
    factoring: jsonb().$type<FactoringSettings>(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [
    check('companies_next_invoice_no_positive', sql`${table.nextInvoiceNo} > 0`),
    check('companies_payment_terms_not_negative', sql`${table.paymentTermsDays} >= 0`),
  ],
);

export const ACTIVE_EMAIL_INDEX = 'users_active_email_unique';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    role: roleEnum().notNull(),
    hasDriverRole: boolean().notNull(),
    name: text().notNull(),
    email: text().notNull(),
    phone: text(),
    truckNumber: text(),
    active: boolean().notNull().default(true),
  },
  (table) => [
    // A deactivated driver can join another carrier with the same email.
    uniqueIndex(ACTIVE_EMAIL_INDEX)
      .on(table.email)
      .where(sql`${table.active}`),
    unique('users_company_member_unique').on(table.companyId, table.id),
    check('users_driver_has_driver_role', sql`${table.role} = 'admin' or ${table.hasDriverRole}`),
  ],
);

export const invites = pgTable(
  'invites',
  {
    code: text().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    role: roleEnum().notNull(),
    expiresAt: isoTimestamp().notNull(),
    usedBy: uuid().references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    index('invites_company_index').on(table.companyId),
    check('invites_code_length', sql`length(${table.code}) = 8`),
  ],
);

export const upgradeRequests = pgTable('upgrade_requests', {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id, { onDelete: 'cascade' }),
  plan: planEnum().notNull(),
  requestedAt: isoTimestamp().notNull(),
});

/** A deleted company whose files are still in the media store. */
export const pendingMediaDeletions = pgTable('pending_media_deletions', {
  companyId: uuid().primaryKey(),
});

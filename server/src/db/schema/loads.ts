import {
  type GeofenceState,
  INITIAL_GEOFENCE_STATE,
  SHORT_PAY_REASONS,
} from '@dockmile/domain/load';
import type { Position } from '@dockmile/domain/position';
import {
  EVENT_SOURCES,
  LOAD_STATUSES,
  type StatusEvent,
  SUB_STATUSES,
} from '@dockmile/domain/status';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../columns';
import { companies, users } from './accounts';

export const loadStatusEnum = pgEnum('load_status', LOAD_STATUSES);
export const subStatusEnum = pgEnum('sub_status', SUB_STATUSES);
export const eventSourceEnum = pgEnum('event_source', EVENT_SOURCES);
export const shortPayReasonEnum = pgEnum('short_pay_reason', SHORT_PAY_REASONS);

export const loads = pgTable(
  'loads',
  {
    id: uuid().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    status: loadStatusEnum().notNull().default('new'),
    subStatus: subStatusEnum().notNull().default('none'),
    driverId: uuid(),
    brokerName: text().notNull(),
    brokerEmail: text(),
    referenceNumbers: text().array().notNull(),
    /** The result of buildSearchableText, stored so that a search needs no join. */
    searchableText: text().notNull().default(''),
    rateCents: integer().notNull(),
    acceptedAt: isoTimestamp(),
    deliveredAt: isoTimestamp(),
    paidAt: isoTimestamp(),
    paidAmountCents: bigint({ mode: 'number' }),
    shortPayReason: shortPayReasonEnum(),
    detentionFreeMinutes: integer(),
    detentionHourlyRateCents: integer(),
    trackingToken: text().unique('loads_tracking_token_unique'),
    lastPosition: jsonb().$type<Position>(),
    geofenceState: jsonb().$type<GeofenceState>().notNull().default(INITIAL_GEOFENCE_STATE),
    isLocationOff: boolean().notNull().default(false),
    version: integer().notNull().default(1),
    createdAt: isoTimestamp().notNull(),
    updatedAt: isoTimestamp().notNull(),
  },
  (table) => [
    foreignKey({
      name: 'loads_driver_in_company_fk',
      columns: [table.companyId, table.driverId],
      foreignColumns: [users.companyId, users.id],
    }),
    index('loads_board_index').on(table.companyId, table.status, table.createdAt, table.id),
    index('loads_created_at_index').on(table.companyId, table.createdAt, table.id),
    index('loads_driver_index').on(table.driverId, table.status),
    index('loads_delivered_at_index').on(table.companyId, table.deliveredAt),
    index('loads_paid_at_index').on(table.companyId, table.paidAt),
    index('loads_search_index').using('gin', table.searchableText.op('gin_trgm_ops')),
    check('loads_rate_range', sql`${table.rateCents} between 1 and 100000000`),
    check(
      'loads_active_has_driver',
      sql`${table.status} not in ('dispatched', 'in_transit') or ${table.driverId} is not null`,
    ),
    check(
      'loads_delivered_has_time',
      sql`(${table.status} in ('delivered', 'paid')) = (${table.deliveredAt} is not null)`,
    ),
    check('loads_paid_has_time', sql`(${table.status} = 'paid') = (${table.paidAt} is not null)`),
    check(
      'loads_paid_has_amount',
      sql`(${table.status} = 'paid') = (${table.paidAmountCents} is not null)`,
    ),
  ],
);

export const loadAssignments = pgTable(
  'load_assignments',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    loadId: uuid()
      .notNull()
      .references(() => loads.id, { onDelete: 'cascade' }),
    driverId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    assignedAt: isoTimestamp().notNull(),
  },
  (table) => [index('load_assignments_load_index').on(table.loadId, table.driverId)],
);

export const statusEvents = pgTable(
  'status_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    loadId: uuid()
      .notNull()
      .references(() => loads.id, { onDelete: 'cascade' }),
    from: text('from_status').$type<StatusEvent['from']>().notNull(),
    to: text('to_status').$type<StatusEvent['to']>().notNull(),
    source: eventSourceEnum().notNull(),
    at: isoTimestamp('occurred_at').notNull(),
  },
  (table) => [index('status_events_load_index').on(table.loadId, table.id)],
);

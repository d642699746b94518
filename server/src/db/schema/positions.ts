import { sql } from 'drizzle-orm';
import { check, doublePrecision, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../columns';
import { users } from './accounts';
import { loads } from './loads';

export const positions = pgTable(
  'positions',
  {
    loadId: uuid()
      .notNull()
      .references(() => loads.id, { onDelete: 'cascade' }),
    driverId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    recordedAt: isoTimestamp().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    speedMps: doublePrecision(),
    heading: doublePrecision(),
    accuracyMeters: doublePrecision(),
  },
  (table) => [
    primaryKey({ columns: [table.loadId, table.driverId, table.recordedAt] }),
    index('positions_driver_index').on(table.driverId),
    check('positions_coordinate_range', sql`abs(${table.lat}) <= 90 and abs(${table.lng}) <= 180`),
  ],
);

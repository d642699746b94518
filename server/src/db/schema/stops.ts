import { LOCATION_PRECISIONS, type StopLocation } from '@dockmile/domain/stop';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { isoTimestamp } from '../columns';
import { companies } from './accounts';
import { eventSourceEnum, loads } from './loads';

export const locationPrecisionEnum = pgEnum('location_precision', LOCATION_PRECISIONS);

export const STOP_SEQUENCE_NUMBERS = { pickup: 1, delivery: 2 } as const;

export const stops = pgTable(
  'stops',
  {
    loadId: uuid()
      .notNull()
      .references(() => loads.id, { onDelete: 'cascade' }),
    sequenceNumber: smallint().notNull(),
    address: text().notNull(),
    facilityName: text(),
    cityState: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    locationPrecision: locationPrecisionEnum().notNull(),
    /** The location equals what the saved facility held when the location was set. */
    isFacilityCopy: boolean().notNull().default(false),
    /** The location before the driver's manual arrival. Null unless that arrival set lat and lng. */
    replacedLocation: jsonb().$type<StopLocation>(),
    timeZone: text().notNull(),
    timeZoneAbbreviation: text().notNull(),
    utcOffsetMinutes: smallint().notNull(),
    localDate: date(),
    localStartTime: text(),
    localEndTime: text(),
    windowStart: isoTimestamp(),
    windowEnd: isoTimestamp(),
    arrivedAt: isoTimestamp(),
    arrivalSource: eventSourceEnum(),
    departedAt: isoTimestamp(),
    departureSource: eventSourceEnum(),
    lastInsideAt: isoTimestamp(),
  },
  (table) => [
    primaryKey({ columns: [table.loadId, table.sequenceNumber] }),
    check('stops_coordinate_range', sql`abs(${table.lat}) <= 90 and abs(${table.lng}) <= 180`),
    check(
      'stops_located_has_coordinates',
      sql`(${table.locationPrecision} = 'unknown') = (${table.lat} is null or ${table.lng} is null)`,
    ),
  ],
);

export const facilities = pgTable(
  'facilities',
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    addressKey: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.addressKey] })],
);

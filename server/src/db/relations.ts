import { relations } from 'drizzle-orm';

import { users } from './schema/accounts';
import { documents } from './schema/documents';
import { invoices } from './schema/invoices';
import { loads, statusEvents } from './schema/loads';
import { stops } from './schema/stops';

/** The tables and relations that `database.query.loads` reads in one statement. */
export const relationalSchema = {
  users,
  loads,
  stops,
  statusEvents,
  documents,
  invoices,
  loadRelations: relations(loads, ({ one, many }) => ({
    driver: one(users, { fields: [loads.driverId], references: [users.id] }),
    stops: many(stops),
    statusEvents: many(statusEvents),
    documents: many(documents),
    invoices: many(invoices),
  })),
  stopRelations: relations(stops, ({ one }) => ({
    load: one(loads, { fields: [stops.loadId], references: [loads.id] }),
  })),
  statusEventRelations: relations(statusEvents, ({ one }) => ({
    load: one(loads, { fields: [statusEvents.loadId], references: [loads.id] }),
  })),
  documentRelations: relations(documents, ({ one }) => ({
    load: one(loads, { fields: [documents.loadId], references: [loads.id] }),
  })),
  invoiceRelations: relations(invoices, ({ one }) => ({
    load: one(loads, { fields: [invoices.loadId], references: [loads.id] }),
  })),
};

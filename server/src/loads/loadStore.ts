import type { LoadChange } from '@dockmile/domain/load';
import { buildSearchableText } from '@dockmile/domain/loadSearch';
import { STOP_KINDS, type StopKind } from '@dockmile/domain/stop';
import { and, eq } from 'drizzle-orm';

import type { Transaction } from '../db/database';
import { loads, statusEvents } from '../db/schema/loads';
import { STOP_SEQUENCE_NUMBERS, stops } from '../db/schema/stops';
import type { Actor } from '../http/context';
import { createNotFoundError } from '../http/errors';
import { convertStopRows, type StoredStop } from '../stops/stopRows';

export type StoredLoad = typeof loads.$inferSelect & Record<StopKind, StoredStop>;

/** Locks a load of the actor's company until the transaction ends, whoever it is assigned to. */
export async function lockCompanyLoad(
  transaction: Transaction,
  actor: Actor,
  loadId: string,
): Promise<StoredLoad | null> {
  const [row] = await transaction
    .select()
    .from(loads)
    .where(and(eq(loads.id, loadId), eq(loads.companyId, actor.company.id)))
    .for('no key update');
  if (!row) return null;
  // A join would return the stops as they were before the lock was granted.
  const stopRows = await transaction.select().from(stops).where(eq(stops.loadId, loadId));
  return { ...row, ...convertStopRows(stopRows) };
}

/** Locks a load that the actor may read, or throws 404. */
export async function lockLoad(
  transaction: Transaction,
  actor: Actor,
  loadId: string,
): Promise<StoredLoad> {
  const load = await lockCompanyLoad(transaction, actor, loadId);
  const isVisible = actor.user.role === 'admin' || load?.driverId === actor.user.id;
  if (!load || !isVisible) throw createNotFoundError('Load', loadId);
  return load;
}

/** Writes the fields that differ from `lockedLoad`, adds the events and increments the version. */
export async function saveLoadChange(
  transaction: Transaction,
  lockedLoad: StoredLoad,
  change: LoadChange<StoredLoad>,
  now: string,
): Promise<void> {
  const changedLoad = { ...change.load, searchableText: buildSearchableText(change.load) };
  const { pickup, delivery, ...loadFields } = getChangedFields(lockedLoad, changedLoad);
  await transaction
    .update(loads)
    .set({ ...loadFields, version: lockedLoad.version + 1, updatedAt: now })
    .where(eq(loads.id, lockedLoad.id));

  for (const stopKind of STOP_KINDS) {
    const stopFields = getChangedFields(lockedLoad[stopKind], change.load[stopKind]);
    if (Object.keys(stopFields).length === 0) continue;
    const sequenceNumber = STOP_SEQUENCE_NUMBERS[stopKind];
    await transaction
      .update(stops)
      .set(stopFields)
      .where(and(eq(stops.loadId, lockedLoad.id), eq(stops.sequenceNumber, sequenceNumber)));
  }
  if (change.statusEvents.length > 0) {
    await transaction.insert(statusEvents).values(change.statusEvents);
  }
}

/** Increments the version after a change to the load's documents or invoice. */
export function touchLoad(
  transaction: Transaction,
  lockedLoad: StoredLoad,
  now: string,
): Promise<void> {
  return saveLoadChange(transaction, lockedLoad, { load: lockedLoad, statusEvents: [] }, now);
}

function getChangedFields<Fields extends object>(before: Fields, after: Fields): Partial<Fields> {
  const changedEntries = Object.entries(after).filter(
    ([key, value]) => value !== before[key as keyof Fields],
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

import { applyPositions } from '@dockmile/domain/geofence';
import { INITIAL_GEOFENCE_STATE, type LoadChange } from '@dockmile/domain/load';
import { isRecordedAfter, type LoadPosition } from '@dockmile/domain/position';
import { and, eq, gt, max } from 'drizzle-orm';

import { type Database, getSingleRow, type Transaction } from '../db/database';
import { statusEvents } from '../db/schema/loads';
import { positions } from '../db/schema/positions';
import type { Actor } from '../http/context';
import { lockCompanyLoad, saveLoadChange, type StoredLoad } from '../loads/loadStore';

const POSITION_COLUMNS = {
  lat: positions.lat,
  lng: positions.lng,
  recordedAt: positions.recordedAt,
  speedMps: positions.speedMps,
  heading: positions.heading,
  accuracyMeters: positions.accuracyMeters,
};

/** Returns the number of new positions, or null when the actor is not hauling the load. */
export function storeWithLock(
  database: Database,
  actor: Actor,
  loadId: string,
  batch: LoadPosition[],
): Promise<number | null> {
  return database.transaction(async (transaction) => {
    const load = await lockCompanyLoad(transaction, actor, loadId);
    if (load?.status !== 'in_transit' || load.driverId !== actor.user.id) return null;
    return batch.length === 0 ? 0 : insertPositions(transaction, actor, load, batch);
  });
}

/** Inserts and evaluates the positions that are not stored yet, and returns their count. */
async function insertPositions(
  transaction: Transaction,
  actor: Actor,
  load: StoredLoad,
  batch: LoadPosition[],
): Promise<number> {
  const newPositions = await transaction
    .insert(positions)
    .values(batch.map((position) => ({ ...position, driverId: actor.user.id })))
    .onConflictDoNothing()
    .returning(POSITION_COLUMNS);
  if (newPositions.length === 0) return 0;

  const { previousPosition } = load.geofenceState;
  const change = newPositions.every((position) => isRecordedAfter(position, previousPosition))
    ? applyPositions(load, newPositions)
    : await reevaluatePositions(transaction, actor, load);
  await saveLoadChange(transaction, load, change, actor.now);
  return newPositions.length;
}

/** A batch that arrives out of order can complete a dwell among positions already evaluated. */
async function reevaluatePositions(
  transaction: Transaction,
  actor: Actor,
  load: StoredLoad,
): Promise<LoadChange<StoredLoad>> {
  // The positions of an earlier assignment would restore the stop times that unassigning cleared.
  const unassignedAt = await findLastUnassignmentTime(transaction, load.id);
  const storedPositions = await transaction
    .select(POSITION_COLUMNS)
    .from(positions)
    .where(
      and(
        eq(positions.loadId, load.id),
        eq(positions.driverId, actor.user.id),
        unassignedAt ? gt(positions.recordedAt, unassignedAt) : undefined,
      ),
    );
  return applyPositions({ ...load, geofenceState: INITIAL_GEOFENCE_STATE }, storedPositions);
}

async function findLastUnassignmentTime(
  transaction: Transaction,
  loadId: string,
): Promise<string | null> {
  const rows = await transaction
    .select({ unassignedAt: max(statusEvents.at) })
    .from(statusEvents)
    .where(and(eq(statusEvents.loadId, loadId), eq(statusEvents.to, 'new')));
  return getSingleRow(rows).unassignedAt;
}

import { applyPositions } from '@dockmile/domain/geofence';
import { getCurrentStopKind } from '@dockmile/domain/load';
import { isRecordedAfter, type LoadPosition } from '@dockmile/domain/position';

import type { Database } from '../db/database';
import { STOP_SEQUENCE_NUMBERS } from '../db/schema/stops';
import type { Actor } from '../http/context';
import { appendPositions } from './appendPositions';
import { findHauledLoad } from './findHauledLoad';

/**
 * Stores the usual batch, which is new and changes no sub-status, with one read and one write.
 * Returns the number of stored positions, or null when the batch needs `storeWithLock`.
 */
export async function tryStoreWithoutLock(
  database: Database,
  actor: Actor,
  loadId: string,
  batch: LoadPosition[],
): Promise<number | null> {
  const storedLoad = await findHauledLoad(database, { loadId, driverId: actor.user.id });
  if (!storedLoad || batch.length === 0) return null;
  if (!batch.every((position) => isRecordedAfter(position, storedLoad.lastPosition))) return null;

  const positions = batch.map(({ loadId, ...position }) => position);
  const { load, statusEvents } = applyPositions(storedLoad, positions);
  if (statusEvents.length > 0) return null;

  const stopKind = getCurrentStopKind(load);
  return appendPositions(database, {
    id: load.id,
    version: load.version,
    updatedAt: actor.now,
    lastPosition: load.lastPosition,
    geofenceState: load.geofenceState,
    stopSequenceNumber: STOP_SEQUENCE_NUMBERS[stopKind],
    lastInsideAt: load[stopKind].lastInsideAt,
    positions,
  });
}

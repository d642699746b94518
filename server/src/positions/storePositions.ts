import {
  hasPlausibleTime,
  loadPositionSchema,
  type PositionBatchResult,
} from '@dockmile/domain/position';

import type { Database } from '../db/database';
import type { Actor } from '../http/context';
import { storeWithLock } from './storeWithLock';
import { tryStoreWithoutLock } from './storeWithoutLock';

export async function storePositions(
  database: Database,
  actor: Actor,
  items: unknown[],
): Promise<PositionBatchResult> {
  const wellFormedPositions = items.flatMap(
    (item) => loadPositionSchema.safeParse(item).data ?? [],
  );
  const result: PositionBatchResult = { storedCount: 0, rejectedCount: items.length, loads: [] };

  for (const [loadId, group] of Map.groupBy(wellFormedPositions, (position) => position.loadId)) {
    const batch = group.filter((position) => hasPlausibleTime(position, actor.now));
    const storedCount =
      (await tryStoreWithoutLock(database, actor, loadId, batch)) ??
      (await storeWithLock(database, actor, loadId, batch));
    result.loads.push({ id: loadId, shouldTrack: storedCount !== null });
    if (storedCount === null) continue;
    result.storedCount += storedCount;
    result.rejectedCount -= batch.length;
  }
  return result;
}

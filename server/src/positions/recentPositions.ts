import { SPEED_WINDOW_MS } from '@dockmile/domain/eta';
import type { LoadProgress } from '@dockmile/domain/load';
import type { Position } from '@dockmile/domain/position';
import { shiftTimestamp } from '@dockmile/domain/time';
import { and, eq, gte, or, sql } from 'drizzle-orm';

import type { QueryExecutor } from '../db/database';
import { positions } from '../db/schema/positions';

// A full fleet has thousands of recent positions, which decode much faster as JSON than as rows.
const TRACK_COLUMN = sql<Position[]>`json_agg(json_build_object(
  'lat', ${positions.lat}, 'lng', ${positions.lng},
  'recordedAt', ${positions.recordedAt}, 'accuracyMeters', ${positions.accuracyMeters}))`;

/** Returns the positions that the ETA of each in-transit load needs, keyed by load id. */
export async function findRecentPositions(
  executor: QueryExecutor,
  loads: Pick<LoadProgress, 'id' | 'status' | 'driverId' | 'lastPosition'>[],
): Promise<Map<string, Position[]>> {
  const conditions = loads.flatMap(({ id, status, driverId, lastPosition }) => {
    if (status !== 'in_transit' || !driverId || !lastPosition) return [];
    return and(
      eq(positions.loadId, id),
      eq(positions.driverId, driverId),
      gte(positions.recordedAt, shiftTimestamp(lastPosition.recordedAt, -SPEED_WINDOW_MS)),
    );
  });
  if (conditions.length === 0) return new Map();
  const rows = await executor
    .select({ loadId: positions.loadId, track: TRACK_COLUMN })
    .from(positions)
    .where(or(...conditions))
    .groupBy(positions.loadId);
  return new Map(rows.map(({ loadId, track }) => [loadId, track]));
}

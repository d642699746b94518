import { applyPositions } from '@dockmile/domain/geofence';
import { getCurrentStopKind } from '@dockmile/domain/load';
import { isRecordedAfter, type LoadPosition } from '@dockmile/domain/position';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../db/database';
import { definePreparedStatement } from '../db/preparedStatements';
import { loads } from '../db/schema/loads';
import { STOP_SEQUENCE_NUMBERS, stops } from '../db/schema/stops';
import type { Actor } from '../http/context';

const pickup = alias(stops, 'pickup');
const delivery = alias(stops, 'delivery');

const getHauledLoadStatement = definePreparedStatement((database) =>
  database
    .select({ loadFields: loads, pickup, delivery })
    .from(loads)
    .innerJoin(
      pickup,
      and(eq(pickup.loadId, loads.id), eq(pickup.sequenceNumber, STOP_SEQUENCE_NUMBERS.pickup)),
    )
    .innerJoin(
      delivery,
      and(
        eq(delivery.loadId, loads.id),
        eq(delivery.sequenceNumber, STOP_SEQUENCE_NUMBERS.delivery),
      ),
    )
    .where(
      and(
        eq(loads.id, sql.placeholder('loadId')),
        eq(loads.driverId, sql.placeholder('driverId')),
        eq(loads.status, 'in_transit'),
      ),
    )
    .prepare('find_hauled_load'),
);

// Every change to a load increments its version, so after a concurrent one this writes nothing.
const APPEND_POSITIONS_STATEMENT = {
  name: 'append_positions',
  text: `
    with unchanged_load as (
      update loads
      set version = version + 1, updated_at = $3, last_position = $4, geofence_state = $5,
        is_location_off = false
      where id = $1 and version = $2
      returning id, driver_id
    ), current_stop as (
      update stops set last_inside_at = $7
      from unchanged_load
      where $7::timestamptz is not null and load_id = unchanged_load.id and sequence_number = $6
    )
    insert into positions
      (load_id, driver_id, recorded_at, lat, lng, speed_mps, heading, accuracy_meters)
    select unchanged_load.*, batch.*
    from unchanged_load, json_to_recordset($8) as batch("recordedAt" timestamptz, lat float8,
      lng float8, "speedMps" float8, heading float8, "accuracyMeters" float8)
    on conflict do nothing`,
};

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
  const [row] = await getHauledLoadStatement(database).execute({ loadId, driverId: actor.user.id });
  if (!row) return null;
  const { loadFields, ...loadStops } = row;
  const positions = batch.map(({ loadId, ...position }) => position);
  if (!positions.every((position) => isRecordedAfter(position, loadFields.lastPosition)))
    return null;
  const { load, statusEvents } = applyPositions({ ...loadFields, ...loadStops }, positions);
  if (statusEvents.length > 0) return null;

  const stopKind = getCurrentStopKind(load);
  const { rowCount } = await database.$client.query({
    ...APPEND_POSITIONS_STATEMENT,
    values: [
      load.id,
      load.version,
      actor.now,
      load.lastPosition,
      load.geofenceState,
      STOP_SEQUENCE_NUMBERS[stopKind],
      load[stopKind].lastInsideAt,
      JSON.stringify(positions),
    ],
  });
  return rowCount === 0 ? null : rowCount;
}

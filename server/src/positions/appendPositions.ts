import type { Load } from '@dockmile/domain/load';
import type { Position } from '@dockmile/domain/position';

import { defineBatchedQuery } from '../db/batchedQuery';

interface Append extends Pick<
  Load,
  'id' | 'version' | 'updatedAt' | 'lastPosition' | 'geofenceState'
> {
  stopSequenceNumber: number;
  lastInsideAt: string | null;
  positions: Position[];
}

// Every change to a load increments its version, so an append after a concurrent one is skipped.
// `skip locked` keeps one busy load from delaying the others. Of two appends for one load, the
// update applies and returns only one.
const APPEND_STATEMENT = `
  with appends as (
    select * from json_to_recordset($1) as append(index int, id uuid, version int,
      "updatedAt" timestamptz, "lastPosition" jsonb, "geofenceState" jsonb,
      "stopSequenceNumber" int, "lastInsideAt" timestamptz, positions json)
  ), applied as (
    update loads
    set version = loads.version + 1, updated_at = "updatedAt", last_position = "lastPosition",
      geofence_state = "geofenceState", is_location_off = false
    from appends,
      lateral (select id from loads where id = appends.id for no key update skip locked) as locked
    where loads.id = locked.id and loads.version = appends.version
    returning appends.*, loads.driver_id
  ), updated_stops as (
    update stops set last_inside_at = "lastInsideAt"
    from applied
    where "lastInsideAt" is not null and load_id = applied.id
      and sequence_number = "stopSequenceNumber"
  ), inserted as (
    insert into positions
      (load_id, driver_id, recorded_at, lat, lng, speed_mps, heading, accuracy_meters)
    select applied.id, applied.driver_id, batch.*
    from applied, json_to_recordset(applied.positions) as batch("recordedAt" timestamptz,
      lat float8, lng float8, "speedMps" float8, heading float8, "accuracyMeters" float8)
    on conflict do nothing
    returning load_id
  )
  select index, count(*)::int as "storedCount"
  from applied join inserted on load_id = applied.id
  group by index`;

/** Returns the number of stored positions, or null when the load is locked or has changed. */
export const appendPositions = defineBatchedQuery(
  (database) => async (appends: readonly Append[]) => {
    const { rows } = await database.$client.query<{ index: number; storedCount: number }>({
      name: 'append_positions',
      text: APPEND_STATEMENT,
      values: [JSON.stringify(appends.map((append, index) => ({ ...append, index })))],
    });
    return appends.map((_, index) => rows.find((row) => row.index === index)?.storedCount ?? null);
  },
);

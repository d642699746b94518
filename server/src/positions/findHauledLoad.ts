import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { defineBatchedQuery } from '../db/batchedQuery';
import { loads } from '../db/schema/loads';
import { STOP_SEQUENCE_NUMBERS, stops } from '../db/schema/stops';

const pickup = alias(stops, 'pickup');
const delivery = alias(stops, 'delivery');

interface HauledLoadKey {
  loadId: string;
  driverId: string;
}

/** Returns the load if it is in transit with that driver. Takes no lock. */
export const findHauledLoad = defineBatchedQuery((database) => {
  const statement = database
    .select({ load: loads, pickup, delivery })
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
    .where(sql`${loads.id} = any(${sql.placeholder('loadIds')})`)
    .prepare('find_hauled_loads');

  return async (keys: readonly HauledLoadKey[]) => {
    const rows = await statement.execute({ loadIds: keys.map(({ loadId }) => loadId) });
    return keys.map(({ loadId, driverId }) => {
      const row = rows.find(({ load }) => load.id === loadId && load.driverId === driverId);
      if (row?.load.status !== 'in_transit') return null;
      return { ...row.load, pickup: row.pickup, delivery: row.delivery };
    });
  };
});

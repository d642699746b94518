import type { MapLoad } from '@dockmile/domain/load';
import { inArray } from 'drizzle-orm';

import type { Database } from '../db/database';
import { loads } from '../db/schema/loads';
import type { Actor } from '../http/context';
import { findNearestCity } from '../stops/nearestCity';
import { findLoads } from './readLoads';

export async function listMapLoads(database: Database, actor: Actor): Promise<MapLoad[]> {
  const isActive = inArray(loads.status, ['dispatched', 'in_transit']);
  const activeLoads = await findLoads(database, actor, isActive);
  return activeLoads.map((load) => ({
    ...load,
    nearestCity: load.lastPosition && findNearestCity(load.lastPosition),
  }));
}

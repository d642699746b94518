import type { Load } from '@dockmile/domain/load';
import { ACTIVE_LOAD_STATUSES } from '@dockmile/domain/status';
import { inArray } from 'drizzle-orm';

import type { Database } from '../db/database';
import { loads } from '../db/schema/loads';
import type { Actor } from '../http/context';
import { findLoads } from './readLoads';

export function listMapLoads(database: Database, actor: Actor): Promise<Load[]> {
  return findLoads(database, actor, inArray(loads.status, ACTIVE_LOAD_STATUSES));
}

import type { Load } from '@dockmile/domain/load';
import { ACTIVE_LOAD_STATUSES } from '@dockmile/domain/status';
import { DAY_MS, shiftTimestamp } from '@dockmile/domain/time';
import { and, eq, gt, inArray, or } from 'drizzle-orm';

import type { Database } from '../db/database';
import { loads } from '../db/schema/loads';
import type { Actor } from '../http/context';
import { findLoads } from './readLoads';

const RECENT_DELIVERY_MS = 7 * DAY_MS;

/** The actor's active loads, and recent deliveries that can still take POD pages and receipts. */
export function listMyLoads(database: Database, actor: Actor): Promise<Load[]> {
  const isActiveOrRecent = or(
    inArray(loads.status, ACTIVE_LOAD_STATUSES),
    gt(loads.deliveredAt, shiftTimestamp(actor.now, -RECENT_DELIVERY_MS)),
  );
  return findLoads(database, actor, and(eq(loads.driverId, actor.user.id), isActiveOrRecent));
}

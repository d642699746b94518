import { ACTIVE_LOAD_STATUSES } from '@dockmile/domain/status';
import type { ActiveLoadSummary } from '@dockmile/domain/team';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';

import type { QueryExecutor } from '../db/database';
import { loads } from '../db/schema/loads';

/** Returns the in-transit and then the dispatched loads that match `condition`, oldest first. */
export function findActiveLoads(
  executor: QueryExecutor,
  condition: SQL,
): Promise<ActiveLoadSummary[]> {
  return executor
    .select({
      id: loads.id,
      driverId: loads.driverId,
      status: loads.status,
      subStatus: loads.subStatus,
      brokerName: loads.brokerName,
      referenceNumbers: loads.referenceNumbers,
    })
    .from(loads)
    .where(and(condition, inArray(loads.status, ACTIVE_LOAD_STATUSES)))
    .orderBy(desc(eq(loads.status, 'in_transit')), loads.createdAt);
}

export function findDriverActiveLoads(
  executor: QueryExecutor,
  driverId: string,
): Promise<ActiveLoadSummary[]> {
  return findActiveLoads(executor, eq(loads.driverId, driverId));
}

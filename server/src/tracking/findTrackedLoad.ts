import { calculateEta } from '@dockmile/domain/eta';
import type { Load } from '@dockmile/domain/load';
import type { StopKind } from '@dockmile/domain/stop';
import { isTrackable } from '@dockmile/domain/trackingLink';
import { eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import { companies } from '../db/schema/accounts';
import { loads } from '../db/schema/loads';
import { stops } from '../db/schema/stops';
import { findRecentPositions } from '../positions/recentPositions';
import { convertStopRows, type StoredStop } from '../stops/stopRows';
import { TRACKING_TOKEN_PATTERN } from './trackingLinks';

type PublicField =
  'referenceNumbers' | 'status' | 'subStatus' | 'deliveredAt' | 'lastPosition' | 'eta';

/** The fields that the public page can read. The driver and the rate are not among them. */
export interface TrackedLoad extends Pick<Load, PublicField>, Record<StopKind, StoredStop> {
  carrierName: string;
}

/** Returns null when `trackingToken` is unknown, revoked or expired. */
export async function findTrackedLoad(
  database: Database,
  trackingToken: string,
  now: string,
): Promise<TrackedLoad | null> {
  if (!TRACKING_TOKEN_PATTERN.test(trackingToken)) return null;
  const rows = await database
    .select({ load: loads, stop: stops, carrierName: companies.name })
    .from(loads)
    .innerJoin(companies, eq(companies.id, loads.companyId))
    .innerJoin(stops, eq(stops.loadId, loads.id))
    .where(eq(loads.trackingToken, trackingToken));
  const [firstRow] = rows;
  if (!firstRow || !isTrackable(firstRow.load, now)) return null;

  const load = { ...firstRow.load, ...convertStopRows(rows.map((row) => row.stop)) };
  const recentPositionsByLoadId = await findRecentPositions(database, [load]);
  const eta = calculateEta(load, recentPositionsByLoadId.get(load.id) ?? []);
  return { ...load, eta, carrierName: firstRow.carrierName };
}

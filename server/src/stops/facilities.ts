import type { Coordinates } from '@dockmile/domain/geometry';
import { getGeofenceCenter } from '@dockmile/domain/stop';
import { and, eq, type SQL } from 'drizzle-orm';

import type { QueryExecutor, Transaction } from '../db/database';
import { facilities } from '../db/schema/stops';
import type { Actor } from '../http/context';
import { createAddressKey, hasStreetAddress } from './addressKey';
import type { StoredStop } from './stopRows';

export async function findFacility(
  executor: QueryExecutor,
  actor: Actor,
  address: string,
): Promise<Coordinates | null> {
  const [facility] = await executor
    .select({ lat: facilities.lat, lng: facilities.lng })
    .from(facilities)
    .where(isFacilityAt(actor, address));
  return facility ?? null;
}

/** Returns false when the company has no facility at `address`. */
export async function updateFacility(
  transaction: Transaction,
  actor: Actor,
  address: string,
  coordinates: Coordinates,
): Promise<boolean> {
  const { rowCount } = await transaction
    .update(facilities)
    .set(coordinates)
    .where(isFacilityAt(actor, address));
  return rowCount === 1;
}

export async function deleteFacility(
  executor: QueryExecutor,
  actor: Actor,
  address: string,
): Promise<void> {
  await executor.delete(facilities).where(isFacilityAt(actor, address));
}

/** Saves the precise locations among the stops of a delivered load. */
export async function saveFacilities(
  transaction: Transaction,
  actor: Actor,
  stops: StoredStop[],
): Promise<void> {
  // A fixed lock order prevents a deadlock with a load that runs in the opposite direction.
  const sortedStops = stops.toSorted((left, right) =>
    createAddressKey(left.address).localeCompare(createAddressKey(right.address)),
  );
  for (const stop of sortedStops) await saveFacility(transaction, actor, stop);
}

async function saveFacility(
  transaction: Transaction,
  actor: Actor,
  stop: StoredStop,
): Promise<void> {
  const coordinates = getGeofenceCenter(stop);
  // Writing a copied location back would undo a later correction or deletion of the facility.
  if (!coordinates || stop.isFacilityCopy || !hasStreetAddress(stop.address)) return;

  const isConfirmedByArrival = stop.replacedLocation !== null || stop.arrivalSource === 'gps';
  await transaction
    .insert(facilities)
    .values({
      companyId: actor.company.id,
      addressKey: createAddressKey(stop.address),
      ...coordinates,
    })
    .onConflictDoNothing();
  if (isConfirmedByArrival) await updateFacility(transaction, actor, stop.address, coordinates);
}

function isFacilityAt(actor: Actor, address: string): SQL | undefined {
  return and(
    eq(facilities.companyId, actor.company.id),
    eq(facilities.addressKey, createAddressKey(address)),
  );
}

import { getCoordinates } from '@dockmile/domain/stop';

import type { Transaction } from '../db/database';
import type { Actor } from '../http/context';
import { findFacility, updateFacility } from './facilities';
import { hasSameCoordinates, locateStop } from './locateStop';
import type { StoredStop } from './stopRows';
import { resolveSchedule } from './stopSchedule';

/** Makes `stop` precise when its facility was saved after the load was entered. */
export async function applySavedFacility(
  transaction: Transaction,
  actor: Actor,
  stop: StoredStop,
): Promise<StoredStop> {
  if (stop.locationPrecision === 'precise') return stop;
  const facility = await findFacility(transaction, actor, stop.address);
  if (!facility) return stop;
  const location = locateStop(stop, facility);
  return { ...stop, ...location, ...resolveSchedule(actor, stop, location) };
}

/** When a manual arrival moved the stop, records the replaced location and moves its facility. */
export async function recordDriverLocation(
  transaction: Transaction,
  actor: Actor,
  previousStop: StoredStop,
  stop: StoredStop,
): Promise<StoredStop> {
  const coordinates = getCoordinates(stop);
  if (!coordinates || hasSameCoordinates(stop, previousStop)) return stop;
  const { lat, lng, locationPrecision } = previousStop;
  return {
    ...stop,
    ...resolveSchedule(actor, stop, stop),
    replacedLocation: { lat, lng, locationPrecision },
    isFacilityCopy: await updateFacility(transaction, actor, stop.address, coordinates),
  };
}

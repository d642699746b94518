import type { Load } from '@dockmile/domain/load';
import type { UpdateLoadInput } from '@dockmile/domain/loadInput';
import { type Stop, STOP_KINDS, type StopInput } from '@dockmile/domain/stop';

import { pickChangedFields } from '../settings/changedFields';
import { type LoadFormOutput, loadFormSchema } from './formSchema';
import { createFormValues } from './formValues';

/** The server refuses a change to the rate or detention terms of such a load. */
export function hasLockedBillingTerms(load: Load): boolean {
  return load.status === 'paid' || load.invoiceId !== null;
}

/**
 * Returns the fields in which `edited` differs from `initialLoad`, the load that the form opened
 * with. Changes that others made since then, as seen in `latestLoad`, are preserved.
 */
export function buildLoadUpdate(
  initialLoad: Load,
  edited: LoadFormOutput,
  latestLoad: Load,
): UpdateLoadInput {
  const initial = loadFormSchema.parse(createFormValues(initialLoad));
  const update = pickChangedFields(initial, edited);
  for (const kind of STOP_KINDS) {
    if (update[kind]) update[kind] = buildStopUpdate(initial[kind], edited[kind], latestLoad[kind]);
  }
  const { rateCents, detentionFreeMinutes, detentionHourlyRateCents, ...unlockedFields } = update;
  return hasLockedBillingTerms(latestLoad) ? unlockedFields : update;
}

/** The server replaces a whole stop, but keeps its location when `lat` and `lng` are omitted. */
function buildStopUpdate(initial: StopInput, edited: StopInput, latest: Stop): StopInput {
  const { address, facilityName, localDate, localStartTime, localEndTime } = latest;
  const changes = pickChangedFields(initial, edited);
  const update = { address, facilityName, localDate, localStartTime, localEndTime, ...changes };
  const hasMoved = 'address' in changes || 'lat' in changes || 'lng' in changes;
  if (!hasMoved) return update;
  return { ...update, address: edited.address, lat: edited.lat, lng: edited.lng };
}

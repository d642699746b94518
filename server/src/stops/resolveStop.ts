import type { StopInput, StopLocationPreview, StopTimes } from '@dockmile/domain/stop';

import type { QueryExecutor } from '../db/database';
import type { Actor } from '../http/context';
import { findFacility } from './facilities';
import { locateEditedStop, locateStop, type StoredLocation } from './locateStop';
import { parseAddress } from './parseAddress';
import type { StoredStop } from './stopRows';
import { resolveSchedule } from './stopSchedule';
import { formatCityState } from './zipTable';

type ResolvedStop = Omit<StoredStop, keyof StopTimes>;

const SOURCE_BY_PRECISION = {
  precise: 'facility',
  approximate: 'centroid',
  unknown: 'none',
} as const;

/** Derives a stop's location, time zone and appointment window from what the user entered. */
export async function resolveStop(
  executor: QueryExecutor,
  actor: Actor,
  input: StopInput,
): Promise<ResolvedStop> {
  const facility = await findFacility(executor, actor, input.address);
  return buildStop(actor, input, locateStop(input, facility));
}

/** Keeps the arrival and departure times. Returns `stop` when the edit has no `input` for it. */
export async function resolveEditedStop(
  executor: QueryExecutor,
  actor: Actor,
  stop: StoredStop,
  input: StopInput | undefined,
): Promise<StoredStop> {
  if (!input) return stop;
  const facility = await findFacility(executor, actor, input.address);
  return { ...stop, ...buildStop(actor, input, locateEditedStop(stop, input, facility)) };
}

export async function previewStopLocation(
  executor: QueryExecutor,
  actor: Actor,
  address: string,
): Promise<StopLocationPreview> {
  const stop = await resolveStop(executor, actor, { address });
  const { lat, lng, locationPrecision, cityState, timeZone } = stop;
  return {
    lat,
    lng,
    locationPrecision,
    source: SOURCE_BY_PRECISION[locationPrecision],
    cityState,
    timeZone,
  };
}

function buildStop(actor: Actor, input: StopInput, location: StoredLocation): ResolvedStop {
  const { locality } = parseAddress(input.address);
  return {
    address: input.address,
    facilityName: input.facilityName ?? null,
    cityState: locality && formatCityState(locality),
    localDate: input.localDate ?? null,
    localStartTime: input.localStartTime ?? null,
    localEndTime: input.localEndTime ?? null,
    ...location,
    ...resolveSchedule(actor, input, location),
  };
}

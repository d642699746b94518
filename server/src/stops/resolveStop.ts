import { tzName, tzOffset } from '@date-fns/tz';
import {
  getCoordinates,
  type StopInput,
  type StopLocation,
  type StopTimes,
} from '@dockmile/domain/stop';
import { shiftDate, shiftTimestamp } from '@dockmile/domain/time';
import { find as findTimeZones } from 'geo-tz';

import type { Actor } from '../http/context';
import { convertLocalTime } from '../timeZones';
import { parseAddress } from './parseAddress';
import type { StoredStop } from './stopRows';
import { formatCityState, type Locality } from './zipTable';

export type ResolvedStop = Omit<StoredStop, keyof StopTimes>;

/** Derives a stop's location, time zone and appointment window from what the user entered. */
export function resolveStop(actor: Actor, input: StopInput): ResolvedStop {
  const { locality } = parseAddress(input.address);
  const location = locateStop(input, locality);
  const coordinates = getCoordinates(location);
  const timeZone =
    (coordinates && findTimeZones(coordinates.lat, coordinates.lng)[0]) ?? actor.company.timeZone;
  const appointmentWindow = calculateWindow(input, timeZone);
  const appointmentTime = new Date(appointmentWindow.windowStart ?? actor.now);
  return {
    address: input.address,
    facilityName: input.facilityName ?? null,
    cityState: locality && formatCityState(locality),
    localDate: input.localDate ?? null,
    localStartTime: input.localStartTime ?? null,
    localEndTime: input.localEndTime ?? null,
    timeZone,
    timeZoneAbbreviation: tzName(timeZone, appointmentTime, 'short'),
    utcOffsetMinutes: tzOffset(timeZone, appointmentTime),
    ...location,
    ...appointmentWindow,
  };
}

function locateStop(input: StopInput, locality: Locality | null): StopLocation {
  const coordinates = getCoordinates(input);
  if (coordinates && input.locationPrecision !== 'unknown') {
    return { ...coordinates, locationPrecision: input.locationPrecision ?? 'precise' };
  }
  if (locality) return { lat: locality.lat, lng: locality.lng, locationPrecision: 'approximate' };
  return { lat: null, lng: null, locationPrecision: 'unknown' };
}

function calculateWindow(
  { localDate, localStartTime, localEndTime }: StopInput,
  timeZone: string,
): Pick<StoredStop, 'windowStart' | 'windowEnd'> {
  if (!localDate) return { windowStart: null, windowEnd: null };
  const nextDate = shiftDate(localDate, 1);
  const startTime = localStartTime ?? '00:00';
  const endTime = localEndTime ?? localStartTime;
  const windowStart = convertLocalTime(localDate, startTime, timeZone);
  if (!endTime) {
    const nextMidnight = convertLocalTime(nextDate, '00:00', timeZone);
    return { windowStart, windowEnd: shiftTimestamp(nextMidnight, -1) };
  }
  // A window such as 22:00 to 02:00 ends on the next day.
  const endDate = endTime < startTime ? nextDate : localDate;
  return { windowStart, windowEnd: convertLocalTime(endDate, endTime, timeZone) };
}

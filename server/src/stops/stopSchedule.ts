import { tzName, tzOffset } from '@date-fns/tz';
import { getCoordinates, type StopInput, type StopLocation } from '@dockmile/domain/stop';
import { shiftDate, shiftTimestamp } from '@dockmile/domain/time';
import { find as findTimeZones, setCache } from 'geo-tz';

import type { Actor } from '../http/context';
import { convertLocalTime } from '../timeZones';
import type { StoredStop } from './stopRows';

type Appointment = Pick<StopInput, 'localDate' | 'localStartTime' | 'localEndTime'>;
type ZoneOffset = Pick<StoredStop, 'timeZoneAbbreviation' | 'utcOffsetMinutes'>;
type StopSchedule = ZoneOffset & Pick<StoredStop, 'timeZone' | 'windowStart' | 'windowEnd'>;

// The default cache of geo-tz is unbounded, and reaches 60 MB for the contiguous states.
const MAX_CACHED_BOUNDARY_COUNT = 50;
const boundaryCache = new Map();
setCache({ store: boundaryCache });

/** Derives the time zone from `location`, and the UTC window from `appointment`. */
export function resolveSchedule(
  actor: Actor,
  appointment: Appointment,
  location: StopLocation,
): StopSchedule {
  const timeZone = resolveTimeZone(actor, location);
  const { windowStart, windowEnd } = calculateWindow(appointment, timeZone);
  // Without localStartTime the window starts at midnight, before any daylight-saving change.
  const appointmentTime = appointment.localStartTime ? windowStart : windowEnd;
  return {
    timeZone,
    windowStart,
    windowEnd,
    ...getZoneOffset(timeZone, appointmentTime ?? actor.now),
  };
}

function resolveTimeZone(actor: Actor, location: StopLocation): string {
  const coordinates = getCoordinates(location);
  if (!coordinates) return actor.company.timeZone;
  if (boundaryCache.size >= MAX_CACHED_BOUNDARY_COUNT) boundaryCache.clear();
  return findTimeZones(coordinates.lat, coordinates.lng)[0] ?? actor.company.timeZone;
}

export function getZoneOffset(timeZone: string, timestamp: string): ZoneOffset {
  const date = new Date(timestamp);
  return {
    timeZoneAbbreviation: tzName(timeZone, date, 'short'),
    utcOffsetMinutes: tzOffset(timeZone, date),
  };
}

function calculateWindow(
  { localDate, localStartTime, localEndTime }: Appointment,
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

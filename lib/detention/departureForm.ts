import type { DepartureRange } from '@dockmile/domain/departure';
import { dateSchema, timeOfDaySchema } from '@dockmile/domain/fields';
import type { Stop } from '@dockmile/domain/stop';
import { formatStopTime } from '@dockmile/domain/stopTimeFormat';
import { calculateElapsedMs, MINUTE_MS, shiftTimestamp } from '@dockmile/domain/time';
import * as z from 'zod';

/** A date and a time of day in the stop's zone. */
export interface DepartureValues {
  date: string;
  time: string;
}

export type StopZone = Pick<Stop, 'timeZoneAbbreviation'> & { utcOffsetMinutes: number };

export function getDepartureValues(timestamp: string, zone: StopZone): DepartureValues {
  const localTimestamp = shiftTimestamp(timestamp, zone.utcOffsetMinutes * MINUTE_MS);
  return { date: localTimestamp.slice(0, 10), time: localTimestamp.slice(11, 16) };
}

/** Converts the values to a timestamp within `range`. */
export function createDepartureSchema(
  { earliestAt, latestAt }: DepartureRange,
  zone: StopZone,
): z.ZodType<{ departedAt: string }, DepartureValues> {
  return z
    .object({ date: dateSchema, time: timeOfDaySchema })
    .transform(({ date, time }) => {
      const enteredAt = shiftTimestamp(`${date}T${time}:00Z`, -zone.utcOffsetMinutes * MINUTE_MS);
      // The picker has no seconds, so the minute of the arrival stands for the arrival itself.
      const earlyMs = calculateElapsedMs(enteredAt, earliestAt);
      return { departedAt: earlyMs > 0 && earlyMs < MINUTE_MS ? earliestAt : enteredAt };
    })
    .refine(({ departedAt }) => departedAt >= earliestAt, {
      path: ['time'],
      message: `Choose a time after the arrival, ${formatStopTime(earliestAt, zone)}`,
    })
    .refine(({ departedAt }) => departedAt <= latestAt, {
      path: ['time'],
      message: `Choose a time no later than ${formatStopTime(latestAt, zone)}`,
    });
}

import { countDaysBetween } from '@dockmile/domain/time';

import type { Actor } from '../http/context';
import { getLocalDate } from '../timeZones';

/** For an unpaid invoice. Returns 0 through the end of `dueAt` in the company's time zone. */
export function countDaysOverdue({ company, now }: Actor, dueAt: string): number {
  return Math.max(0, countDaysBetween(dueAt, getLocalDate(now, company.timeZone)));
}

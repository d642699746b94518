import type { Company } from '@dockmile/domain/company';
import type { DateRange } from '@dockmile/domain/revenue';
import { shiftDate } from '@dockmile/domain/time';
import { and, eq, gte, lt, type SQL } from 'drizzle-orm';

import { loads } from '../db/schema/loads';
import { convertLocalTime } from '../timeZones';

export type LoadTimeColumn = typeof loads.deliveredAt | typeof loads.paidAt;

/** Matches the company's loads whose `timeColumn` is within `range`, in the company's time zone. */
export function isLoadInRange(
  company: Company,
  timeColumn: LoadTimeColumn,
  range: DateRange,
): SQL | undefined {
  return and(
    eq(loads.companyId, company.id),
    gte(timeColumn, convertLocalTime(range.from, '00:00', company.timeZone)),
    lt(timeColumn, convertLocalTime(shiftDate(range.to, 1), '00:00', company.timeZone)),
  );
}

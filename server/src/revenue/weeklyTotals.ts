import type { Company } from '@dockmile/domain/company';
import type { DateRange, WeeklyTotal } from '@dockmile/domain/revenue';
import { countDaysBetween, getWeekStart, shiftDate } from '@dockmile/domain/time';
import { max, min, sql, sum } from 'drizzle-orm';

import type { QueryExecutor } from '../db/database';
import { loads } from '../db/schema/loads';
import { convertLocalTime, getLocalDate } from '../timeZones';
import { isLoadInRange, type LoadTimeColumn } from './dateRanges';

const MAX_UNTRIMMED_RANGE_DAYS = 2 * 366;

/** Lists every week of `range`. A range over two years omits the empty weeks at both ends. */
export async function listWeeklyTotals(
  executor: QueryExecutor,
  company: Company,
  range: DateRange,
): Promise<WeeklyTotal[]> {
  const isLongRange = countDaysBetween(range.from, range.to) > MAX_UNTRIMMED_RANGE_DAYS;
  const listedRange = isLongRange ? await trimRange(executor, company, range) : range;
  if (!listedRange) return [];
  const weekStarts = listWeekStarts(listedRange);
  // The boundaries are computed here, because PostgreSQL can lack a zone name that Node accepts.
  const boundaries = weekStarts.map((date) => convertLocalTime(date, '00:00', company.timeZone));

  async function sumByWeekIndex(
    amountColumn: typeof loads.rateCents | typeof loads.paidAmountCents,
    timeColumn: LoadTimeColumn,
  ): Promise<Map<number, number>> {
    const weekNumber = sql`width_bucket(${timeColumn}, ${sql.param(boundaries)}::timestamptz[])`;
    const rows = await executor
      .select({
        weekIndex: sql<number>`${weekNumber} - 1`.as('week_index'),
        totalCents: sum(amountColumn).mapWith(Number),
      })
      .from(loads)
      .where(isLoadInRange(company, timeColumn, range))
      .groupBy(({ weekIndex }) => weekIndex);
    return new Map(rows.map((row) => [row.weekIndex, row.totalCents]));
  }

  const earnedCentsByWeekIndex = await sumByWeekIndex(loads.rateCents, loads.deliveredAt);
  const paidCentsByWeekIndex = await sumByWeekIndex(loads.paidAmountCents, loads.paidAt);
  return weekStarts.map((weekStart, weekIndex) => ({
    weekStart,
    earnedCents: earnedCentsByWeekIndex.get(weekIndex) ?? 0,
    paidCents: paidCentsByWeekIndex.get(weekIndex) ?? 0,
  }));
}

/** Narrows `range` to its first and last delivery or payment. Returns null when it has none. */
async function trimRange(
  executor: QueryExecutor,
  company: Company,
  range: DateRange,
): Promise<DateRange | null> {
  const dates: string[] = [];
  for (const timeColumn of [loads.deliveredAt, loads.paidAt]) {
    const rows = await executor
      .select({ firstAt: min(timeColumn), lastAt: max(timeColumn) })
      .from(loads)
      .where(isLoadInRange(company, timeColumn, range));
    for (const timestamp of rows.flatMap((row) => [row.firstAt, row.lastAt])) {
      if (timestamp) dates.push(getLocalDate(timestamp, company.timeZone));
    }
  }
  dates.sort();
  const from = dates.at(0);
  const to = dates.at(-1);
  return from && to ? { from, to } : null;
}

function listWeekStarts({ from, to }: DateRange): string[] {
  const weekStarts: string[] = [];
  for (let date = getWeekStart(from); date <= to; date = shiftDate(date, 7)) weekStarts.push(date);
  return weekStarts;
}

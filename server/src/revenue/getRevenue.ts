import type { Company } from '@dockmile/domain/company';
import {
  type DateRange,
  resolveDateRange,
  type Revenue,
  type ShortPayTotal,
} from '@dockmile/domain/revenue';
import { and, count, isNotNull, sql, sum } from 'drizzle-orm';

import type { Database, QueryExecutor } from '../db/database';
import { invoices } from '../db/schema/invoices';
import { loads } from '../db/schema/loads';
import type { Actor } from '../http/context';
import { IS_CURRENT_INVOICE } from '../invoices/readInvoices';
import { getLocalDate } from '../timeZones';
import { SHORT_PAY_CENTS } from './columns';
import { isLoadInRange } from './dateRanges';
import { getReceivables } from './receivables';
import { listWeeklyTotals } from './weeklyTotals';

/** Reads one snapshot, so that a concurrent payment counts as either outstanding or paid. */
export function getRevenue(
  database: Database,
  actor: Actor,
  requestedRange: Partial<DateRange>,
): Promise<Revenue> {
  return database.transaction(
    async (transaction) => {
      // Starting parallel workers takes longer than the index scans that they would replace.
      await transaction.execute(sql`set local max_parallel_workers_per_gather = 0`);
      return calculateRevenue(transaction, actor, requestedRange);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

async function calculateRevenue(
  executor: QueryExecutor,
  { company, now }: Actor,
  requestedRange: Partial<DateRange>,
): Promise<Revenue> {
  const today = getLocalDate(now, company.timeZone);
  const range = resolveDateRange(requestedRange, today);
  const weeklyTotals = await listWeeklyTotals(executor, company, range);
  return {
    ...range,
    today,
    earnedCents: weeklyTotals.reduce((totalCents, week) => totalCents + week.earnedCents, 0),
    paidCents: weeklyTotals.reduce((totalCents, week) => totalCents + week.paidCents, 0),
    weeklyTotals,
    shortPayTotals: await listShortPayTotals(executor, company, range),
    ...(await getReceivables(executor, company, today)),
  };
}

async function listShortPayTotals(
  executor: QueryExecutor,
  company: Company,
  range: DateRange,
): Promise<ShortPayTotal[]> {
  const rows = await executor
    .select({
      reason: loads.shortPayReason,
      differenceCents: sum(SHORT_PAY_CENTS).mapWith(Number),
      loadCount: count(),
    })
    .from(loads)
    .leftJoin(invoices, IS_CURRENT_INVOICE)
    .where(and(isLoadInRange(company, loads.paidAt, range), isNotNull(loads.shortPayReason)))
    .groupBy(loads.shortPayReason)
    .orderBy(loads.shortPayReason);
  return rows.flatMap(({ reason, ...total }) => (reason ? { reason, ...total } : []));
}

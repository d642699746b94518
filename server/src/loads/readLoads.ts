import { getFreeMinutes, hasDetentionTerms } from '@dockmile/domain/detention';
import { isVisibleToDriver } from '@dockmile/domain/document';
import { calculateEta } from '@dockmile/domain/eta';
import type { AdminOnlyLoadFields, Load } from '@dockmile/domain/load';
import { isTrackable } from '@dockmile/domain/trackingLink';
import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';

import type { QueryExecutor } from '../db/database';
import { loads } from '../db/schema/loads';
import type { Actor } from '../http/context';
import { createNotFoundError } from '../http/errors';
import { countDaysOverdue } from '../invoices/countDaysOverdue';
import { findRecentPositions } from '../positions/recentPositions';
import { findNearestCity } from '../stops/nearestCity';
import { convertStopRows, omitInternalFields } from '../stops/stopRows';

const REDACTED_ADMIN_FIELDS: Record<keyof AdminOnlyLoadFields, null> = {
  rateCents: null,
  brokerEmail: null,
  trackingToken: null,
  invoiceId: null,
  invoice: null,
  paidAmountCents: null,
  shortPayReason: null,
  detentionHourlyRateCents: null,
};

/** An admin reads the company's loads, and a driver only those assigned to them. */
export function isVisibleTo({ user, company }: Actor): SQL | undefined {
  const isOwnLoad = user.role === 'admin' ? undefined : eq(loads.driverId, user.id);
  return and(eq(loads.companyId, company.id), isOwnLoad);
}

/** Returns the actor's view of the loads that match `condition`, newest first. */
export async function findLoads(
  executor: QueryExecutor,
  actor: Actor,
  condition: SQL | undefined,
  limit?: number,
): Promise<Load[]> {
  const rows = await executor.query.loads.findMany({
    columns: { searchableText: false },
    where: and(isVisibleTo(actor), condition),
    orderBy: [desc(loads.createdAt), desc(loads.id)],
    limit,
    with: {
      stops: true,
      driver: { columns: { id: true, name: true, phone: true, truckNumber: true } },
      statusEvents: { columns: { id: false }, orderBy: (event) => event.id },
      documents: {
        orderBy: (document) => [document.capturedAt, document.pageNumber, document.createdAt],
      },
      invoices: {
        columns: { id: true, number: true, totalCents: true, dueAt: true, sentAt: true },
        where: (invoice) => isNull(invoice.voidedAt),
      },
    },
  });
  const recentPositionsByLoadId = await findRecentPositions(executor, rows);

  return rows.map(({ stops, invoices: [invoice = null], ...row }) => {
    const { pickup, delivery } = convertStopRows(stops);
    const storedLoad = {
      ...row,
      pickup: omitInternalFields(pickup),
      delivery: omitInternalFields(delivery),
    };
    const load: Load = {
      ...storedLoad,
      currency: 'USD',
      invoice: invoice && {
        ...invoice,
        daysOverdue: row.paidAt ? 0 : countDaysOverdue(actor, invoice.dueAt),
      },
      invoiceId: invoice?.id ?? null,
      trackingActive: row.trackingToken !== null && isTrackable(row, actor.now),
      lastPosition: getLastPosition(row),
      eta: calculateEta(storedLoad, recentPositionsByLoadId.get(row.id) ?? []),
    };
    return actor.user.role === 'admin' ? load : redactForDriver(load, actor);
  });
}

export async function getLoad(
  executor: QueryExecutor,
  actor: Actor,
  loadId: string,
): Promise<Load> {
  const [load] = await findLoads(executor, actor, eq(loads.id, loadId));
  if (!load) throw createNotFoundError('Load', loadId);
  return load;
}

function getLastPosition({
  status,
  lastPosition,
}: Pick<Load, 'status' | 'lastPosition'>): Load['lastPosition'] {
  if (status !== 'in_transit' || !lastPosition) return lastPosition;
  return { ...lastPosition, nearestCity: findNearestCity(lastPosition) };
}

function redactForDriver(load: Load, { company }: Actor): Load {
  const documents = load.documents.filter((document) => isVisibleToDriver(document.type));
  // A driver sees no hourly rate, so the free time is what says that detention applies.
  const detentionFreeMinutes = hasDetentionTerms(load, company)
    ? getFreeMinutes(load, company)
    : null;
  return { ...load, ...REDACTED_ADMIN_FIELDS, documents, detentionFreeMinutes };
}

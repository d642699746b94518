import type { Company } from '@dockmile/domain/company';
import type { ShortPayReason } from '@dockmile/domain/load';
import type { DateRange } from '@dockmile/domain/revenue';
import type { StopKind } from '@dockmile/domain/stop';
import { eq, type SQL, sql } from 'drizzle-orm';

import type { QueryExecutor } from '../db/database';
import { users } from '../db/schema/accounts';
import { invoices } from '../db/schema/invoices';
import { loads } from '../db/schema/loads';
import { STOP_SEQUENCE_NUMBERS, stops } from '../db/schema/stops';
import { IS_CURRENT_INVOICE } from '../invoices/readInvoices';
import { DELIVERED_AT, SHORT_PAY_CENTS } from './columns';
import { isLoadInRange } from './dateRanges';

export interface ExportRow {
  deliveredAt: string;
  referenceNumbers: string[];
  brokerName: string;
  pickupAddress: string;
  deliveryAddress: string;
  driverName: string | null;
  truckNumber: string | null;
  rateCents: number;
  invoiceNumber: string | null;
  issuedAt: string | null;
  dueAt: string | null;
  invoiceTotalCents: number | null;
  paidAt: string | null;
  paidAmountCents: number | null;
  shortPayCents: number | null;
  shortPayReason: ShortPayReason | null;
}

export function findExportRows(
  executor: QueryExecutor,
  company: Company,
  range: DateRange,
): Promise<ExportRow[]> {
  return executor
    .select({
      deliveredAt: DELIVERED_AT,
      referenceNumbers: loads.referenceNumbers,
      brokerName: loads.brokerName,
      pickupAddress: selectStopAddress('pickup'),
      deliveryAddress: selectStopAddress('delivery'),
      driverName: users.name,
      truckNumber: users.truckNumber,
      rateCents: loads.rateCents,
      invoiceNumber: invoices.number,
      issuedAt: invoices.issuedAt,
      dueAt: invoices.dueAt,
      invoiceTotalCents: invoices.totalCents,
      paidAt: loads.paidAt,
      paidAmountCents: loads.paidAmountCents,
      shortPayCents: sql`${SHORT_PAY_CENTS}`.mapWith(Number),
      shortPayReason: loads.shortPayReason,
    })
    .from(loads)
    .leftJoin(users, eq(users.id, loads.driverId))
    .leftJoin(invoices, IS_CURRENT_INVOICE)
    .where(isLoadInRange(company, loads.deliveredAt, range))
    .orderBy(loads.deliveredAt, loads.id);
}

function selectStopAddress(stopKind: StopKind): SQL<string> {
  return sql<string>`(
    select ${stops.address} from ${stops}
    where ${stops.loadId} = ${loads.id}
      and ${stops.sequenceNumber} = ${STOP_SEQUENCE_NUMBERS[stopKind]}
  )`;
}

import type { Company } from '@dockmile/domain/company';
import { getStopVisit } from '@dockmile/domain/departure';
import type { CreateInvoiceInput, InvoiceSnapshot, InvoiceStop } from '@dockmile/domain/invoice';
import { listBilledDetentions, listInvoiceBlockers } from '@dockmile/domain/invoiceDraft';
import type { Load } from '@dockmile/domain/load';
import type { Stop } from '@dockmile/domain/stop';

import { getLocalDate } from '../timeZones';

export function buildSnapshot(
  load: Load,
  company: Company,
  { extraLineItems = [], useFactoring = true }: CreateInvoiceInput,
  now: string,
): InvoiceSnapshot {
  const { name, address, billingEmail, mcNumber, dotNumber } = company;
  // The POD can be photographed days after the truck left the delivery.
  const unloadedAt = getStopVisit(load, 'delivery')?.departure?.at ?? load.deliveredAt;
  return {
    carrier: { name, address, billingEmail, mcNumber, dotNumber },
    factoring: useFactoring ? company.factoring : null,
    useFactoring,
    broker: { name: load.brokerName, email: load.brokerEmail },
    referenceNumbers: load.referenceNumbers,
    pickup: buildInvoiceStop(load.pickup, load.pickup.arrivedAt),
    delivery: buildInvoiceStop(load.delivery, unloadedAt),
    paymentTermsDays: company.paymentTermsDays,
    detentions: listBilledDetentions(extraLineItems, load, company, now),
    isPodPartial: listInvoiceBlockers(load).includes('pod_incomplete'),
  };
}

function buildInvoiceStop(stop: Stop, visitedAt: string | null): InvoiceStop {
  const { address, facilityName, cityState, timeZoneAbbreviation, utcOffsetMinutes } = stop;
  const date = visitedAt && stop.timeZone ? getLocalDate(visitedAt, stop.timeZone) : stop.localDate;
  return { address, facilityName, cityState, timeZoneAbbreviation, utcOffsetMinutes, date };
}

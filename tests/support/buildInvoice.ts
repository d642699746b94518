import type { Detention } from '@dockmile/domain/detention';
import type { Invoice, InvoiceSnapshot } from '@dockmile/domain/invoice';

import { buildLoad } from './buildLoad';

/** An 08:00 appointment in Denver, a GPS arrival at 07:40 and a manual departure at 11:30. */
export const PICKUP_DETENTION: Detention = {
  stopKind: 'pickup',
  arrival: { at: '2027-01-29T14:40:00.000Z', source: 'gps' },
  departure: { at: '2027-01-29T18:30:00.000Z', source: 'manual' },
  startedAt: '2027-01-29T15:00:00.000Z',
  freeMinutes: 120,
  freeTimeEndsAt: '2027-01-29T17:00:00.000Z',
  elapsedMinutes: 210,
  billableMinutes: 90,
  hourlyRateCents: 6000,
  amountCents: 9000,
  needsConfirmation: false,
};

/** An in-memory invoice, for tests that need no server. */
export function buildInvoice(
  overrides: Partial<Invoice> = {},
  snapshotOverrides: Partial<InvoiceSnapshot> = {},
): Invoice {
  const load = buildLoad();
  return {
    id: '00000000-0000-4000-8000-000000000004',
    loadId: load.id,
    number: '1001',
    issuedAt: '2027-01-31',
    dueAt: '2027-03-02',
    lineItems: [{ label: 'Linehaul', amountCents: 200_000 }],
    totalCents: 200_000,
    snapshot: {
      carrier: {
        name: 'Blue Mesa Trucking LLC',
        address: '12 Depot Rd, Pueblo, CO 81003',
        billingEmail: 'billing@bluemesa.test',
        mcNumber: '123456',
        dotNumber: '7654321',
      },
      factoring: null,
      useFactoring: true,
      broker: { name: load.brokerName, email: 'ap@summitfreight.test' },
      referenceNumbers: load.referenceNumbers,
      pickup: { ...load.pickup, date: '2027-01-29' },
      delivery: { ...load.delivery, date: '2027-01-30' },
      paymentTermsDays: 30,
      detentions: [],
      isPodPartial: false,
      ...snapshotOverrides,
    },
    recipientEmail: 'ap@summitfreight.test',
    documentId: null,
    sentAt: null,
    daysOverdue: 0,
    paidAt: null,
    voidedAt: null,
    createdAt: '2027-01-31T18:00:00.000Z',
    ...overrides,
  };
}

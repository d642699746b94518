import { beforeEach, describe, expect, it } from 'vitest';

import { createDeliveredLoad, createTestCarrier } from '@/tests/support/factories';
import { createInvoicedLoad, createPaidLoad } from '@/tests/support/invoiceFactories';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();
let carrier;
let admin;

beforeEach(async () => {
  server.setCurrentTime('2027-02-10T12:00-07:00');
  carrier = await createTestCarrier(server);
  admin = carrier.admin;
});

describe('totals', () => {
  it('reports earned $3,500, outstanding $2,000 and paid $1,500 for an invoiced and a paid load', async () => {
    await createInvoicedLoad(carrier, { rateCents: 200_000 });
    await createPaidLoad(carrier, { rateCents: 150_000 });

    expect(await admin.get('/revenue')).toMatchObject({
      earnedCents: 350_000,
      outstandingCents: 200_000,
      paidCents: 150_000,
    });
  });

  it('reports paid $1,940, a $60 fee and nothing outstanding for a short-paid $2,000 invoice', async () => {
    await createPaidLoad(
      carrier,
      {},
      { paidAmountCents: 194_000, shortPayReason: 'factoring_fee' },
    );

    expect(await admin.get('/revenue')).toMatchObject({
      paidCents: 194_000,
      outstandingCents: 0,
      shortPayTotals: [{ reason: 'factoring_fee', differenceCents: 6000, loadCount: 1 }],
    });
  });

  it('sums 25 loads of $1,000,000 exactly', async () => {
    await Promise.all(
      Array.from({ length: 25 }, () => createInvoicedLoad(carrier, { rateCents: 100_000_000 })),
    );

    expect(await admin.get('/revenue')).toMatchObject({
      earnedCents: 2_500_000_000,
      outstandingCents: 2_500_000_000,
    });
  });

  it('counts extras as outstanding but not as earned', async () => {
    await createInvoicedLoad(
      carrier,
      {},
      { extraLineItems: [{ label: 'Tarp', amountCents: 5000 }] },
    );

    expect(await admin.get('/revenue')).toMatchObject({
      earnedCents: 200_000,
      outstandingCents: 205_000,
    });
  });

  it('counts an unpaid invoice as outstanding in any range', async () => {
    await createInvoicedLoad(carrier);

    expect(await admin.get('/revenue?from=2026-01-01&to=2026-01-31')).toMatchObject({
      earnedCents: 0,
      outstandingCents: 200_000,
    });
  });

  it('counts a payment by its paid date', async () => {
    await createPaidLoad(
      carrier,
      { deliveredAt: '2026-12-20T18:00:00Z' },
      { paidDate: '2027-01-31' },
    );

    expect(await admin.get('/revenue?from=2027-01-01&to=2027-01-31')).toMatchObject({
      earnedCents: 0,
      paidCents: 200_000,
    });
  });

  it('lists a load whose invoice is void as uninvoiced instead of outstanding', async () => {
    const load = await createInvoicedLoad(carrier);
    await admin.post(`/invoices/${load.invoiceId}/void`);

    expect(await admin.get('/revenue')).toMatchObject({
      outstandingCents: 0,
      uninvoicedCents: 200_000,
      uninvoicedCount: 1,
      uninvoicedLoads: [{ id: load.id, rateCents: 200_000, deliveredDate: '2027-02-10' }],
    });
  });

  it("ignores another company's loads", async () => {
    await createInvoicedLoad(await createTestCarrier(server));

    expect(await admin.get('/revenue')).toMatchObject({ earnedCents: 0, outstandingCents: 0 });
  });
});

describe('range', () => {
  it("defaults to this month in the company's time zone", async () => {
    server.setCurrentTime('2027-02-28T23:30-07:00');

    expect(await admin.get('/revenue')).toMatchObject({
      from: '2027-02-01',
      to: '2027-02-28',
      today: '2027-02-28',
    });
  });

  it.each([
    ['from=2027-01-01&to=2027-01-31', 200_000],
    ['from=2027-02-01&to=2027-02-28', 0],
  ])(
    'with %s earns %i cents from a delivery at 23:30 on January 31',
    async (query, expectedCents) => {
      await createDeliveredLoad(carrier, { deliveredAt: '2027-01-31T23:30:00-07:00' });

      expect((await admin.get(`/revenue?${query}`)).earnedCents).toBe(expectedCents);
    },
  );

  it.each(['from=2027-02-02&to=2027-02-01', 'from=2027-02-30', 'to=9999-12-31'])(
    'answers 400 for %s',
    async (query) => {
      expect((await admin.sendRequest('GET', `/revenue?${query}`)).status).toBe(400);
    },
  );
});

describe('weeklyTotals', () => {
  it('starts weeks at local midnight on Monday across a daylight saving change', async () => {
    server.setCurrentTime('2027-03-20T12:00-06:00');
    await createDeliveredLoad(carrier, {
      rateCents: 100,
      deliveredAt: '2027-03-14T23:59:00-06:00',
    });
    await createDeliveredLoad(carrier, {
      rateCents: 200,
      deliveredAt: '2027-03-15T00:00:00-06:00',
    });

    const { weeklyTotals } = await admin.get('/revenue?from=2027-03-03&to=2027-03-16');

    expect(weeklyTotals).toEqual([
      { weekStart: '2027-03-01', earnedCents: 0, paidCents: 0 },
      { weekStart: '2027-03-08', earnedCents: 100, paidCents: 0 },
      { weekStart: '2027-03-15', earnedCents: 200, paidCents: 0 },
    ]);
  });

  it('omits the empty weeks at both ends of a 100-year range', async () => {
    await createPaidLoad(carrier, { deliveredAt: '2027-02-03T18:00:00Z' });

    const { weeklyTotals } = await admin.get('/revenue?from=2000-01-01&to=2099-12-31');

    expect(weeklyTotals).toEqual([
      { weekStart: '2027-02-01', earnedCents: 200_000, paidCents: 0 },
      { weekStart: '2027-02-08', earnedCents: 0, paidCents: 200_000 },
    ]);
  });
});

describe('overdueInvoices', () => {
  it('omits an invoice that is due today', async () => {
    await createInvoicedLoad(carrier);
    server.setCurrentTime('2027-03-12T23:59-07:00');

    expect((await admin.get('/revenue')).overdueInvoices).toEqual([]);
  });

  it('lists an invoice from the day after it is due, with the details for a reminder', async () => {
    const load = await createInvoicedLoad(carrier);
    server.setCurrentTime('2027-03-13T00:00-07:00');

    expect(await admin.get('/revenue')).toMatchObject({
      overdueCount: 1,
      overdueCents: 200_000,
      overdueInvoices: [
        {
          id: load.invoiceId,
          number: '1001',
          dueAt: '2027-03-12',
          daysOverdue: 1,
          brokerName: 'Summit Freight',
          referenceNumbers: ['SF-48213'],
          recipientEmail: 'ap@summitfreight.test',
        },
      ],
    });
  });

  it('omits a paid invoice', async () => {
    await createPaidLoad(carrier);
    server.setCurrentTime('2027-04-01T12:00-06:00');

    expect((await admin.get('/revenue')).overdueInvoices).toEqual([]);
  });
});

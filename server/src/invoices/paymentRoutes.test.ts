import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import {
  createDeliveredLoad,
  createInTransitLoad,
  createTestCarrier,
} from '@/tests/support/factories';
import { createInvoicedLoad, createPaidLoad } from '@/tests/support/invoiceFactories';
import { startTestServer } from '@/tests/support/testServer';

// It is already February 11 in UTC.
const CURRENT_TIME = '2027-02-10T22:00-07:00';

const server = await startTestServer();
server.setCurrentTime(CURRENT_TIME);
const carrier = await createTestCarrier(server);
const { admin } = carrier;

beforeEach(() => server.setCurrentTime(CURRENT_TIME));

async function markPaid(load, payment = {}, headers = {}) {
  return (await admin.sendRequest('POST', `/loads/${load.id}/mark-paid`, payment, headers)).body;
}

describe('POST /loads/:id/mark-paid', () => {
  it('defaults to the invoice total', async () => {
    const load = await createInvoicedLoad(
      carrier,
      {},
      { extraLineItems: [{ label: 'Tarp', amountCents: 5000 }] },
    );

    expect(await markPaid(load)).toMatchObject({ status: 'paid', paidAmountCents: 205_000 });
  });

  it('defaults to the rate without an invoice', async () => {
    expect((await markPaid(await createDeliveredLoad(carrier))).paidAmountCents).toBe(200_000);
  });

  it('discards shortPayReason for a full payment', async () => {
    const load = await createInvoicedLoad(carrier);

    expect((await markPaid(load, { shortPayReason: 'deduction' })).shortPayReason).toBeNull();
  });

  it.each([
    [199_999, 'short_pay_reason_required'],
    [200_001, 'payment_exceeds_amount_due'],
  ])('refuses %i of 200000 cents with %s', async (paidAmountCents, expectedCode) => {
    const load = await createInvoicedLoad(carrier);

    expect((await markPaid(load, { paidAmountCents })).error.code).toBe(expectedCode);
  });

  it.each([
    [{ occurredAt: '2027-02-09T15:00:00Z' }, '2027-02-09T15:00:00.000Z'],
    [{ paidDate: '2027-02-01' }, '2027-02-01T19:00:00.000Z'],
    [{ paidDate: '2027-02-10' }, '2027-02-11T05:00:00.000Z'],
  ])('with %j sets paidAt to %s', async (payment, expectedPaidAt) => {
    expect((await markPaid(await createDeliveredLoad(carrier), payment)).paidAt).toBe(
      expectedPaidAt,
    );
  });

  it('uses the current time for the date of a phone that is a day ahead of the company', async () => {
    const load = await markPaid(await createDeliveredLoad(carrier), { paidDate: '2027-02-11' });

    expect(load.paidAt).toBe('2027-02-11T05:00:00.000Z');
  });

  it("refuses a paidDate two days after the company's date", async () => {
    const { error } = await markPaid(await createDeliveredLoad(carrier), {
      paidDate: '2027-02-12',
    });

    expect(error.fields).toEqual({ paidDate: "The payment date can't be in the future" });
  });

  it('refuses a load in transit', async () => {
    expect((await markPaid(await createInTransitLoad(carrier))).error.code).toBe(
      'invalid_status_transition',
    );
  });

  it('returns the first result for a repeated Idempotency-Key', async () => {
    const load = await createDeliveredLoad(carrier);
    const headers = { 'Idempotency-Key': randomUUID() };
    const paidLoad = await markPaid(load, {}, headers);

    expect(await markPaid(load, {}, headers)).toEqual(paidLoad);
  });
});

describe('POST /loads/:id/undo-paid', () => {
  it('returns the load to delivered and clears the payment', async () => {
    const load = await createPaidLoad(
      carrier,
      {},
      { paidAmountCents: 100, shortPayReason: 'deduction' },
    );

    expect(await admin.post(`/loads/${load.id}/undo-paid`)).toMatchObject({
      status: 'delivered',
      paidAt: null,
      paidAmountCents: null,
      shortPayReason: null,
    });
  });
});

import { HOUR_MS, shiftDate } from '@dockmile/domain/time';
import { describe, expect, it } from 'vitest';

import { createDeliveredLoad, createTestCarrier } from '@/tests/support/factories';
import {
  createInvoicedLoad,
  createPaidLoad,
  createTestInvoice,
} from '@/tests/support/invoiceFactories';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();
const carrier = await createTestCarrier(server);
const { admin } = carrier;
const invoicedLoad = await createInvoicedLoad(carrier);

describe('POST /invoices/:id/mark-sent', () => {
  it("sets sentAt on the load's invoice", async () => {
    const load = await createInvoicedLoad(carrier);

    await admin.post(`/invoices/${load.invoiceId}/mark-sent`, { occurredAt: load.updatedAt });

    expect((await admin.get(`/loads/${load.id}`)).invoice.sentAt).toBe(load.updatedAt);
  });

  it('keeps the first sentAt when the invoice is resent', async () => {
    const { invoiceId } = await createInvoicedLoad(carrier);
    const { sentAt } = await admin.post(`/invoices/${invoiceId}/mark-sent`);
    server.advanceClock(HOUR_MS);

    expect(await admin.post(`/invoices/${invoiceId}/mark-sent`)).toMatchObject({ sentAt });
  });

  it('refuses a void invoice', async () => {
    const { invoiceId } = await createInvoicedLoad(carrier);
    await admin.post(`/invoices/${invoiceId}/void`);

    const response = await admin.sendRequest('POST', `/invoices/${invoiceId}/mark-sent`, {});

    expect(response.body.error.code).toBe('invoice_voided');
  });
});

describe('POST /invoices/:id/void', () => {
  it('keeps the old number on record, unpaid, after the reissued invoice is paid', async () => {
    const newCarrier = await createTestCarrier(server);
    const load = await createInvoicedLoad(newCarrier);
    await newCarrier.admin.post(`/invoices/${load.invoiceId}/void`);
    await createTestInvoice(newCarrier.admin, load);
    const { paidAt } = await newCarrier.admin.post(`/loads/${load.id}/mark-paid`);

    const { invoices } = await newCarrier.admin.get(`/loads/${load.id}/invoices`);

    expect(invoices).toMatchObject([
      { number: '1002', voidedAt: null, paidAt },
      { number: '1001', voidedAt: expect.any(String), paidAt: null },
    ]);
  });

  it('refuses a paid invoice', async () => {
    const { invoiceId } = await createPaidLoad(carrier);

    const response = await admin.sendRequest('POST', `/invoices/${invoiceId}/void`);

    expect(response.body.error.code).toBe('invoice_paid');
  });
});

describe("the load's version", () => {
  it('increases when its invoice is created', async () => {
    const load = await createDeliveredLoad(carrier);

    await createTestInvoice(admin, load);

    expect((await admin.get(`/loads/${load.id}`)).version).toBe(load.version + 1);
  });

  it.each(['mark-sent', 'void'])('increases on %s', async (action) => {
    const load = await createInvoicedLoad(carrier);

    await admin.post(`/invoices/${load.invoiceId}/${action}`);

    expect((await admin.get(`/loads/${load.id}`)).version).toBe(load.version + 1);
  });
});

describe('daysOverdue', () => {
  it.each([
    { daysAfterIssue: 30, expectedDaysOverdue: 0 },
    { daysAfterIssue: 31, expectedDaysOverdue: 1 },
  ])(
    'is $expectedDaysOverdue on the evening of day $daysAfterIssue of net 30',
    async ({ daysAfterIssue, expectedDaysOverdue }) => {
      const path = `/invoices/${invoicedLoad.invoiceId}`;
      const { issuedAt } = await admin.get(path);

      server.setCurrentTime(`${shiftDate(issuedAt, daysAfterIssue)}T22:00-07:00`);

      expect((await admin.get(path)).daysOverdue).toBe(expectedDaysOverdue);
    },
  );

  it("is part of the load's invoice summary", async () => {
    server.setCurrentTime(`${shiftDate(invoicedLoad.invoice.dueAt, 3)}T12:00-07:00`);

    expect((await admin.get(`/loads/${invoicedLoad.id}`)).invoice.daysOverdue).toBe(3);
  });
});

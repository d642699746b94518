import { describe, expect, it } from 'vitest';

import { sendPositions } from '@/tests/support/driving';
import {
  buildDocumentInput,
  createDeliveredLoad,
  createInTransitLoad,
  createTestCarrier,
  uploadTestDocument,
} from '@/tests/support/factories';
import {
  buildInvoiceInput,
  createInvoicedLoad,
  createTestInvoice,
  FACTORING_SETTINGS,
  uploadTestReceipt,
} from '@/tests/support/invoiceFactories';
import { DELIVERY_COORDINATES } from '@/tests/support/locations';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();
const carrier = await createTestCarrier(server);
const { admin, driver } = carrier;

async function getCreationError(load, overrides = {}) {
  const response = await admin.sendRequest('POST', '/invoices', buildInvoiceInput(load, overrides));
  return response.body.error;
}

async function createCarrierWithSettings(settings) {
  const newCarrier = await createTestCarrier(server);
  await newCarrier.admin.patch('/company', settings);
  return newCarrier;
}

async function createLoadWithPartialPod() {
  const load = await createInTransitLoad(carrier);
  await uploadTestDocument(driver, load, { pageCount: 3 });
  return load;
}

describe('numbers', () => {
  it('issues 1001 first', async () => {
    const load = await createInvoicedLoad(await createTestCarrier(server));

    expect(load.invoice.number).toBe('1001');
  });

  it('advances nextInvoiceNo to 1002', async () => {
    const newCarrier = await createTestCarrier(server);

    await createInvoicedLoad(newCarrier);

    expect((await newCarrier.admin.get('/auth/session')).company.nextInvoiceNo).toBe(1002);
  });

  it('issues 1001 to 1020 once each for 20 concurrent loads with each request sent twice', async () => {
    const newCarrier = await createTestCarrier(server);
    const loads = await Promise.all(
      Array.from({ length: 20 }, () => createDeliveredLoad(newCarrier)),
    );
    const inputs = loads.map((load) => buildInvoiceInput(load));
    const sendAll = () =>
      Promise.all(inputs.map((input) => newCarrier.admin.post('/invoices', input)));

    const [invoices, repeatedInvoices] = await Promise.all([sendAll(), sendAll()]);

    const expectedNumbers = Array.from({ length: 20 }, (_, index) => String(1001 + index));
    expect(invoices.map((invoice) => invoice.number).sort()).toEqual(expectedNumbers);
    expect(repeatedInvoices).toEqual(invoices);
  });

  it('creates one invoice when two ids race for one load', async () => {
    const load = await createDeliveredLoad(carrier);

    const errors = await Promise.all([getCreationError(load), getCreationError(load)]);

    expect(errors.filter(Boolean)).toMatchObject([{ code: 'already_invoiced' }]);
  });

  it('skips numbers that were issued under another prefix', async () => {
    const newCarrier = await createCarrierWithSettings({ invoicePrefix: 'A1', nextInvoiceNo: 1 });
    await createInvoicedLoad(newCarrier);
    await createInvoicedLoad(newCarrier);
    await newCarrier.admin.patch('/company', { invoicePrefix: 'A', nextInvoiceNo: 10 });
    await createInvoicedLoad(newCarrier);

    const load = await createInvoicedLoad(newCarrier);

    expect(load.invoice.number).toBe('A13');
  });

  it("uses no number for an id that belongs to another company's invoice", async () => {
    const { invoiceId } = await createInvoicedLoad(await createTestCarrier(server));
    const load = await createDeliveredLoad(carrier);
    const { number } = await admin.get(`/loads/${load.id}/invoice-preview`);

    const error = await getCreationError(load, { id: invoiceId });

    expect(error.code).toBe('id_conflict');
    expect(await admin.get(`/loads/${load.id}/invoice-preview`)).toMatchObject({ number });
  });
});

describe('at 20:00 on January 31 in Los Angeles with net 30 terms', () => {
  const expected = { number: '1001', issuedAt: '2027-01-31', dueAt: '2027-03-02' };

  async function createLosAngelesLoad() {
    server.setCurrentTime('2027-01-31T20:00-08:00');
    const newCarrier = await createTestCarrier(server, { timeZone: 'America/Los_Angeles' });
    return { client: newCarrier.admin, load: await createDeliveredLoad(newCarrier) };
  }

  it('previews January 31, due March 2', async () => {
    const { client, load } = await createLosAngelesLoad();

    expect(await client.get(`/loads/${load.id}/invoice-preview`)).toEqual(expected);
  });

  it('issues on January 31, due March 2', async () => {
    const { client, load } = await createLosAngelesLoad();

    expect(await createTestInvoice(client, load)).toMatchObject(expected);
  });
});

describe('blockers', () => {
  it('refuses a load in transit', async () => {
    expect((await getCreationError(await createInTransitLoad(carrier))).code).toBe(
      'load_not_delivered',
    );
  });

  it('refuses a paid load', async () => {
    const load = await createDeliveredLoad(carrier);
    await admin.post(`/loads/${load.id}/mark-paid`);

    expect((await getCreationError(load)).code).toBe('load_already_paid');
  });

  it('refuses a load without a reference number', async () => {
    const load = await createDeliveredLoad(carrier, { referenceNumbers: [] });

    expect((await getCreationError(load)).code).toBe('reference_required');
  });

  it('refuses a POD without an uploaded page despite allowPartialPod', async () => {
    const load = await createInTransitLoad(carrier);
    await driver.post('/documents', buildDocumentInput(load));

    expect((await getCreationError(load, { allowPartialPod: true })).code).toBe('pod_required');
  });

  it('refuses a POD with 1 of 3 pages uploaded', async () => {
    expect((await getCreationError(await createLoadWithPartialPod())).code).toBe('pod_incomplete');
  });

  it('accepts a POD with 1 of 3 pages uploaded with allowPartialPod', async () => {
    const load = await createLoadWithPartialPod();

    const invoice = await createTestInvoice(admin, load, { allowPartialPod: true });

    expect(invoice.snapshot.isPodPartial).toBe(true);
  });
});

describe('line items', () => {
  it('totals the linehaul, an extra and a credit', async () => {
    const extraLineItems = [
      { label: 'Tarp', amountCents: 7550 },
      { label: 'Fuel advance', amountCents: -50_000 },
    ];

    const invoice = await createTestInvoice(admin, await createDeliveredLoad(carrier), {
      extraLineItems,
    });

    expect(invoice).toMatchObject({
      lineItems: [{ label: 'Linehaul', amountCents: 200_000 }, ...extraLineItems],
      totalCents: 157_550,
    });
  });

  it('refuses credits that bring the total to $0', async () => {
    const extraLineItems = [{ label: 'Advance', amountCents: -200_000 }];

    const error = await getCreationError(await createDeliveredLoad(carrier), { extraLineItems });

    expect(error.fields).toEqual({ extraLineItems: 'The invoice total must be above $0' });
  });

  it("refuses another load's receipt", async () => {
    const receipt = await uploadTestReceipt(driver, await createInTransitLoad(carrier));
    const extraLineItems = [{ label: 'Lumper', amountCents: 100, receiptDocumentId: receipt.id }];

    const error = await getCreationError(await createDeliveredLoad(carrier), { extraLineItems });

    expect(Object.keys(error.fields)).toEqual(['extraLineItems.0.receiptDocumentId']);
  });

  it('refuses a receipt that is billed twice', async () => {
    const load = await createDeliveredLoad(carrier);
    const receipt = await uploadTestReceipt(driver, load);
    const lineItem = { label: 'Lumper', amountCents: 100, receiptDocumentId: receipt.id };

    const error = await getCreationError(load, { extraLineItems: [lineItem, lineItem] });

    expect(Object.keys(error.fields)).toEqual(['extraLineItems.1.receiptDocumentId']);
  });

  it('refuses detentionStopKind for a stop without a detention clock', async () => {
    const extraLineItems = [{ label: 'Detention', amountCents: 100, detentionStopKind: 'pickup' }];

    const error = await getCreationError(await createDeliveredLoad(carrier), { extraLineItems });

    expect(Object.keys(error.fields)).toEqual(['extraLineItems.0.detentionStopKind']);
  });
});

describe('snapshot', () => {
  it('keeps the company and broker details after they are edited', async () => {
    const newCarrier = await createTestCarrier(server, { mcNumber: '123456' });
    const load = await createInvoicedLoad(newCarrier);
    await newCarrier.admin.patch('/company', { name: 'Renamed', paymentTermsDays: 15 });
    await newCarrier.admin.patch(`/loads/${load.id}`, { brokerName: 'Renamed' });

    const { snapshot } = await newCarrier.admin.get(`/invoices/${load.invoiceId}`);

    expect(snapshot).toMatchObject({
      carrier: { name: 'Blue Mesa Trucking LLC', mcNumber: '123456' },
      broker: { name: 'Summit Freight' },
      paymentTermsDays: 30,
    });
  });

  it("dates the delivery in the stop's time zone", async () => {
    const load = await createDeliveredLoad(carrier, { deliveredAt: '2025-01-06T23:30:00-06:00' });

    expect((await createTestInvoice(admin, load)).snapshot.delivery.date).toBe('2025-01-06');
  });

  it('dates the delivery by its last position when the POD is photographed three days later', async () => {
    server.setCurrentTime('2025-01-03T08:00-06:00');
    const newCarrier = await createTestCarrier(server);
    const load = await createInTransitLoad(newCarrier);
    await newCarrier.driver.post(`/loads/${load.id}/sub-status`, { subStatus: 'loaded' });
    server.setCurrentTime('2025-01-06T09:00-06:00');
    await sendPositions(
      newCarrier.driver,
      load,
      [[0, DELIVERY_COORDINATES]],
      '2025-01-03T20:00-06:00',
    );
    await uploadTestDocument(newCarrier.driver, load);

    const { snapshot } = await createTestInvoice(newCarrier.admin, load);

    expect(snapshot.delivery.date).toBe('2025-01-03');
  });
});

describe('recipient', () => {
  it('is a broker email that was added after the invoice', async () => {
    const load = await createInvoicedLoad(carrier, { brokerEmail: null });

    await admin.patch(`/loads/${load.id}`, { brokerEmail: 'new@broker.test' });

    expect((await admin.get(`/invoices/${load.invoiceId}`)).recipientEmail).toBe('new@broker.test');
  });

  it.each([
    [undefined, FACTORING_SETTINGS.submissionEmail, FACTORING_SETTINGS],
    [false, 'ap@summitfreight.test', null],
  ])('with a factor and useFactoring=%s is %s', async (useFactoring, recipientEmail, factoring) => {
    const newCarrier = await createCarrierWithSettings({ factoring: FACTORING_SETTINGS });
    const load = await createDeliveredLoad(newCarrier);

    const invoice = await createTestInvoice(newCarrier.admin, load, { useFactoring });

    expect(invoice).toMatchObject({ recipientEmail, snapshot: { factoring } });
  });

  it.each([
    [FACTORING_SETTINGS.factorName, 'new@factor.test'],
    ['Another Factor', FACTORING_SETTINGS.submissionEmail],
  ])('after the company saves a new email for %s is %s', async (factorName, expectedEmail) => {
    const newCarrier = await createCarrierWithSettings({ factoring: FACTORING_SETTINGS });
    const { invoiceId } = await createInvoicedLoad(newCarrier);

    await newCarrier.admin.patch('/company', {
      factoring: { ...FACTORING_SETTINGS, factorName, submissionEmail: 'new@factor.test' },
    });

    expect((await newCarrier.admin.get(`/invoices/${invoiceId}`)).recipientEmail).toBe(
      expectedEmail,
    );
  });
});

describe('expectedTotalCents', () => {
  it('refuses the invoice when the rate has changed', async () => {
    const load = await createDeliveredLoad(carrier, { rateCents: 200_000 });
    await admin.patch(`/loads/${load.id}`, { rateCents: 180_000 });

    const error = await getCreationError(load, { expectedTotalCents: 200_000 });

    expect(error.code).toBe('total_changed');
  });

  it('refuses a repeated id whose invoice has another total', async () => {
    const load = await createInvoicedLoad(carrier, { rateCents: 200_000 });

    const error = await getCreationError(load, { id: load.invoiceId, expectedTotalCents: 180_000 });

    expect(error.code).toBe('total_changed');
  });
});

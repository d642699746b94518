import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { suggestLineItems } from '@dockmile/domain/invoiceDraft';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  buildDocumentInput,
  createInTransitLoad,
  createTestCarrier,
  uploadTestDocument,
} from '@/tests/support/factories';
import {
  createInvoicedLoad,
  createTestInvoice,
  uploadTestReceipt,
} from '@/tests/support/invoiceFactories';
import { readPageTexts } from '@/tests/support/pdfText';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();
const carrier = await createTestCarrier(server);
const { admin, driver } = carrier;

async function buildPdf(pageTexts: string[], modifyPdf = (pdf: PDFDocument): unknown => pdf) {
  const pdf = await PDFDocument.create();
  for (const text of pageTexts) pdf.addPage().drawText(text, { x: 72, y: 720 });
  modifyPdf(pdf);
  return Buffer.from(await pdf.save({ useObjectStreams: false, updateFieldAppearances: false }));
}

async function createLoadWithPod(podOverrides = {}) {
  const load = await createInTransitLoad(carrier);
  await uploadTestDocument(driver, load, podOverrides, await buildPdf(['POD']));
  return load;
}

async function createInvoiceWithPdf(load, overrides = {}) {
  const invoice = await createTestInvoice(admin, load, overrides);
  await uploadTestDocument(admin, load, { type: 'invoice' }, await buildPdf(['Invoice']));
  return invoice;
}

async function createInvoiceWithRateConfirmation(bytes) {
  const load = await createLoadWithPod();
  await uploadTestDocument(admin, load, { type: 'rate_con' }, bytes);
  return createInvoiceWithPdf(load);
}

async function getMergedPdf(invoice, query = '') {
  return (await admin.sendRequest('GET', `/invoices/${invoice.id}/merged-pdf${query}`)).body;
}

describe('contents', () => {
  it('orders the invoice, every rate confirmation page and the POD', async () => {
    const invoice = await createInvoiceWithRateConfirmation(await buildPdf(['Rate 1', 'Rate 2']));

    expect(await readPageTexts(await getMergedPdf(invoice))).toEqual([
      'Invoice',
      'Rate 1',
      'Rate 2',
      'POD',
    ]);
  });

  it('appends a $185 lumper receipt that was billed as suggested', async () => {
    const { id } = await createLoadWithPod();
    await uploadTestReceipt(driver, { id }, { amountCents: 18_500 }, await buildPdf(['Lumper']));
    const load = await admin.get(`/loads/${id}`);
    const extraLineItems = suggestLineItems(load, admin.company, load.updatedAt);

    const invoice = await createInvoiceWithPdf(load, { extraLineItems });

    expect(invoice.totalCents).toBe(218_500);
    expect(await readPageTexts(await getMergedPdf(invoice))).toEqual(['Invoice', 'POD', 'Lumper']);
  });

  it('omits a receipt that is not billed', async () => {
    const load = await createLoadWithPod();
    await uploadTestReceipt(driver, load);
    const invoice = await createInvoiceWithPdf(load);

    expect(await readPageTexts(await getMergedPdf(invoice))).toEqual(['Invoice', 'POD']);
  });

  it('keeps the text of a PDF with an owner password', async () => {
    const bytes = await buildPdf(['Protected'], (pdf) => pdf.encrypt({ ownerPassword: 'owner' }));
    const invoice = await createInvoiceWithRateConfirmation(bytes);

    expect(await readPageTexts(await getMergedPdf(invoice))).toContain('Protected');
  });

  it('adds an appearance to a filled form field that has none', async () => {
    const bytes = await buildPdf(['Form'], (pdf) => {
      const field = pdf.getForm().createTextField('rate');
      field.addToPage(pdf.getPage(0));
      field.setText('$2,000');
      field.acroField.getWidgets()[0].dict.delete(PDFName.of('AP'));
    });
    const invoice = await createInvoiceWithRateConfirmation(bytes);

    const mergedPdf = await PDFDocument.load(await getMergedPdf(invoice));

    expect(mergedPdf.getPage(1).node.Annots().lookup(0).has(PDFName.of('AP'))).toBe(true);
  });

  it.each([
    ['jpeg', 6, { width: 612, height: 792 }],
    ['jpeg', 1, { width: 792, height: 612 }],
    ['png', 1, { width: 792, height: 612 }],
  ])(
    'puts a 400x300 %s with EXIF orientation %i on a page of %j',
    async (format, orientation, expectedSize) => {
      const image = sharp({ create: { width: 400, height: 300, channels: 3, background: 'gray' } });
      const bytes = await image.withMetadata({ orientation }).toFormat(format).toBuffer();
      const invoice = await createInvoiceWithRateConfirmation(bytes);

      const mergedPdf = await PDFDocument.load(await getMergedPdf(invoice));

      expect(mergedPdf.getPage(1).getSize()).toEqual(expectedSize);
    },
  );
});

describe('missing pages', () => {
  it.each(['rate_con', 'pod'])('refuses while a %s is not uploaded', async (type) => {
    const load = await createLoadWithPod();
    const invoice = await createInvoiceWithPdf(load);
    await admin.post('/documents', buildDocumentInput(load, { type }));

    expect((await getMergedPdf(invoice)).error.code).toBe('attachments_pending');
  });

  it('merges the uploaded files with omitPending', async () => {
    const load = await createLoadWithPod();
    await admin.post('/documents', buildDocumentInput(load, { type: 'rate_con' }));
    const invoice = await createInvoiceWithPdf(load);

    expect(await readPageTexts(await getMergedPdf(invoice, '?omitPending=true'))).toEqual([
      'Invoice',
      'POD',
    ]);
  });

  it('merges a partial POD that the invoice went ahead with', async () => {
    const invoice = await createInvoiceWithPdf(await createLoadWithPod({ pageCount: 3 }), {
      allowPartialPod: true,
    });

    expect(await readPageTexts(await getMergedPdf(invoice))).toEqual(['Invoice', 'POD']);
  });

  it('refuses a PDF with a page that pdf-lib would skip', async () => {
    const bytes = await buildPdf(['Rate 1', 'Rate 2'], (pdf) =>
      pdf.getPage(1).node.delete(PDFName.of('Type')),
    );
    const invoice = await createInvoiceWithRateConfirmation(bytes);

    expect((await getMergedPdf(invoice)).error.code).toBe('document_not_mergeable');
  });

  it("refuses a reissued invoice that has only the void invoice's PDF", async () => {
    const load = await createLoadWithPod();
    const voidInvoice = await createInvoiceWithPdf(load);
    await admin.post(`/invoices/${voidInvoice.id}/void`);
    const invoice = await createTestInvoice(admin, load);

    expect((await getMergedPdf(invoice)).error.code).toBe('invoice_pdf_required');
  });
});

it('refuses a void invoice', async () => {
  const { invoiceId } = await createInvoicedLoad(carrier);
  const invoice = await admin.post(`/invoices/${invoiceId}/void`);

  expect((await getMergedPdf(invoice)).error.code).toBe('invoice_voided');
});

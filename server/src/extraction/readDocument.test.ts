import { readFileSync } from 'node:fs';

import { PDFDocument } from '@cantoo/pdf-lib';
import { describe, expect, it } from 'vitest';

import { PARSE_CONTEXT } from '@/tests/support/documentPages';

import { readDocument } from './readDocument';
import { openPdf, renderPage } from './words/pdfDocument';

function readFixture(name) {
  return readFileSync(`tests/fixtures/documents/${name}`);
}

function extractFields(bytes, deadlineMs = Date.now() + 180_000) {
  return readDocument({ ...PARSE_CONTEXT, bytes }, deadlineMs);
}

async function createPdfWithLogo(logoText) {
  const logo = await PDFDocument.create();
  logo.addPage([300, 40]).drawText(logoText, { x: 10, y: 10 });
  const logoPdf = await openPdf(await logo.save(), 1);
  const logoJpeg = await renderPage(logoPdf.pages[0]).finally(logoPdf.close);
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([612, 792]);
  page.drawImage(await pdf.embedJpg(new Uint8Array(logoJpeg)), {
    x: 30,
    y: 720,
    width: 300,
    height: 40,
  });
  page.drawText('Rate Confirmation', { x: 400, y: 730, size: 12 });
  page.drawText(
    'Pickup: Denver, CO 80216\nDelivery: Tulsa, OK 74107\n' + 'keep it sealed\n'.repeat(9),
    {
      x: 40,
      y: 500,
      size: 10,
    },
  );
  return pdf.save();
}

describe('readDocument', { timeout: 180_000 }, () => {
  it('returns the first and the last of three stops', async () => {
    expect(await extractFields(readFixture('multi-stop-rate-confirmation.pdf'))).toMatchObject({
      pickupAddress: '85 KETTLEWICK ST, CONCORD, NH 03301',
      deliveryAddress: '4650 Marlstone Blvd, FORT LAUDERDALE, FL 33309',
      stopCount: 3,
    });
  });

  it('recognizes a PDF that has no text layer', async () => {
    expect(await extractFields(readFixture('bill-of-lading.pdf'))).toMatchObject({
      documentType: 'bol',
      pickupAddress: expect.stringContaining('Hebron, KY 41048'),
      rateCents: null,
    });
  });

  it('returns the fields of the text layer when no time remains for OCR', async () => {
    const pdf = await PDFDocument.load(await createPdfWithLogo('Summit Logistics'));
    pdf.addPage();

    const result = await extractFields(await pdf.save(), Date.now());

    expect(result).toMatchObject({ pickupAddress: 'Denver, CO 80216', brokerName: null });
  });

  it('recognizes a broker that is named only in a logo', async () => {
    const result = await extractFields(await createPdfWithLogo('Summit Logistics'));

    expect(result.brokerName).toBe('Summit Logistics');
  });
});

import { readFileSync } from 'node:fs';

import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createTestCarrier } from '@/tests/support/factories';
import { startTestServer } from '@/tests/support/testServer';

import { createDocumentExtractor } from './documentExtractor';

const RATE_CONFIRMATION_PDF = readFileSync('tests/fixtures/documents/rate-confirmation.pdf');
const RATE_CONFIRMATION_JPEG = readFileSync('tests/fixtures/documents/rate-confirmation.jpg');
const EXPECTED_CORE_FIELDS = {
  brokerName: 'Orwick Transportation Group, LLC',
  referenceNumbers: ['7430918'],
  rateCents: 135_000,
  pickupAddress: '2764 EAST LARKMOOR STREET, CULLMAN, AL 35055',
  pickupDate: '2027-01-06',
  deliveryAddress: '450 TORVANE WAY, JEFFERSONVILLE, IN 47130',
  deliveryDate: '2027-01-07',
};

// OCR on a loaded machine can exceed the production timeoutMs.
const OCR_TIMEOUT_MS = 180_000;

const extractor = createDocumentExtractor({ workerCount: 1, timeoutMs: OCR_TIMEOUT_MS });
const server = await startTestServer({ dependencies: { extractor } });
const { admin, driver } = await createTestCarrier(server);

async function createBlankPdf({ pageCount = 1, userPassword = '' }) {
  const pdf = await PDFDocument.create();
  for (let index = 0; index < pageCount; index += 1) pdf.addPage();
  if (userPassword) pdf.encrypt({ userPassword, ownerPassword: 'owner' });
  return pdf.save();
}

function createBlankPng(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
}

describe('POST /extract', { timeout: OCR_TIMEOUT_MS }, () => {
  it('reads the core fields of a text PDF', async () => {
    expect(await admin.post('/extract', RATE_CONFIRMATION_PDF)).toMatchObject(EXPECTED_CORE_FIELDS);
  });

  it('reads the core fields of a sideways photo', async () => {
    const photo = await sharp(RATE_CONFIRMATION_JPEG).rotate(90).png().toBuffer();

    expect(await admin.post('/extract', photo)).toMatchObject(EXPECTED_CORE_FIELDS);
  });

  it('reads a PDF that has only an owner password', async () => {
    const pdf = await PDFDocument.load(new Uint8Array(RATE_CONFIRMATION_PDF));
    pdf.encrypt({ ownerPassword: 'owner' });

    expect(await admin.post('/extract', await pdf.save())).toMatchObject(EXPECTED_CORE_FIELDS);
  });

  it.each([
    [1, 1],
    [5000, 1],
  ])('returns null fields for a blank image of %i by %i pixels', async (width, height) => {
    const result = await admin.post('/extract', await createBlankPng(width, height));

    expect(result).toMatchObject({ rateCents: null, confidence: { rateCents: 0 } });
  });

  it('answers 403 to a driver', async () => {
    const response = await driver.sendRequest('POST', '/extract', RATE_CONFIRMATION_PDF);

    expect(response.status).toBe(403);
  });

  it.each([
    ['an empty body', 415, 'unsupported_file_type', () => new Uint8Array()],
    ['a text file', 415, 'unsupported_file_type', () => Buffer.from('Total: $900.00')],
    ['a truncated PDF', 422, 'corrupt_file', () => RATE_CONFIRMATION_PDF.subarray(0, 2000)],
    ['a truncated JPEG', 422, 'corrupt_file', () => RATE_CONFIRMATION_JPEG.subarray(0, 9000)],
    [
      'an encrypted PDF',
      422,
      'password_protected_file',
      () => createBlankPdf({ userPassword: 'a' }),
    ],
    ['51 pages', 413, 'too_many_pages', () => createBlankPdf({ pageCount: 51 })],
    ['51 megapixels', 413, 'image_too_large', () => createBlankPng(8500, 6000)],
    ['26 MB', 413, 'file_too_large', () => new Uint8Array(26 * 1024 * 1024)],
  ])('refuses %s with %i %s', async (_description, status, code, createBytes) => {
    const response = await admin.sendRequest('POST', '/extract', await createBytes());

    expect(response).toMatchObject({ status, body: { error: { code } } });
  });
});

import { constants, deflateSync } from 'node:zlib';

import sharp from 'sharp';
import { expect, it } from 'vitest';

import { printHtmlToPdf } from '@/dev/chromium';

import { buildDocumentInput, createTestAdmin, createTestLoad } from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const admin = await createTestAdmin(server);
const { uploadUrl } = await admin.post(
  '/documents',
  buildDocumentInput(await createTestLoad(admin), { type: 'bol' }),
);

function createOversizedImage() {
  return sharp({ create: { width: 7100, height: 7100, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
}

function createOversizedPdf() {
  return printHtmlToPdf('<p style="break-before: page">Page</p>'.repeat(51));
}

/** A PDF of about 1 MB whose catalog lies in an object stream that decompresses to 1 GB. */
function createHighlyCompressedPdf() {
  const stream = deflateSync(Buffer.alloc(1e9, ' '), { strategy: constants.Z_RLE });
  const body = Buffer.concat([
    Buffer.from(
      `%PDF-1.7\n1 0 obj <</Type/ObjStm/N 1/First 4/Filter/FlateDecode/Length ${stream.length}>> stream\n`,
    ),
    stream,
    Buffer.from('\nendstream endobj\n'),
  ]);
  const entries = '\x01\x09\x00\x02\x01\x00';
  const crossReferences = `3 0 obj <</Type/XRef/Size 3/Index[1 2]/W[1 1 1]/Root 2 0 R/Length 6>> stream\n${entries}\nendstream endobj\nstartxref\n${body.length}\n%%EOF`;
  return Buffer.concat([body, Buffer.from(crossReferences)]);
}

it.each([
  ['25 MB', () => Buffer.alloc(25 * 1024 * 1024 + 1)],
  ['50 megapixels', createOversizedImage],
  ['50 pages', createOversizedPdf],
  ['the memory limit', createHighlyCompressedPdf],
])('refuses a file above %s and names the limit', async (limit, createBytes) => {
  const response = await admin.sendRequest('PUT', uploadUrl, await createBytes());

  expect(response).toMatchObject({
    status: 413,
    body: { error: { message: expect.stringContaining(limit) } },
  });
});

it('refuses a JSON body above 1 MB and names the limit', async () => {
  const response = await admin.sendRequest('POST', '/loads', {
    brokerName: 'x'.repeat(1024 * 1024),
  });

  expect(response).toMatchObject({
    status: 413,
    body: { error: { message: expect.stringContaining('1 MB') } },
  });
});

it('refuses a body above the limit that declares no length', async () => {
  const body = new Blob([Buffer.alloc(1024 * 1024 + 1)]).stream();

  const response = await fetch(`${server.apiUrl}/auth/code`, {
    method: 'POST',
    body,
    duplex: 'half',
  });

  expect(response.status).toBe(413);
});

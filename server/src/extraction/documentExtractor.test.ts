import { readFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';

import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { describe, expect, it, onTestFinished } from 'vitest';

import { PARSE_CONTEXT } from '@/tests/support/documentPages';

import { createDocumentExtractor } from './documentExtractor';

const PDF_REQUEST = {
  ...PARSE_CONTEXT,
  bytes: readFileSync('tests/fixtures/documents/rate-confirmation.pdf'),
};

function createTestExtractor(limits) {
  const extractor = createDocumentExtractor({ workerCount: 1, timeoutMs: 60_000, ...limits });
  onTestFinished(() => extractor.close());
  return extractor;
}

/** A PDF of about 1 MB whose page content decompresses to 1 GB of spaces. */
async function createHighlyCompressedPdf() {
  const pdf = await PDFDocument.create();
  const content = deflateSync(Buffer.alloc(20e6, ' '));
  const streams = Array.from({ length: 50 }, () =>
    pdf.context.register(pdf.context.stream(content, { Filter: 'FlateDecode' })),
  );
  pdf.addPage().node.set(PDFName.of('Contents'), pdf.context.obj(streams));
  return pdf.save();
}

describe('createDocumentExtractor', () => {
  it('rejects with extraction_timeout after timeoutMs', async () => {
    const scan = createTestExtractor({ timeoutMs: 1 }).extractFields(PDF_REQUEST);

    await expect(scan).rejects.toMatchObject({ status: 504, code: 'extraction_timeout' });
  });

  it('rejects only the scan that exceeds workerCount plus queueLength', async () => {
    const extractor = createTestExtractor({ queueLength: 1 });

    const scans = await Promise.allSettled(
      [1, 2, 3].map(() => extractor.extractFields(PDF_REQUEST)),
    );

    expect(scans).toMatchObject([
      { value: { rateCents: 135_000 } },
      { value: { rateCents: 135_000 } },
      { reason: { status: 503, code: 'extraction_busy' } },
    ]);
  });

  it('frees the capacity of a scan that failed', async () => {
    const extractor = createTestExtractor({ queueLength: 0 });
    await Promise.allSettled([
      extractor.extractFields({ ...PDF_REQUEST, bytes: Buffer.from('text') }),
    ]);

    expect(await extractor.extractFields(PDF_REQUEST)).toMatchObject({ rateCents: 135_000 });
  });

  it('replaces a worker that exceeds the memory limit, and runs the queued scan', async () => {
    const extractor = createTestExtractor({});
    const requests = [{ ...PDF_REQUEST, bytes: await createHighlyCompressedPdf() }, PDF_REQUEST];

    const scans = await Promise.allSettled(requests.map(extractor.extractFields));

    expect(scans).toMatchObject([
      { reason: { status: 413, code: 'file_too_large' } },
      { value: { rateCents: 135_000 } },
    ]);
  });
});

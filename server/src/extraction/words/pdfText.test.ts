import { degrees, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { describe, expect, it } from 'vitest';

import { buildPage } from '@/tests/support/documentPages';

import { openPdf } from './pdfDocument';
import { hasUsableText, readTextLayer } from './pdfText';

async function readDrawnWords(drawPage) {
  const document = await PDFDocument.create();
  drawPage(document.addPage(), await document.embedFont(StandardFonts.Helvetica));
  const pdf = await openPdf(await document.save(), 1);
  const { words } = await readTextLayer(pdf.pages[0]).finally(pdf.close);
  return words.map(({ text }) => text);
}

function drawGlyphsInReverse(page, font, text) {
  let x = 300;
  for (const glyph of [...text].reverse()) {
    x -= font.widthOfTextAtSize(glyph, 10);
    page.drawText(glyph, { x, y: 500, size: 10, font });
  }
}

describe('readTextLayer', () => {
  it('joins glyphs that are drawn separately and out of order', async () => {
    const words = await readDrawnWords((page, font) =>
      drawGlyphsInReverse(page, font, 'Bill $1,100.00'),
    );

    expect(words).toEqual(['Bill', '$1,100.00']);
  });

  it('reads overprinted text once', async () => {
    const words = await readDrawnWords((page) => {
      page.drawText('Total Pay', { x: 100, y: 500 });
      page.drawText('Total Pay', { x: 100.4, y: 500 });
    });

    expect(words).toEqual(['Total', 'Pay']);
  });

  it.each([90, 180, 270])('reads text that is rotated by %i degrees', async (angle) => {
    const words = await readDrawnWords((page) =>
      page.drawText('Total Pay', { x: 300, y: 400, rotate: degrees(angle) }),
    );

    expect(words).toEqual(['Total', 'Pay']);
  });

  it('omits a diagonal watermark', async () => {
    const words = await readDrawnWords((page) => {
      page.drawText('Total', { x: 100, y: 500 });
      page.drawText('CARRIER COPY', { x: 100, y: 400, rotate: degrees(45) });
    });

    expect(words).toEqual(['Total']);
  });

  it('reads the value of a form field', async () => {
    const words = await readDrawnWords((page) => {
      const field = page.doc.getForm().createTextField('rate');
      field.setText('$1,850.00');
      field.addToPage(page, { x: 100, y: 500, width: 100, height: 14 });
    });

    expect(words).toEqual(['$1,850.00']);
  });
});

describe('hasUsableText', () => {
  it.each([
    ['a page of words', 'Load 48213 '.repeat(20), true],
    ['a signature stamp', 'Envelope ID 48213', false],
    ['a font without a Unicode map', '!"#$ %&* '.repeat(20), false],
  ])('judges %s', (_description, text, expected) => {
    expect(hasUsableText(buildPage(text))).toBe(expected);
  });
});

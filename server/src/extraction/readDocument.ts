import { type ExtractionResult, LOW_CONFIDENCE_THRESHOLD } from '@dockmile/domain/extraction';
import type { PDFPageProxy } from 'pdfjs-dist';

import { validateFile } from '../documents/validateFile';
import type { ExtractionRequest } from './extractor';
import { parseFields } from './fields/parseFields';
import type { Page } from './page';
import { recognizePage } from './words/ocr';
import { openPdf, renderPage } from './words/pdfDocument';
import { hasUsableText, readTextLayer } from './words/pdfText';

const MAX_READ_PAGE_COUNT = 6;
/** A further page is recognized only if this multiple of the slowest page's duration remains. */
const OCR_DURATION_MARGIN = 1.5;

export async function readDocument(
  request: ExtractionRequest,
  deadlineMs: number,
): Promise<ExtractionResult> {
  if ((await validateFile(request.bytes)) !== 'application/pdf') {
    return parseFields([await recognizePage(request.bytes)], request);
  }
  const pdf = await openPdf(request.bytes, MAX_READ_PAGE_COUNT);
  try {
    return await readPdfPages(pdf.pages, request, deadlineMs);
  } finally {
    await pdf.close();
  }
}

/** Reads every text layer, then recognizes image-only pages while a core field is uncertain. */
async function readPdfPages(
  pdfPages: PDFPageProxy[],
  request: ExtractionRequest,
  deadlineMs: number,
): Promise<ExtractionResult> {
  const pages: Page[] = await Promise.all(pdfPages.map(readTextLayer));
  const isImageOnly = pages.map((page) => !hasUsableText(page));
  let result = parseFields(pages, request);
  let slowestPageMs = 0;
  for (const [pageIndex, pdfPage] of pdfPages.entries()) {
    if (!isImageOnly[pageIndex]) continue;
    const startMs = Date.now();
    if (hasCoreFields(result) || startMs + slowestPageMs * OCR_DURATION_MARGIN > deadlineMs) break;
    pages[pageIndex] = await recognizePage(await renderPage(pdfPage));
    result = parseFields(pages, request);
    slowestPageMs = Math.max(slowestPageMs, Date.now() - startMs);
  }
  return result;
}

function hasCoreFields(result: ExtractionResult): boolean {
  if (!result.pickupAddress || !result.deliveryAddress) return false;
  if (result.documentType === 'bol') return true;
  const { brokerName, deliveryAddress, rateCents } = result.confidence;
  return Math.min(brokerName, deliveryAddress, rateCents) >= LOW_CONFIDENCE_THRESHOLD;
}

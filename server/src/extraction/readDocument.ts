import { type ExtractionResult, LOW_CONFIDENCE_THRESHOLD } from '@dockmile/domain/extraction';
import type { PDFPageProxy } from 'pdfjs-dist';

import { validateFile } from '../documents/validateFile';
import type { ExtractionRequest } from './extractor';
import { CONFIDENCE } from './fields/field';
import { parseFields } from './fields/parseFields';
import { getHorizontalGap, isSameRow } from './layout/geometry';
import type { Page } from './page';
import { recognizeLetterhead, recognizePage } from './words/ocr';
import { openPdf, renderPage } from './words/pdfDocument';
import { hasUsableText, readTextLayer } from './words/pdfText';

const MAX_READ_PAGE_COUNT = 6;
/** A further page is recognized only if this multiple of the slowest page's duration remains. */
const OCR_DURATION_MARGIN = 1.5;
const LOGO_DURATION_MS = 5000;
const MIN_LOGO_WORD_CONFIDENCE = 0.6;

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
  const [firstPdfPage] = pdfPages;
  const [firstPage] = pages;
  const isBrokerNamed = result.confidence.brokerName > CONFIDENCE.doubtful;
  if (isBrokerNamed || result.documentType !== 'rate_con') return result;
  if (!firstPdfPage || firstPage?.source !== 'text') return result;
  if (Date.now() + LOGO_DURATION_MS > deadlineMs) return result;
  const { brokerName, confidence } = parseFields(
    pages.with(0, await addLogoWords(firstPage, firstPdfPage)),
    request,
  );
  return {
    ...result,
    brokerName,
    confidence: { ...result.confidence, brokerName: confidence.brokerName },
  };
}

/** Some brokers print their name only in a logo, which is an image. */
async function addLogoWords(page: Page, pdfPage: PDFPageProxy): Promise<Page> {
  const logoWords = (await recognizeLetterhead(await renderPage(pdfPage))).filter(
    (word) =>
      word.confidence >= MIN_LOGO_WORD_CONFIDENCE &&
      !page.words.some((other) => isSameRow(word, other) && getHorizontalGap(word, other) === 0),
  );
  return { ...page, words: [...logoWords, ...page.words] };
}

function hasCoreFields(result: ExtractionResult): boolean {
  if (!result.pickupAddress || !result.deliveryAddress) return false;
  if (result.documentType === 'bol') return true;
  const { brokerName, deliveryAddress, rateCents } = result.confidence;
  return Math.min(brokerName, deliveryAddress, rateCents) >= LOW_CONFIDENCE_THRESHOLD;
}

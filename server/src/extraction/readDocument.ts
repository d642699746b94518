import { setTimeout as sleep } from 'node:timers/promises';

import { type ExtractionResult, LOW_CONFIDENCE_THRESHOLD } from '@dockmile/domain/extraction';
import type { PDFPageProxy } from 'pdfjs-dist';

import inspectPdf from '../documents/inspectPdf';
import { validateFile } from '../documents/validateFile';
import type { ExtractionRequest } from './extractor';
import { CONFIDENCE } from './fields/field';
import { parseFields } from './fields/parseFields';
import { getHorizontalGap, isSameRow } from './layout/geometry';
import type { Page } from './page';
import { recognizeLetterhead, recognizePage } from './words/ocr';
import { openPdf, renderPage } from './words/pdfDocument';
import { hasUsableText, readTextLayer } from './words/pdfText';

interface PdfPage extends Page {
  proxy: PDFPageProxy;
}

const MAX_READ_PAGE_COUNT = 6;
/** Text that was typed over a scanned page, as when it is signed, has fewer words than this. */
const MAX_OVERLAY_WORD_COUNT = 150;
const MIN_OCR_DURATION_MS = 4000;
const RESPONSE_MARGIN_MS = 1500;
/** Nearer to the deadline, the time is kept for a further page instead of a second reading. */
const REREAD_MARGIN_MS = 8000;
const MIN_LOGO_WORD_CONFIDENCE = 0.6;

export async function readDocument(
  request: ExtractionRequest,
  deadlineMs: number,
): Promise<ExtractionResult> {
  if ((await validateFile(request.bytes, inspectPdf)) !== 'application/pdf') {
    return parseFields(
      [await recognizePage(request.bytes, deadlineMs - REREAD_MARGIN_MS)],
      request,
    );
  }
  const pdf = await openPdf(request.bytes, MAX_READ_PAGE_COUNT);
  try {
    const pages = await Promise.all(
      pdf.pages.map(async (proxy) => ({ ...(await readTextLayer(proxy)), proxy })),
    );
    return await readPdfPages(pages, request, deadlineMs);
  } finally {
    await pdf.close();
  }
}

/** Parses the text layers, then recognizes scanned pages for as long as a core field is uncertain. */
async function readPdfPages(
  textPages: PdfPage[],
  request: ExtractionRequest,
  deadlineMs: number,
): Promise<ExtractionResult> {
  const hasTimeForOcr = (): boolean => Date.now() + MIN_OCR_DURATION_MS < deadlineMs;
  const pages = [...textPages];
  let result = parseFields(pages, request);
  const hasStopsInText = result.stopCount !== null;
  for (const [pageIndex, page] of textPages.entries()) {
    if (!isScanned(page, hasStopsInText)) continue;
    if (hasCoreFields(result) || (pageIndex > 0 && !hasTimeForOcr())) break;
    const recognition = recognizePage(await renderPage(page.proxy), deadlineMs - REREAD_MARGIN_MS);
    // The fields of the earlier pages are worth more than a timeout.
    const ocrPage = await (pageIndex === 0
      ? recognition
      : abandonAtDeadline(recognition, deadlineMs));
    if (!ocrPage) break;
    pages[pageIndex] = { ...page, ...ocrPage };
    result = parseFields(pages, request);
  }
  const lacksBroker =
    result.documentType === 'rate_con' && result.confidence.brokerName <= CONFIDENCE.doubtful;
  return lacksBroker && hasTimeForOcr() ? addBrokerFromLogo(result, pages, request) : result;
}

function isScanned(page: Page, hasStopsInText: boolean): boolean {
  return !hasUsableText(page) || (!hasStopsInText && page.words.length < MAX_OVERLAY_WORD_COUNT);
}

function hasCoreFields(result: ExtractionResult): boolean {
  if (!result.pickupAddress || !result.deliveryAddress) return false;
  if (result.documentType === 'bol') return true;
  const { deliveryAddress, rateCents } = result.confidence;
  return Math.min(deliveryAddress, rateCents) >= LOW_CONFIDENCE_THRESHOLD;
}

function abandonAtDeadline(recognition: Promise<Page>, deadlineMs: number): Promise<Page | null> {
  const remainingMs = Math.max(0, deadlineMs - RESPONSE_MARGIN_MS - Date.now());
  return Promise.race([recognition, sleep(remainingMs, null, { ref: false })]);
}

/** Some brokers print their name only in a logo, which is an image. */
async function addBrokerFromLogo(
  result: ExtractionResult,
  pages: PdfPage[],
  request: ExtractionRequest,
): Promise<ExtractionResult> {
  const [page] = pages;
  if (page?.source !== 'text') return result;
  const logoWords = (await recognizeLetterhead(await renderPage(page.proxy))).filter(
    (word) =>
      word.confidence >= MIN_LOGO_WORD_CONFIDENCE &&
      !page.words.some((other) => isSameRow(word, other) && getHorizontalGap(word, other) === 0),
  );
  const pageWithLogo = { ...page, words: [...logoWords, ...page.words] };
  const { brokerName, confidence } = parseFields(pages.with(0, pageWithLogo), request);
  // A logo's lettering is stylized, and often shorter than the company's name.
  const brokerConfidence = Math.min(confidence.brokerName, CONFIDENCE.uncertain);
  return {
    ...result,
    brokerName,
    confidence: { ...result.confidence, brokerName: brokerConfidence },
  };
}

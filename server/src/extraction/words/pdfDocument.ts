import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import { MAX_IMAGE_PIXELS } from '@dockmile/domain/document';
import { createCanvas } from '@napi-rs/canvas';
import { getDocument, type PDFPageProxy, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { HttpError } from '../../http/errors';
import { OCR_LONG_EDGE_PIXELS } from './grayImage';

interface OpenPdf {
  pages: PDFPageProxy[];
  close(): Promise<void>;
}

const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const RENDER_JPEG_QUALITY = 95;

export async function openPdf(bytes: Uint8Array, maxPageCount: number): Promise<OpenPdf> {
  const loadingTask = getDocument({
    // pdf.js detaches the buffer that it is given, so it gets a copy.
    data: new Uint8Array(bytes),
    verbosity: VerbosityLevel.ERRORS,
    maxImageSize: MAX_IMAGE_PIXELS,
    // Without wasmUrl, fax and JPEG 2000 images render blank and raise no error.
    wasmUrl: `${PDFJS_DIRECTORY}/wasm/`,
    cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`,
    standardFontDataUrl: `${PDFJS_DIRECTORY}/standard_fonts/`,
  });
  try {
    const pdf = await loadingTask.promise;
    const length = Math.min(pdf.numPages, maxPageCount);
    const pages = await Promise.all(Array.from({ length }, (_, index) => pdf.getPage(index + 1)));
    return { pages, close: () => loadingTask.destroy() };
  } catch (error) {
    await loadingTask.destroy();
    return throwCorruptPageError(error);
  }
}

/** Returns the page as a JPEG at the resolution of OCR. */
export async function renderPage(page: PDFPageProxy): Promise<Uint8Array> {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: OCR_LONG_EDGE_PIXELS / Math.max(width, height) });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  // pdf.js turns smoothing off to enlarge an image, and OCR cannot read the resulting blocks.
  Object.defineProperty(context, 'imageSmoothingEnabled', { value: true, writable: true });
  // pdf.js declares the DOM's canvas type, and draws on this package's canvas under Node.
  const renderTask = page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport });
  await renderTask.promise.catch(throwCorruptPageError);
  page.cleanup();
  return canvas.encodeSync('jpeg', RENDER_JPEG_QUALITY);
}

export function throwCorruptPageError(error: unknown): never {
  throw new HttpError(422, 'corrupt_file', `PDF page is corrupt or incomplete: ${String(error)}`);
}

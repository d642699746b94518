import { PageSizes, PDFDocument, PDFInvalidObject, PDFTextField } from '@cantoo/pdf-lib';

const IMAGE_MARGIN_POINTS = 18;

export interface MergePart {
  documentId: string;
  format: 'pdf' | 'jpeg';
  bytes: Uint8Array;
}

export interface MergeRequest {
  title: string;
  parts: MergePart[];
}

export type MergeResult =
  { bytes: Uint8Array<ArrayBuffer> } | { failedDocumentId: string; reason: string };

export default async function mergeParts({ title, parts }: MergeRequest): Promise<MergeResult> {
  const mergedPdf = await PDFDocument.create({ updateMetadata: false });
  mergedPdf.setTitle(title);
  for (const { documentId, format, bytes } of parts) {
    try {
      await (format === 'pdf' ? appendPdf(mergedPdf, bytes) : appendJpeg(mergedPdf, bytes));
    } catch (error) {
      return { failedDocumentId: documentId, reason: String(error) };
    }
  }
  return { bytes: new Uint8Array(await mergedPdf.save({ objectsPerTick: Infinity })) };
}

async function appendPdf(mergedPdf: PDFDocument, bytes: Uint8Array): Promise<void> {
  // The empty password decrypts a PDF that has only an owner password.
  const source = await PDFDocument.load(bytes, {
    password: '',
    parseSpeed: Infinity,
    updateMetadata: false,
  });
  addMissingFieldAppearances(source);
  const pages = await mergedPdf.copyPages(source, source.getPageIndices());

  // pdf-lib skips an object that it cannot parse, which would drop a page or its content.
  const expectedPageCount = source.catalog.Pages().Count().asNumber();
  if (pages.length < expectedPageCount) {
    throw new Error(`Pages are missing: pageCount=${pages.length}, expected=${expectedPageCount}`);
  }
  const copiedObjects = mergedPdf.context.enumerateIndirectObjects();
  if (copiedObjects.some(([, object]) => object instanceof PDFInvalidObject)) {
    throw new Error('A page refers to an object that cannot be parsed');
  }
  for (const page of pages) mergedPdf.addPage(page);
}

/** Pages are copied without their form, so a filled field stays visible only with an appearance. */
function addMissingFieldAppearances(source: PDFDocument): void {
  const form = source.getForm();
  for (const field of form.getFields()) {
    const isFilledText = field instanceof PDFTextField && field.acroField.getValue();
    if (isFilledText && field.needsAppearancesUpdate()) {
      field.defaultUpdateAppearances(form.getDefaultFont());
    }
  }
}

async function appendJpeg(mergedPdf: PDFDocument, bytes: Uint8Array): Promise<void> {
  const image = await mergedPdf.embedJpg(bytes);
  const [shortSide, longSide] = PageSizes.Letter;
  const isLandscape = image.width > image.height;
  const page = mergedPdf.addPage(isLandscape ? [longSide, shortSide] : [shortSide, longSide]);
  const { width, height } = image.scaleToFit(
    page.getWidth() - 2 * IMAGE_MARGIN_POINTS,
    page.getHeight() - 2 * IMAGE_MARGIN_POINTS,
  );
  const x = (page.getWidth() - width) / 2;
  const y = (page.getHeight() - height) / 2;
  page.drawImage(image, { x, y, width, height });
}

import {
  type DocumentMimeType,
  MAX_IMAGE_MEGAPIXELS,
  MAX_IMAGE_PIXELS,
  MAX_PAGE_COUNT,
} from '@dockmile/domain/document';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

import { HttpError } from '../http/errors';
import type { PdfInspection } from './inspectPdf';

// Each image is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);

/** Returns the type that the bytes really have, or throws an HttpError that names the defect. */
export async function validateFile(
  bytes: Uint8Array,
  inspectPdf: (bytes: Uint8Array) => Promise<PdfInspection>,
): Promise<DocumentMimeType> {
  const mime = (await fileTypeFromBuffer(bytes))?.mime;
  if (mime === 'application/pdf') {
    validatePdf(await inspectPdf(bytes));
    return mime;
  }
  if (mime === 'image/jpeg' || mime === 'image/png') {
    await validateImage(bytes);
    return mime;
  }
  throw new HttpError(
    415,
    'unsupported_file_type',
    `File is not a JPEG, PNG or PDF: detectedType=${mime ?? 'unknown'}`,
  );
}

async function validateImage(bytes: Uint8Array): Promise<void> {
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'truncated' });
  const { width, height } = await image.metadata().catch(throwUnreadableFileError);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new HttpError(
      413,
      'image_too_large',
      `Image exceeds the limit of ${MAX_IMAGE_MEGAPIXELS} megapixels: width=${width}, height=${height}`,
    );
  }
  // A valid header does not prove a complete file, so every row is decoded.
  await image.resize(64, 64, { fit: 'fill' }).raw().toBuffer().catch(throwUnreadableFileError);
}

function validatePdf(inspection: PdfInspection): void {
  if ('error' in inspection) throwUnreadableFileError(inspection.error);
  if (inspection.pageCount > MAX_PAGE_COUNT) {
    throw new HttpError(
      413,
      'too_many_pages',
      `PDF exceeds the limit of ${MAX_PAGE_COUNT} pages: pageCount=${inspection.pageCount}`,
    );
  }
}

function throwUnreadableFileError(error: Pick<Error, 'name' | 'message'>): never {
  if (error.name === 'PasswordException') {
    throw new HttpError(422, 'password_protected_file', 'PDF requires a password to open');
  }
  throw new HttpError(422, 'corrupt_file', `File is corrupt or incomplete: ${error.message}`);
}

import {
  type LoadDocument,
  MAX_MERGED_PDF_MEGABYTES,
  MEGABYTE_BYTES,
} from '@dockmile/domain/document';
import { RuleViolationError } from '@dockmile/domain/errors';
import type { Invoice } from '@dockmile/domain/invoice';
import { getInvoiceAttachments } from '@dockmile/domain/invoiceAttachments';
import sharp from 'sharp';

import type { Dependencies } from '../../dependencies';
import type { MediaStore } from '../../documents/mediaStore';
import type { Actor } from '../../http/context';
import { HttpError } from '../../http/errors';
import { getLoad } from '../../loads/readLoads';
import { createWorkerPool } from '../../workers/workerPool';
import { assertNotVoided } from '../changeInvoice';
import type { MergePart, MergeRequest, MergeResult } from './worker';

/** About 200 dpi on a US Letter page. */
const MAX_IMAGE_SIDE_PIXELS = 2200;

// pdf-lib parses and decrypts synchronously, so it is loaded and run only in worker threads.
const mergePool = createWorkerPool<MergeRequest, MergeResult>(
  'pdf_merge',
  new URL('worker.ts', import.meta.url),
  { workerCount: 2, queueLength: 20, timeoutMs: 60_000 },
);

/** Returns the invoice's PDF followed by every page of its attachments. */
export async function buildMergedPdf(
  { database, mediaStore }: Dependencies,
  actor: Actor,
  invoice: Invoice,
  options: { omitPending?: boolean },
): Promise<Uint8Array<ArrayBuffer>> {
  assertNotVoided(invoice);
  const load = await getLoad(database, actor, invoice.loadId);
  const parts = await readParts(mediaStore, selectDocuments(invoice, load.documents, options));
  const result = await mergePool.runTask({ title: `Invoice ${invoice.number}`, parts });
  if ('bytes' in result) return result.bytes;
  throw new HttpError(
    422,
    'document_not_mergeable',
    `Document cannot be merged: documentId=${result.failedDocumentId}, reason=${result.reason}`,
  );
}

function selectDocuments(
  invoice: Invoice,
  loadDocuments: LoadDocument[],
  { omitPending }: { omitPending?: boolean },
): LoadDocument[] {
  const invoiceDocument = loadDocuments.find((document) => document.id === invoice.documentId);
  if (!invoiceDocument) {
    throw new RuleViolationError(
      'invoice_pdf_required',
      `The invoice's PDF is not uploaded: invoiceId=${invoice.id}`,
    );
  }
  const { documents, pendingCount } = getInvoiceAttachments(invoice, loadDocuments);
  if (pendingCount > 0 && !omitPending) {
    throw new RuleViolationError(
      'attachments_pending',
      `Attachments are not uploaded: invoiceId=${invoice.id}, pendingCount=${pendingCount}`,
    );
  }
  return [invoiceDocument, ...documents];
}

/** Reads one file at a time, so that a request holds at most one full-size photo in memory. */
async function readParts(mediaStore: MediaStore, documents: LoadDocument[]): Promise<MergePart[]> {
  const parts: MergePart[] = [];
  let totalBytes = 0;
  for (const { id, mime, storageKey } of documents) {
    if (!storageKey) throw new Error(`Document has no storageKey: id=${id}`);
    const format = mime === 'application/pdf' ? 'pdf' : 'jpeg';
    const fileBytes = await mediaStore.readFile(storageKey);
    const bytes = format === 'pdf' ? fileBytes : await convertToUprightJpeg(fileBytes);
    totalBytes += bytes.length;
    if (totalBytes > MAX_MERGED_PDF_MEGABYTES * MEGABYTE_BYTES) {
      throw new HttpError(
        422,
        'merged_pdf_too_large',
        `Merged PDF exceeds the limit of ${MAX_MERGED_PDF_MEGABYTES} MB: totalBytes=${totalBytes}`,
      );
    }
    parts.push({ documentId: id, format, bytes });
  }
  return parts;
}

/** PDF viewers ignore EXIF orientation, so the rotation is applied to the pixels. */
function convertToUprightJpeg(imageBytes: Uint8Array): Promise<Uint8Array> {
  return sharp(imageBytes, { autoOrient: true, failOn: 'truncated' })
    .resize(MAX_IMAGE_SIDE_PIXELS, MAX_IMAGE_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

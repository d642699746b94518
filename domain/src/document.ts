import * as z from 'zod';

import { idSchema, timestampSchema } from './fields';
import { amountCentsSchema } from './money';

export const DOCUMENT_TYPES = ['rate_con', 'bol', 'pod', 'invoice', 'receipt'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const RECEIPT_KINDS = ['lumper', 'scale', 'toll'] as const;
export type ReceiptKind = (typeof RECEIPT_KINDS)[number];

export const DOCUMENT_MIME_TYPES = ['image/jpeg', 'image/png', 'application/pdf'] as const;
export type DocumentMimeType = (typeof DOCUMENT_MIME_TYPES)[number];

export const FILE_EXTENSION_BY_MIME: Record<DocumentMimeType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

export const MEGABYTE_BYTES = 1024 * 1024;
export const MAX_FILE_MEGABYTES = 25;
export const MAX_MERGED_PDF_MEGABYTES = 100;
export const MAX_PAGE_COUNT = 50;
export const MAX_IMAGE_MEGAPIXELS = 50;
export const MAX_IMAGE_PIXELS = MAX_IMAGE_MEGAPIXELS * 1_000_000;

export interface LoadDocument {
  id: string;
  loadId: string;
  type: DocumentType;
  mime: DocumentMimeType;
  /** Null only on the phone, until the document reaches the server. */
  storageKey: string | null;
  uploaded: boolean;
  /** The number of photos in the capture that this document belongs to. */
  pageCount: number;
  /** One-based index within that capture. */
  pageNumber: number;
  receiptKind: ReceiptKind | null;
  amountCents: number | null;
  /** The invoice that a document of type `invoice` renders. */
  invoiceId: string | null;
  createdBy: string | null;
  capturedAt: string;
  createdAt: string;
}

const pageNumberSchema = z.int().min(1).max(MAX_PAGE_COUNT, `Use at most ${MAX_PAGE_COUNT} pages`);

export const createDocumentSchema = z
  .object({
    id: idSchema,
    loadId: idSchema,
    type: z.enum(DOCUMENT_TYPES),
    mime: z.enum(DOCUMENT_MIME_TYPES, 'Use a JPEG, PNG or PDF file'),
    capturedAt: timestampSchema.optional(),
    pageCount: pageNumberSchema.optional(),
    pageNumber: pageNumberSchema.optional(),
    receiptKind: z.enum(RECEIPT_KINDS).optional(),
    amountCents: amountCentsSchema.optional(),
    invoiceId: idSchema.optional(),
  })
  .refine((input) => (input.type === 'receipt') === (input.receiptKind !== undefined), {
    path: ['receiptKind'],
    message: 'A receipt needs its kind, and other documents have none',
  })
  .refine((input) => (input.type === 'receipt') === (input.amountCents !== undefined), {
    path: ['amountCents'],
    message: 'A receipt needs its amount, and other documents have none',
  });
export type CreateDocumentInput = z.output<typeof createDocumentSchema>;

/** Rate confirmations and invoices show the rate, which drivers do not see. */
export function isVisibleToDriver(type: DocumentType): boolean {
  return type !== 'rate_con' && type !== 'invoice';
}

export interface PodProgress {
  uploadedCount: number;
  /** Includes pages that a capture announced in `pageCount` but has not registered yet. */
  expectedCount: number;
}

export function getPodProgress(documents: readonly LoadDocument[]): PodProgress {
  const pages = documents.filter((document) => document.type === 'pod');
  let expectedCount = 0;
  for (const pageCount of new Set(pages.map((page) => page.pageCount))) {
    const registeredCount = pages.filter((page) => page.pageCount === pageCount).length;
    const captureCount = Math.ceil(registeredCount / pageCount);
    expectedCount += captureCount * pageCount;
  }
  return { uploadedCount: pages.filter((page) => page.uploaded).length, expectedCount };
}

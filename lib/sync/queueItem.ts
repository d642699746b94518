import type { CreateDocumentInput } from '@dockmile/domain/document';
import type { Position } from '@dockmile/domain/position';

import type { LoadWrite } from '@/apis/loadWrites';

export interface DocumentWrite {
  type: 'add_document';
  input: CreateDocumentInput;
  /** The file's name in durable storage. */
  fileName: string;
}

export type Write =
  | LoadWrite
  | { type: 'delete_load' }
  | { type: 'record_position'; position: Position }
  | DocumentWrite
  | { type: 'delete_document'; documentId: string };

/** The stored format of one queued write. An item is replaced, never mutated. */
export interface QueueItem {
  /** Orders the items of one user. */
  sequenceNumber: number;
  idempotencyKey: string;
  loadId: string;
  /** Names the load in messages, even after the server stops returning it. */
  loadLabel: string;
  occurredAt: string;
  write: Write;
  /** The error code with which the server refused a document. The item waits for the user. */
  refusalCode?: string;
}

export interface DocumentItem extends QueueItem {
  write: DocumentWrite;
}

export function isDocumentItem(item: QueueItem): item is DocumentItem {
  return item.write.type === 'add_document';
}

export function findDocumentItem(items: QueueItem[], documentId: string): DocumentItem | null {
  return items.filter(isDocumentItem).find(({ write }) => write.input.id === documentId) ?? null;
}

export function listRefusedItems(items: QueueItem[]): DocumentItem[] {
  return items.filter(isDocumentItem).filter((item) => item.refusalCode);
}

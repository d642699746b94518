import type { CreateDocumentInput, LoadDocument } from '@dockmile/domain/document';
import { getLoadLabel, type Load } from '@dockmile/domain/load';

import type { LocalFile } from '@/services/picker';
import type { Services } from '@/services/services';

import { getDurableFileName } from '../documents/documentFiles';
import type { DocumentItem, DocumentWrite, QueueItem, Write } from './queueItem';
import type { QueueSender } from './queueSender';
import type { QueueStorage } from './queueStorage';
import { startUploadReminder } from './uploadReminder';

export type WriteTarget = Pick<Load, 'id' | 'referenceNumbers' | 'brokerName'>;

/** A file in durable storage, with the id that its document is going to have. */
export type DurablePage = Pick<LoadDocument, 'id' | 'mime'>;

type CaptureFields = Pick<
  CreateDocumentInput,
  'type' | 'receiptKind' | 'amountCents' | 'invoiceId' | 'capturedAt'
>;

/** Files that were captured together, and are the pages of one document. */
export interface Capture extends CaptureFields {
  files: LocalFile[];
}

/** The entry point for every load and document write. A resolved call survives a restart. */
export class WriteQueue {
  constructor(
    private readonly services: Pick<Services, 'files' | 'generateId' | 'notifications'>,
    readonly storage: QueueStorage,
    readonly sender: QueueSender,
  ) {
    startUploadReminder(storage, services.notifications);
  }

  /** Stores `writes` together, and starts sending without waiting for the network. */
  async enqueueWrites(load: WriteTarget, writes: Write[]): Promise<void> {
    const occurredAt = new Date().toISOString();
    await this.storage.appendItems(
      writes.map((write) => ({
        idempotencyKey: this.services.generateId(),
        loadId: load.id,
        loadLabel: getLoadLabel(load),
        occurredAt,
        write,
      })),
    );
    void this.sender.flushLoad(load.id);
  }

  /** Queues all of `changes`, or rejects and leaves no copy of their files. */
  async enqueueChanges(load: WriteTarget, changes: (Write | Capture)[]): Promise<void> {
    const writes: Write[] = [];
    try {
      for (const change of changes) {
        if ('files' in change) writes.push(...(await this.prepareDocumentWrites(load, change)));
        else writes.push(change);
      }
      await this.enqueueWrites(load, writes);
    } catch (error) {
      for (const write of writes) {
        if (write.type === 'add_document') this.services.files.deleteDurableFile(write.fileName);
      }
      throw error;
    }
  }

  /** Copies the capture's files to durable storage, and returns the writes that upload them. */
  private async prepareDocumentWrites(
    load: WriteTarget,
    { files, ...fields }: Capture,
  ): Promise<Write[]> {
    // Each receipt document becomes an invoice line, so a second page would bill the amount again.
    if (fields.type === 'receipt' && files.length > 1) {
      throw new Error(`A receipt must be one file: fileCount=${files.length}`);
    }
    return buildDocumentWrites(load.id, await this.saveDurablePages(files), fields);
  }

  /** Copies all of `localFiles` to durable storage, or none of them. */
  async saveDurablePages(localFiles: LocalFile[]): Promise<DurablePage[]> {
    const pages: DurablePage[] = [];
    try {
      for (const { uri, mime } of localFiles) {
        const page = { id: this.services.generateId(), mime };
        pages.push(page);
        await this.services.files.saveDurableFile(uri, getDurableFileName(page));
      }
    } catch (error) {
      for (const page of pages) this.services.files.deleteDurableFile(getDurableFileName(page));
      throw error;
    }
    return pages;
  }

  async retryRefusedItem(item: QueueItem): Promise<void> {
    await this.storage.replaceItem(item, { ...item, refusalCode: undefined });
    void this.sender.forceFlush();
  }

  /** Deletes the file, and asks the server to forget the document in case it is registered. */
  async discardDocument(item: DocumentItem): Promise<void> {
    if (!this.storage.getItems().includes(item)) return;
    await this.storage.replaceItem(item, {
      ...item,
      refusalCode: undefined,
      write: { type: 'delete_document', documentId: item.write.input.id },
    });
    // In the other order, a crash would leave an item that registers a document without a file.
    this.services.files.deleteDurableFile(item.write.fileName);
    void this.sender.flushLoad(item.loadId);
  }
}

export function buildDocumentWrites(
  loadId: string,
  pages: DurablePage[],
  { capturedAt = new Date().toISOString(), ...fields }: CaptureFields,
): DocumentWrite[] {
  const pageCount = pages.length;
  return pages.map(({ id, mime }, index) => ({
    type: 'add_document',
    input: { ...fields, id, loadId, mime, capturedAt, pageCount, pageNumber: index + 1 },
    fileName: getDurableFileName({ id, mime }),
  }));
}

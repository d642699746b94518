import { type CreateDocumentInput, FILE_EXTENSION_BY_MIME } from '@dockmile/domain/document';
import { getLoadLabel, type Load } from '@dockmile/domain/load';

import type { LocalFile } from '@/services/picker';
import type { Services } from '@/services/services';

import type { QueueItem, Write } from './queueItem';
import type { QueueSender } from './queueSender';
import type { QueueStorage } from './queueStorage';

export type WriteTarget = Pick<Load, 'id' | 'referenceNumbers' | 'brokerName'>;

/** Files that were captured together, and are the pages of one document. */
export interface Capture extends Pick<
  CreateDocumentInput,
  'type' | 'receiptKind' | 'amountCents' | 'invoiceId'
> {
  files: LocalFile[];
}

/** The entry point for every load and document write. A resolved call survives a restart. */
export class WriteQueue {
  constructor(
    private readonly services: Pick<Services, 'files' | 'generateId'>,
    readonly storage: QueueStorage,
    readonly sender: QueueSender,
  ) {}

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

  /** Copies the capture's files to durable storage, and returns the writes that upload them. */
  async prepareDocumentWrites(
    load: WriteTarget,
    { files, ...documentFields }: Capture,
  ): Promise<Write[]> {
    const capturedAt = new Date().toISOString();
    const writes: Write[] = [];
    for (const [index, { uri, mime }] of files.entries()) {
      const id = this.services.generateId();
      const fileName = `${id}.${FILE_EXTENSION_BY_MIME[mime]}`;
      await this.services.files.saveDurableFile(uri, fileName);
      const page = { pageNumber: index + 1, pageCount: files.length };
      const input = { ...documentFields, ...page, id, loadId: load.id, mime, capturedAt };
      writes.push({ type: 'add_document', input, fileName });
    }
    return writes;
  }

  async retryRefusedItem(item: QueueItem): Promise<void> {
    await this.storage.replaceItem(item, { ...item, refusalCode: undefined });
    void this.sender.flushAll();
  }

  async discardRefusedItem(item: QueueItem): Promise<void> {
    await this.storage.removeItems([item]);
    if (item.write.type === 'add_document')
      this.services.files.deleteDurableFile(item.write.fileName);
  }
}

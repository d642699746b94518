import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/services/storage';

import type { QueueItem } from './queueItem';

/**
 * One user's queue items, in storage and in memory. Each item has its own key, so adding one costs
 * the same however many there are. A change shows in `store` only after it is stored.
 */
export class QueueStorage {
  readonly store: StoreApi<{ items: QueueItem[] }>;
  private readonly mutex = new Mutex();
  private lastSequenceNumber: number;

  static async open(storage: KeyValueStorage, userId: string): Promise<QueueStorage> {
    const keyPrefix = `queue:${userId}:`;
    const items = await storage.listValues<QueueItem>(keyPrefix);
    items.sort((left, right) => left.sequenceNumber - right.sequenceNumber);
    return new QueueStorage(storage, keyPrefix, items);
  }

  private constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    items: QueueItem[],
  ) {
    this.store = createStore(() => ({ items }));
    this.lastSequenceNumber = items.at(-1)?.sequenceNumber ?? 0;
  }

  getItems(): QueueItem[] {
    return this.store.getState().items;
  }

  appendItems(newItems: Omit<QueueItem, 'sequenceNumber'>[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const items = newItems.map((item) => ({
        ...item,
        sequenceNumber: ++this.lastSequenceNumber,
      }));
      await this.storage.setValues(
        Object.fromEntries(items.map((item) => [this.getKey(item), item])),
      );
      this.store.setState({ items: [...this.getItems(), ...items] });
    });
  }

  replaceItem(item: QueueItem, replacement: QueueItem): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.getItems().includes(item)) return;
      await this.storage.setValues({ [this.getKey(item)]: replacement });
      this.store.setState({
        items: this.getItems().map((other) => (other === item ? replacement : other)),
      });
    });
  }

  /** Skips an item that was replaced meanwhile, because its replacement has the same key. */
  removeItems(items: QueueItem[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const removedItems = new Set(items);
      const storedItems = this.getItems().filter((item) => removedItems.has(item));
      await this.storage.removeValues(storedItems.map((item) => this.getKey(item)));
      this.store.setState({ items: this.getItems().filter((item) => !removedItems.has(item)) });
    });
  }

  private getKey(item: QueueItem): string {
    return this.keyPrefix + item.idempotencyKey;
  }
}

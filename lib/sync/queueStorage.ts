import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/services/storage';

import type { QueueItem } from './queueItem';

const ALL_USERS_KEY_PREFIX = 'queue:';

/**
 * One user's queue items, in storage and in memory. Each item has its own key, so adding one costs
 * the same however many there are. An item shows in `store` only after it is stored.
 */
export class QueueStorage {
  readonly store: StoreApi<{ items: QueueItem[] }>;
  private readonly mutex = new Mutex();
  private readonly itemsByLoadId = new Map<string, QueueItem[]>();
  /** Keys whose removal failed. The next removal includes them, which preserves the stored order. */
  private readonly obsoleteKeys = new Set<string>();
  private lastSequenceNumber: number;

  static async open(storage: KeyValueStorage, userId: string): Promise<QueueStorage> {
    const keyPrefix = getKeyPrefix(userId);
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
    this.indexItems(items);
  }

  getItems(): QueueItem[] {
    return this.store.getState().items;
  }

  getLoadItems(loadId: string): readonly QueueItem[] {
    return this.itemsByLoadId.get(loadId) ?? [];
  }

  listLoadIds(): string[] {
    return [...this.itemsByLoadId.keys()];
  }

  appendItems(newItems: Omit<QueueItem, 'sequenceNumber'>[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const items = newItems.map((item) => ({
        ...item,
        sequenceNumber: ++this.lastSequenceNumber,
      }));
      try {
        await this.storage.setValues(
          Object.fromEntries(items.map((item) => [this.getKey(item), item])),
        );
      } catch (error) {
        // iOS keeps the values of a failed write in memory, and stores them with the next write.
        await this.removeStoredItems(items);
        throw error;
      }
      this.indexItems(items);
      this.store.setState({ items: this.getItems().concat(items) });
    });
  }

  replaceItem(item: QueueItem, replacement: QueueItem): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.getItems().includes(item)) return;
      await this.storage.setValues({ [this.getKey(item)]: replacement });
      this.setItems(this.getItems().map((other) => (other === item ? replacement : other)));
    });
  }

  /** Skips an item that was replaced meanwhile, because its replacement has the same key. */
  removeItems(items: QueueItem[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const removedItems = new Set(items);
      await this.removeStoredItems(this.getItems().filter((item) => removedItems.has(item)));
      this.setItems(this.getItems().filter((item) => !removedItems.has(item)));
    });
  }

  private setItems(items: QueueItem[]): void {
    this.itemsByLoadId.clear();
    this.indexItems(items);
    this.store.setState({ items });
  }

  private indexItems(items: QueueItem[]): void {
    for (const item of items) {
      const loadItems = this.itemsByLoadId.get(item.loadId);
      if (loadItems) loadItems.push(item);
      else this.itemsByLoadId.set(item.loadId, [item]);
    }
  }

  /**
   * Never rejects, because a full disk must not block the items behind a sent one. An item that
   * stays stored is sent again after a restart, which its idempotency key makes harmless.
   */
  private async removeStoredItems(items: QueueItem[]): Promise<void> {
    for (const item of items) this.obsoleteKeys.add(this.getKey(item));
    await this.storage.removeValues([...this.obsoleteKeys]).then(
      () => this.obsoleteKeys.clear(),
      () => undefined,
    );
  }

  private getKey(item: QueueItem): string {
    return this.keyPrefix + item.idempotencyKey;
  }
}

/** The items that wait for another user to sign in. Without `userId`, that is all of them. */
export async function listOtherUsersItems(
  storage: KeyValueStorage,
  userId?: string,
): Promise<QueueItem[]> {
  const [allItems, ownItems] = await Promise.all([
    storage.listValues<QueueItem>(ALL_USERS_KEY_PREFIX),
    userId ? storage.listValues<QueueItem>(getKeyPrefix(userId)) : [],
  ]);
  const ownKeys = new Set(ownItems.map((item) => item.idempotencyKey));
  return allItems.filter((item) => !ownKeys.has(item.idempotencyKey));
}

function getKeyPrefix(userId: string): string {
  return `${ALL_USERS_KEY_PREFIX}${userId}:`;
}

import { MAX_POSITIONS_PER_BATCH } from '@dockmile/domain/position';

import { ApiError } from '@/apis/errors';
import { showToast } from '@/store/toastStore';

import { getErrorMessage } from '../errorMessages';
import type { QueueItem } from './queueItem';
import type { QueueStorage } from './queueStorage';
import { type Batch, sendBatch, type SendDependencies } from './sendBatch';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
// These statuses describe the session or the server's load, not the write.
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

interface LoadSendState {
  activeFlush?: Promise<void>;
  retryTimer?: ReturnType<typeof setTimeout>;
  failureCount: number;
}

/** Sends each load's items in order. Loads are independent, so one failure blocks only its load. */
export class QueueSender {
  private readonly stateByLoadId = new Map<string, LoadSendState>();
  private isStopped = false;

  constructor(
    private readonly storage: QueueStorage,
    private readonly dependencies: SendDependencies,
  ) {}

  /** Tries every load now, whatever its backoff. Never rejects. */
  async flushAll(): Promise<void> {
    this.cancelRetries();
    const loadIds = new Set(this.storage.getItems().map((item) => item.loadId));
    await Promise.all([...loadIds].map((loadId) => this.flushLoad(loadId)));
  }

  /** Sends one load's items, unless it is waiting for a retry. Never rejects. */
  flushLoad(loadId: string): Promise<void> {
    const state = this.stateByLoadId.get(loadId) ?? { failureCount: 0 };
    this.stateByLoadId.set(loadId, state);
    if (state.activeFlush) return state.activeFlush;

    const batch = this.getNextBatch(loadId);
    if (!batch || state.retryTimer || this.isStopped) return Promise.resolve();
    state.activeFlush = this.settleBatch(batch).then(
      () => {
        Object.assign(state, { activeFlush: undefined, failureCount: 0 });
        return this.flushLoad(loadId);
      },
      () => {
        state.activeFlush = undefined;
        this.scheduleRetry(loadId, state);
      },
    );
    return state.activeFlush;
  }

  stopSending(): void {
    this.isStopped = true;
    this.cancelRetries();
  }

  /** The load's first unrefused item, with the positions that directly follow a position. */
  private getNextBatch(loadId: string): Batch | null {
    const [first, ...rest] = this.storage
      .getItems()
      .filter((item) => item.loadId === loadId && !item.refusalCode);
    if (!first) return null;
    const batch: Batch = [first];
    if (first.write.type !== 'record_position') return batch;
    for (const item of rest) {
      if (item.write.type !== 'record_position' || batch.length === MAX_POSITIONS_PER_BATCH) break;
      batch.push(item);
    }
    return batch;
  }

  /** Resolves once the server has confirmed or refused the batch, and rejects to ask for a retry. */
  private async settleBatch(batch: Batch): Promise<void> {
    try {
      await sendBatch(this.dependencies, batch);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return this.handleRefusal(batch, error);
    }
    await this.storage.removeItems(batch);
    this.deleteConfirmedFile(batch[0]);
  }

  private async handleRefusal(batch: Batch, error: ApiError): Promise<void> {
    const [item] = batch;
    if (item.write.type === 'add_document') {
      await this.storage.replaceItem(item, { ...item, refusalCode: error.code });
    } else {
      await this.storage.removeItems(batch);
    }
    showToast(`Load ${item.loadLabel}: ${getErrorMessage(error)}`, 'error');
    this.dependencies.loadCache.refetchLoads();
  }

  private deleteConfirmedFile({ write }: QueueItem): void {
    if (write.type === 'add_document') this.dependencies.files.deleteDurableFile(write.fileName);
  }

  private scheduleRetry(loadId: string, state: LoadSendState): void {
    if (this.isStopped) return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** state.failureCount, MAX_RETRY_DELAY_MS);
    state.failureCount += 1;
    state.retryTimer = setTimeout(() => {
      state.retryTimer = undefined;
      void this.flushLoad(loadId);
    }, delayMs);
  }

  private cancelRetries(): void {
    for (const state of this.stateByLoadId.values()) {
      clearTimeout(state.retryTimer);
      state.retryTimer = undefined;
    }
  }
}

function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}

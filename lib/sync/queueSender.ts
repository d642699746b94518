import { NetworkError, TransferError } from '@/apis/errors';

import { handleRefusal, isRefusal } from './handleRefusal';
import type { QueueStorage } from './queueStorage';
import { type Batch, sendBatch, type SendDependencies } from './sendBatch';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;
const MAX_COOLDOWN_MS = 60_000;
// About 10 kB. On a weak signal a full buffer would time out on every try, with the POD behind it.
const POSITION_BATCH_SIZE = 50;

interface LoadSendState {
  activeFlush?: Promise<void>;
  /** `flushAll` was called during the current attempt. */
  hasPendingTrigger: boolean;
  failureCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
  /** Until this time, `flushAll` does not cut the backoff short. */
  cooldownEndMs: number;
}

/** Sends each load's items in order. Loads are independent, so one failure blocks only its load. */
export class QueueSender {
  private readonly stateByLoadId = new Map<string, LoadSendState>();
  private isStopped = false;

  constructor(
    private readonly storage: QueueStorage,
    private readonly dependencies: SendDependencies,
  ) {}

  /** For a sign that the connection may be back: tries each load outside its cooldown. Never rejects. */
  async flushAll(): Promise<void> {
    for (const state of this.stateByLoadId.values()) {
      state.hasPendingTrigger = true;
      if (Date.now() >= state.cooldownEndMs) cancelRetry(state);
    }
    await Promise.all(this.storage.listLoadIds().map((loadId) => this.flushLoad(loadId)));
  }

  /** For the user's request: tries every load now, whatever its backoff. Never rejects. */
  forceFlush(): Promise<void> {
    this.stateByLoadId.forEach(cancelRetry);
    return this.flushAll();
  }

  /** Sends one load's items, unless it is waiting for a retry. Never rejects. */
  flushLoad(loadId: string): Promise<void> {
    const state = this.getState(loadId);
    if (!state.activeFlush && !state.retryTimer && this.getNextBatch(loadId)) {
      state.activeFlush = this.sendLoadItems(loadId, state);
    }
    return state.activeFlush ?? Promise.resolve();
  }

  stopSending(): void {
    this.isStopped = true;
    this.stateByLoadId.forEach(cancelRetry);
  }

  private async sendLoadItems(loadId: string, state: LoadSendState): Promise<void> {
    let hasRetriedImmediately = false;
    for (let batch = this.getNextBatch(loadId); batch; batch = this.getNextBatch(loadId)) {
      state.hasPendingTrigger = false;
      try {
        await this.settleBatch(batch);
        state.failureCount = 0;
      } catch (error) {
        // A request that started on a dead connection says nothing about the new one. One retry is
        // the limit, because an attempt's own responses can be the triggers.
        if (isConnectionFailure(error) && state.hasPendingTrigger && !hasRetriedImmediately) {
          hasRetriedImmediately = true;
          continue;
        }
        this.scheduleRetry(loadId, state, error);
        break;
      }
    }
    state.activeFlush = undefined;
  }

  /** The load's first unrefused item, with the positions that directly follow a position. */
  private getNextBatch(loadId: string): Batch | null {
    if (this.isStopped) return null;
    let batch: Batch | null = null;
    for (const item of this.storage.getLoadItems(loadId)) {
      if (item.refusalCode) continue;
      if (item.write.type !== 'record_position') return batch ?? [item];
      if (batch) batch.push(item);
      else batch = [item];
      if (batch.length === POSITION_BATCH_SIZE) break;
    }
    return batch;
  }

  /**
   * Resolves once the server has confirmed or refused the batch, and rejects to ask for a retry.
   * After `stopSending` the stored items belong to the user's next session, and stay unchanged.
   */
  private async settleBatch(batch: Batch): Promise<void> {
    try {
      await sendBatch(this.dependencies, batch, () => this.assertSending());
      if (!this.isStopped) await this.storage.removeItems(batch);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (!this.isStopped) await handleRefusal(this.storage, this.dependencies, batch, error);
    }
  }

  private assertSending(): void {
    if (this.isStopped) throw new Error('Queue sender is stopped');
  }

  private scheduleRetry(loadId: string, state: LoadSendState, error: unknown): void {
    if (this.isStopped) return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** state.failureCount, MAX_RETRY_DELAY_MS);
    state.failureCount += 1;
    state.cooldownEndMs = isConnectionFailure(error)
      ? 0
      : Date.now() + Math.min(delayMs, MAX_COOLDOWN_MS);
    state.retryTimer = setTimeout(() => {
      state.retryTimer = undefined;
      void this.flushLoad(loadId);
    }, delayMs);
  }

  private getState(loadId: string): LoadSendState {
    const state = this.stateByLoadId.get(loadId) ?? {
      hasPendingTrigger: false,
      failureCount: 0,
      cooldownEndMs: 0,
    };
    this.stateByLoadId.set(loadId, state);
    return state;
  }
}

/** Retrying these costs little. A failing server or upload is what the cooldown protects. */
function isConnectionFailure(error: unknown): boolean {
  return error instanceof NetworkError && !(error instanceof TransferError);
}

function cancelRetry(state: LoadSendState): void {
  clearTimeout(state.retryTimer);
  state.retryTimer = undefined;
}

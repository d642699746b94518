import { MINUTE_MS } from '@dockmile/domain/time';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import { HttpError } from '../http/errors';
import { enforceMemoryLimit } from './memoryLimit';

export interface WorkerLimits {
  workerCount: number;
  /** The number of tasks that may wait for a worker. */
  queueLength: number;
  /** Includes the time in the queue. */
  timeoutMs: number;
}

interface WorkerPool<Task, Result> {
  runTask(task: Task): Promise<Result>;
  close(): Promise<void>;
}

const IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

/**
 * Runs the default export of `entryUrl` in threads that start on demand, within limits of time and
 * memory. `name` starts the error codes, as in `extraction_busy` and `extraction_timeout`.
 */
export function createWorkerPool<Task, Result>(
  name: string,
  entryUrl: URL,
  { workerCount, queueLength, timeoutMs }: WorkerLimits,
): WorkerPool<Task, Result> {
  const pool = new Piscina<Task, Result>({
    filename: entryUrl.href,
    // Node strips the entry's types itself. `--import tsx` would also rewrite large dependencies.
    execArgv: [],
    minThreads: 0,
    maxThreads: workerCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    // A worker that blocks on Atomics.wait between tasks would not collect its garbage.
    atomics: 'disabled',
  });
  // Tasks in Piscina's own queue would stall after a worker is terminated, since minThreads is 0.
  const queue = pLimit(workerCount);

  async function runTask(task: Task): Promise<Result> {
    if (queue.activeCount + queue.pendingCount >= workerCount + queueLength) {
      throw new HttpError(
        503,
        `${name}_busy`,
        `Worker queue is full: workerCount=${workerCount}, queueLength=${queueLength}`,
      );
    }
    // Piscina terminates the worker of an aborted task, together with any thread that it started.
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await queue(() => enforceMemoryLimit(pool, pool.run(task, { signal })));
    } catch (error) {
      if (!signal.aborted) throw error;
      throw new HttpError(504, `${name}_timeout`, `Worker timed out: timeoutMs=${timeoutMs}`);
    }
  }

  return { runTask, close: () => pool.destroy() };
}

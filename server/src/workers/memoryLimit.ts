import type { Worker } from 'node:worker_threads';

import { HttpError } from '../http/errors';

/** The JavaScript heap and buffers, without the OCR thread and the native libraries. */
const MAX_WORKER_BYTES = 450e6;
const POLL_INTERVAL_MS = 100;
/** Piscina rejects the task of a terminated worker with this message. */
const TERMINATION_MESSAGE = 'worker exited with code: 1';

/**
 * Terminates any worker that exceeds the limit while `task` is pending. A small PDF can decompress
 * to gigabytes of buffers, which Node's `resourceLimits` does not count.
 */
export async function enforceMemoryLimit<Result>(
  pool: { threads: Worker[] },
  task: Promise<Result>,
): Promise<Result> {
  const timer = setInterval(() => {
    // getHeapStatistics rejects for a worker that is starting or has exited.
    void Promise.allSettled(pool.threads.map(checkWorker));
  }, POLL_INTERVAL_MS);
  try {
    return await task;
  } catch (error) {
    if (!(error instanceof Error) || error.message !== TERMINATION_MESSAGE) throw error;
    throw new HttpError(
      413,
      'file_too_large',
      `Decoded file exceeds the memory limit: maxBytes=${MAX_WORKER_BYTES}`,
    );
  } finally {
    clearInterval(timer);
  }
}

async function checkWorker(worker: Worker): Promise<void> {
  const statistics = await worker.getHeapStatistics();
  if (statistics.used_heap_size + statistics.external_memory > MAX_WORKER_BYTES)
    await worker.terminate();
}

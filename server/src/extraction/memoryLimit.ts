import type { Worker } from 'node:worker_threads';

/** Piscina rejects the task of a terminated worker with this message. */
const TERMINATION_MESSAGE = 'worker exited with code: 1';
const POLL_INTERVAL_MS = 100;

/**
 * Terminates any worker above `maxBytes`, until the returned function is called. A small PDF can
 * decompress to gigabytes of buffers, which Node's `resourceLimits` does not count.
 */
export function enforceMemoryLimit(pool: { threads: Worker[] }, maxBytes: number): () => void {
  const timer = setInterval(() => {
    // getHeapStatistics rejects for a worker that is starting or has exited.
    void Promise.allSettled(pool.threads.map((worker) => checkWorker(worker, maxBytes)));
  }, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function isMemoryLimitError(error: unknown): boolean {
  return error instanceof Error && error.message === TERMINATION_MESSAGE;
}

async function checkWorker(worker: Worker, maxBytes: number): Promise<void> {
  const statistics = await worker.getHeapStatistics();
  if (statistics.used_heap_size + statistics.external_memory > maxBytes) await worker.terminate();
}

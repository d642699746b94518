import { Piscina } from 'piscina';

import type { MergeRequest, MergeResult } from './worker';

const MAX_WORKER_COUNT = 2;
const IDLE_TIMEOUT_MS = 5 * 60_000;
const MERGE_TIMEOUT_MS = 60_000;

let pool: Piscina<MergeRequest, MergeResult> | undefined;

/** pdf-lib parses and decrypts synchronously, so it is loaded and run only in worker threads. */
export function mergeInWorker(request: MergeRequest): Promise<MergeResult> {
  pool ??= new Piscina({
    filename: new URL('worker.ts', import.meta.url).href,
    // Node strips the types itself, so the worker starts without the loader of the main thread.
    execArgv: [],
    minThreads: 0,
    maxThreads: MAX_WORKER_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
    // Keeps an idle worker's event loop running, so that it frees the buffers of its last task.
    atomics: 'disabled',
  });
  return pool.run(request, { signal: AbortSignal.timeout(MERGE_TIMEOUT_MS) });
}

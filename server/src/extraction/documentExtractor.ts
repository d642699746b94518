import { availableParallelism } from 'node:os';

import type { ExtractionResult } from '@dockmile/domain/extraction';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';

import { HttpError } from '../http/errors';
import type { Extractor } from './extractor';
import { enforceMemoryLimit } from './memoryLimit';
import type { ExtractionOutcome, ExtractionTask } from './worker';

interface ExtractorLimits {
  workerCount: number;
  /** The number of scans that may wait for a worker. */
  queueLength: number;
  /** Includes the time in the queue. */
  timeoutMs: number;
}

type ExtractionPool = Piscina<ExtractionTask, ExtractionOutcome>;

const DEFAULT_LIMITS: ExtractorLimits = {
  workerCount: Math.min(4, availableParallelism()),
  queueLength: 8,
  timeoutMs: 20_000,
};
const IDLE_TIMEOUT_MS = 5 * 60_000;

export function createDocumentExtractor(limits: Partial<ExtractorLimits> = {}): Extractor {
  const { workerCount, queueLength, timeoutMs } = { ...DEFAULT_LIMITS, ...limits };
  const pool = createPool(workerCount);
  // Tasks in Piscina's own queue would stall after a worker is terminated, since minThreads is 0.
  const queue = pLimit(workerCount);
  return {
    async extractFields(request) {
      if (queue.activeCount + queue.pendingCount >= workerCount + queueLength) {
        throw new HttpError(
          503,
          'extraction_busy',
          `Extraction queue is full: workerCount=${workerCount}, queueLength=${queueLength}`,
        );
      }
      const signal = AbortSignal.timeout(timeoutMs);
      const task = { request, deadlineMs: Date.now() + timeoutMs };
      return queue(() => runTask(pool, task, signal)).catch((error: unknown) => {
        if (!signal.aborted) throw error;
        throw new HttpError(
          504,
          'extraction_timeout',
          `Extraction timed out: timeoutMs=${timeoutMs}`,
        );
      });
    },
    close: () => pool.destroy(),
  };
}

function createPool(workerCount: number): ExtractionPool {
  return new Piscina({
    filename: new URL('workerEntry.ts', import.meta.url).href,
    // The worker must not inherit `--import tsx`: see workerEntry.ts.
    execArgv: [],
    minThreads: 0,
    maxThreads: workerCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    // A worker that blocks on Atomics.wait between tasks would not collect its garbage.
    atomics: 'disabled',
  });
}

async function runTask(
  pool: ExtractionPool,
  task: ExtractionTask,
  signal: AbortSignal,
): Promise<ExtractionResult> {
  // Piscina terminates the worker of an aborted task, and Node terminates its OCR thread with it.
  const outcome = await enforceMemoryLimit(pool, pool.run(task, { signal }));
  if ('result' in outcome) return outcome.result;
  throw new HttpError(outcome.error.status, outcome.error.code, outcome.error.message);
}

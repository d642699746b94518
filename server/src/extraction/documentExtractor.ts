import { availableParallelism } from 'node:os';

import { HttpError } from '../http/errors';
import { createWorkerPool, type WorkerLimits } from '../workers/workerPool';
import type { Extractor } from './extractor';
import type { ExtractionOutcome, ExtractionTask } from './worker';

const DEFAULT_LIMITS: WorkerLimits = {
  workerCount: Math.min(4, availableParallelism()),
  queueLength: 8,
  timeoutMs: 20_000,
};

export function createDocumentExtractor(limitOverrides: Partial<WorkerLimits> = {}): Extractor {
  const limits = { ...DEFAULT_LIMITS, ...limitOverrides };
  const entryUrl = new URL('workerEntry.ts', import.meta.url);
  const pool = createWorkerPool<ExtractionTask, ExtractionOutcome>('extraction', entryUrl, limits);
  return {
    async extractFields(request) {
      const outcome = await pool.runTask({ request, deadlineMs: Date.now() + limits.timeoutMs });
      if ('result' in outcome) return outcome.result;
      throw new HttpError(outcome.error.status, outcome.error.code, outcome.error.message);
    },
    close: pool.close,
  };
}

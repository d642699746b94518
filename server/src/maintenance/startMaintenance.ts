import { setTimeout as sleep } from 'node:timers/promises';

import { HOUR_MS, MINUTE_MS } from '@dockmile/domain/time';

import type { Dependencies } from '../dependencies';
import { flushOutbox, waitForOutboxFlushes } from '../mail/outbox';
import { deletePendingMedia } from '../privacy/deletePendingMedia';
import { deleteExpiredRows } from './deleteExpiredRows';

interface Maintenance {
  /** Resolves when the tasks and email deliveries in progress have ended. */
  stop(): Promise<void>;
}

interface PeriodicTask {
  run: (dependencies: Dependencies) => Promise<void>;
  intervalMs: number;
}

// Every task is safe to run in several processes at once.
const PERIODIC_TASKS: PeriodicTask[] = [
  { run: flushOutbox, intervalMs: MINUTE_MS },
  { run: deleteExpiredRows, intervalMs: HOUR_MS },
  { run: deletePendingMedia, intervalMs: HOUR_MS },
];

/** Runs each periodic task now, and again after each of its intervals. */
export function startMaintenance(dependencies: Dependencies): Maintenance {
  const controller = new AbortController();
  const loops = PERIODIC_TASKS.map((task) => repeatTask(task, dependencies, controller.signal));
  return {
    async stop() {
      controller.abort();
      await Promise.all([...loops, waitForOutboxFlushes()]);
    },
  };
}

async function repeatTask(
  { run, intervalMs }: PeriodicTask,
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await run(dependencies);
    } catch (error) {
      dependencies.logger.error({ err: error, task: run.name }, 'Periodic task failed');
    }
    // sleep rejects only when signal aborts, which also ends the loop.
    await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
  }
}

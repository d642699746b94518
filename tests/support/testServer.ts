import { afterAll, afterEach } from 'vitest';

import type { DevServerOptions } from '../../dev/server';
import { startScratchServer } from './scratchServer';

/** Starts a server for one test file. Its clock is the system clock until a test sets it. */
export async function startTestServer(options: Partial<DevServerOptions> = {}) {
  let fixedTime: string | null = null;
  const getCurrentTime = () => fixedTime ?? new Date().toISOString();
  const server = await startScratchServer({
    ...options,
    dependencies: { getCurrentTime, ...options.dependencies },
  });
  afterEach(() => {
    fixedTime = null;
  });
  afterAll(() => server.close());
  return {
    ...server,
    setCurrentTime(timestamp: string) {
      fixedTime = new Date(timestamp).toISOString();
    },
    advanceClock(durationMs: number) {
      fixedTime = new Date(Date.parse(getCurrentTime()) + durationMs).toISOString();
    },
  };
}

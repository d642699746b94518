import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createScratchDatabase } from '../../dev/databases';
import { type DevServerOptions, startDevServer } from '../../dev/server';

/** Starts the real API on its own database, SMTP inbox and media directory. */
export async function startScratchServer(options: Partial<DevServerOptions> = {}) {
  const database = await createScratchDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'dockmile-media-'));
  const server = await startDevServer({ databaseUrl: database.url, mediaDirectory, ...options });
  return {
    ...server,
    databaseUrl: database.url,
    mediaDirectory,
    async close() {
      await server.close();
      await Promise.all([database.drop(), rm(mediaDirectory, { recursive: true, force: true })]);
    },
  };
}

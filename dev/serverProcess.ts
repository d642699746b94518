import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startListener } from '@dockmile/server/http/listen';

import packageJson from '../package.json';
import type { ServerAddresses } from './apiClient';
import { startControlServer } from './controlServer';
import { createScratchDatabase } from './databases';
import { startInbox } from './inbox';

export const SERVER_ENTRY_PATH = 'server/src/main.ts';
// What `npm run server` passes between `node` and the entry path.
const NODE_ARGUMENTS = packageJson.scripts.server.split(' ').slice(1, -1);

export interface ServerResources {
  controlUrl: string;
  environment: Record<string, string> & { DATABASE_URL: string; MEDIA_DIRECTORY: string };
  close(): Promise<void>;
}

interface ProcessResult {
  exitCode: number | null;
  output: string;
}

interface EntryProcess {
  pid: number | undefined;
  waitForExit(): Promise<ProcessResult>;
  waitForOutput(text: string): Promise<void>;
  stop(signal?: NodeJS.Signals): Promise<ProcessResult>;
}

export type ServerProcess = EntryProcess & ServerAddresses & { port: string };

/** Creates a database, an SMTP inbox and a media directory that server processes can share. */
export async function createServerResources(): Promise<ServerResources> {
  const database = await createScratchDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'dockmile-media-'));
  const inbox = await startInbox();
  const controlServer = await startControlServer(inbox, 0);
  return {
    controlUrl: `http://127.0.0.1:${controlServer.port}`,
    environment: {
      DATABASE_URL: database.url,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'Dockmile <no-reply@dockmile.test>',
      UPGRADE_REQUEST_EMAIL: 'upgrades@dockmile.test',
      PUBLIC_URL: 'https://dockmile.test',
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: '0',
    },
    async close() {
      await Promise.all([controlServer.close(), inbox.close(), database.drop()]);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

/** Runs a TypeScript entry point in a child process that has only the given variables. */
export function spawnEntry(
  entryPath: string,
  environment: Record<string, string>,
  commandArguments: string[] = [],
): EntryProcess {
  const child = spawn(process.execPath, [...NODE_ARGUMENTS, entryPath, ...commandArguments], {
    env: { NODE_ENV: 'production', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const completion = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  return {
    pid: child.pid,
    waitForExit: () => completion,
    async waitForOutput(text: string) {
      while (!output.includes(text)) {
        const event = await Promise.race([once(child.stdout, 'data'), completion]);
        if ('exitCode' in event) throw new Error(`Process exited before "${text}": ${output}`);
      }
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return completion;
    },
  };
}

/** Starts the production entry on loopback. Pass the same `PORT` to restart at one address. */
export async function startServerProcess(
  resources: ServerResources,
  overrides: Record<string, string> = {},
): Promise<ServerProcess> {
  const port = overrides.PORT ?? String(await findFreePort());
  const apiUrl = `http://127.0.0.1:${port}`;
  const child = spawnEntry(SERVER_ENTRY_PATH, {
    ...resources.environment,
    PORT: port,
    PUBLIC_URL: apiUrl,
    ...overrides,
  });
  await child.waitForOutput('Server listening');
  return { ...child, port, apiUrl, controlUrl: resources.controlUrl };
}

/** Upload and tracking URLs start with PUBLIC_URL, so the port must be known before the start. */
async function findFreePort(): Promise<number> {
  const listener = await startListener({
    fetch: () => new Response(),
    hostname: '127.0.0.1',
    port: 0,
  });
  await listener.close();
  return listener.port;
}

import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { type HttpListener, startListener } from '@dockmile/server/http/listen';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from './metro';

const PROJECT_DIRECTORY = join(import.meta.dirname, 'browser');

/** Exports the browser entry to dev/browser/dist, for tests and screenshots. */
export async function exportBrowserBuild(): Promise<void> {
  const exportArguments = ['export', '--platform', 'web', '--no-minify'];
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...exportArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, NODE_ENV: 'production', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}

export function serveBrowserBuild(): Promise<HttpListener> {
  const root = join(PROJECT_DIRECTORY, 'dist');
  const app = new Hono().use(serveStatic({ root })).use(serveStatic({ root, path: 'index.html' }));
  return startListener({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
}

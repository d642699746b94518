import { join } from 'node:path';

import { type HttpListener, startListener } from '@dockmile/server/http/listen';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { runExpo } from './expoCli';

const PROJECT_DIRECTORY = join(import.meta.dirname, 'browser');

/** Exports the browser entry to dev/browser/dist, for tests and screenshots. */
export async function exportBrowserBuild(): Promise<void> {
  await runExpo(PROJECT_DIRECTORY, ['export', '--platform', 'web', '--no-minify']);
}

export function serveBrowserBuild(): Promise<HttpListener> {
  const root = join(PROJECT_DIRECTORY, 'dist');
  const app = new Hono().use(serveStatic({ root })).use(serveStatic({ root, path: 'index.html' }));
  return startListener({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
}

import { promisify } from 'node:util';

import { serve } from '@hono/node-server';

export interface HttpListener {
  port: number;
  /** Stops accepting connections, and resolves when the requests in progress have ended. */
  close(): Promise<void>;
}

type ServeOptions = Pick<Parameters<typeof serve>[0], 'fetch' | 'hostname' | 'port'>;

export function startListener(options: ServeOptions): Promise<HttpListener> {
  return new Promise((resolve, reject) => {
    const server = serve(options, ({ port }) => {
      resolve({ port, close: promisify(server.close.bind(server)) });
    });
    server.once('error', reject);
  });
}

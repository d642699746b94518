import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';

import { MINUTE_MS } from '@dockmile/domain/time';
import { getRequestListener } from '@hono/node-server';

export interface HttpListener {
  port: number;
  /** Stops accepting connections, and resolves when the requests in progress have ended. */
  close(): Promise<void>;
}

interface ListenerOptions {
  fetch: Parameters<typeof getRequestListener>[0];
  hostname: string;
  port: number;
}

const IDLE_CHECK_INTERVAL_MS = 50;
// Exceeds the idle timeout of proxies and phones, which otherwise reuse a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 6 * MINUTE_MS;

export async function startListener({
  fetch,
  hostname,
  port,
}: ListenerOptions): Promise<HttpListener> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    getRequestListener(fetch, { hostname }),
  );
  await once(server.listen(port, hostname), 'listening');
  return { port: (server.address() as AddressInfo).port, close: () => closeServer(server) };
}

async function closeServer(server: Server): Promise<void> {
  // server.close leaves a busy keep-alive connection open after its response has been sent.
  const timer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  try {
    await promisify(server.close.bind(server))();
  } finally {
    clearInterval(timer);
  }
}

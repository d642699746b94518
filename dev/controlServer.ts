import { type HttpListener, startListener } from '@dockmile/server/http/listen';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { printHtmlToPdf } from './chromium';
import type { Inbox } from './inbox';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Lets the browser preview, which Metro serves from another port, call a dev listener. */
export const allowLoopbackOrigins = cors({
  origin: (origin) => (LOOPBACK_ORIGIN.test(origin) ? origin : null),
});

/** Serves the inbox and the PDF printer to the browser preview and to tests, on loopback only. */
export function startControlServer(inbox: Inbox, port: number): Promise<HttpListener> {
  const app = new Hono()
    .use(allowLoopbackOrigins)
    .get('/inbox', (context) => {
      const recipient = context.req.query('to');
      return context.json(inbox.messages.filter(({ to }) => !recipient || to === recipient));
    })
    .post('/print', async (context) => {
      const pdfBytes = await printHtmlToPdf(await context.req.text());
      return context.body(pdfBytes, 200, { 'Content-Type': 'application/pdf' });
    });
  return startListener({ fetch: app.fetch, hostname: '127.0.0.1', port });
}

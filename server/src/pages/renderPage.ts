import { hash } from 'node:crypto';

import type { Context } from 'hono';
import { html, raw } from 'hono/html';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import { BASE_STYLES } from './baseStyles';

/** The result of the `html` template tag, which escapes every interpolated string. */
export type HtmlFragment = ReturnType<typeof html>;

export interface Page {
  title: string;
  content: HtmlFragment;
  /** CSS appended to BASE_STYLES. It is not escaped, so it must not contain user input. */
  styles?: string;
  refreshIntervalSeconds?: number;
}

/** Responds with a public page that runs no script and is not cached, indexed or framed. */
export function renderPage(
  context: Context,
  { title, content, styles = '', refreshIntervalSeconds }: Page,
  status: ContentfulStatusCode = 200,
): Response | Promise<Response> {
  const stylesheet = BASE_STYLES + styles;
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        ${
          refreshIntervalSeconds &&
          html`<meta http-equiv="refresh" content="${refreshIntervalSeconds}" />`
        }
        <title>${title}</title>
        ${raw(`<style>${stylesheet}</style>`)}
      </head>
      <body>
        <main>${content}</main>
        <footer>Dockmile</footer>
      </body>
    </html>`;
  return context.html(document, status, createSecurityHeaders(stylesheet));
}

function createSecurityHeaders(stylesheet: string): Record<string, string> {
  return {
    'Content-Security-Policy': [
      "default-src 'none'",
      `style-src 'sha256-${hash('sha256', stylesheet, 'base64')}'`,
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'no-referrer',
    'X-Content-Type-Options': 'nosniff',
    'X-Robots-Tag': 'noindex, nofollow',
  };
}

import { MAX_FILE_MEGABYTES, MEGABYTE_BYTES } from '@dockmile/domain/document';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { HttpError } from './errors';

const MAX_JSON_MEGABYTES = 1;
const FILE_BODY_PATH = /^\/(extract|documents\/[^/]+\/content)$/;

const limitJsonSize = createBodyLimit(
  MAX_JSON_MEGABYTES * MEGABYTE_BYTES,
  'body_too_large',
  `JSON body exceeds the limit of ${MAX_JSON_MEGABYTES} MB`,
);

/** Runs after a route's authentication, because it buffers a body that declares no length. */
export const limitFileSize = createBodyLimit(
  MAX_FILE_MEGABYTES * MEGABYTE_BYTES,
  'file_too_large',
  `File exceeds the limit of ${MAX_FILE_MEGABYTES} MB`,
);

/** Applies the JSON limit to every route except those that use `limitFileSize`. */
export const limitBodySize: MiddlewareHandler = (context, next) =>
  FILE_BODY_PATH.test(context.req.path) ? next() : limitJsonSize(context, next);

function createBodyLimit(maxBytes: number, code: string, message: string): MiddlewareHandler {
  const enforceLimit = bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new HttpError(413, code, message);
    },
  });
  // bodyLimit wraps the body in a web stream, which is slow. Node enforces a declared length.
  return (context, next) =>
    Number(context.req.header('Content-Length')) <= maxBytes ? next() : enforceLimit(context, next);
}

import { MAX_FILE_BYTES } from '@dockmile/domain/document';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { HttpError } from './errors';

const JSON_LIMIT = {
  maxBytes: 1024 * 1024,
  code: 'body_too_large',
  message: 'JSON body exceeds the limit of 1 MB',
};
const FILE_LIMIT = {
  maxBytes: MAX_FILE_BYTES,
  code: 'file_too_large',
  message: 'File exceeds the limit of 25 MB',
};
const FILE_BODY_PATH = /^\/(extract|documents\/[^/]+\/content)$/;

export const limitBodySize: MiddlewareHandler = (context, next) => {
  const { maxBytes, code, message } = FILE_BODY_PATH.test(context.req.path)
    ? FILE_LIMIT
    : JSON_LIMIT;
  // bodyLimit wraps the body in a web stream, which is slow. Node enforces a declared length.
  if (Number(context.req.header('Content-Length')) <= maxBytes) return next();

  const enforceLimit = bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new HttpError(413, code, message);
    },
  });
  return enforceLimit(context, next);
};

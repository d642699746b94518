import { MAX_FILE_BYTES } from '@dockmile/domain/document';
import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { HttpError } from './errors';

const MAX_JSON_BYTES = 1024 * 1024;
const FILE_BODY_PATH = /^\/(extract|documents\/[^/]+\/content)$/;

const limitJsonBody = bodyLimit({
  maxSize: MAX_JSON_BYTES,
  onError: () => {
    throw new HttpError(413, 'body_too_large', 'JSON body exceeds the limit of 1 MB');
  },
});

const limitFileBody = bodyLimit({
  maxSize: MAX_FILE_BYTES,
  onError: () => {
    throw new HttpError(413, 'file_too_large', 'File exceeds the limit of 25 MB');
  },
});

export const limitBodySize: MiddlewareHandler = (context, next) => {
  const limitBody = FILE_BODY_PATH.test(context.req.path) ? limitFileBody : limitJsonBody;
  return limitBody(context, next);
};

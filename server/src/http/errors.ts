import { type ErrorResponseBody, RuleViolationError } from '@dockmile/domain/errors';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { AppEnvironment } from './context';

export class HttpError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
    this.name = 'HttpError';
  }
}

export function createNotFoundError(entityName: string, id: string): HttpError {
  return new HttpError(404, 'not_found', `${entityName} not found: id=${id}`);
}

/** `fields` holds text for users, keyed by the dotted path of the request field. */
export function createValidationError(fields: Record<string, string>): HttpError {
  const details = Object.entries(fields).map(([path, message]) => `${path}: ${message}`);
  return new HttpError(400, 'invalid_input', `Invalid input: ${details.join('; ')}`, fields);
}

export function handleError(error: Error, context: Context<AppEnvironment>): Response {
  const { status, code, message, fields } = convertToHttpError(error);
  if (status === 500) {
    const route = `${context.req.method} ${routePath(context, -1)}`;
    context.var.dependencies.logger.error({ err: error, route }, 'Request failed');
  }
  return context.json({ error: { code, message, fields } } satisfies ErrorResponseBody, status);
}

function convertToHttpError(error: Error): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof RuleViolationError) return new HttpError(409, error.code, error.message);
  if (error instanceof HTTPException) {
    return new HttpError(error.status, 'invalid_request', error.message);
  }
  return new HttpError(500, 'internal_error', 'Internal server error');
}

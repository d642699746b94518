import { idSchema } from '@dockmile/domain/fields';
import { zValidator } from '@hono/zod-validator';
import type { MiddlewareHandler } from 'hono';
import * as z from 'zod';

import type { AppEnvironment } from './context';
import { createValidationError, HttpError } from './errors';

type ValidationResult = { success: true } | { success: false; error: z.core.$ZodError };

/** `in` types the request in the app's HTTP client, and `out` types `context.req.valid`. */
interface JsonInput<Schema extends z.ZodType> {
  in: { json: z.input<Schema> };
  out: { json: z.output<Schema> };
}

/**
 * Reads the body as JSON whatever its Content-Type, and an empty body as `{}`. zValidator ignores
 * a body of another type, which would record a short payment as a full one.
 */
export function validateJson<Schema extends z.ZodType<object>>(
  schema: Schema,
): MiddlewareHandler<AppEnvironment, string, JsonInput<Schema>> {
  return async (context, next) => {
    const result = schema.safeParse(parseJsonBody(await context.req.text()));
    if (!result.success) throw convertZodError(result.error);
    context.req.addValidatedData('json', result.data);
    await next();
  };
}

/** The zValidator hook that reports a failed validation in the API's error format. */
export function rejectInvalidInput(result: ValidationResult): void {
  if (!result.success) throw convertZodError(result.error);
}

export const validateIdParameter = zValidator(
  'param',
  z.object({ id: idSchema }),
  rejectInvalidInput,
);

function parseJsonBody(text: string): unknown {
  if (text === '') return {};
  try {
    return JSON.parse(text);
  } catch {
    throw new HttpError(400, 'invalid_request', 'The request body is not valid JSON');
  }
}

function convertZodError({ issues }: z.core.$ZodError): HttpError {
  const fields: Record<string, string> = {};
  for (const issue of issues) fields[issue.path.join('.') || 'body'] ??= issue.message;
  return createValidationError(fields);
}

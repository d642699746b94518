import { idSchema } from '@dockmile/domain/fields';
import { zValidator } from '@hono/zod-validator';
import * as z from 'zod';

import { createValidationError } from './errors';

type ValidationResult = { success: true } | { success: false; error: z.core.$ZodError };

/** The zValidator hook that reports a failed validation in the API's error format. */
export function rejectInvalid(result: ValidationResult): void {
  if (result.success) return;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues) fields[issue.path.join('.') || 'body'] ??= issue.message;
  throw createValidationError(fields);
}

export const validateIdParameter = zValidator('param', z.object({ id: idSchema }), rejectInvalid);

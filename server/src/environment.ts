import { emailSchema } from '@dockmile/domain/fields';
import * as z from 'zod';

import { exitWithError } from './lifecycle';

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  UPGRADE_REQUEST_EMAIL: emailSchema,
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  MEDIA_DIRECTORY: z.string(),
  PRIVACY_CONTACT_EMAIL: emailSchema.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['info', 'warn', 'error']).default('info'),
});

/** Exits with one line for each missing or invalid variable. An empty variable counts as unset. */
export function readEnvironment<Schema extends z.ZodObject>(schema: Schema): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return variables[name]
      ? `Invalid environment variable ${name}: ${message}`
      : `Missing environment variable ${name}`;
  });
  exitWithError(lines.join('\n'));
}

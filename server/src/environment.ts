import { emailSchema } from '@dockmile/domain/fields';
import * as z from 'zod';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  UPGRADE_REQUEST_EMAIL: emailSchema,
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  MEDIA_DIRECTORY: z.string().min(1),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
});
type Environment = z.output<typeof environmentSchema>;

/** Exits the process with one line for each missing or invalid variable. */
export function readEnvironment(): Environment {
  const result = environmentSchema.safeParse(process.env);
  if (result.success) return result.data;
  for (const { path, message } of result.error.issues) {
    const name = String(path[0]);
    console.error(
      process.env[name]
        ? `Invalid environment variable ${name}: ${message}`
        : `Missing environment variable ${name}`,
    );
  }
  process.exit(1);
}

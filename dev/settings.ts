import { join } from 'node:path';

import { readEnvironment } from '@dockmile/server/environment';
import * as z from 'zod';

process.loadEnvFile(join(import.meta.dirname, 'defaults.env'));

const portSchema = z.coerce.number().int().min(0).max(65_535);

export const devSettings = readEnvironment(
  z.object({
    DATABASE_URL: z.url(),
    PORT: portSchema,
    CONTROL_PORT: portSchema,
    PHONE_METRO_PORT: portSchema,
    BROWSER_METRO_PORT: portSchema,
  }),
);

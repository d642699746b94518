import { Hono } from 'hono';

import type { AppEnvironment } from '../http/context';

export const privacyRoutes = new Hono<AppEnvironment>();

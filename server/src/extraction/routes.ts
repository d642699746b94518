import { Hono } from 'hono';

import type { AppEnvironment } from '../http/context';

export const extractionRoutes = new Hono<AppEnvironment>();

import { Hono } from 'hono';

import type { AppEnvironment } from '../http/context';

export const revenueRoutes = new Hono<AppEnvironment>();

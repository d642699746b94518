import { Hono } from 'hono';

import type { AppEnvironment } from '../http/context';

export const trackingRoutes = new Hono<AppEnvironment>();

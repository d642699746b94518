import { Hono } from 'hono';

import type { AppEnvironment } from '../http/context';

export const billingRoutes = new Hono<AppEnvironment>();

import { Hono } from 'hono';

import type { AppEnvironment } from '../http/context';

export const stopRoutes = new Hono<AppEnvironment>();

import { Hono } from 'hono';

import type { AppEnvironment } from '../http/context';

export const detentionRoutes = new Hono<AppEnvironment>();

import { Hono } from 'hono';

import type { AppEnvironment } from '../http/context';

export const invoiceRoutes = new Hono<AppEnvironment>();

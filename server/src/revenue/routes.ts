import { dateRangeSchema } from '@dockmile/domain/revenue';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';

import { requireAdmin } from '../auth/middleware';
import type { AppEnvironment } from '../http/context';
import { rejectInvalidInput } from '../http/validation';
import { exportLoads } from './exportLoads';
import { getRevenue } from './getRevenue';

const validateDateRange = zValidator('query', dateRangeSchema, rejectInvalidInput);

export const revenueRoutes = new Hono<AppEnvironment>()
  .get('/revenue', requireAdmin, validateDateRange, async (context) => {
    const { dependencies, actor } = context.var;
    return context.json(await getRevenue(dependencies.database, actor, context.req.valid('query')));
  })
  .get('/exports/loads.csv', requireAdmin, validateDateRange, async (context) => {
    const { dependencies, actor } = context.var;
    const range = context.req.valid('query');
    const { fileName, csv } = await exportLoads(dependencies.database, actor, range);
    return context.body(csv, 200, {
      'Content-Type': 'text/csv; charset=utf-8',
      'Content-Disposition': `attachment; filename="${fileName}"`,
      'Cache-Control': 'private, no-store',
    });
  });

import { Hono } from 'hono';

import { requireAdmin } from '../auth/middleware';
import { limitFileSize } from '../http/bodyLimits';
import type { AppEnvironment } from '../http/context';
import { getLocalDate } from '../timeZones';

export const extractionRoutes = new Hono<AppEnvironment>().post(
  '/extract',
  requireAdmin,
  limitFileSize,
  async (context) => {
    const { company, now } = context.var.actor;
    const result = await context.var.dependencies.extractor.extractFields({
      bytes: new Uint8Array(await context.req.arrayBuffer()),
      carrier: company,
      currentDate: getLocalDate(now, company.timeZone),
    });
    return context.json(result);
  },
);

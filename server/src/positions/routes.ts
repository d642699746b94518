import { positionBatchSchema } from '@dockmile/domain/position';
import { Hono } from 'hono';

import { requireMember } from '../auth/middleware';
import type { AppEnvironment } from '../http/context';
import { validateJson } from '../http/validation';
import { storePositions } from './storePositions';

export const positionRoutes = new Hono<AppEnvironment>().post(
  '/positions',
  requireMember,
  validateJson(positionBatchSchema),
  async (context) => {
    const { dependencies, actor } = context.var;
    const { positions } = context.req.valid('json');
    return context.json(await storePositions(dependencies.database, actor, positions));
  },
);

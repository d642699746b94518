import { positionBatchSchema } from '@dockmile/domain/position';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';

import { requireMember } from '../auth/middleware';
import type { AppEnvironment } from '../http/context';
import { rejectInvalid } from '../http/validation';
import { storePositions } from './storePositions';

export const positionRoutes = new Hono<AppEnvironment>().post(
  '/positions',
  requireMember,
  zValidator('json', positionBatchSchema, rejectInvalid),
  async (context) => {
    const { dependencies, actor } = context.var;
    const { positions } = context.req.valid('json');
    return context.json(await storePositions(dependencies.database, actor, positions));
  },
);

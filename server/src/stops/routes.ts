import { addressSchema } from '@dockmile/domain/stop';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';
import * as z from 'zod';

import { requireAdmin } from '../auth/middleware';
import type { AppEnvironment } from '../http/context';
import { rejectInvalidInput } from '../http/validation';
import { deleteFacility } from './facilities';
import { previewStopLocation } from './resolveStop';

const validateAddressQuery = zValidator(
  'query',
  z.object({ address: addressSchema }),
  rejectInvalidInput,
);

export const stopRoutes = new Hono<AppEnvironment>()
  .get('/stop-locations', requireAdmin, validateAddressQuery, async (context) => {
    const { dependencies, actor } = context.var;
    const { address } = context.req.valid('query');
    return context.json(await previewStopLocation(dependencies.database, actor, address));
  })
  .delete('/facilities', requireAdmin, validateAddressQuery, async (context) => {
    const { dependencies, actor } = context.var;
    await deleteFacility(dependencies.database, actor, context.req.valid('query').address);
    return context.body(null, 204);
  });

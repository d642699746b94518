import { confirmDeparture, confirmDepartureSchema } from '@dockmile/domain/departure';
import { Hono } from 'hono';

import { requireMember } from '../auth/middleware';
import type { AppEnvironment } from '../http/context';
import { runIdempotentWrite } from '../http/idempotency';
import { validateIdParameter, validateJson } from '../http/validation';
import { changeLoad } from '../loads/changeStatus';

export const detentionRoutes = new Hono<AppEnvironment>().post(
  '/loads/:id/departure',
  requireMember,
  validateIdParameter,
  validateJson(confirmDepartureSchema),
  async (context) => {
    const load = await runIdempotentWrite(context, (transaction, actor) =>
      changeLoad(transaction, actor, context.req.valid('param').id, (lockedLoad) =>
        confirmDeparture(lockedLoad, context.req.valid('json'), actor.now),
      ),
    );
    return context.json(load);
  },
);

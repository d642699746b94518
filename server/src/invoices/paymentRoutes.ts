import { timedActionSchema } from '@dockmile/domain/loadInput';
import { markPaidSchema, undoPayment } from '@dockmile/domain/payment';
import { Hono } from 'hono';

import { requireAdmin } from '../auth/middleware';
import { type AppEnvironment, resolveActionTime } from '../http/context';
import { runIdempotentWrite } from '../http/idempotency';
import { validateIdParameter, validateJson } from '../http/validation';
import { changeLoad } from '../loads/changeStatus';
import { markLoadPaid } from './markPaid';

export const paymentRoutes = new Hono<AppEnvironment>()
  .post(
    '/loads/:id/mark-paid',
    requireAdmin,
    validateIdParameter,
    validateJson(markPaidSchema),
    async (context) => {
      const load = await runIdempotentWrite(context, (transaction, actor) =>
        markLoadPaid(transaction, actor, context.req.valid('param').id, context.req.valid('json')),
      );
      return context.json(load);
    },
  )
  .post(
    '/loads/:id/undo-paid',
    requireAdmin,
    validateIdParameter,
    validateJson(timedActionSchema),
    async (context) => {
      const { occurredAt } = context.req.valid('json');
      const load = await runIdempotentWrite(context, (transaction, actor) =>
        changeLoad(transaction, actor, context.req.valid('param').id, (lockedLoad) =>
          undoPayment(lockedLoad, resolveActionTime(actor, occurredAt)),
        ),
      );
      return context.json(load);
    },
  );

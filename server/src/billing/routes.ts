import { purchaseSchema, upgradeRequestSchema } from '@dockmile/domain/plan';
import { Hono } from 'hono';

import { requireAdmin } from '../auth/middleware';
import { enforceRateLimit } from '../auth/rateLimits';
import type { AppEnvironment } from '../http/context';
import { HttpError } from '../http/errors';
import { runIdempotentWrite } from '../http/idempotency';
import { validateJson } from '../http/validation';
import { flushOutbox } from '../mail/outbox';
import { getEntitlement, setPlan } from './entitlements';
import { requestUpgrade } from './requestUpgrade';

const UPGRADE_REQUEST_LIMIT = 10;

export const billingRoutes = new Hono<AppEnvironment>()
  .get('/billing/entitlement', requireAdmin, async (context) => {
    const { dependencies, actor } = context.var;
    return context.json(await getEntitlement(dependencies.database, actor.company, actor.now));
  })
  .post(
    '/billing/upgrade-requests',
    requireAdmin,
    validateJson(upgradeRequestSchema),
    async (context) => {
      const { dependencies, actor } = context.var;
      const { plan } = context.req.valid('json');
      await enforceRateLimit(dependencies, `upgrade:${actor.user.email}`, UPGRADE_REQUEST_LIMIT);
      const entitlement = await runIdempotentWrite(context, (transaction) =>
        requestUpgrade(transaction, actor, plan, dependencies.settings.upgradeRequestEmail),
      );
      void flushOutbox(dependencies);
      return context.json(entitlement, 202);
    },
  )
  .post('/billing/purchases', requireAdmin, validateJson(purchaseSchema), async (context) => {
    const { dependencies, actor } = context.var;
    const { receipt } = context.req.valid('json');
    const plan = await dependencies.purchaseVerifier.verifyReceipt(receipt, actor.company.id);
    if (!plan) throw new HttpError(400, 'invalid_receipt', 'The receipt could not be verified');
    const entitlement = await runIdempotentWrite(context, (transaction) =>
      setPlan(transaction, actor.company.id, plan, actor.now),
    );
    return context.json(entitlement);
  });

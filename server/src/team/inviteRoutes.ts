import { createInviteSchema, inviteCodeSchema, redeemInviteSchema } from '@dockmile/domain/invite';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';
import * as z from 'zod';

import { requireAdmin, requireSession } from '../auth/middleware';
import { enforceRateLimit } from '../auth/rateLimits';
import { redactCompany } from '../companies/redactCompany';
import { getClientAddress } from '../http/clientAddress';
import type { AppEnvironment } from '../http/context';
import { runIdempotentWrite } from '../http/idempotency';
import { rejectInvalidInput, validateJson } from '../http/validation';
import { createInvite, redeemInvite, revokeInvite } from './invites';

export const inviteRoutes = new Hono<AppEnvironment>()
  .post('/invites', requireAdmin, validateJson(createInviteSchema), async (context) => {
    const invite = await runIdempotentWrite(context, (transaction, actor) =>
      createInvite(transaction, actor, context.req.valid('json').role),
    );
    return context.json(invite, 201);
  })
  .delete(
    '/invites/:code',
    requireAdmin,
    zValidator('param', z.object({ code: inviteCodeSchema }), rejectInvalidInput),
    async (context) => {
      await runIdempotentWrite(context, (transaction, actor) =>
        revokeInvite(transaction, actor, context.req.valid('param').code),
      );
      return context.body(null, 204);
    },
  )
  .post('/invites/redeem', requireSession, validateJson(redeemInviteSchema), async (context) => {
    const { dependencies, session } = context.var;
    const { codeAttemptLimits, trustedProxyCount } = dependencies.settings;
    const { perEmail, perClientAddress } = codeAttemptLimits;
    const clientAddress = getClientAddress(context, trustedProxyCount);
    await enforceRateLimit(dependencies, `redeem-address:${clientAddress}`, perClientAddress);
    await enforceRateLimit(dependencies, `redeem-email:${session.email}`, perEmail);
    const input = context.req.valid('json');
    const { user, company } = await redeemInvite(dependencies, session.email, input);
    return context.json({ user, company: redactCompany(company, user) });
  });

import { createInviteSchema, redeemInviteSchema } from '@dockmile/domain/invite';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';

import { requireAdmin, requireSession } from '../auth/middleware';
import type { AppEnvironment } from '../http/context';
import { runIdempotentWrite } from '../http/idempotency';
import { rejectInvalid } from '../http/validation';
import { createInvite, redeemInvite } from './invites';
import { listMembers } from './listMembers';

export const teamRoutes = new Hono<AppEnvironment>()
  .get('/users', requireAdmin, async (context) => {
    const { dependencies, actor } = context.var;
    return context.json({ users: await listMembers(dependencies.database, actor) });
  })
  .post(
    '/invites',
    requireAdmin,
    zValidator('json', createInviteSchema, rejectInvalid),
    async (context) => {
      const invite = await runIdempotentWrite(context, (transaction, actor) =>
        createInvite(transaction, actor, context.req.valid('json').role),
      );
      return context.json(invite, 201);
    },
  )
  .post(
    '/invites/redeem',
    requireSession,
    zValidator('json', redeemInviteSchema, rejectInvalid),
    async (context) => {
      const { dependencies, session } = context.var;
      return context.json(
        await redeemInvite(dependencies, session.email, context.req.valid('json')),
      );
    },
  );

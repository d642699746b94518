import { updateMemberSchema, updateProfileSchema } from '@dockmile/domain/user';
import { Hono } from 'hono';

import { requireAdmin, requireMember } from '../auth/middleware';
import type { AppEnvironment } from '../http/context';
import { runIdempotentWrite } from '../http/idempotency';
import { validateIdParameter, validateJson } from '../http/validation';
import { deactivateMember, reactivateMember, updateMember } from './editMembers';
import { getTeam } from './getTeam';

export const teamRoutes = new Hono<AppEnvironment>()
  .get('/users', requireAdmin, async (context) => {
    const { dependencies, actor } = context.var;
    return context.json(await getTeam(dependencies.database, actor));
  })
  .patch(
    '/users/:id',
    requireAdmin,
    validateIdParameter,
    validateJson(updateMemberSchema),
    async (context) => {
      const member = await runIdempotentWrite(context, (transaction, actor) =>
        updateMember(transaction, actor, context.req.valid('param').id, context.req.valid('json')),
      );
      return context.json(member);
    },
  )
  .post('/users/:id/deactivate', requireAdmin, validateIdParameter, async (context) => {
    const member = await runIdempotentWrite(context, (transaction, actor) =>
      deactivateMember(transaction, actor, context.req.valid('param').id),
    );
    return context.json(member);
  })
  .post('/users/:id/reactivate', requireAdmin, validateIdParameter, async (context) => {
    const member = await runIdempotentWrite(context, (transaction, actor) =>
      reactivateMember(transaction, actor, context.req.valid('param').id),
    );
    return context.json(member);
  })
  .patch('/profile', requireMember, validateJson(updateProfileSchema), async (context) => {
    const user = await runIdempotentWrite(context, (transaction, actor) =>
      updateMember(transaction, actor, actor.user.id, context.req.valid('json')),
    );
    return context.json(user);
  });

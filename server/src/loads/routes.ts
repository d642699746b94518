import {
  createLoadSchema,
  listBrokersSchema,
  listLoadsSchema,
  updateLoadSchema,
} from '@dockmile/domain/loadInput';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';

import { requireAdmin, requireMember } from '../auth/middleware';
import type { AppEnvironment } from '../http/context';
import { runIdempotentWrite } from '../http/idempotency';
import { rejectInvalidInput, validateIdParameter, validateJson } from '../http/validation';
import { createLoad, deleteLoad, updateLoad } from './editLoads';
import { listBrokers } from './listBrokers';
import { listLoads } from './listLoads';
import { listMapLoads } from './listMapLoads';
import { listMyLoads } from './listMyLoads';
import { getLoad } from './readLoads';

export const loadRoutes = new Hono<AppEnvironment>()
  .get(
    '/loads',
    requireMember,
    zValidator('query', listLoadsSchema, rejectInvalidInput),
    async (context) => {
      const { dependencies, actor } = context.var;
      return context.json(
        await listLoads(dependencies.database, actor, context.req.valid('query')),
      );
    },
  )
  .get('/my-loads', requireMember, async (context) => {
    const { dependencies, actor } = context.var;
    return context.json({ loads: await listMyLoads(dependencies.database, actor) });
  })
  .get('/map', requireAdmin, async (context) => {
    const { dependencies, actor } = context.var;
    return context.json({ loads: await listMapLoads(dependencies.database, actor) });
  })
  .get(
    '/brokers',
    requireAdmin,
    zValidator('query', listBrokersSchema, rejectInvalidInput),
    async (context) => {
      const { dependencies, actor } = context.var;
      const { searchText = '' } = context.req.valid('query');
      return context.json({ brokers: await listBrokers(dependencies.database, actor, searchText) });
    },
  )
  .post('/loads', requireAdmin, validateJson(createLoadSchema), async (context) => {
    const load = await runIdempotentWrite(context, (transaction, actor) =>
      createLoad(transaction, actor, context.req.valid('json')),
    );
    return context.json(load, 201);
  })
  .get('/loads/:id', requireMember, validateIdParameter, async (context) => {
    const { dependencies, actor } = context.var;
    return context.json(await getLoad(dependencies.database, actor, context.req.valid('param').id));
  })
  .patch(
    '/loads/:id',
    requireAdmin,
    validateIdParameter,
    validateJson(updateLoadSchema),
    async (context) => {
      const load = await runIdempotentWrite(context, (transaction, actor) =>
        updateLoad(transaction, actor, context.req.valid('param').id, context.req.valid('json')),
      );
      return context.json(load);
    },
  )
  .delete('/loads/:id', requireAdmin, validateIdParameter, async (context) => {
    const storageKeys = await runIdempotentWrite(context, (transaction, actor) =>
      deleteLoad(transaction, actor, context.req.valid('param').id),
    );
    await context.var.dependencies.mediaStore.deleteFiles(storageKeys);
    return context.body(null, 204);
  });

import {
  assignDriverSchema,
  locationStatusSchema,
  setSubStatusSchema,
  timedActionSchema,
} from '@dockmile/domain/loadInput';
import { Hono } from 'hono';

import { requireAdmin, requireMember } from '../auth/middleware';
import type { AppEnvironment } from '../http/context';
import { runIdempotentWrite } from '../http/idempotency';
import { validateIdParameter, validateJson } from '../http/validation';
import { flushOutbox } from '../mail/outbox';
import { assignDriver } from './assignDriver';
import { acceptLoad, cancelLoad, setLocationStatus, setSubStatus } from './changeStatus';

export const loadStatusRoutes = new Hono<AppEnvironment>()
  .post(
    '/loads/:id/assign',
    requireAdmin,
    validateIdParameter,
    validateJson(assignDriverSchema),
    async (context) => {
      const load = await runIdempotentWrite(context, (transaction, actor) =>
        assignDriver(transaction, actor, context.req.valid('param').id, context.req.valid('json')),
      );
      void flushOutbox(context.var.dependencies);
      return context.json(load);
    },
  )
  .post(
    '/loads/:id/accept',
    requireMember,
    validateIdParameter,
    validateJson(timedActionSchema),
    async (context) => {
      const { occurredAt } = context.req.valid('json');
      const load = await runIdempotentWrite(context, (transaction, actor) =>
        acceptLoad(transaction, actor, context.req.valid('param').id, occurredAt),
      );
      return context.json(load);
    },
  )
  .post(
    '/loads/:id/cancel',
    requireAdmin,
    validateIdParameter,
    validateJson(timedActionSchema),
    async (context) => {
      const { occurredAt } = context.req.valid('json');
      const load = await runIdempotentWrite(context, (transaction, actor) =>
        cancelLoad(transaction, actor, context.req.valid('param').id, occurredAt),
      );
      void flushOutbox(context.var.dependencies);
      return context.json(load);
    },
  )
  .post(
    '/loads/:id/sub-status',
    requireMember,
    validateIdParameter,
    validateJson(setSubStatusSchema),
    async (context) => {
      const load = await runIdempotentWrite(context, (transaction, actor) =>
        setSubStatus(transaction, actor, context.req.valid('param').id, context.req.valid('json')),
      );
      return context.json(load);
    },
  )
  .post(
    '/loads/:id/location-status',
    requireMember,
    validateIdParameter,
    validateJson(locationStatusSchema),
    async (context) => {
      const { isLocationOff } = context.req.valid('json');
      const load = await runIdempotentWrite(context, (transaction, actor) =>
        setLocationStatus(transaction, actor, context.req.valid('param').id, isLocationOff),
      );
      return context.json(load);
    },
  );

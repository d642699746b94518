import { createCompanySchema } from '@dockmile/domain/company';
import { zValidator } from '@hono/zod-validator';
import { Hono } from 'hono';

import { requireSession } from '../auth/middleware';
import type { AppEnvironment } from '../http/context';
import { rejectInvalid } from '../http/validation';
import { createCompany } from './createCompany';

export const companyRoutes = new Hono<AppEnvironment>().post(
  '/companies',
  requireSession,
  zValidator('json', createCompanySchema, rejectInvalid),
  async (context) => {
    const { dependencies, session } = context.var;
    const membership = await createCompany(dependencies, session.email, context.req.valid('json'));
    return context.json(membership, 201);
  },
);

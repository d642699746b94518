import { createCompanySchema, updateCompanySchema } from '@dockmile/domain/company';
import { Hono } from 'hono';

import { requireAdmin, requireSession } from '../auth/middleware';
import type { AppEnvironment } from '../http/context';
import { runIdempotentWrite } from '../http/idempotency';
import { validateJson } from '../http/validation';
import { createCompany } from './createCompany';
import { updateCompany } from './updateCompany';

export const companyRoutes = new Hono<AppEnvironment>()
  .post('/companies', requireSession, validateJson(createCompanySchema), async (context) => {
    const { dependencies, session } = context.var;
    const input = context.req.valid('json');
    return context.json(await createCompany(dependencies, session.email, input), 201);
  })
  .patch('/company', requireAdmin, validateJson(updateCompanySchema), async (context) => {
    const company = await runIdempotentWrite(context, (transaction, actor) =>
      updateCompany(transaction, actor, context.req.valid('json')),
    );
    return context.json(company);
  });

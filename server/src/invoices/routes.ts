import { createInvoiceSchema } from '@dockmile/domain/invoice';
import { timedActionSchema } from '@dockmile/domain/loadInput';
import { zValidator } from '@hono/zod-validator';
import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import * as z from 'zod';

import { requireAdmin } from '../auth/middleware';
import { invoices } from '../db/schema/invoices';
import type { AppEnvironment } from '../http/context';
import { runIdempotentWrite } from '../http/idempotency';
import { rejectInvalidInput, validateIdParameter, validateJson } from '../http/validation';
import { getLoad } from '../loads/readLoads';
import { markInvoiceSent, voidInvoice } from './changeInvoice';
import { createInvoice } from './createInvoice';
import { previewNumberAndDates } from './invoiceNumbers';
import { buildMergedPdf } from './mergedPdf/buildMergedPdf';
import { findInvoices, getInvoice } from './readInvoices';

export const invoiceRoutes = new Hono<AppEnvironment>()
  .get('/loads/:id/invoice-preview', requireAdmin, validateIdParameter, async (context) => {
    const { actor } = context.var;
    const { database } = context.var.dependencies;
    // Answers 404 for a load of another company.
    await getLoad(database, actor, context.req.valid('param').id);
    return context.json(await previewNumberAndDates(database, actor.company, actor.now));
  })
  .get('/loads/:id/invoices', requireAdmin, validateIdParameter, async (context) => {
    const { actor } = context.var;
    const { database } = context.var.dependencies;
    const load = await getLoad(database, actor, context.req.valid('param').id);
    const loadInvoices = await findInvoices(database, actor, eq(invoices.loadId, load.id));
    return context.json({ invoices: loadInvoices });
  })
  .post('/invoices', requireAdmin, validateJson(createInvoiceSchema), async (context) => {
    const invoice = await runIdempotentWrite(context, (transaction, actor) =>
      createInvoice(transaction, actor, context.req.valid('json')),
    );
    return context.json(invoice, 201);
  })
  .get('/invoices/:id', requireAdmin, validateIdParameter, async (context) => {
    const { dependencies, actor } = context.var;
    const { id } = context.req.valid('param');
    return context.json(await getInvoice(dependencies.database, actor, id));
  })
  .get(
    '/invoices/:id/merged-pdf',
    requireAdmin,
    validateIdParameter,
    zValidator('query', z.object({ omitPending: z.stringbool().optional() }), rejectInvalidInput),
    async (context) => {
      const { dependencies, actor } = context.var;
      const invoice = await getInvoice(dependencies.database, actor, context.req.valid('param').id);
      const bytes = await buildMergedPdf(dependencies, actor, invoice, context.req.valid('query'));
      return context.body(bytes, 200, {
        'Content-Type': 'application/pdf',
        'Cache-Control': 'private, no-store',
      });
    },
  )
  .post(
    '/invoices/:id/mark-sent',
    requireAdmin,
    validateIdParameter,
    validateJson(timedActionSchema),
    async (context) => {
      const { occurredAt } = context.req.valid('json');
      const invoice = await runIdempotentWrite(context, (transaction, actor) =>
        markInvoiceSent(transaction, actor, context.req.valid('param').id, occurredAt),
      );
      return context.json(invoice);
    },
  )
  .post('/invoices/:id/void', requireAdmin, validateIdParameter, async (context) => {
    const invoice = await runIdempotentWrite(context, (transaction, actor) =>
      voidInvoice(transaction, actor, context.req.valid('param').id),
    );
    return context.json(invoice);
  });

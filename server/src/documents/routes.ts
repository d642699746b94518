import { createDocumentSchema } from '@dockmile/domain/document';
import { Hono } from 'hono';

import { requireMember } from '../auth/middleware';
import { limitFileSize } from '../http/bodyLimits';
import type { AppEnvironment } from '../http/context';
import { createNotFoundError } from '../http/errors';
import { runIdempotentWrite } from '../http/idempotency';
import { validateIdParameter, validateJson } from '../http/validation';
import { getDocument } from './access';
import { createDocument } from './createDocument';
import { deleteDocument } from './deleteDocument';
import { storeContent } from './storeContent';

export const documentRoutes = new Hono<AppEnvironment>()
  .post('/documents', requireMember, validateJson(createDocumentSchema), async (context) => {
    const document = await runIdempotentWrite(context, (transaction, actor) =>
      createDocument(transaction, actor, context.req.valid('json')),
    );
    const { publicUrl } = context.var.dependencies.settings;
    const uploadUrl = `${publicUrl}/documents/${document.id}/content`;
    return context.json({ document, uploadUrl }, 201);
  })
  .delete('/documents/:id', requireMember, validateIdParameter, async (context) => {
    const storageKeys = await runIdempotentWrite(context, (transaction, actor) =>
      deleteDocument(transaction, actor, context.req.valid('param').id),
    );
    await context.var.dependencies.mediaStore.deleteFiles(storageKeys);
    return context.body(null, 204);
  })
  .put(
    '/documents/:id/content',
    requireMember,
    validateIdParameter,
    limitFileSize,
    async (context) => {
      const { dependencies, actor } = context.var;
      const { id } = context.req.valid('param');
      const bytes = new Uint8Array(await context.req.arrayBuffer());
      return context.json(await storeContent(dependencies, actor, id, bytes));
    },
  )
  .get('/documents/:id/content', requireMember, validateIdParameter, async (context) => {
    const { dependencies, actor } = context.var;
    const document = await getDocument(dependencies.database, actor, context.req.valid('param').id);
    if (!document.uploaded) throw createNotFoundError('Document content', document.id);
    return context.body(await dependencies.mediaStore.readFile(document.storageKey), 200, {
      'Content-Type': document.mime,
      'Cache-Control': 'private, no-store',
      'X-Content-Type-Options': 'nosniff',
    });
  });

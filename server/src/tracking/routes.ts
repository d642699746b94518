import { Hono } from 'hono';

import { requireAdmin } from '../auth/middleware';
import type { AppEnvironment } from '../http/context';
import { runIdempotentWrite } from '../http/idempotency';
import { validateIdParameter } from '../http/validation';
import { renderPage } from '../pages/renderPage';
import { findTrackedLoad } from './findTrackedLoad';
import { getOrCreateTrackingUrl, revokeTrackingLink } from './trackingLinks';
import { buildTrackingPage, EXPIRED_LINK_PAGE } from './trackingPage';

export const trackingRoutes = new Hono<AppEnvironment>()
  .post('/loads/:id/tracking-link', requireAdmin, validateIdParameter, async (context) => {
    const { publicUrl } = context.var.dependencies.settings;
    const url = await runIdempotentWrite(context, (transaction, actor) =>
      getOrCreateTrackingUrl(transaction, actor, context.req.valid('param').id, publicUrl),
    );
    return context.json({ url });
  })
  .delete('/loads/:id/tracking-link', requireAdmin, validateIdParameter, async (context) => {
    await runIdempotentWrite(context, (transaction, actor) =>
      revokeTrackingLink(transaction, actor, context.req.valid('param').id),
    );
    return context.json({ url: null });
  })
  .get('/t/:token', async (context) => {
    const { database, getCurrentTime } = context.var.dependencies;
    const now = getCurrentTime();
    const load = await findTrackedLoad(database, context.req.param('token'), now);
    if (!load) return renderPage(context, EXPIRED_LINK_PAGE, 410);
    return renderPage(context, buildTrackingPage(load, now));
  });

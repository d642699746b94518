import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';

import type { AppEnvironment } from './context';

/** Logs the route pattern and never the URL, which can hold a tracking token or an invite code. */
export const logRequest = createMiddleware<AppEnvironment>(async (context, next) => {
  const startTimeMs = performance.now();
  await next();
  context.var.dependencies.logger.info(
    {
      method: context.req.method,
      route: routePath(context, -1),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startTimeMs),
    },
    'Request completed',
  );
});

import { sql } from 'drizzle-orm';
import { Hono } from 'hono';

import { authRoutes } from './auth/routes';
import { billingRoutes } from './billing/routes';
import { companyRoutes } from './companies/routes';
import type { Dependencies } from './dependencies';
import { detentionRoutes } from './detention/routes';
import { documentRoutes } from './documents/routes';
import { extractionRoutes } from './extraction/routes';
import { limitBodySize } from './http/bodyLimits';
import type { AppEnvironment } from './http/context';
import { handleError, HttpError } from './http/errors';
import { logRequest } from './http/requestLog';
import { paymentRoutes } from './invoices/paymentRoutes';
import { invoiceRoutes } from './invoices/routes';
import { loadRoutes } from './loads/routes';
import { loadStatusRoutes } from './loads/statusRoutes';
import { positionRoutes } from './positions/routes';
import { privacyRoutes } from './privacy/routes';
import { revenueRoutes } from './revenue/routes';
import { stopRoutes } from './stops/routes';
import { inviteRoutes } from './team/inviteRoutes';
import { teamRoutes } from './team/routes';
import { trackingRoutes } from './tracking/routes';

const apiRoutes = new Hono<AppEnvironment>()
  .get('/health', async (context) => {
    await context.var.dependencies.database.execute(sql`select 1`).catch(() => {
      throw new HttpError(503, 'database_unavailable', 'The database did not answer');
    });
    return context.body(null, 204);
  })
  .route('/', authRoutes)
  .route('/', companyRoutes)
  .route('/', teamRoutes)
  .route('/', inviteRoutes)
  .route('/', billingRoutes)
  .route('/', privacyRoutes)
  .route('/', loadRoutes)
  .route('/', loadStatusRoutes)
  .route('/', stopRoutes)
  .route('/', positionRoutes)
  .route('/', trackingRoutes)
  .route('/', documentRoutes)
  .route('/', extractionRoutes)
  .route('/', detentionRoutes)
  .route('/', invoiceRoutes)
  .route('/', paymentRoutes)
  .route('/', revenueRoutes);

/** The type from which the app derives its HTTP client. */
export type ApiRoutes = typeof apiRoutes;

export function createApp(dependencies: Dependencies): Hono<AppEnvironment> {
  const app = new Hono<AppEnvironment>();
  app.use((context, next) => {
    context.set('dependencies', dependencies);
    return next();
  });
  app.use(logRequest);
  app.use(limitBodySize);
  app.route('/', apiRoutes);
  app.notFound((context) => handleError(new HttpError(404, 'not_found', 'Unknown route'), context));
  app.onError(handleError);
  return app;
}

import { randomUUID } from 'node:crypto';

import { buildDocumentInput } from '../support/factories';

/** The request passed every access check. Validation or a business rule may still refuse it. */
export const ADMITTED = 'admitted';

const NON_MEMBER_REFUSALS = { anonymous: 401, deactivatedSession: 401, deactivatedNewSession: 403 };

// The expected outcome for each caller. Requests name records of the company of `admin`.
const ANYONE = {
  anonymous: ADMITTED,
  deactivatedSession: ADMITTED,
  deactivatedNewSession: ADMITTED,
  otherCompanyAdmin: ADMITTED,
  otherDriver: ADMITTED,
  driver: ADMITTED,
  admin: ADMITTED,
};
const ANY_SESSION = { ...ANYONE, anonymous: 401, deactivatedSession: 401 };
const ANY_MEMBER = { ...ANYONE, ...NON_MEMBER_REFUSALS };
const ANY_ADMIN = { ...ANY_MEMBER, otherDriver: 403, driver: 403 };
const OWN_ADMIN = { ...ANY_ADMIN, otherCompanyAdmin: 404 };
const OWN_ADMIN_OR_DRIVER = { ...ANY_MEMBER, otherCompanyAdmin: 404, otherDriver: 404 };
const OWN_DRIVER = { ...OWN_ADMIN_OR_DRIVER, admin: 403 };

/**
 * A row is `[route, expectedOutcomes, buildBody?]`. The body defaults to `{}`, so `buildBody` is
 * needed only where validation would otherwise precede the expected 404.
 */
export const ACCESS_TABLE = [
  ['GET /health', ANYONE],
  ['GET /privacy', ANYONE],
  ['GET /t/:token', ANYONE],
  ['POST /auth/code', ANYONE],
  ['POST /auth/verify', ANYONE],

  ['GET /auth/session', ANY_SESSION],
  ['DELETE /auth/session', ANY_SESSION],
  ['POST /companies', ANY_SESSION],
  ['POST /invites/redeem', ANY_SESSION],
  ['GET /account/deletion', ANY_SESSION],
  ['POST /account/deletion/code', ANY_SESSION],
  ['POST /account/deletion', ANY_SESSION],

  ['PATCH /profile', ANY_MEMBER],
  ['PATCH /company', ANY_ADMIN],
  ['GET /users', ANY_ADMIN],
  ['PATCH /users/:id', OWN_ADMIN],
  ['POST /users/:id/deactivate', OWN_ADMIN],
  ['POST /users/:id/reactivate', OWN_ADMIN],
  ['POST /invites', ANY_ADMIN],
  ['DELETE /invites/:code', OWN_ADMIN],
  ['GET /billing/entitlement', ANY_ADMIN],
  ['POST /billing/upgrade-requests', ANY_ADMIN],
  ['POST /billing/purchases', ANY_ADMIN],

  ['GET /loads', ANY_MEMBER],
  ['GET /my-loads', ANY_MEMBER],
  ['GET /map', ANY_ADMIN],
  ['GET /brokers', ANY_ADMIN],
  ['GET /stop-locations', ANY_ADMIN],
  ['DELETE /facilities', ANY_ADMIN],
  ['POST /positions', ANY_MEMBER],
  ['POST /loads', ANY_ADMIN],
  ['GET /loads/:id', OWN_ADMIN_OR_DRIVER],
  ['PATCH /loads/:id', OWN_ADMIN],
  ['DELETE /loads/:id', OWN_ADMIN],
  ['POST /loads/:id/assign', OWN_ADMIN, () => ({ driverId: null })],
  ['POST /loads/:id/accept', OWN_DRIVER],
  ['POST /loads/:id/cancel', OWN_ADMIN],
  ['POST /loads/:id/sub-status', OWN_ADMIN_OR_DRIVER, () => ({ subStatus: 'at_pickup' })],
  ['POST /loads/:id/location-status', OWN_DRIVER, () => ({ isLocationOff: true })],
  ['POST /loads/:id/departure', OWN_ADMIN_OR_DRIVER, buildDepartureBody],
  ['POST /loads/:id/tracking-link', OWN_ADMIN],
  ['DELETE /loads/:id/tracking-link', OWN_ADMIN],

  ['POST /extract', ANY_ADMIN],
  ['POST /documents', OWN_ADMIN_OR_DRIVER, buildDocumentInput],
  ['DELETE /documents/:id', OWN_ADMIN_OR_DRIVER],
  ['PUT /documents/:id/content', OWN_ADMIN_OR_DRIVER],
  ['GET /documents/:id/content', OWN_ADMIN_OR_DRIVER],

  ['POST /loads/:id/mark-paid', OWN_ADMIN],
  ['POST /loads/:id/undo-paid', OWN_ADMIN],
  ['GET /loads/:id/invoice-preview', OWN_ADMIN],
  ['GET /loads/:id/invoices', OWN_ADMIN],
  ['POST /invoices', OWN_ADMIN, (load) => ({ id: randomUUID(), loadId: load.id })],
  ['GET /invoices/:id', OWN_ADMIN],
  ['GET /invoices/:id/merged-pdf', OWN_ADMIN],
  ['POST /invoices/:id/mark-sent', OWN_ADMIN],
  ['POST /invoices/:id/void', OWN_ADMIN],
  ['GET /revenue', ANY_ADMIN],
  ['GET /exports/loads.csv', ANY_ADMIN],
];

function buildDepartureBody() {
  return { stopKind: 'delivery', departedAt: new Date().toISOString() };
}

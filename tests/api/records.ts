import { randomUUID } from 'node:crypto';

import { createDeliveredLoad, createInTransitLoad } from '../support/factories';

/** `pathParameters` maps the first segment of a route's path to the value of its parameter. */
export async function createRecords({ admin, driver, otherDriver }) {
  const load = await createInTransitLoad({ admin, driver });
  const deliveredLoad = await createDeliveredLoad({ admin, driver });
  const invoice = await admin.post('/invoices', { id: randomUUID(), loadId: deliveredLoad.id });
  const invite = await admin.post('/invites', { role: 'admin' });
  const trackingLink = await admin.post(`/loads/${load.id}/tracking-link`);
  const pathParameters = {
    loads: load.id,
    documents: deliveredLoad.documents[0].id,
    invoices: invoice.id,
    invites: invite.code,
    users: otherDriver.user.id,
    t: trackingLink.url.split('/').at(-1),
  };
  return { load, pathParameters };
}

export function fillPathParameter(pattern: string, { pathParameters }) {
  return pattern.replace(/:\w+/, pathParameters[pattern.split('/')[1]]);
}

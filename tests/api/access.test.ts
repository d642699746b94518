import { randomUUID } from 'node:crypto';

import { createApp } from '@dockmile/server';
import { beforeAll, describe, expect, it } from 'vitest';

import { ApiClient, signIn } from '@/dev/apiClient';
import { fixedResultExtractor } from '@/dev/fakes/extractors';

import {
  createDeliveredLoad,
  createInTransitLoad,
  createTestAdmin,
  createTestMember,
} from '../support/factories';
import { createTwoDriverCarrier } from '../support/teamFactories';
import { startTestServer } from '../support/testServer';
import { ACCESS_TABLE, ADMITTED } from './accessTable';

const server = await startTestServer({ dependencies: { extractor: fixedResultExtractor } });

async function createCallers() {
  const { admin, driver, secondDriver } = await createTwoDriverCarrier(server);
  const deactivatedAdmin = await createTestMember(admin, { role: 'admin' });
  await admin.post(`/users/${deactivatedAdmin.user.id}/deactivate`);
  return {
    anonymous: new ApiClient(server),
    deactivatedSession: deactivatedAdmin,
    deactivatedNewSession: await signIn(server, deactivatedAdmin.user.email),
    otherCompanyAdmin: await createTestAdmin(server),
    otherDriver: secondDriver,
    driver,
    admin,
  };
}

/** `pathParameters` maps the first segment of a route's path to the value of its parameter. */
async function createRecords({ admin, driver, otherDriver }) {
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

function getOutcome({ status }) {
  return [401, 403, 404].includes(status) || status >= 500 ? status : ADMITTED;
}

it('has one row in ACCESS_TABLE for every route', () => {
  const routes = createApp(server.dependencies)
    .routes.map(({ method, path }) => `${method} ${path}`)
    .filter((route) => route !== 'ALL /*');

  expect(ACCESS_TABLE.map(([route]) => route).sort()).toEqual([...new Set(routes)].sort());
});

describe.each(ACCESS_TABLE)('%s', (route, expectedOutcomes, buildBody = () => ({})) => {
  let callers;
  let records;

  beforeAll(async () => {
    callers = await createCallers();
    records = await createRecords(callers);
  });

  function callRoute(caller) {
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/:\w+/, records.pathParameters[pattern.split('/')[1]]);
    return caller.sendRequest(method, path, method === 'GET' ? undefined : buildBody(records.load));
  }

  it.each(Object.entries(expectedOutcomes))('answers %s with %s', async (callerName, expected) => {
    expect(getOutcome(await callRoute(callers[callerName]))).toBe(expected);
  });

  if (route.startsWith('GET') && expectedOutcomes.anonymous !== ADMITTED) {
    it("shows none of the company's data to another company's admin", async () => {
      const { body } = await callRoute(callers.otherCompanyAdmin);

      const { companyId, brokerName } = records.load;
      expect(JSON.stringify(body)).not.toMatch(new RegExp(`${companyId}|${brokerName}`));
    });
  }
});

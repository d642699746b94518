import { createApp } from '@dockmile/server';
import { beforeAll, describe, expect, it } from 'vitest';

import { ApiClient, signIn } from '@/dev/apiClient';
import { fixedResultExtractor } from '@/dev/fakes/extractors';

import { createTestAdmin, createTestMember } from '../support/factories';
import { createTwoDriverCarrier } from '../support/teamFactories';
import { startTestServer } from '../support/testServer';
import { ACCESS_TABLE, ADMITTED } from './accessTable';
import { createRecords, fillPathParameter } from './records';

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
    const path = fillPathParameter(pattern, records);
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

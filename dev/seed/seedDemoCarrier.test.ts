import { expect, it } from 'vitest';

import { startTestServer } from '@/tests/support/testServer';

import { signIn } from '../apiClient';
import { TEST_LOGINS } from '../testLogins';
import { seedDemoCarrier } from './seedDemoCarrier';

const server = await startTestServer();
await seedDemoCarrier(server);
const admin = await signIn(server, TEST_LOGINS.owner.email);
const getStatusCounts = async () => (await admin.get('/loads')).countsByStatus;

it('seeds loads in every status', async () => {
  expect(Object.values(await getStatusCounts())).not.toContain(0);
});

it('adds nothing when it runs again', async () => {
  const initialCounts = await getStatusCounts();

  await seedDemoCarrier(server);

  expect(await getStatusCounts()).toEqual(initialCounts);
});

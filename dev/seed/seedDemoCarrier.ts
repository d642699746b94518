import type { Invite } from '@dockmile/domain/invite';
import type { Session } from '@dockmile/domain/session';
import type { User } from '@dockmile/domain/user';

import { type ApiClient, signIn } from '../apiClient';
import { createFakeReceipt } from '../fakes/receipts';
import { type DevServerOptions, startDevServer } from '../server';
import { TEST_LOGINS } from '../testLogins';
import { DEMO_LOADS } from './demoLoads';
import { seedLoad } from './seedLoad';

/** Creates the demo carrier through a temporary server, unless it exists already. */
export async function seedDemoCarrier({
  databaseUrl,
  mediaDirectory,
}: DevServerOptions): Promise<void> {
  const now = new Date().toISOString();
  let serverTime = now;
  const setServerTime = (timestamp: string): void => {
    serverTime = timestamp;
  };
  const server = await startDevServer({
    databaseUrl,
    mediaDirectory,
    dependencies: { getCurrentTime: () => serverTime },
  });
  try {
    const admin = await signIn(server, TEST_LOGINS.owner.email);
    if ((await admin.get<Session>('/auth/session')).company) return;
    await createDemoCompany(admin);
    const drivers = {
      owner: admin,
      driver: await addDriver(admin, TEST_LOGINS.driver, '102'),
      secondDriver: await addDriver(admin, TEST_LOGINS.secondDriver, '107'),
      thirdDriver: await addDriver(admin, TEST_LOGINS.thirdDriver, '114'),
    };
    for (const demoLoad of DEMO_LOADS) {
      await seedLoad({ admin, driver: drivers[demoLoad.driver], now, setServerTime }, demoLoad);
    }
  } finally {
    await server.close();
  }
}

async function createDemoCompany(admin: ApiClient): Promise<void> {
  await admin.post('/companies', {
    name: 'Blue Mesa Trucking LLC',
    address: '1200 Depot Rd, Pueblo, CO 81003',
    billingEmail: 'billing@bluemesa.example',
    mcNumber: '1234567',
    dotNumber: '7654321',
    timeZone: 'America/Denver',
    ownerName: TEST_LOGINS.owner.name,
    hasDriverRole: true,
  });
  await admin.post('/billing/purchases', { receipt: createFakeReceipt('growth') });
  await admin.patch('/company', { detentionHourlyRateCents: 6000 });
}

async function addDriver(
  admin: ApiClient,
  { email, name }: Pick<User, 'email' | 'name'>,
  truckNumber: string,
): Promise<ApiClient> {
  const { code } = await admin.post<Invite>('/invites', { role: 'driver' });
  const driver = await signIn(admin.server, email);
  await driver.post('/invites/redeem', { code, name });
  await driver.patch('/profile', { truckNumber, phone: `(719) 555-0${truckNumber}` });
  return driver;
}

import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { type Coordinates, coordinatesSchema } from '@dockmile/domain/geometry';
import type { Load } from '@dockmile/domain/load';
import type { User } from '@dockmile/domain/user';

import { type ApiClient, signIn } from './apiClient';
import { devSettings } from './settings';
import { TEST_LOGINS } from './testLogins';
import { parseTrace, replayTrace } from './trace';

const USAGE = `Usage, while npm run dev is running:
  npm run replay-trace -- TRACE.csv --load LOAD_NUMBER
  npm run replay-trace -- TRACE.csv --pickup LAT,LNG --delivery LAT,LNG

TRACE.csv has the columns recordedAt, lat and lng.`;

function parseStop(text: string): Coordinates & { address: string } {
  const [lat, lng] = text.split(',').map(Number);
  const coordinates = coordinatesSchema.safeParse({ lat, lng }).data;
  if (!coordinates) throw new Error(`Expected LAT,LNG: value="${text}"`);
  return { ...coordinates, address: text };
}

async function createOwnerLoad(admin: ApiClient, pickup: string, delivery: string): Promise<Load> {
  const { user } = await admin.get<{ user: User }>('/auth/session');
  const { id } = await admin.post<Load>('/loads', {
    id: crypto.randomUUID(),
    brokerName: 'Trace replay',
    referenceNumbers: [],
    rateCents: 100_000,
    pickup: parseStop(pickup),
    delivery: parseStop(delivery),
  });
  return admin.post(`/loads/${id}/assign`, { driverId: user.id });
}

async function getLoad(admin: ApiClient, loadNumber: string): Promise<Load> {
  const { loads } = await admin.get<{ loads: Load[] }>(
    `/loads?referenceNumber=${encodeURIComponent(loadNumber)}`,
  );
  if (!loads[0]) throw new Error(`No load has this number: loadNumber=${loadNumber}`);
  return loads[0];
}

async function signInAsDriver(admin: ApiClient, load: Load): Promise<ApiClient> {
  const { users } = await admin.get<{ users: User[] }>('/users');
  const driver = users.find(({ id }) => id === load.driverId);
  if (!driver) throw new Error(`The load has no driver: status=${load.status}`);
  return signIn(admin.server, driver.email);
}

async function main(): Promise<void> {
  const {
    values,
    positionals: [tracePath],
  } = parseArgs({
    allowPositionals: true,
    options: {
      load: { type: 'string' },
      pickup: { type: 'string', default: '' },
      delivery: { type: 'string', default: '' },
    },
  });
  if (!tracePath) throw new Error('The trace file is missing');
  const trace = parseTrace(readFileSync(tracePath, 'utf8'));
  const server = {
    apiUrl: `http://127.0.0.1:${devSettings.PORT}`,
    controlUrl: `http://127.0.0.1:${devSettings.CONTROL_PORT}`,
  };
  const admin = await signIn(server, TEST_LOGINS.owner.email);
  const load = values.load
    ? await getLoad(admin, values.load)
    : await createOwnerLoad(admin, values.pickup, values.delivery);

  const driver = await signInAsDriver(admin, load);
  for (const { to, at } of await replayTrace(driver, load, trace)) console.log(`${at} ${to}`);
}

main().catch((error: Error) => {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 1;
});

import { rename, rm, writeFile } from 'node:fs/promises';
import { request as sendHttpRequest } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import pg from 'pg';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { ApiClient } from '@/dev/apiClient';
import { startInbox } from '@/dev/inbox';
import { createServerResources, startServerProcess } from '@/dev/serverProcess';

import {
  buildDocumentInput,
  createDeliveredLoad,
  createDispatchedLoad,
  createInTransitLoad,
  createTestCarrier,
  generateEmail,
  SAMPLE_JPEG,
} from '../support/factories';
import { buildInvoiceInput } from '../support/invoiceFactories';
import { PICKUP_COORDINATES } from '../support/locations';

const MAX_ATTEMPT_COUNT = 50;

const resources = await createServerResources();
const { DATABASE_URL, MEDIA_DIRECTORY } = resources.environment;
const stableServer = await startServerProcess(resources);
const databaseClient = new pg.Client(DATABASE_URL);
await databaseClient.connect();
afterAll(async () => {
  await Promise.all([stableServer.stop(), databaseClient.end()]);
  await resources.close();
});

let carrier;
beforeEach(async () => {
  carrier = await createTestCarrier(stableServer);
});

/** Tries `firstServer`, and then retries on the stable server, as a phone behind a proxy would. */
async function sendWithRetries(firstServer, { token }, method, path, body) {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const client = new ApiClient(attemptIndex === 0 ? firstServer : stableServer, token);
    const response = await client.sendRequest(method, path, body).catch(() => null);
    if (response?.status < 500) return response.body;
    await setTimeout(20);
  }
  throw new Error(`No attempt succeeded: request=${method} ${path}`);
}

/** Sends 30 single positions for each of 4 loads, and returns how many rows the loads then have. */
async function ingestPositions(firstServer, onAcknowledged) {
  const loads = await Promise.all(Array.from({ length: 4 }, () => createInTransitLoad(carrier)));
  await Promise.all(
    loads.map(async (load) => {
      for (let index = 0; index < 30; index += 1) {
        const recordedAt = new Date(
          Date.parse(load.createdAt) - (30 - index) * 60_000,
        ).toISOString();
        const positions = [{ ...PICKUP_COORDINATES, loadId: load.id, recordedAt }];
        await sendWithRetries(firstServer, carrier.driver, 'POST', '/positions', { positions });
        await onAcknowledged(index);
      }
    }),
  );
  return (
    await databaseClient.query('select from positions where driver_id = $1', [
      carrier.driver.user.id,
    ])
  ).rowCount;
}

/** Invoices 20 loads at once, and returns the sorted numbers. */
async function invoiceLoads(firstServer, onAcknowledged) {
  const loads = await Promise.all(Array.from({ length: 20 }, () => createDeliveredLoad(carrier)));
  const numbers = await Promise.all(
    loads.map(async (load) => {
      const invoice = await sendWithRetries(
        firstServer,
        carrier.admin,
        'POST',
        '/invoices',
        buildInvoiceInput(load),
      );
      await onAcknowledged();
      return invoice.number;
    }),
  );
  return numbers.sort();
}

const EXPECTED_INVOICE_NUMBERS = Array.from({ length: 20 }, (_, index) => String(1001 + index));

async function registerPod() {
  const load = await createInTransitLoad(carrier);
  const { document } = await carrier.driver.post('/documents', buildDocumentInput(load));
  const isUploaded = async () =>
    (await carrier.admin.get(`/loads/${load.id}`)).documents[0].uploaded;
  return { contentPath: `/documents/${document.id}/content`, isUploaded };
}

describe('a killed process', () => {
  let killedServer;
  beforeEach(async () => {
    killedServer = await startServerProcess(resources);
    return () => killedServer.stop('SIGKILL');
  });

  async function killDuringUpload({ contentPath }) {
    const headers = {
      Authorization: `Bearer ${carrier.driver.token}`,
      'Content-Length': SAMPLE_JPEG.length,
    };
    const upload = sendHttpRequest(killedServer.apiUrl + contentPath, { method: 'PUT', headers });
    const failure = new Promise((resolve) => upload.on('error', resolve));
    await new Promise((resolve) => upload.write(SAMPLE_JPEG.subarray(0, -100), resolve));
    await Promise.all([killedServer.stop('SIGKILL'), failure]);
  }

  it('loses and duplicates no position', async () => {
    expect(
      await ingestPositions(killedServer, (index) => index === 10 && killedServer.stop('SIGKILL')),
    ).toBe(120);
  });

  it('duplicates and skips no invoice number', async () => {
    expect(await invoiceLoads(killedServer, () => killedServer.stop('SIGKILL'))).toEqual(
      EXPECTED_INVOICE_NUMBERS,
    );
  });

  it('leaves a partial upload unconfirmed', async () => {
    const pod = await registerPod();

    await killDuringUpload(pod);

    expect(await pod.isUploaded()).toBe(false);
  });

  it('lets the other process store the interrupted upload whole', async () => {
    const pod = await registerPod();
    await killDuringUpload(pod);

    await carrier.driver.put(pod.contentPath, SAMPLE_JPEG);

    expect(SAMPLE_JPEG.equals(await carrier.admin.get(pod.contentPath))).toBe(true);
  });
});

describe('dropped database connections', () => {
  let latestDrop = Promise.resolve();
  function dropConnections() {
    latestDrop = latestDrop.then(() =>
      databaseClient.query(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`),
    );
    return latestDrop;
  }

  it('lose and duplicate no position', async () => {
    expect(
      await ingestPositions(stableServer, (index) => index % 5 === 0 && dropConnections()),
    ).toBe(120);
  });

  it('duplicate and skip no invoice number', async () => {
    expect(await invoiceLoads(stableServer, dropConnections)).toEqual(EXPECTED_INVOICE_NUMBERS);
  });
});

describe('an unwritable media directory', () => {
  /** A regular file at the directory's path blocks writes for every user, including root. */
  async function uploadWhileUnwritable({ contentPath }) {
    await rename(MEDIA_DIRECTORY, `${MEDIA_DIRECTORY}.moved`);
    await writeFile(MEDIA_DIRECTORY, '');
    const response = await carrier.driver.sendRequest('PUT', contentPath, SAMPLE_JPEG);
    await rm(MEDIA_DIRECTORY);
    await rename(`${MEDIA_DIRECTORY}.moved`, MEDIA_DIRECTORY);
    return response;
  }

  it('answers with a status that the phone retries', async () => {
    expect((await uploadWhileUnwritable(await registerPod())).status).toBe(500);
  });

  it('leaves the document unconfirmed', async () => {
    const pod = await registerPod();

    await uploadWhileUnwritable(pod);

    expect(await pod.isUploaded()).toBe(false);
  });

  it('accepts the upload once the directory is writable again', async () => {
    const pod = await registerPod();
    await uploadWhileUnwritable(pod);

    await carrier.driver.put(pod.contentPath, SAMPLE_JPEG);

    expect(await pod.isUploaded()).toBe(true);
  });
});

describe('a stopped SMTP server', () => {
  let server;
  let smtpPort;
  beforeEach(async () => {
    const inbox = await startInbox();
    smtpPort = Number(new URL(inbox.smtpUrl).port);
    server = await startServerProcess(resources, { SMTP_URL: inbox.smtpUrl });
    await inbox.close();
    return () => server.stop();
  });

  const requestCode = () =>
    new ApiClient(server).sendRequest('POST', '/auth/code', { email: generateEmail() });

  it('makes sign-in report mail_unavailable', async () => {
    expect((await requestCode()).body.error.code).toBe('mail_unavailable');
  });

  it('does not block dispatching', async () => {
    const admin = new ApiClient(server, carrier.admin.token);

    expect((await createDispatchedLoad({ ...carrier, admin })).status).toBe('dispatched');
  });

  it('sends codes again once it is back', async ({ onTestFinished }) => {
    await requestCode();
    const inbox = await startInbox({ port: smtpPort });
    onTestFinished(() => inbox.close());

    expect((await requestCode()).status).toBe(204);
  });
});

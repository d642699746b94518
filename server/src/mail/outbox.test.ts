import { DAY_MS, MINUTE_MS } from '@dockmile/domain/time';
import { describe, expect, it } from 'vitest';

import { listEmails } from '@/dev/apiClient';
import { generateEmail } from '@/tests/support/factories';
import { startTestServer } from '@/tests/support/testServer';

import { startMaintenance } from '../maintenance/startMaintenance';
import { enqueueEmail, flushOutbox } from './outbox';

const server = await startTestServer();
const { dependencies } = server;

async function enqueueTestEmail() {
  const message = { to: generateEmail(), subject: 'New load', text: 'Open Dockmile.' };
  await dependencies.database.transaction((transaction) =>
    enqueueEmail(transaction, message, dependencies.getCurrentTime()),
  );
  return message.to;
}

function flushDuringOutage() {
  const mailer = { sendEmail: () => Promise.reject(new Error('SMTP is unavailable')) };
  return flushOutbox({ ...dependencies, mailer });
}

describe('flushOutbox', () => {
  it('sends an email once when flushes run concurrently', async () => {
    const recipient = await enqueueTestEmail();

    await Promise.all([flushOutbox(dependencies), flushOutbox(dependencies)]);

    expect(await listEmails(server, recipient)).toHaveLength(1);
  });

  it('does not send a delivered email again', async () => {
    const recipient = await enqueueTestEmail();
    await flushOutbox(dependencies);
    server.advanceClock(MINUTE_MS);

    await flushOutbox(dependencies);

    expect(await listEmails(server, recipient)).toHaveLength(1);
  });

  it('retries a failed delivery after one minute', async () => {
    const recipient = await enqueueTestEmail();
    await flushDuringOutage();
    server.advanceClock(MINUTE_MS);

    await flushOutbox(dependencies);

    expect(await listEmails(server, recipient)).toHaveLength(1);
  });

  it('discards an email that still fails after two days', async () => {
    const recipient = await enqueueTestEmail();
    server.advanceClock(2 * DAY_MS);
    await flushDuringOutage();
    server.advanceClock(MINUTE_MS);

    await flushOutbox(dependencies);

    expect(await listEmails(server, recipient)).toEqual([]);
  });

  it('runs as a maintenance task', async () => {
    const recipient = await enqueueTestEmail();

    await startMaintenance(dependencies).stop();

    expect(await listEmails(server, recipient)).toHaveLength(1);
  });
});

import { afterAll, expect, it } from 'vitest';

import { clickButton, openLoad, pickFiles, startBrowserApp } from '../support/browserApp';
import { createTestCarrier } from '../support/factories';
import { startTestServer } from '../support/testServer';

// Wide enough for the dev entry to show its controls beside the phone.
const VIEWPORT_WITH_CONTROLS = { width: 1000, height: 844 };

const server = await startTestServer();
const app = await startBrowserApp(server);
afterAll(() => app.close());

async function scanAndDispatchLoad(page) {
  await clickButton(page, 'Scan');
  await pickFiles(page, 'Choose a file', ['tests/fixtures/documents/rate-confirmation.pdf']);
  await clickButton(page, 'Save');
  await clickButton(page, 'Assign driver');
  await clickButton(page, /^Marcus Reed/);
}

async function acceptLoad(page) {
  await openLoad(page, /Orwick/);
  await clickButton(page, 'Accept');
  await Promise.all([page.waitForResponse(/\/accept$/), clickButton(page, 'Accept and continue')]);
}

async function driveToStop(page, stopKind) {
  await clickButton(page, `Drive to ${stopKind}`);
  await clickButton(page, 'Park 5 min');
  // The second dwell runs partly in real time, because the server rejects future positions.
  await page.getByRole('button', { name: 'Yes', exact: true }).click({ timeout: 120_000 });
}

async function deliverLoad(page) {
  await driveToStop(page, 'pickup');
  await driveToStop(page, 'delivery');
  await clickButton(page, 'Capture POD');
  await pickFiles(page, 'Take a photo', ['tests/fixtures/photo.jpg']);
  await clickButton(page, 'Confirm POD');
  await page.getByText('uploaded', { exact: true }).waitFor();
}

async function invoiceAndMarkPaid(page) {
  await clickButton(page, 'Create invoice');
  await clickButton(page, 'Create PDF');
  await clickButton(page, 'Mark paid');
  await clickButton(page, 'Save payment');
}

it('takes one load from sign-in to paid through the dev entry', async () => {
  const { admin, driver } = await createTestCarrier(server);

  const adminPage = await app.openPhone(admin.user.email);
  await scanAndDispatchLoad(adminPage);
  const driverPage = await app.openPhone(driver.user.email, VIEWPORT_WITH_CONTROLS);
  await acceptLoad(driverPage);
  await deliverLoad(driverPage);
  await invoiceAndMarkPaid(adminPage);

  await expect
    .poll(async () => (await admin.get('/loads')).loads, { timeout: 30_000 })
    .toMatchObject([
      {
        status: 'paid',
        paidAmountCents: 135_000,
        invoice: { number: '1001', sentAt: expect.any(String) },
      },
    ]);
});

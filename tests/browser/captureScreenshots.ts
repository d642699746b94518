// Writes the README's picture: `npm run screenshots`.
import sharp from 'sharp';

import { exportBrowserBuild } from '../../dev/browserBuild';
import { seedDemoCarrier } from '../../dev/seed/seedDemoCarrier';
import { TEST_LOGINS } from '../../dev/testLogins';
import { clickButton, openLoad, pickFiles, startBrowserApp } from '../support/browserApp';
import { startScratchServer } from '../support/scratchServer';

const OUTPUT_PATH = 'docs/screenshots.png';
const RENDER_DELAY_MS = 2000;

async function captureScreens(app) {
  const admin = await app.openPhone(TEST_LOGINS.owner.email);
  const driver = await app.openPhone(TEST_LOGINS.driver.email);
  const screenshots = [];
  async function captureScreen(page) {
    await page.waitForTimeout(RENDER_DELAY_MS);
    screenshots.push(await page.screenshot());
  }

  await admin.getByLabel(/^In transit, /).click();
  await captureScreen(admin);

  await clickButton(admin, 'Scan');
  await pickFiles(admin, 'Choose a file', ['tests/fixtures/documents/rate-confirmation.pdf']);
  await admin.getByRole('button', { name: 'Save' }).waitFor();
  await captureScreen(admin);

  await openLoad(driver, /SF-48204/);
  await clickButton(driver, 'Accept');
  await clickButton(driver, 'Accept and continue');
  await captureScreen(driver);

  await admin.goto('/');
  await admin.getByLabel(/^Delivered, /).click();
  await openLoad(admin, /RT-20977/);
  await clickButton(admin, 'Create invoice');
  await captureScreen(admin);

  await admin.goto('/revenue');
  await captureScreen(admin);
  return screenshots;
}

await exportBrowserBuild();
const server = await startScratchServer();
await seedDemoCarrier(server);
const app = await startBrowserApp(server);
try {
  const screenshots = await captureScreens(app);
  await sharp(screenshots, {
    join: { across: screenshots.length, shim: 16, background: 'white' },
  }).toFile(OUTPUT_PATH);
} finally {
  await app.close();
  await server.close();
}

import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { launchChromium } from '@/dev/chromium';
import { sendPositions } from '@/tests/support/driving';
import { createInTransitLoad, createTestCarrier } from '@/tests/support/factories';
import { offsetNorth, PICKUP_COORDINATES } from '@/tests/support/locations';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();
const browser = await launchChromium();
afterAll(() => browser.close());

const MARKUP = '</title><img src=x onerror="alert(1)"> &amp; Sons';

/** Opens the link of an in-transit load in a new browser context, which has no session. */
async function openTrackingPage({ companyOverrides = {}, loadOverrides = {} } = {}) {
  const { admin, driver } = await createTestCarrier(server, companyOverrides);
  await driver.patch('/profile', { phone: '719-555-0142' });
  const load = await createInTransitLoad({ admin, driver }, loadOverrides);
  await sendPositions(driver, load, [[1, offsetNorth(PICKUP_COORDINATES, 80_000)]]);
  const { url } = await admin.post(`/loads/${load.id}/tracking-link`);

  const page = await browser.newPage({ viewport: { width: 360, height: 740 } });
  onTestFinished(() => page.close());
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.goto(url);
  return { admin, load, page, requestedUrls };
}

describe('acceptance check 8: a tracking link in a private browser', () => {
  it('shows the status and ETA', async () => {
    const { page } = await openTrackingPage();

    expect(await page.textContent('main')).toMatch(
      /En route to pickup.+ETA to pickup\s+\w{3} \d+, \d+:\d\d [AP]M M[SD]T/s,
    );
  });

  it('holds no driver contact or rate', async () => {
    const { page } = await openTrackingPage();

    expect(await page.content()).not.toMatch(/Marcus|Reed|0142|@dockmile|2,000|200000/);
  });

  it('shows "Link expired" after the load is cancelled', async () => {
    const { admin, load, page } = await openTrackingPage();

    await admin.post(`/loads/${load.id}/cancel`);
    await page.reload();

    expect(await page.getByRole('heading').textContent()).toBe('Link expired');
  });
});

it.each([
  ['company name', { companyOverrides: { name: MARKUP } }],
  ['address', { loadOverrides: { pickup: { address: MARKUP } } }],
  ['reference', { loadOverrides: { referenceNumbers: [MARKUP] } }],
])('shows markup in the %s as text', async (_, overrides) => {
  const { page } = await openTrackingPage(overrides);

  expect(await page.textContent('main')).toContain(MARKUP);
});

it('requests nothing but the page itself', async () => {
  const { page, requestedUrls } = await openTrackingPage();

  expect(requestedUrls).toEqual([page.url()]);
});

it('applies its stylesheet under the content security policy', async () => {
  const { page } = await openTrackingPage();

  const backgroundColor = await page.evaluate(
    () => getComputedStyle(document.body).backgroundColor,
  );

  expect(backgroundColor).toBe('rgb(15, 19, 28)');
});

it('declares a refresh interval of 60 s', async () => {
  const { page } = await openTrackingPage();

  expect(await page.getAttribute('meta[http-equiv=refresh]', 'content')).toBe('60');
});

it('fits a 60-character reference in a 360 px viewport', async () => {
  const { page } = await openTrackingPage({
    loadOverrides: { referenceNumbers: ['W'.repeat(60)] },
  });

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(360);
});

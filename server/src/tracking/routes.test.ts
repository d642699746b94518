import { HOUR_MS, shiftTimestamp } from '@dockmile/domain/time';
import { describe, expect, it } from 'vitest';

import { ApiClient } from '@/dev/apiClient';
import { sendPositions } from '@/tests/support/driving';
import {
  createInTransitLoad,
  createTestCarrier,
  createTestLoad,
  uploadTestDocument,
} from '@/tests/support/factories';
import { PICKUP_ADDRESS } from '@/tests/support/locations';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();
const carrier = await createTestCarrier(server);
const { admin, driver } = carrier;
const broker = new ApiClient(server);

const LIMON_COORDINATES = { lat: 39.27, lng: -103.7 };

function getLinkPath(load) {
  return `/loads/${load.id}/tracking-link`;
}

async function createSharedLoad(overrides = {}) {
  const load = await createInTransitLoad(carrier, overrides);
  return { ...load, ...(await admin.post(getLinkPath(load))) };
}

async function deliverAndAdvanceClock(load, durationMs) {
  const { capturedAt } = await uploadTestDocument(driver, load);
  server.setCurrentTime(shiftTimestamp(capturedAt, durationMs));
}

describe('/loads/:id/tracking-link', () => {
  it('creates a URL with a 32-character token', async () => {
    expect((await createSharedLoad()).url).toMatch(/^http.+\/t\/\w{32}$/);
  });

  it('returns one URL to concurrent requests', async () => {
    const path = getLinkPath(await createTestLoad(admin));

    const [first, second] = await Promise.all([admin.post(path), admin.post(path)]);

    expect(first.url).toBe(second.url);
  });

  it('creates a different URL after a revocation', async () => {
    const load = await createSharedLoad();
    await admin.delete(getLinkPath(load));

    expect((await admin.post(getLinkPath(load))).url).not.toBe(load.url);
  });

  it('sets trackingActive', async () => {
    const load = await createSharedLoad();

    expect((await admin.get(`/loads/${load.id}`)).trackingActive).toBe(true);
  });

  it('refuses to share a cancelled load', async () => {
    const load = await createSharedLoad();
    await admin.post(`/loads/${load.id}/cancel`);

    const response = await admin.sendRequest('POST', getLinkPath(load));

    expect(response.body.error.code).toBe('tracking_expired');
  });
});

describe.each([
  ['a revocation', (load) => admin.delete(getLinkPath(load))],
  ['a cancellation', (load) => admin.post(`/loads/${load.id}/cancel`)],
  ['48 hours from delivery', (load) => deliverAndAdvanceClock(load, 48 * HOUR_MS)],
])('after %s', (_, expireLink) => {
  it('serves the same page as for an unknown token', async () => {
    const load = await createSharedLoad();
    const { status, body } = await broker.sendRequest('GET', '/t/unknown');

    await expireLink(load);

    expect(await broker.sendRequest('GET', load.url)).toMatchObject({ status, body });
  });

  it('clears trackingActive', async () => {
    const load = await createSharedLoad();

    await expireLink(load);

    expect((await admin.get(`/loads/${load.id}`)).trackingActive).toBe(false);
  });
});

describe('GET /t/:token', () => {
  it.each(['0'.repeat(32), '%00'])(
    'reads "Link expired" for the unknown token %s',
    async (token) => {
      expect(await broker.sendRequest('GET', `/t/${token}`)).toMatchObject({
        status: 410,
        body: expect.stringContaining('Link expired'),
      });
    },
  );

  it('forbids caching, indexing, referrers and external resources', async () => {
    const { headers } = await broker.sendRequest('GET', (await createSharedLoad()).url);

    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
    });
  });

  it('shows the nearest city and the age of the last position', async () => {
    const load = await createSharedLoad();
    server.setCurrentTime(load.acceptedAt);
    await sendPositions(driver, load, [[12, LIMON_COORDINATES]], load.acceptedAt);

    expect(await broker.get(load.url)).toMatch(/near Limon, CO.+Updated 12 min ago/s);
  });

  it('warns that an ETA comes from a stale position', async () => {
    const load = await createSharedLoad();
    await sendPositions(driver, load, [[31, LIMON_COORDINATES]]);

    expect(await broker.get(load.url)).toContain('Based on an old position');
  });

  it("shows the ETA in the next stop's zone, with the offset in force then", async () => {
    const load = await createSharedLoad();
    const now = '2026-03-08T02:00:00.000Z';
    server.setCurrentTime(now);
    await driver.post(`/loads/${load.id}/sub-status`, { subStatus: 'loaded' });

    // 932 road kilometers at the 50 km/h floor take 18 h 38 min.
    await sendPositions(driver, load, [[0, LIMON_COORDINATES]], now);

    expect(await broker.get(load.url)).toMatch(/ETA to delivery.+Mar 8, 3:38 PM CDT/s);
  });

  it('shows an arrival and a departure on either side of a daylight-saving change', async () => {
    const load = await createSharedLoad({
      pickup: { address: PICKUP_ADDRESS, localDate: '2026-03-07' },
    });
    const path = `/loads/${load.id}/sub-status`;
    await driver.post(path, { subStatus: 'at_pickup', occurredAt: '2026-03-08T08:30:00Z' });
    await driver.post(path, { subStatus: 'loaded', occurredAt: '2026-03-08T09:30:00Z' });

    expect(await broker.get(load.url)).toMatch(/Mar 8, 1:30 AM MST.+Mar 8, 3:30 AM MDT/s);
  });

  it('stays open without a position until 48 hours after delivery', async () => {
    const load = await createSharedLoad();
    await sendPositions(driver, load, [[0, LIMON_COORDINATES]]);

    await deliverAndAdvanceClock(load, 48 * HOUR_MS - 1);

    expect(await broker.get(load.url)).not.toMatch(/Limon|Last position/);
  });

  it('does not reveal that the load is paid', async () => {
    const load = await createSharedLoad();
    await uploadTestDocument(driver, load);

    await admin.post(`/loads/${load.id}/mark-paid`);

    expect(await broker.get(load.url)).not.toMatch(/paid/i);
  });
});

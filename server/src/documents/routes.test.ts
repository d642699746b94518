import { describe, expect, it } from 'vitest';

import {
  buildDocumentInput,
  createDispatchedLoad,
  createInTransitLoad,
  createTestCarrier,
  createTestLoad,
  SAMPLE_JPEG,
  uploadTestDocument,
} from '@/tests/support/factories';
import { createTwoDriverCarrier } from '@/tests/support/teamFactories';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();
const carrier = await createTestCarrier(server);
const { admin, driver } = carrier;

describe('POST /documents', () => {
  it("delivers the load at the first POD page's capturedAt", async () => {
    const load = await createInTransitLoad(carrier);
    const capturedAt = '2026-01-08T14:05:00.000Z';

    await driver.post('/documents', buildDocumentInput(load, { capturedAt }));

    expect(await admin.get(`/loads/${load.id}`)).toMatchObject({
      status: 'delivered',
      subStatus: 'delivered',
      deliveredAt: capturedAt,
    });
  });

  it('keeps one document when its id is repeated', async () => {
    const load = await createInTransitLoad(carrier);
    const input = buildDocumentInput(load);

    await Promise.all([driver.post('/documents', input), driver.post('/documents', input)]);

    expect((await admin.get(`/loads/${load.id}`)).documents).toHaveLength(1);
  });

  it.each([
    ['new', 'assign', { driverId: null }],
    ['cancelled', 'cancel', {}],
  ])(
    'stores a POD for a load that became %s, without changing it',
    async (status, action, body) => {
      const load = await createInTransitLoad(carrier);
      await admin.post(`/loads/${load.id}/${action}`, body);

      await uploadTestDocument(driver, load);

      expect(await admin.get(`/loads/${load.id}`)).toMatchObject({
        status,
        documents: [{ type: 'pod', uploaded: true }],
      });
    },
  );

  it("delivers a driver's load when an admin attaches the POD", async () => {
    const load = await createInTransitLoad(carrier);

    await admin.post('/documents', buildDocumentInput(load));

    expect((await admin.get(`/loads/${load.id}`)).status).toBe('delivered');
  });

  it.each(['driver', 'admin'])(
    'leaves a reassigned load in transit after the queued POD of the %s who had it',
    async (role) => {
      const newCarrier = await createTwoDriverCarrier(server);
      const { admin: owner, secondDriver, [role]: formerDriver } = newCarrier;
      await owner.patch('/profile', { hasDriverRole: true });
      const load = await createDispatchedLoad({ admin: owner, driver: formerDriver });
      await owner.post(`/loads/${load.id}/assign`, { driverId: secondDriver.user.id });
      await secondDriver.post(`/loads/${load.id}/accept`);

      await uploadTestDocument(formerDriver, load, { capturedAt: load.updatedAt });

      expect((await owner.get(`/loads/${load.id}`)).status).toBe('in_transit');
    },
  );

  it('answers 404 to a driver who was never assigned', async () => {
    const load = await createTestLoad(admin);

    expect((await driver.sendRequest('POST', '/documents', buildDocumentInput(load))).status).toBe(
      404,
    );
  });
});

describe('document content', () => {
  const INVALID_FILES = [
    ['corrupt_file', SAMPLE_JPEG.subarray(0, SAMPLE_JPEG.length / 2)],
    ['unsupported_file_type', Buffer.from('<html></html>')],
    ['unsupported_file_type', Buffer.alloc(0)],
  ];

  async function registerPod() {
    const load = await createInTransitLoad(carrier);
    return { load, ...(await driver.post('/documents', buildDocumentInput(load))) };
  }

  it('returns the uploaded bytes', async () => {
    const document = await uploadTestDocument(driver, await createInTransitLoad(carrier));

    expect(SAMPLE_JPEG.equals(await admin.get(`/documents/${document.id}/content`))).toBe(true);
  });

  it.each(INVALID_FILES)('refuses invalid bytes with %s', async (expectedCode, bytes) => {
    const { uploadUrl } = await registerPod();

    expect((await driver.sendRequest('PUT', uploadUrl, bytes)).body.error.code).toBe(expectedCode);
  });

  it('leaves uploaded false after a truncated upload', async () => {
    const { load, uploadUrl } = await registerPod();

    await driver.sendRequest('PUT', uploadUrl, SAMPLE_JPEG.subarray(0, -200));

    expect((await admin.get(`/loads/${load.id}`)).documents).toMatchObject([{ uploaded: false }]);
  });

  it('hides a rate confirmation from the driver', async () => {
    const document = await uploadTestDocument(admin, await createInTransitLoad(carrier), {
      type: 'rate_con',
    });

    expect((await driver.sendRequest('GET', `/documents/${document.id}/content`)).status).toBe(404);
  });
});

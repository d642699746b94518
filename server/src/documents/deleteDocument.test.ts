import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { getPodProgress } from '@dockmile/domain/document';
import { describe, expect, it } from 'vitest';

import {
  buildDocumentInput,
  createInTransitLoad,
  createTestCarrier,
  SAMPLE_JPEG,
  uploadTestDocument,
} from '@/tests/support/factories';
import { startTestServer } from '@/tests/support/testServer';

const server = await startTestServer();
const carrier = await createTestCarrier(server);
const { admin, driver } = carrier;

async function createUploadedDocument(creator, type) {
  return uploadTestDocument(creator, await createInTransitLoad(carrier), { type });
}

async function createPendingDocument(creator, type) {
  const input = buildDocumentInput(await createInTransitLoad(carrier), { type });
  return (await creator.post('/documents', input)).document;
}

function deleteDocument(client, document, headers = {}) {
  return client.sendRequest('DELETE', `/documents/${document.id}`, undefined, headers);
}

it('removes the document from its load', async () => {
  const document = await createUploadedDocument(driver, 'bol');

  await deleteDocument(admin, document);

  expect((await admin.get(`/loads/${document.loadId}`)).documents).toEqual([]);
});

it('deletes the stored file', async () => {
  const document = await createUploadedDocument(admin, 'rate_con');

  await deleteDocument(admin, document);

  expect(existsSync(join(server.mediaDirectory, document.storageKey))).toBe(false);
});

it('lets a driver delete their own POD page that never uploaded', async () => {
  const document = await createPendingDocument(driver, 'pod');

  expect((await deleteDocument(driver, document)).status).toBe(204);
});

it.each(['admin', 'driver'])('refuses an uploaded POD to the %s', async (role) => {
  const document = await createUploadedDocument(driver, 'pod');

  expect((await deleteDocument(carrier[role], document)).body.error.code).toBe('pod_not_deletable');
});

it.each([
  ['their own uploaded document', () => createUploadedDocument(driver, 'bol')],
  ["another user's pending document", () => createPendingDocument(admin, 'bol')],
])('refuses a driver %s', async (_, createDocument) => {
  expect((await deleteDocument(driver, await createDocument())).status).toBe(403);
});

it('keeps the file of a POD that was uploaded between a delete and its retry', async () => {
  const document = await createPendingDocument(driver, 'pod');
  const headers = { 'Idempotency-Key': 'first-attempt' };
  await deleteDocument(admin, document, headers);
  await uploadTestDocument(driver, { id: document.loadId }, { id: document.id });

  await deleteDocument(admin, document, headers);

  expect(SAMPLE_JPEG.equals(await admin.get(`/documents/${document.id}/content`))).toBe(true);
});

describe('a POD whose second of three pages is pending', () => {
  async function createPartialPod() {
    const load = await createInTransitLoad(carrier);
    const capture = { pageCount: 3, capturedAt: '2026-01-08T14:05:00.000Z' };
    const pendingPage = buildDocumentInput(load, { ...capture, pageNumber: 2 });
    await uploadTestDocument(driver, load, { ...capture, pageNumber: 1 });
    await driver.post('/documents', pendingPage);
    await uploadTestDocument(driver, load, { ...capture, pageNumber: 3 });
    const listPages = async () => (await admin.get(`/loads/${load.id}`)).documents;
    return { load, pendingPage, listPages };
  }

  it('has two pages after its driver discards that page', async () => {
    const { pendingPage, listPages } = await createPartialPod();

    await deleteDocument(driver, pendingPage);

    expect(await listPages()).toMatchObject([
      { pageNumber: 1, pageCount: 2 },
      { pageNumber: 2, pageCount: 2 },
    ]);
  });

  it("is complete when the driver's phone sends the page that an admin removed", async () => {
    const { load, pendingPage, listPages } = await createPartialPod();
    await deleteDocument(admin, pendingPage);

    await uploadTestDocument(driver, load, pendingPage);

    expect(getPodProgress(await listPages())).toEqual({ uploadedCount: 3, expectedCount: 3 });
  });
});

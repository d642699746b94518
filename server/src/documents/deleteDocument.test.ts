import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import {
  buildDocumentInput,
  createInTransitLoad,
  createTestAdmin,
  createTestCarrier,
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

function deleteDocument(client, document) {
  return client.sendRequest('DELETE', `/documents/${document.id}`);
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

it("answers 404 for another company's document", async () => {
  const document = await createUploadedDocument(admin, 'bol');

  expect((await deleteDocument(await createTestAdmin(server), document)).status).toBe(404);
});

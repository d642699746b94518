import { setOffline, useConnectionStore } from '@/store/connectionStore';
import { createResponse, FAULTS, waitForever } from '@/tests/support/simulatedApi';

import { HttpClient } from './client';
import { NetworkError, TransferError } from './errors';
import { extractFields } from './extraction';
import { listMyLoads } from './loads';

const UPLOAD = { method: 'PUT', path: '/file', file: { uri: 'photo', mime: 'image/jpeg' } };

function createClient(sendResponse) {
  const files = { hasFile: (uri) => uri === 'photo', uploadFile: sendResponse };
  return new HttpClient(
    { apiUrl: 'https://api.test', fetch: sendResponse, files },
    { token: 'token' },
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  setOffline(false);
});

it('times out a request after 15 s, even when the transport ignores the abort', async () => {
  const result = listMyLoads(createClient(waitForever)).catch((error) => error);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBeInstanceOf(NetworkError);
});

it('lets an upload outlast the 60 s timeout while it makes progress', async () => {
  const upload = createClient(({ onProgress }) => {
    setTimeout(onProgress, 50_000);
    return new Promise((resolve) => setTimeout(resolve, 100_000, { status: 200, body: '"done"' }));
  }).uploadFile(UPLOAD);

  await jest.advanceTimersByTimeAsync(100_000);

  expect(await upload).toBe('done');
});

it.each([
  ['a document', 'background', (client) => client.uploadFile(UPLOAD)],
  ['a scan', 'foreground', (client) => extractFields(client, UPLOAD.file)],
])('uploads %s in a %s session', async (_name, sessionType, startUpload) => {
  const uploadFile = jest.fn(async () => ({ status: 200, body: '{}' }));

  await startUpload(createClient(uploadFile));

  expect(uploadFile).toHaveBeenCalledWith(expect.objectContaining({ sessionType }));
});

it("counts a Wi-Fi portal's page as being offline", async () => {
  await expect(listMyLoads(createClient(FAULTS.wifiPortal))).rejects.toBeInstanceOf(NetworkError);

  expect(useConnectionStore.getState().isOffline).toBe(true);
});

it("does not save a Wi-Fi portal's page as a download", async () => {
  const headers = new Map([['Content-Type', 'text/html; charset=utf-8']]);
  const client = createClient(async () => ({ ...createResponse(200, '<html>'), headers }));

  await expect(client.downloadFile('/file', 'pod.jpg')).rejects.toBeInstanceOf(TransferError);
});

it('does not count a failed upload as being offline', async () => {
  const upload = createClient(FAULTS.offline).uploadFile(UPLOAD);

  await expect(upload).rejects.toBeInstanceOf(TransferError);
  expect(useConnectionStore.getState().isOffline).toBe(false);
});

it("reports a proxy's size limit as a refusal, because a retry cannot succeed", async () => {
  const upload = createClient(async () => ({ status: 413, body: '<html>' })).uploadFile(UPLOAD);

  await expect(upload).rejects.toMatchObject({ status: 413, code: 'body_too_large' });
});

it('reports a missing file as a refusal, because a retry cannot succeed', async () => {
  const upload = createClient(jest.fn()).uploadFile({ ...UPLOAD, file: { uri: 'missing' } });

  await expect(upload).rejects.toMatchObject({ code: 'file_missing' });
});

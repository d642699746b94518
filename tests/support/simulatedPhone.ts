import { setImmediate } from 'node:timers/promises';

import { listMyLoads } from '@/apis/loads';
import { FakeNotifications } from '@/dev/fakes/notifications';
import { createFakeStorage, createFakeTokenStorage } from '@/dev/fakes/storage';
import { loadQueryKeys } from '@/lib/cache/queryKeys';
import { PERSISTED_QUERY_OPTIONS } from '@/lib/cache/queryPersistence';
import { SessionManager } from '@/lib/session/sessionManager';
import { applyQueueItems } from '@/lib/sync/pendingLoads';

import { SIMULATED_USER, SimulatedApi, waitForever } from './simulatedApi';

/** Resolves once every promise that does not wait for a timer has settled. */
export function flushPromises() {
  return setImmediate();
}

/** A signed-in phone whose My Loads is cached. Requires Jest's fake timers. */
export async function createSimulatedPhone() {
  const phone = new SimulatedPhone();
  await phone.restartProcess();
  await phone.sessionManager.signIn('token');
  await phone.pollMyLoads();
  await flushPromises();
  phone.api.requests = [];
  return phone;
}

/** The real session, HTTP client, cache and write queue over in-memory storage, files and API. */
class SimulatedPhone {
  api = new SimulatedApi();
  storageRecord = {};
  contentByUri = new Map();
  /** The process dies once this many storage, file and network operations have taken effect. */
  process = { remainingOperationCount: Infinity };
  /**
   * After this many more writes, every write to the queue, a draft, the cache or a file rejects.
   * With `keepsValues`, a rejected storage write still takes effect, as it does on iOS.
   */
  disk = { remainingWriteCount: Infinity, keepsValues: false };
  notifications = new FakeNotifications();
  services;
  sessionManager;
  private idCount = 0;

  get member() {
    return this.sessionManager.store.getState().member;
  }

  get hasCrashed() {
    return this.process.remainingOperationCount <= 0;
  }

  async restartProcess() {
    this.process.remainingOperationCount = 0;
    jest.clearAllTimers();
    this.process = { remainingOperationCount: Infinity };
    this.services = this.createServices(this.process);
    this.sessionManager = new SessionManager(this.services);
    await this.sessionManager.restoreSession();
  }

  pollMyLoads() {
    const { api, queryClient } = this.member;
    return queryClient.prefetchQuery({
      queryKey: loadQueryKeys.myLoads,
      queryFn: () => listMyLoads(api),
      ...PERSISTED_QUERY_OPTIONS,
    });
  }

  createPhoto(content) {
    this.contentByUri.set(`cache/${content}`, content);
    return { uri: `cache/${content}`, mime: 'image/jpeg' };
  }

  enqueueEdit(load, brokerName) {
    const write = { type: 'update_load', input: { brokerName } };
    return this.member.writeQueue.enqueueWrites(load, [write]);
  }

  enqueuePosition(load, recordedAt) {
    const write = { type: 'record_position', position: { lat: 39, lng: -100, recordedAt } };
    return this.member.writeQueue.enqueueWrites(load, [write]);
  }

  enqueuePhotos(load, contents, type = 'bol') {
    const capture = { type, files: contents.map((content) => this.createPhoto(content)) };
    return this.member.writeQueue.enqueueChanges(load, [capture]);
  }

  listItems() {
    return this.member.writeQueue.storage.getItems();
  }

  listDurableContents() {
    const entries = [...this.contentByUri].filter(([uri]) => uri.startsWith('documents/'));
    return entries.map(([, content]) => content);
  }

  listCacheUris() {
    return [...this.contentByUri.keys()].filter((uri) => uri.startsWith('cache/'));
  }

  /** The load as a screen would show it. */
  getVisibleLoad(loadId) {
    const items = this.listItems().filter((item) => item.loadId === loadId);
    return applyQueueItems(this.member.loadCache.findLoad(loadId), items, SIMULATED_USER);
  }

  private async writeToDisk(write, keepsValues = false) {
    const isFull = this.disk.remainingWriteCount-- <= 0;
    if (!isFull || keepsValues) await write();
    if (isFull) throw new Error('Disk is full');
  }

  private createStorage() {
    const storage = createFakeStorage(this.storageRecord);
    const writeKeys = (keys, write) =>
      keys.some((key) => /^(queue|podDraft|cache):/.test(key))
        ? this.writeToDisk(write, this.disk.keepsValues)
        : write();
    return {
      ...storage,
      setValues: (values) => writeKeys(Object.keys(values), () => storage.setValues(values)),
      removeValues: (keys) => writeKeys(keys, () => storage.removeValues(keys)),
    };
  }

  private createServices(process) {
    const { api, contentByUri } = this;
    const copyFile = async (sourceUri, uri) => {
      if (!contentByUri.has(sourceUri)) throw new Error(`File does not exist: uri=${sourceUri}`);
      await this.writeToDisk(() => contentByUri.set(uri, contentByUri.get(sourceUri)));
      return uri;
    };
    return {
      apiUrl: 'https://api.test',
      generateId: () => `id-${++this.idCount}`,
      ...bindToProcess(process, { fetch: api.fetch }),
      notifications: this.notifications,
      storage: bindToProcess(process, this.createStorage()),
      tokenStorage: bindToProcess(process, createFakeTokenStorage(this.storageRecord)),
      files: {
        getDurableUri: (fileName) => `documents/${fileName}`,
        hasFile: (uri) => contentByUri.has(uri),
        clearCache: () => this.listCacheUris().forEach((uri) => contentByUri.delete(uri)),
        ...bindToProcess(process, {
          saveDurableFile: (sourceUri, fileName) => copyFile(sourceUri, `documents/${fileName}`),
          copyToCache: (sourceUri, fileName) => copyFile(sourceUri, `cache/${fileName}`),
          deleteDurableFile: (fileName) => contentByUri.delete(`documents/${fileName}`),
          async uploadFile({ url, uri, ...request }) {
            const response = await api.fetch(url, { ...request, body: contentByUri.get(uri) });
            return { status: response.status, body: await response.text() };
          },
        }),
      },
    };
  }
}

/** A process never sees the result of its last operation, and its later operations do nothing. */
function bindToProcess(process, operations) {
  const entries = Object.entries(operations).map(([name, operation]) => [
    name,
    (...parameters) => {
      if (process.remainingOperationCount <= 0) return waitForever();
      process.remainingOperationCount -= 1;
      return Promise.resolve(operation(...parameters)).finally(
        () => process.remainingOperationCount <= 0 && waitForever(),
      );
    },
  ]);
  return Object.fromEntries(entries);
}

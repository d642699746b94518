import { FAULTS, SLOW_RESPONSE_MS } from '@/tests/support/simulatedApi';
import { createSimulatedPhone, flushPromises } from '@/tests/support/simulatedPhone';

let phone, load;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createSimulatedPhone();
  [load] = phone.api.loads;
});

it('rejects a receipt with two files, which would be billed twice', async () => {
  const files = [phone.createPhoto('front'), phone.createPhoto('back')];
  const capture = { type: 'receipt', receiptKind: 'lumper', amountCents: 18_500, files };

  const result = phone.member.writeQueue.enqueueChanges(load, [capture]);

  await expect(result).rejects.toThrow('fileCount=2');
});

it('deletes the earlier copies when a later page cannot be copied', async () => {
  const files = [phone.createPhoto('page 1'), { uri: 'cache/missing', mime: 'image/jpeg' }];

  await expect(phone.member.writeQueue.saveDurablePages(files)).rejects.toThrow();

  expect(phone.listDurableContents()).toEqual([]);
});

it('stores no cache entry for an upload that finishes after sign-out', async () => {
  phone.api.chooseFault = (route) => (route.startsWith('PUT') ? FAULTS.slowResponse : FAULTS.none);
  await phone.enqueuePhotos(load, ['photo']);
  await phone.sessionManager.signOut();

  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

  expect(Object.keys(phone.storageRecord).filter((key) => key.startsWith('cache:'))).toEqual([]);
});

it('deletes the cached copy of an uploaded document at sign-out', async () => {
  await phone.enqueuePhotos(load, ['photo']);
  await flushPromises();

  await phone.sessionManager.signOut();

  expect(phone.listCacheUris()).toEqual([]);
});

it('starts no upload after sign-out', async () => {
  phone.api.chooseFault = () => FAULTS.slowResponse;
  await phone.enqueuePhotos(load, ['photo']);
  await phone.sessionManager.signOut();

  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

  expect(phone.api.listMarkers(load.id)).toEqual([]);
});

it("keeps the file for the user's next session when its upload finishes after sign-out", async () => {
  phone.api.chooseFault = (route) => (route.startsWith('PUT') ? FAULTS.slowResponse : FAULTS.none);
  await phone.enqueuePhotos(load, ['photo']);
  await flushPromises();
  await phone.sessionManager.signOut();

  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

  expect(phone.listDurableContents()).toEqual(['photo']);
});

it('shows a POD that was uploaded while the first poll was in flight', async () => {
  phone.member.queryClient.clear();
  phone.api.chooseFault = (route) => (route.startsWith('GET') ? FAULTS.slowResponse : FAULTS.none);
  phone.pollMyLoads();
  await flushPromises();
  await phone.enqueuePhotos(load, ['photo'], 'pod');

  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

  expect(phone.getVisibleLoad(load.id).status).toBe('delivered');
});

describe('on a full disk', () => {
  it('deletes the copied files when their writes cannot be stored', async () => {
    phone.disk.remainingWriteCount = 1;

    await expect(phone.enqueuePhotos(load, ['photo'])).rejects.toThrow('Disk is full');

    expect(phone.listDurableContents()).toEqual([]);
  });

  it('never sends a write whose save failed, although iOS kept its value', async () => {
    phone.disk = { remainingWriteCount: 0, keepsValues: true };
    await expect(phone.enqueueEdit(load, 'edit')).rejects.toThrow('Disk is full');

    await phone.restartProcess();
    await flushPromises();

    expect(phone.api.listMarkers(load.id)).toEqual([]);
  });

  it('uploads a photo behind a sent write that cannot be removed', async () => {
    phone.api.chooseFault = () => FAULTS.offline;
    await phone.enqueueEdit(load, 'edit');
    await phone.enqueuePhotos(load, ['photo']);
    await flushPromises();
    phone.disk.remainingWriteCount = 0;
    phone.api.chooseFault = () => FAULTS.none;

    await phone.member.writeQueue.sender.flushAll();

    expect(phone.api.listMarkers(load.id)).toEqual(['edit', 'photo']);
  });

  it('keeps the file of a document whose discard cannot be stored', async () => {
    phone.api.chooseFault = () => FAULTS.offline;
    await phone.enqueuePhotos(load, ['photo']);
    phone.disk.remainingWriteCount = 0;

    await expect(phone.member.writeQueue.discardDocument(phone.listItems()[0])).rejects.toThrow();

    expect(phone.listDurableContents()).toEqual(['photo']);
  });
});

describe('the upload reminder', () => {
  beforeEach(async () => {
    phone.notifications.isAllowed = true;
    phone.api.chooseFault = () => FAULTS.offline;
    await phone.enqueuePhotos(load, ['page 1', 'page 2'], 'pod');
    await flushPromises();
  });

  it('is listed while a POD is queued', () => {
    expect(phone.notifications.listVisibleTitles()).toEqual(['POD not uploaded yet']);
  });

  it('is repeated with a sound after 30 minutes', () => {
    expect([...phone.notifications.scheduledById.values()]).toMatchObject([
      { isSilent: false, delaySeconds: 1800 },
    ]);
  });

  it('is dismissed when a later process uploads the POD', async () => {
    phone.api.chooseFault = () => FAULTS.none;

    await phone.restartProcess();
    await flushPromises();

    expect(phone.notifications.listVisibleTitles()).toEqual([]);
    expect(phone.notifications.scheduledById.size).toBe(0);
  });
});

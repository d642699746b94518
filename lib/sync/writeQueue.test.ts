import { FAULTS, SLOW_RESPONSE_MS } from '@/tests/support/simulatedApi';
import { createSimulatedPhone } from '@/tests/support/simulatedPhone';

let phone, load;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createSimulatedPhone();
  [load] = phone.api.loads;
});

it('rejects a receipt with two files, which would be billed twice', async () => {
  const files = [phone.createPhoto('front'), phone.createPhoto('back')];
  const capture = { type: 'receipt', receiptKind: 'lumper', amountCents: 18_500, files };

  const preparation = phone.member.writeQueue.prepareDocumentWrites(load, capture);

  await expect(preparation).rejects.toThrow('fileCount=2');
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

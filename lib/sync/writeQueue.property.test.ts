import * as fc from 'fast-check';

import { FAULTS } from '@/tests/support/simulatedApi';
import { createSimulatedPhone, flushPromises } from '@/tests/support/simulatedPhone';

const RUN_COUNT = Number(process.env.QUEUE_TEST_RUN_COUNT ?? 300);
const SEED = Number(process.env.QUEUE_TEST_SEED ?? 1);
const TEST_TIMEOUT_MS = 60_000 + RUN_COUNT * 200;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

const writeStep = fc.record({
  type: fc.constantFrom('edit', 'position', 'photos', 'pod'),
  loadIndex: fc.nat(1),
});
const step = fc.oneof(
  { weight: 4, arbitrary: writeStep },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constantFrom('flush', 'poll', 'restart', 'signOut') }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('wait'),
      durationMs: fc.constantFrom(2000, 5000, 15_000, 60_000),
    }),
  },
  fc.record({ type: fc.constant('crash'), operationCount: fc.integer({ min: 1, max: 12 }) }),
  fc.record({
    type: fc.constant('setDisk'),
    disk: fc.record({
      remainingWriteCount: fc.oneof(fc.nat(8), fc.constant(Infinity)),
      keepsValues: fc.boolean(),
    }),
  }),
);
const schedule = fc.record({
  steps: fc.array(step, { minLength: 1, maxLength: 30, size: 'max' }),
  faultNames: fc.array(fc.oneof(fc.constant('none'), fc.constantFrom(...Object.keys(FAULTS))), {
    maxLength: 30,
    size: 'max',
  }),
});

/** Resolves once the draft holds the photos. From then on they must reach the server. */
async function capturePod(phone, load, markers) {
  const drafts = phone.member.podDrafts;
  const files = markers.map((marker) => phone.createPhoto(marker));
  await drafts.beginCapture(load, 0);
  await drafts.finishCapture(load, 0, files);
  drafts.confirmDraft(load).catch(() => undefined);
}

/** Each write has unique markers, by which the API's effects name it. */
function startWrite(phone, { type, loadIndex }, stepIndex) {
  const load = phone.api.loads[loadIndex];
  const marker = new Date(Date.UTC(2027, 0, 8, 8, stepIndex)).toISOString();
  const hasPhotos = type === 'photos' || type === 'pod';
  const markers = hasPhotos ? [`${marker} page 1`, `${marker} page 2`] : [marker];
  const write = { type, loadId: load.id, markers, hasPhotos, isSaved: false, hasFailed: false };
  const enqueueByType = {
    edit: () => phone.enqueueEdit(load, marker),
    position: () => phone.enqueuePosition(load, marker),
    photos: () => phone.enqueuePhotos(load, markers),
    pod: () => capturePod(phone, load, markers),
  };
  enqueueByType[type]().then(
    () => (write.isSaved = true),
    // POD Capture rereads its draft after a failure, so the driver sees whether the photos are in it.
    () => (write.hasFailed = type !== 'pod'),
  );
  return write;
}

async function runControlStep(phone, { type, durationMs, operationCount, disk }) {
  if (type === 'flush') phone.member.writeQueue.sender.flushAll();
  if (type === 'poll') phone.pollMyLoads();
  if (type === 'restart') await phone.restartProcess();
  if (type === 'signOut') phone.sessionManager.signOut();
  if (type === 'setDisk') phone.disk = { ...disk };
  if (type === 'wait') await jest.advanceTimersByTimeAsync(durationMs);
  if (type === 'crash') phone.process.remainingOperationCount = operationCount;
}

/** Reopens the app after a crash and signs in again, as the user would. */
async function recoverPhone(phone) {
  await flushPromises();
  while (phone.hasCrashed || !phone.member) {
    if (phone.hasCrashed) await phone.restartProcess();
    else phone.sessionManager.signIn('token');
    await flushPromises();
  }
}

/** Confirms each draft that the app still offers, with crashes and disk errors suspended. */
async function confirmOfferedDrafts(phone) {
  const { disk, process } = phone;
  const { remainingOperationCount } = process;
  phone.disk = { remainingWriteCount: Infinity };
  process.remainingOperationCount = Infinity;
  const drafts = phone.member.podDrafts;
  for (const { load } of await drafts.listDrafts()) await drafts.confirmDraft(load);
  phone.disk = disk;
  process.remainingOperationCount = remainingOperationCount;
}

function expectSavedWritesVisible(phone, loadId, writes) {
  const load = phone.getVisibleLoad(loadId);
  // Signing out deletes the cache.
  if (!load) return;
  const savedPhotos = writes.filter(({ hasPhotos, isSaved }) => hasPhotos && isSaved);
  expect(load.documents.length).toBeGreaterThanOrEqual(savedPhotos.length * 2);
  const edits = writes.filter(({ type }) => type === 'edit');
  const savedEditIndex = edits.findLastIndex(({ isSaved }) => isSaved);
  if (savedEditIndex === -1) return;
  expect(edits.slice(savedEditIndex).flatMap(({ markers }) => markers)).toContain(load.brokerName);
}

/** A write that a crash interrupted may be absent, but never partial, repeated or out of order. */
function expectAppliedOnceInOrder(actualMarkers, writes) {
  const expectedMarkers = writes
    .filter(({ hasFailed }) => !hasFailed)
    .filter(({ isSaved, markers }) => isSaved || actualMarkers.includes(markers[0]))
    .flatMap(({ markers }) => markers);
  expect(actualMarkers).toEqual(expectedMarkers);
}

async function runSchedule({ steps, faultNames }) {
  const phone = await createSimulatedPhone();
  const faults = faultNames.map((name) => FAULTS[name]);
  phone.api.chooseFault = (route) => (!route.includes('/auth') && faults.shift()) || FAULTS.none;
  const writes = [];
  const listWrites = (loadId) => writes.filter((write) => write.loadId === loadId);

  for (const [stepIndex, currentStep] of steps.entries()) {
    if ('loadIndex' in currentStep) writes.push(startWrite(phone, currentStep, stepIndex));
    else await runControlStep(phone, currentStep);
    await recoverPhone(phone);
    await confirmOfferedDrafts(phone);
    await recoverPhone(phone);
    for (const { id } of phone.api.loads) expectSavedWritesVisible(phone, id, listWrites(id));
  }

  // Once the network faults end, a timeout and a retry must empty the queue, even on a full disk.
  faults.length = 0;
  phone.process.remainingOperationCount = Infinity;
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  for (const { id } of phone.api.loads) {
    expectAppliedOnceInOrder(phone.api.listMarkers(id), listWrites(id));
  }
  expect(phone.listItems()).toEqual([]);
  const uploadedMarkers = phone.api.effects.map(({ marker }) => marker);
  expect(phone.listDurableContents().filter((file) => uploadedMarkers.includes(file))).toEqual([]);
}

beforeAll(() => jest.useFakeTimers());

it(
  'loses, repeats and reorders no saved write, whatever the faults, crashes and sign-outs',
  () => fc.assert(fc.asyncProperty(schedule, runSchedule), { numRuns: RUN_COUNT, seed: SEED }),
  TEST_TIMEOUT_MS,
);

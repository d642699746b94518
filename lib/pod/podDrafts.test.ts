import { FakePicker } from '@/dev/fakes/picker';
import { FAULTS, SIMULATED_USER } from '@/tests/support/simulatedApi';
import { createSimulatedPhone, flushPromises } from '@/tests/support/simulatedPhone';

import { PodDrafts } from './podDrafts';

let phone, load, picker, drafts;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await createSimulatedPhone();
  [load] = phone.api.loads;
  picker = new FakePicker(async () => []);
  drafts = openDrafts();
});

function openDrafts(userId = SIMULATED_USER.id) {
  return new PodDrafts({ ...phone.services, picker }, phone.member.writeQueue, userId);
}

async function restartApp() {
  await phone.restartProcess();
  drafts = openDrafts();
}

async function capturePages(pageIndex, contents) {
  await drafts.beginCapture(load, pageIndex);
  const files = contents.map((content) => phone.createPhoto(content));
  await drafts.finishCapture(load, pageIndex, files);
}

async function listDraftContents() {
  const pages = (await drafts.listDrafts()).flatMap((draft) => draft.pages);
  return pages.map(({ id }) => phone.contentByUri.get(`documents/${id}.jpg`));
}

it('puts a retaken page in the same position', async () => {
  await capturePages(0, ['blurry', 'second']);

  await capturePages(0, ['sharp']);

  expect(await listDraftContents()).toEqual(['sharp', 'second']);
});

it('deletes the file of a retaken page', async () => {
  await capturePages(0, ['blurry']);

  await capturePages(0, ['sharp']);

  expect(phone.listDurableContents()).toEqual(['sharp']);
});

it('keeps the page when its retake is cancelled', async () => {
  await capturePages(0, ['first']);

  await capturePages(0, []);

  expect(await listDraftContents()).toEqual(['first']);
});

it('keeps at most the 50 pages that the server accepts', async () => {
  await capturePages(0, [...Array(51).keys()]);

  expect(await listDraftContents()).toHaveLength(50);
});

it('deletes the draft with its last page', async () => {
  await capturePages(0, ['first']);
  const [{ pages }] = await drafts.listDrafts();

  await drafts.removePage(load, pages[0]);

  expect(await drafts.listDrafts()).toEqual([]);
});

it("hides a draft from the phone's next user", async () => {
  await capturePages(0, ['first']);

  expect(await openDrafts('other-user').listDrafts()).toEqual([]);
});

it('dates the POD by its latest photo, however late it is confirmed', async () => {
  jest.setSystemTime(Date.parse('2027-01-08T14:05:00.000Z'));
  await capturePages(0, ['first']);
  jest.setSystemTime(Date.parse('2027-01-08T19:00:00.000Z'));

  await drafts.confirmDraft(load);

  expect(phone.getVisibleLoad(load.id).deliveredAt).toBe('2027-01-08T14:05:00.000Z');
});

it('rejects the confirmation of a draft without pages', async () => {
  await expect(drafts.confirmDraft(load)).rejects.toThrow('POD draft has no pages');
});

it('reports a queued POD as saved when its draft cannot be removed', async () => {
  await capturePages(0, ['first']);
  phone.disk.remainingWriteCount = 1;

  await expect(drafts.confirmDraft(load)).resolves.toBeUndefined();
});

it("sends a confirmed POD without waiting for an earlier write's backoff", async () => {
  phone.api.chooseFault = () => FAULTS.serverError;
  await phone.enqueueEdit(load, 'edit');
  await capturePages(0, ['first']);
  await flushPromises();
  phone.api.chooseFault = () => FAULTS.none;

  await drafts.confirmDraft(load);
  await flushPromises();

  expect(phone.api.listMarkers(load.id)).toEqual(['edit', 'first']);
});

describe('after the process ends with the camera open', () => {
  beforeEach(async () => {
    await capturePages(0, ['first']);
    await drafts.beginCapture(load, 1);
    await restartApp();
  });

  it('adds the photo that the picker recovered to the earlier pages', async () => {
    picker.pendingPhotos = [phone.createPhoto('second')];

    await drafts.recoverCapture();

    expect(await listDraftContents()).toEqual(['first', 'second']);
  });

  it('returns the earlier pages when the picker recovered nothing', async () => {
    const draft = await drafts.recoverCapture();

    expect(draft.pages).toHaveLength(1);
  });

  it('recovers only once', async () => {
    await drafts.recoverCapture();

    expect(await drafts.recoverCapture()).toBeNull();
  });
});

describe("another screen's recovered photo", () => {
  beforeEach(() => capturePages(0, ['first']));

  async function recoverReceipt() {
    picker.pendingPhotos = [phone.createPhoto('receipt')];
    await drafts.recoverCapture();
  }

  it('does not become a page', async () => {
    await recoverReceipt();

    expect(await listDraftContents()).toEqual(['first']);
  });

  it('does not become a page of a later interrupted capture', async () => {
    await recoverReceipt();
    await drafts.beginCapture(load, 1);

    await drafts.recoverCapture();

    expect(await listDraftContents()).toEqual(['first']);
  });

  it('does not replace a page whose retake could not be stored', async () => {
    await drafts.beginCapture(load, 0);
    const missingFile = { uri: 'cache/missing', mime: 'image/jpeg' };
    await drafts.finishCapture(load, 0, [missingFile]).catch(() => undefined);

    await recoverReceipt();

    expect(await listDraftContents()).toEqual(['first']);
  });
});

it('gives a recovered photo to neither of two interrupted captures', async () => {
  for (const target of phone.api.loads) await drafts.beginCapture(target, 0);
  picker.pendingPhotos = [phone.createPhoto('page')];

  await drafts.recoverCapture();

  expect(await listDraftContents()).toEqual([]);
});

it.each([
  ['still queued', FAULTS.offline],
  ['already uploaded', FAULTS.none],
])('does not offer pages that are %s after a crash inside confirmDraft', async (_state, fault) => {
  await capturePages(0, ['first', 'second']);
  phone.api.chooseFault = () => fault;
  // The draft is read and its pages are queued, but it is not removed.
  phone.process.remainingOperationCount = 2;
  drafts.confirmDraft(load);
  await flushPromises();

  await restartApp();
  await flushPromises();

  expect(await drafts.listDrafts()).toEqual([]);
});

import { readdirSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { useToastStore } from '@/store/toastStore';

import {
  confirmPod,
  expectServerDocuments,
  interceptUploads,
  openPodCapture,
  UPLOADED_POD,
} from '../support/podScenarios';
import { pressButton, pressDialogButton, renderApp, setOnline } from '../support/renderApp';
import { signInOnScreen } from '../support/signInOnScreen';
import { createErrorResponse } from '../support/simulatedApi';
import { launchRuntime } from '../support/testDevice';

const NON_IMAGE_PATH = 'tests/fixtures/documents/bill-of-lading.json';

async function queuePodOffline() {
  const scenario = await openPodCapture();
  await setOnline(scenario.device, false);
  await confirmPod();
  await screen.findByText('pending upload');
  return scenario;
}

describe('POD upload', () => {
  it('stays pending through two 500 answers and a restart, and stores one document', async () => {
    const { load, device, getServerLoad } = await openPodCapture();
    const serverRecovery = Promise.withResolvers();
    const failUpload = jest.fn(() => createErrorResponse(500, 'internal_error'));
    interceptUploads(device, (uploadNumber, forwardRequest) =>
      uploadNumber <= 2 ? failUpload() : serverRecovery.promise.then(forwardRequest),
    );
    await confirmPod();
    await waitFor(() => expect(failUpload).toHaveBeenCalledTimes(2));
    await renderApp({ device, url: `/loads/${load.id}/drive` });
    await screen.findByText('pending upload');

    serverRecovery.resolve();

    await screen.findByText('uploaded');
    await expectServerDocuments(getServerLoad, [UPLOADED_POD]);
  });

  it("uploads after the cache is cleared and the document directory's path changes", async () => {
    const { device, getServerLoad } = await queuePodOffline();
    device.files.clearCache();
    device.files.moveDocumentDirectory();
    await renderApp({ device });

    await setOnline(device, true);

    await expectServerDocuments(getServerLoad, [UPLOADED_POD]);
  });

  it('uploads after the session expires and the driver signs in again', async () => {
    const { driver, device, getServerLoad } = await queuePodOffline();
    await driver.delete('/auth/session');
    await setOnline(device, true);

    await signInOnScreen(driver.user.email);

    await expectServerDocuments(getServerLoad, [UPLOADED_POD]);
  });

  it('is counted on the sign-in screen after the session expires', async () => {
    const { driver, device } = await queuePodOffline();
    await driver.delete('/auth/session');

    await setOnline(device, true);

    expect(await screen.findByText(/1 photo from a signed-out account/)).toBeOnTheScreen();
  });

  it('is not sent by the next user of the phone', async () => {
    const { admin, driver, device, getServerLoad } = await queuePodOffline();
    await driver.delete('/auth/session');
    await setOnline(device, true);
    await signInOnScreen(admin.user.email);
    await screen.findByLabelText('Revenue tab');

    await device.backgroundSync.runTask();

    expect((await getServerLoad()).documents).toEqual([]);
  });

  it("is counted under the next user's Unsent work", async () => {
    const { admin, device } = await queuePodOffline();
    await screen.unmount();
    await device.runtime.sessionManager.signOut();
    device.network.setOnline(true);

    await renderApp({ client: admin, device, url: '/settings/unsent' });

    expect(await screen.findByText(/1 photo from a signed-out account/)).toBeOnTheScreen();
  });

  it('uploads from the background task, with no screen mounted', async () => {
    const { device, getServerLoad } = await queuePodOffline();
    await screen.unmount();
    device.runtime.stopRuntime();
    device.network.setOnline(true);
    launchRuntime(device);

    await device.backgroundSync.runTask();

    expect((await getServerLoad()).documents).toMatchObject([UPLOADED_POD]);
  });

  describe('when the connection drops after the first of three photos', () => {
    async function uploadFirstOfThree() {
      const scenario = await openPodCapture();
      interceptUploads(scenario.device, async (uploadNumber, forwardRequest) => {
        const response = await forwardRequest();
        if (uploadNumber === 1) scenario.device.network.setOnline(false);
        return response;
      });
      await confirmPod(3);
      await screen.findByText('Offline. 2 photos waiting');
      return scenario;
    }

    it('delivers the load and shows "1 of 3 uploaded"', async () => {
      const { getServerLoad } = await uploadFirstOfThree();

      expect(await screen.findByText('1 of 3 uploaded')).toBeOnTheScreen();
      expect((await getServerLoad()).status).toBe('delivered');
    });

    it('sends the rest after reconnecting', async () => {
      const { device, getServerLoad } = await uploadFirstOfThree();

      await setOnline(device, true);

      await expectServerDocuments(getServerLoad, [UPLOADED_POD, UPLOADED_POD, UPLOADED_POD]);
    });
  });

  it('stores the POD of a driver who was unassigned offline, and ends their tracking', async () => {
    const { admin, load, device, getServerLoad } = await openPodCapture();
    await waitFor(() => expect(device.location.notice).not.toBeNull());
    await setOnline(device, false);
    await admin.post(`/loads/${load.id}/assign`, { driverId: null });
    await confirmPod();

    await setOnline(device, true);

    await expectServerDocuments(getServerLoad, [UPLOADED_POD]);
    await screen.findByText("This load isn't available");
    expect(await getServerLoad()).toMatchObject({ status: 'new', deliveredAt: null });
    expect(device.location.notice).toBeNull();
  });

  it.each(['POST', 'PUT'])(
    'changes nothing and shows no error when the response to the %s is lost',
    async (lostMethod) => {
      const { device, getServerLoad } = await openPodCapture();
      const toastKinds = [];
      const unsubscribe = useToastStore.subscribe(({ toast }) => toastKinds.push(toast?.kind));
      device.network.interceptor = async ({ method, url }, forwardRequest) => {
        const response = await forwardRequest();
        if (method !== lostMethod || !url.includes('/documents')) return response;
        device.network.interceptor = null;
        throw new TypeError('Network request failed');
      };

      await confirmPod();

      await screen.findByText('uploaded');
      await waitFor(() => expect(readdirSync(device.files.documentDirectory)).toEqual([]));
      unsubscribe();
      const { documents, statusEvents } = await getServerLoad();
      expect(documents).toMatchObject([UPLOADED_POD]);
      expect(statusEvents.filter(({ to }) => to === 'delivered')).toHaveLength(1);
      expect(toastKinds).not.toContain('error');
    },
  );

  it('opens an uploaded photo after an offline restart, without a download', async () => {
    const { load, device } = await openPodCapture();
    device.network.interceptor = ({ method, url }, forwardRequest) =>
      method === 'GET' && url.includes('/documents') ? Promise.reject() : forwardRequest();
    await confirmPod();
    await screen.findByText('uploaded');
    await setOnline(device, false);
    await renderApp({ device, url: `/loads/${load.id}/drive` });

    await pressButton('View POD, uploaded');

    await waitFor(() =>
      expect(device.externalApps.requests).toMatchObject([{ type: 'preview_file' }]),
    );
  });

  it('lists a waiting photo under Unsent work', async () => {
    await queuePodOffline();

    await pressButton('Offline. 1 photo waiting');

    await screen.findByText('Unsent work');
    expect(screen.getByRole('button', { name: 'View POD, pending upload' })).toBeOnTheScreen();
  });

  it('says what it is sending when an online upload is slow', async () => {
    const { device } = await openPodCapture();
    const slowUpload = Promise.withResolvers();
    interceptUploads(device, (_number, forwardRequest) => slowUpload.promise.then(forwardRequest));

    await confirmPod();

    expect(await screen.findByText('Sending 1 photo')).toBeOnTheScreen();
    slowUpload.resolve();
    await screen.findByText('uploaded');
  });
});

describe('a refused photo', () => {
  async function openRefusedPhoto(arrangeRefusal) {
    const scenario = await openPodCapture();
    arrangeRefusal(scenario.device);
    await confirmPod();
    await pressButton('1 photo not sent. Tap to fix.');
    await screen.findByText('Unsent work');
    return scenario;
  }

  function pickNonImage(device) {
    device.pickedPaths = [NON_IMAGE_PATH];
  }

  it('is listed as "Not sent" with the reason', async () => {
    await openRefusedPhoto(pickNonImage);

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
    expect(screen.getByText('Use a JPEG, PNG or PDF file.')).toBeOnTheScreen();
  });

  it('uploads on Retry', async () => {
    const { getServerLoad } = await openRefusedPhoto((device) =>
      interceptUploads(device, (uploadNumber, forwardRequest) =>
        uploadNumber === 1 ? createErrorResponse(422, 'corrupt_file') : forwardRequest(),
      ),
    );

    await pressButton('Retry');

    await expectServerDocuments(getServerLoad, [UPLOADED_POD]);
  });

  it('goes to the share sheet on Share', async () => {
    const { device } = await openRefusedPhoto(pickNonImage);

    await pressButton('Share');

    const [{ type, uri }] = device.externalApps.requests;
    expect([type, device.files.hasFile(uri)]).toEqual(['share_file', true]);
  });

  it('leaves no file and no registered page on Discard', async () => {
    const { device, getServerLoad } = await openRefusedPhoto(pickNonImage);

    await pressButton('Discard');
    await pressDialogButton('Discard this document?', 'Discard');

    await screen.findByText('Everything is sent');
    expect((await getServerLoad()).documents).toEqual([]);
    expect(readdirSync(device.files.documentDirectory)).toEqual([]);
  });
});

import { readdirSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { useToastStore } from '@/store/toastStore';

import {
  createLoadAtDelivery,
  expectServerDocuments,
  interceptUploads,
  takePodPhotos,
} from '../support/podScenarios';
import { pressButton, pressDialogButton, renderApp, setOnline } from '../support/renderApp';
import { signInOnScreen } from '../support/signInOnScreen';
import { createErrorResponse, waitForever } from '../support/simulatedApi';
import { createTestDevice, launchRuntime } from '../support/testDevice';

const PDF_PATH = 'tests/fixtures/documents/bill-of-lading.pdf';
const NON_IMAGE_PATH = 'tests/fixtures/documents/bill-of-lading.json';
const UPLOADED_POD = { type: 'pod', uploaded: true };

/** Goes through My Loads, which the phone stores for an offline start. */
async function openPodCapture() {
  const scenario = await createLoadAtDelivery();
  const device = createTestDevice();
  device.location.access = 'always';
  await renderApp({ client: scenario.driver, device });
  await pressButton(/Summit Freight/);
  await pressButton('Capture POD');
  await screen.findByRole('button', { name: 'Take a photo' });
  return { ...scenario, device };
}

async function confirmPod(pageCount = 1) {
  await takePodPhotos(pageCount);
  await pressButton('Confirm POD');
}

async function queuePodOffline() {
  const scenario = await openPodCapture();
  await setOnline(scenario.device, false);
  await confirmPod();
  await screen.findByText('pending upload');
  return scenario;
}

describe('POD Capture', () => {
  it('sends only the retaken page', async () => {
    const { device, getServerLoad } = await openPodCapture();
    device.pickedPaths = [PDF_PATH];
    await takePodPhotos(1);
    device.pickedPaths = ['tests/fixtures/photo.jpg'];

    await pressButton('Retake page 1');
    await screen.findByTestId('thumbnail-image');
    await pressButton('Confirm POD');

    await expectServerDocuments(getServerLoad, [{ ...UPLOADED_POD, mime: 'image/jpeg' }]);
  });

  it('sends no removed page', async () => {
    const { getServerLoad } = await openPodCapture();
    await takePodPhotos(2);

    await pressButton('Remove page 1');
    await pressDialogButton('Remove this page?', 'Remove');
    await screen.findByText('Page 1 of 1');
    await pressButton('Confirm POD');

    await expectServerDocuments(getServerLoad, [{ ...UPLOADED_POD, pageNumber: 1, pageCount: 1 }]);
  });

  it('takes a file when the camera is denied', async () => {
    const { device, getServerLoad } = await openPodCapture();
    device.picker.isCameraAllowed = false;
    device.pickedPaths = [PDF_PATH];

    await pressButton('Take a photo');
    await pressDialogButton('Camera is off', 'Choose a file');
    await pressButton('Confirm POD');

    await expectServerDocuments(getServerLoad, [{ ...UPLOADED_POD, mime: 'application/pdf' }]);
  });

  it('delivers the load when an admin confirms', async () => {
    const { admin, load, getServerLoad } = await createLoadAtDelivery();
    await renderApp({ client: admin, url: `/loads/${load.id}/pod` });

    await confirmPod();

    await waitFor(async () => expect((await getServerLoad()).status).toBe('delivered'));
  });

  it('stays open with its pages when the phone cannot store the confirmation', async () => {
    const { device } = await openPodCapture();
    await takePodPhotos(1);
    jest.spyOn(device.services.storage, 'setValues').mockRejectedValue(new Error('Disk is full'));

    await pressButton('Confirm POD');

    await screen.findByText(/Couldn't save on this phone/);
    expect(screen.getByText('Page 1 of 1')).toBeOnTheScreen();
  });

  it('cannot be confirmed while another page is being stored', async () => {
    const { device } = await openPodCapture();
    await takePodPhotos(1);
    device.picker.chooseFiles = waitForever;

    await pressButton('Add page');

    expect(screen.getByRole('button', { name: 'Confirm POD' })).toBeDisabled();
  });

  it('warns about an unconfirmed draft at sign-out', async () => {
    const { device } = await openPodCapture();
    await takePodPhotos(1);
    await renderApp({ device, url: '/driver-settings' });

    await pressButton('Sign out');

    expect(await screen.findByText('Sign out with unsent work?')).toBeOnTheScreen();
  });

  it('reopens with both photos after the process ends during the second capture', async () => {
    const { device } = await openPodCapture();
    await takePodPhotos(1);
    const secondPhotos = await device.picker.chooseFiles('camera');
    device.picker.chooseFiles = jest.fn(waitForever);
    await pressButton('Add page');
    await waitFor(() => expect(device.picker.chooseFiles).toHaveBeenCalled());
    device.picker.pendingPhotos = secondPhotos;

    await renderApp({ device });

    expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
  });

  it('leads back to an unconfirmed draft, even after the driver is unassigned', async () => {
    const { admin, load, device, getServerLoad } = await openPodCapture();
    await takePodPhotos(1);
    await admin.post(`/loads/${load.id}/assign`, { driverId: null });
    device.files.clearCache();
    await renderApp({ device });

    await pressButton('Confirm the POD for SF-48213');
    await pressButton('Confirm POD');

    await expectServerDocuments(getServerLoad, [UPLOADED_POD]);
  });
});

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

import { screen, waitFor } from '@testing-library/react-native';

import {
  confirmPod,
  createLoadAtDelivery,
  expectServerDocuments,
  openPodCapture,
  takePodPhotos,
  UPLOADED_POD,
} from '../support/podScenarios';
import { pressButton, pressDialogButton, renderApp } from '../support/renderApp';
import { waitForever } from '../support/simulatedApi';

const PDF_PATH = 'tests/fixtures/documents/bill-of-lading.pdf';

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

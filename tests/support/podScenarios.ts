import { screen, waitFor } from '@testing-library/react-native';

import { confirmArrival } from './driving';
import { createInTransitLoad, createTestCarrier } from './factories';
import { pressButton, renderApp } from './renderApp';
import { createTestDevice, server } from './testDevice';

export const UPLOADED_POD = { type: 'pod', uploaded: true };

export async function createLoadAtDelivery() {
  const carrier = await createTestCarrier(server);
  const load = await confirmArrival(carrier.driver, await createInTransitLoad(carrier), 'delivery');
  return { ...carrier, load, getServerLoad: () => carrier.admin.get(`/loads/${load.id}`) };
}

/** Takes `pageCount` photos on POD Capture, without confirming them. */
export async function takePodPhotos(pageCount) {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    await pressButton(pageNumber === 1 ? 'Take a photo' : 'Add page');
    await screen.findByText(`Page ${pageNumber} of ${pageNumber}`);
  }
}

/** Goes through My Loads, which the phone stores for an offline start. */
export async function openPodCapture() {
  const scenario = await createLoadAtDelivery();
  const device = createTestDevice();
  device.location.access = 'always';
  await renderApp({ client: scenario.driver, device });
  await pressButton(/Summit Freight/);
  await pressButton('Capture POD');
  await screen.findByRole('button', { name: 'Take a photo' });
  return { ...scenario, device };
}

export async function confirmPod(pageCount = 1) {
  await takePodPhotos(pageCount);
  await pressButton('Confirm POD');
}

export function expectServerDocuments(getServerLoad, expectedDocuments) {
  return waitFor(async () =>
    expect((await getServerLoad()).documents).toMatchObject(expectedDocuments),
  );
}

/** Calls `handleUpload(uploadNumber, forwardRequest)` in place of each file upload. */
export function interceptUploads(device, handleUpload) {
  let uploadNumber = 0;
  device.network.interceptor = ({ method }, forwardRequest) =>
    method === 'PUT' ? handleUpload(++uploadNumber, forwardRequest) : forwardRequest();
}

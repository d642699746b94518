import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestAdmin } from './factories';
import { DELIVERY_ADDRESS, PICKUP_ADDRESS } from './locations';
import { fillField, pressButton, renderApp } from './renderApp';
import { createTestDevice, server } from './testDevice';

/** Opens `url` as the admin of a new company. */
export async function renderAdminRoute(url: string, device = createTestDevice()) {
  const admin = await createTestAdmin(server);
  await renderApp({ client: admin, device, url });
  return { admin, device };
}

export function renderEditForm(admin, load) {
  return renderApp({ client: admin, url: `/loads/${load.id}/edit` });
}

export async function fillRequiredFields() {
  await fillField('Broker', 'Summit Freight');
  await fillField('Rate', '1850');
  await fillField('Pickup address', PICKUP_ADDRESS);
  await fillField('Delivery address', DELIVERY_ADDRESS);
}

export async function dragMapLeft(distancePixels: number) {
  const map = await screen.findByTestId('map');
  await fireEvent(map, 'responderGrant', { nativeEvent: { pageX: distancePixels, pageY: 0 } });
  await fireEvent(map, 'responderMove', { nativeEvent: { pageX: 0, pageY: 0 } });
  await fireEvent(map, 'responderRelease');
}

export function getSelectedText(label: string) {
  const { props } = screen.getByRole('button', { name: label });
  return props.accessibilityValue.text;
}

/** Resolves with the company's newest load, once it has `uploadedCount` uploaded documents. */
export function waitForNewLoad(admin, uploadedCount = 0) {
  return waitFor(async () => {
    const { loads } = await admin.get('/loads');
    expect(loads[0]?.documents.filter(({ uploaded }) => uploaded)).toHaveLength(uploadedCount);
    return loads[0];
  });
}

export async function saveNewLoad(admin, uploadedCount = 0) {
  await pressButton('Save');
  return waitForNewLoad(admin, uploadedCount);
}

/** Presses Save, and resolves with the server's load once the edit has arrived. */
export async function saveEditedLoad(admin, { id }) {
  const { version } = await admin.get(`/loads/${id}`);
  await pressButton('Save');
  return waitFor(async () => {
    const load = await admin.get(`/loads/${id}`);
    expect(load.version).toBeGreaterThan(version);
    return load;
  });
}

/**
 * Presses a button that starts a scan, and resolves once the real extractor has answered.
 * Reported upload progress keeps the phone's timeout from expiring on a loaded machine.
 */
export async function scanWithRealExtractor(device, buttonName: string) {
  const { files } = device;
  const uploadFile = files.uploadFile.bind(files);
  const { promise: response, resolve } = Promise.withResolvers();
  jest.spyOn(files, 'uploadFile').mockImplementationOnce((request) => {
    const progressTimer = setInterval(request.onProgress, 1000);
    resolve(uploadFile(request).finally(() => clearInterval(progressTimer)));
    return response;
  });
  await pressButton(buttonName);
  await response;
}

/** Answers `POST /extract` with the result of `getResult`. Other requests reach the server. */
export function stubExtraction(device, getResult) {
  device.network.interceptor = async ({ url }, forwardRequest) => {
    if (!url.endsWith('/extract')) return forwardRequest();
    const body = JSON.stringify(await getResult());
    return { status: 200, text: async () => body };
  };
}

import { randomUUID } from 'node:crypto';
import { extname } from 'node:path';

import { TextInput } from 'react-native';

import type { ServerAddresses } from '@/dev/apiClient';
import { createFakeDevice } from '@/dev/fakes/device';
import { startAppRuntime } from '@/lib/appRuntime';
import { setOffline } from '@/store/connectionStore';
import { closeDialog } from '@/store/dialogStore';
import { dismissToast } from '@/store/toastStore';

import { DiskFiles } from './diskFiles';

/** The real server that all Jest suites share. Each test creates its own company on it. */
export const server: ServerAddresses = JSON.parse(process.env.TEST_SERVER_ADDRESSES);

const devices = [];

afterEach(() => {
  for (const device of devices.splice(0)) {
    device.runtime?.stopRuntime();
    device.files.deleteAllFiles();
  }
});

beforeEach(() => {
  dismissToast();
  closeDialog(null);
  setOffline(false);
});

/** Typing into the field labelled "Picker value" confirms that value. */
function TestDatePicker({ initialValue, onConfirm }) {
  return <TextInput aria-label="Picker value" value={initialValue} onChangeText={onConfirm} />;
}

/** A new phone. Its pickers return the files in `pickedPaths`. */
export function createTestDevice({ hasMap = true } = {}) {
  const storageRecord = {};
  const fakeDevice = createFakeDevice({
    ...server,
    fetch,
    hasMap,
    storageRecord,
    generateId: randomUUID,
    createFiles: (deviceFetch) => new DiskFiles(deviceFetch),
    chooseFiles: () => Promise.all(device.pickedPaths.map((path) => createCacheFile(device, path))),
    DatePicker: TestDatePicker,
  });
  const device = {
    ...fakeDevice,
    storageRecord,
    files: fakeDevice.services.files as DiskFiles,
    pickedPaths: ['tests/fixtures/photo.jpg'],
    runtime: null,
  };
  devices.push(device);
  return device;
}

async function createCacheFile(device, path) {
  const uri = await device.files.copyToCache(path, randomUUID() + extname(path));
  return { uri, mime: path.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg' };
}

/** Starts the app's process without a screen, after ending the device's previous one. */
export function launchRuntime(device) {
  device.runtime?.stopRuntime();
  device.runtime = startAppRuntime(device.services);
  return device.runtime;
}

/** Stores the session of an API client on the device, as signing in does. */
export async function signInDevice(device, client) {
  await launchRuntime(device).sessionManager.signIn(client.token);
  return device.runtime.sessionManager.store.getState().member;
}

import { registerApp } from '@/registerApp';

import type { ServerAddresses } from '../apiClient';
import { createFakeDevice, type FakeDevice } from '../fakes/device';
import { BrowserDatePicker } from './BrowserDatePicker';
import { openBrowserFiles } from './browserFiles';
import { chooseBrowserFiles } from './chooseBrowserFiles';
import { mountControls } from './controls/mountControls';

declare global {
  interface Window {
    /** Set by browser tests, whose server has its own ports. */
    serverAddresses?: ServerAddresses;
    /** Lets browser tests and the developer console operate the device. */
    fakeDevice: FakeDevice;
  }
}

const server = window.serverAddresses ?? {
  apiUrl: `http://127.0.0.1:${process.env.EXPO_PUBLIC_DEV_API_PORT}`,
  controlUrl: `http://127.0.0.1:${process.env.EXPO_PUBLIC_DEV_CONTROL_PORT}`,
};

void openBrowserFiles().then((createFiles) => {
  const device = createFakeDevice({
    ...server,
    fetch: (input, init) => fetch(input, init),
    generateId: () => crypto.randomUUID(),
    // Each browser tab is its own phone, so a dispatcher and a driver can be open side by side.
    storageRecord: sessionStorage,
    createFiles,
    chooseFiles: chooseBrowserFiles,
    hasMap: sessionStorage.hasMap !== 'false',
    DatePicker: BrowserDatePicker,
  });
  window.fakeDevice = device;
  registerApp(device.services);
  mountControls({ device, server });
});

import type { FileService } from '@/services/files';
import type { Services } from '@/services/services';

import type { ServerAddresses } from '../apiClient';
import { FakeBackgroundSync } from './backgroundSync';
import { FakeBilling } from './billing';
import { FakeExternalApps } from './externalApps';
import { FakeMapView } from './FakeMapView';
import { FakeLocation } from './location';
import { FakeNetwork } from './network';
import { FakeNotifications } from './notifications';
import { type ChooseFiles, FakePicker } from './picker';
import { createFakeStorage, createFakeTokenStorage, type TextRecord } from './storage';

/** The parts of a fake device that differ between the browser preview and tests. */
interface FakeDeviceHost
  extends ServerAddresses, Pick<Services, 'fetch' | 'generateId' | 'DatePicker'> {
  storageRecord: TextRecord;
  createFiles: (deviceFetch: typeof fetch) => FileService;
  chooseFiles: ChooseFiles;
  hasMap: boolean;
}

export interface FakeDevice {
  services: Services;
  network: FakeNetwork;
  location: FakeLocation;
  notifications: FakeNotifications;
  billing: FakeBilling;
  picker: FakePicker;
  externalApps: FakeExternalApps;
  backgroundSync: FakeBackgroundSync;
}

export function createFakeDevice(host: FakeDeviceHost): FakeDevice {
  const network = new FakeNetwork(host.fetch);
  const files = host.createFiles(network.fetch);
  const location = new FakeLocation();
  const notifications = new FakeNotifications();
  const billing = new FakeBilling();
  const picker = new FakePicker(host.chooseFiles);
  const externalApps = new FakeExternalApps();
  const backgroundSync = new FakeBackgroundSync();

  async function printToPdf(html: string): Promise<string> {
    const response = await host.fetch(`${host.controlUrl}/print`, { method: 'POST', body: html });
    if (!response.ok)
      throw new Error(`Printing through Chromium failed: status=${response.status}`);
    return files.writeCacheFile(
      `${host.generateId()}.pdf`,
      new Uint8Array(await response.arrayBuffer()),
    );
  }

  const services: Services = {
    apiUrl: host.apiUrl,
    fetch: network.fetch,
    generateId: host.generateId,
    storage: createFakeStorage(host.storageRecord),
    tokenStorage: createFakeTokenStorage(host.storageRecord),
    files,
    connectivity: network,
    backgroundSync,
    location,
    notifications,
    picker,
    sharing: externalApps,
    mail: externalApps,
    print: { printToPdf },
    system: externalApps,
    haptics: { playImpact() {}, playSuccess() {} },
    createBilling: billing.createBilling,
    DatePicker: host.DatePicker,
    MapView: host.hasMap ? FakeMapView : null,
  };
  return {
    services,
    network,
    location,
    notifications,
    billing,
    picker,
    externalApps,
    backgroundSync,
  };
}

import { randomUUID } from 'expo-crypto';

import { deviceBackgroundSync } from './backgroundSync';
import { createUpgradeRequestBilling } from './billing';
import { createDeviceConnectivity } from './connectivity';
import { DeviceDatePicker } from './DatePicker';
import { deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceLocation } from './location';
import { deviceMail } from './mail';
import { createDeviceMapView } from './MapView';
import { deviceNotifications } from './notifications';
import { devicePicker } from './picker';
import { devicePrint } from './print';
import type { Services } from './services';
import { deviceSharing } from './sharing';
import { deviceStorage } from './storage';
import { deviceSystem } from './system';
import { deviceTokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (input, init) => fetch(input, init),
    generateId: randomUUID,
    storage: deviceStorage,
    tokenStorage: deviceTokenStorage,
    files: deviceFiles,
    connectivity: createDeviceConnectivity(apiUrl),
    backgroundSync: deviceBackgroundSync,
    location: deviceLocation,
    notifications: deviceNotifications,
    picker: devicePicker,
    sharing: deviceSharing,
    mail: deviceMail,
    print: devicePrint,
    system: deviceSystem,
    haptics: deviceHaptics,
    createBilling: createUpgradeRequestBilling,
    DatePicker: DeviceDatePicker,
    MapView: createDeviceMapView(),
  };
}

import type { ComponentType } from 'react';

import type { BackgroundSyncService } from './backgroundSync';
import type { CreateBilling } from './billing';
import type { ConnectivityService } from './connectivity';
import type { DatePickerProps } from './DatePicker';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { LocationService } from './location';
import type { MailService } from './mail';
import type { MapViewProps } from './MapView';
import type { NotificationService } from './notifications';
import type { PickerService } from './picker';
import type { PrintService } from './print';
import type { SharingService } from './sharing';
import type { KeyValueStorage } from './storage';
import type { SystemService } from './system';
import type { TokenStorage } from './tokenStorage';

/** Everything that the app needs from the device. The entry point chooses the implementations. */
export interface Services {
  apiUrl: string;
  fetch: typeof fetch;
  generateId(): string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  files: FileService;
  connectivity: ConnectivityService;
  backgroundSync: BackgroundSyncService;
  location: LocationService;
  notifications: NotificationService;
  picker: PickerService;
  sharing: SharingService;
  mail: MailService;
  print: PrintService;
  system: SystemService;
  haptics: HapticsService;
  createBilling: CreateBilling;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null when the build lacks the keys that a map needs. */
  MapView: ComponentType<MapViewProps> | null;
}

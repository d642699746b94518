import type { LocalFile, PickerService } from '@/services/picker';

export type ChooseFiles = (source: 'camera' | 'photos' | 'files') => Promise<LocalFile[]>;

export class FakePicker implements PickerService {
  isCameraAllowed = true;
  /** What `recoverPendingPhotos` returns once. */
  pendingPhotos: LocalFile[] = [];

  constructor(public chooseFiles: ChooseFiles) {}

  requestCameraPermission = async (): Promise<boolean> => this.isCameraAllowed;
  takePhoto = (): Promise<LocalFile[]> => this.chooseFiles('camera');
  pickPhotos = (): Promise<LocalFile[]> => this.chooseFiles('photos');
  pickFiles = (): Promise<LocalFile[]> => this.chooseFiles('files');
  recoverPendingPhotos = async (): Promise<LocalFile[]> => this.pendingPhotos.splice(0);
}

import type { LocalFile } from '@/services/picker';
import { chooseOption } from '@/store/dialogStore';
import { showToast } from '@/store/toastStore';

import { useServices } from './useAppRuntime';

export type FileSource = 'camera' | 'photos' | 'files';

/** `stored` asks the user to choose between `photos` and `files`. */
export type PickerRequest = FileSource | 'stored';

const CAMERA_OPTION = { value: 'camera', label: 'Take a photo', icon: 'photo-camera' } as const;
const STORED_FILE_OPTIONS = [
  { value: 'photos', label: 'Choose from photos', icon: 'photo-library' },
  { value: 'files', label: 'Choose a file', icon: 'picture-as-pdf' },
] as const;

/**
 * Returns a function that opens a picker, and asks which one when `source` is omitted. It resolves
 * with no files when the user cancels, and after an error toast.
 */
export function usePickFiles(): (source?: PickerRequest) => Promise<LocalFile[]> {
  const { picker, system } = useServices();

  async function openPicker(source: PickerRequest | null): Promise<LocalFile[]> {
    if (source === null) return [];
    if (source === 'photos') return picker.pickPhotos();
    if (source === 'files') return picker.pickFiles();
    if (source === 'stored') {
      return openPicker(
        await chooseOption({ title: 'Add from this phone', options: [...STORED_FILE_OPTIONS] }),
      );
    }
    if (await picker.requestCameraPermission()) return picker.takePhoto();

    const alternative = await chooseOption({
      title: 'Camera is off',
      message: "Dockmile isn't allowed to use the camera. Pick a photo or file instead.",
      options: [
        ...STORED_FILE_OPTIONS,
        { value: 'settings', label: 'Open Settings', icon: 'settings' },
      ],
    });
    if (alternative !== 'settings') return openPicker(alternative);
    await system.openAppSettings();
    return [];
  }

  return async (source) => {
    const options = [CAMERA_OPTION, ...STORED_FILE_OPTIONS];
    try {
      return await openPicker(source ?? (await chooseOption({ title: 'Add a document', options })));
    } catch {
      showToast("Couldn't open that photo or file. Try again.", 'error');
      return [];
    }
  };
}

import type { DocumentMimeType } from '@dockmile/domain/document';
import { reloadAppAsync } from 'expo';
import * as DocumentPicker from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

/** A file in the cache directory, which the system may delete at any time. */
export interface LocalFile {
  uri: string;
  mime: DocumentMimeType;
}

/** Every image comes back as a resized JPEG. A cancelled picker returns no files. */
export interface PickerService {
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<LocalFile[]>;
  pickPhotos(): Promise<LocalFile[]>;
  pickFiles(): Promise<LocalFile[]>;
  /** Returns the result of a picker whose activity Android destroyed. No picker may be open. */
  recoverPendingPhotos(): Promise<LocalFile[]>;
}

// About 220 dots per inch on a letter page, which keeps handwriting and fine print legible.
const MAX_EDGE_PIXELS = 2400;
const JPEG_QUALITY = 0.75;

let pendingLaunchCount = 0;

export const devicePicker: PickerService = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  takePhoto: () => awaitImagePicker(ImagePicker.launchCameraAsync({ mediaTypes: ['images'] })),

  pickPhotos: () =>
    awaitImagePicker(
      ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
      }),
    ),

  async pickFiles() {
    const { assets } = await DocumentPicker.getDocumentAsync({
      type: ['application/pdf', 'image/*'],
      multiple: true,
    });
    return convertAssets(assets ?? []);
  },
  async recoverPendingPhotos() {
    // If Android destroys the activity but not the process, the launch never settles, and
    // expo-image-picker cancels every later one until its native module is created again.
    if (Platform.OS === 'android' && pendingLaunchCount > 0) {
      await reloadAppAsync('The activity was destroyed during an image picker launch');
      return [];
    }
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? convertAssets(result.assets ?? []) : [];
  },
};

interface PickedAsset {
  uri: string;
  mimeType?: string;
}

async function awaitImagePicker(
  launch: Promise<ImagePicker.ImagePickerResult>,
): Promise<LocalFile[]> {
  pendingLaunchCount += 1;
  const { assets } = await launch.finally(() => (pendingLaunchCount -= 1));
  return convertAssets(assets ?? []);
}

async function convertAssets(assets: PickedAsset[]): Promise<LocalFile[]> {
  const files: LocalFile[] = [];
  // One at a time, because each decoded photo takes tens of megabytes.
  for (const { uri, mimeType } of assets) {
    const isPdf = mimeType === 'application/pdf' || /\.pdf$/i.test(uri);
    files.push(isPdf ? { uri, mime: 'application/pdf' } : await convertToJpeg(uri));
  }
  return files;
}

/** Always re-encodes, because the pickers can return HEIC, which the server cannot decode. */
async function convertToJpeg(sourceUri: string): Promise<LocalFile> {
  // These bounds apply while decoding, so the full-size photo is never in memory.
  const bounds = { maxWidth: MAX_EDGE_PIXELS, maxHeight: MAX_EDGE_PIXELS };
  const context = ImageManipulator.manipulate(sourceUri, bounds);
  // The context and the image each hold the bitmap until they are released or garbage-collected.
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return { uri, mime: 'image/jpeg' };
}

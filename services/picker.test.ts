import { reloadAppAsync } from 'expo';
import * as DocumentPicker from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { devicePicker } from './picker';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const HEIC_RESULT = { assets: [{ uri: 'file:///photo.heic', mimeType: 'image/heic' }] };
const JPEG_FILE = { uri: 'file:///resized.jpg', mime: 'image/jpeg' };

let image, context;

beforeEach(() => {
  image = { saveAsync: jest.fn(async () => ({ uri: JPEG_FILE.uri })), release: jest.fn() };
  context = { renderAsync: jest.fn(async () => image), release: jest.fn() };
  ImageManipulator.manipulate.mockReset().mockReturnValue(context);
  ImagePicker.launchCameraAsync.mockResolvedValue(HEIC_RESULT);
  reloadAppAsync.mockClear();
});

it('re-encodes a HEIC photo as a JPEG', async () => {
  expect(await devicePicker.takePhoto()).toEqual([JPEG_FILE]);
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.75 });
});

it('limits both edges to 2,400 pixels while decoding', async () => {
  await devicePicker.takePhoto();

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///photo.heic', {
    maxWidth: 2400,
    maxHeight: 2400,
  });
});

it('releases the native context and image when saving fails', async () => {
  image.saveAsync.mockRejectedValue(new Error('No space left'));

  await expect(devicePicker.takePhoto()).rejects.toThrow('No space left');

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(1);
});

it('returns no files when the camera is cancelled', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePicker.takePhoto()).toEqual([]);
});

it('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await devicePicker.requestCameraPermission()).toBe(false);
});

it('asks the gallery for several images in the order of selection', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(HEIC_RESULT);

  await devicePicker.pickPhotos();

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
  });
});

it.each([
  { uri: 'file:///document', mimeType: 'application/pdf' },
  { uri: 'file:///RATE.PDF', mimeType: undefined },
])('passes the PDF $uri through unchanged', async (asset) => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({ assets: [asset] });

  expect(await devicePicker.pickFiles()).toEqual([{ uri: asset.uri, mime: 'application/pdf' }]);
});

it.each([
  ['a photo', HEIC_RESULT, [JPEG_FILE]],
  ['nothing', null, []],
  ['an error', { code: 'ERR_FAILED', message: 'Failed' }, []],
])('recovers the files of a pending result that is %s', async (_name, result, expectedFiles) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await devicePicker.recoverPendingPhotos()).toEqual(expectedFiles);
});

it('reloads the app on Android when a launch has not settled', async () => {
  const launch = Promise.withResolvers();
  ImagePicker.launchCameraAsync.mockReturnValue(launch.promise);
  const photo = devicePicker.takePhoto();

  await devicePicker.recoverPendingPhotos();
  launch.resolve({ assets: null });
  await photo;

  expect(reloadAppAsync).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

it('does not reload the app after a failed launch', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValue(new Error('No camera'));
  await devicePicker.takePhoto().catch(() => undefined);

  await devicePicker.recoverPendingPhotos();

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

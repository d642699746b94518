import { Directory, File, Paths, UploadType } from 'expo-file-system';

import { deviceFiles } from './files';

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  UploadType: { BINARY_CONTENT: 0 },
  Directory: class {
    constructor(parentUri, name) {
      this.uri = `${parentUri}/${name}`;
    }
  },
  File: class {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
  },
}));

const fileMethods = File.prototype;

beforeEach(() => {
  Paths.document = 'file:///documents';
  for (const name of ['copy', 'create', 'write', 'delete', 'upload']) fileMethods[name] = jest.fn();
  Object.assign(Directory.prototype, { exists: true, create: jest.fn(), delete: jest.fn() });
});

it('copies a durable file into the document directory', async () => {
  await deviceFiles.saveDurableFile('file:///cache/photo.jpg', 'pod.jpg');

  expect(fileMethods.copy).toHaveBeenCalledWith(
    { uri: 'file:///documents/pod.jpg' },
    { overwrite: true },
  );
});

it('rejects when the copy fails', async () => {
  fileMethods.copy.mockRejectedValue(new Error('No space left'));

  await expect(deviceFiles.saveDurableFile('file:///photo.jpg', 'pod.jpg')).rejects.toThrow();
});

it("resolves a durable name against the document directory's current path", () => {
  Paths.document = 'file:///new-container';

  expect(deviceFiles.getDurableUri('pod.jpg')).toBe('file:///new-container/pod.jpg');
});

it.each([
  [1, true],
  [0, false],
])('calls delete %i times when exists is %s', (expectedCallCount, exists) => {
  fileMethods.exists = exists;

  deviceFiles.deleteDurableFile('pod.jpg');

  expect(fileMethods.delete).toHaveBeenCalledTimes(expectedCallCount);
});

it('does not throw when a durable file cannot be deleted', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  fileMethods.exists = true;
  fileMethods.delete.mockImplementation(() => {
    throw new Error('File is busy');
  });

  expect(() => deviceFiles.deleteDurableFile('pod.jpg')).not.toThrow();
});

it('rejects when the asynchronous write of a cache file fails', async () => {
  fileMethods.write.mockRejectedValue(new Error('No space left'));

  await expect(deviceFiles.writeCacheFile('pod.jpg', new Uint8Array(1))).rejects.toThrow();
});

it('creates the directory of a cache copy, which File.copy does not do', async () => {
  await deviceFiles.copyToCache('file:///printed.pdf', 'Invoice-1001.pdf');

  expect(Directory.prototype.create.mock.contexts).toEqual([{ uri: 'file:///cache/Downloads' }]);
});

it.each(['Downloads', 'ImagePicker'])('deletes the %s directory with the cache', (name) => {
  deviceFiles.clearCache();

  expect(Directory.prototype.delete.mock.contexts).toContainEqual({ uri: `file:///cache/${name}` });
});

it('uploads the raw bytes with the given method and options', async () => {
  const options = {
    headers: { Authorization: 'Bearer token' },
    sessionType: 'foreground',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };

  await deviceFiles.uploadFile({ uri: 'pod', url: 'https://api.test', method: 'PUT', ...options });

  expect(fileMethods.upload).toHaveBeenCalledWith('https://api.test', {
    ...options,
    httpMethod: 'PUT',
    uploadType: UploadType.BINARY_CONTENT,
  });
});

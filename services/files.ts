import { Directory, File, Paths, UploadType } from 'expo-file-system';

interface UploadRequest {
  uri: string;
  url: string;
  method: 'POST' | 'PUT';
  headers: Record<string, string>;
  /** On iOS, `background` continues in a suspended app, and waits for a connection without failing. */
  sessionType: 'foreground' | 'background';
  signal: AbortSignal;
  onProgress: () => void;
}

/** A durable file is addressed by name, because its directory's path changes on iOS updates. */
export interface FileService {
  saveDurableFile(sourceUri: string, fileName: string): Promise<void>;
  getDurableUri(fileName: string): string;
  /** Never throws, so that a failed cleanup cannot fail the write that it follows. */
  deleteDurableFile(fileName: string): void;
  hasFile(uri: string): boolean;
  /** Returns the URI of the new file, which the system may delete at any time. */
  writeCacheFile(fileName: string, bytes: Uint8Array): Promise<string>;
  copyToCache(sourceUri: string, fileName: string): Promise<string>;
  /** Deletes the cached documents, including the pickers' copies. Never throws. */
  clearCache(): void;
  /** Resolves on every HTTP status, and rejects on a network failure or an abort. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
}

const DOWNLOAD_DIRECTORY_NAME = 'Downloads';
// The cache directory also holds the system's own files, so only these subdirectories are deleted.
const CACHE_SUBDIRECTORY_NAMES = [
  DOWNLOAD_DIRECTORY_NAME,
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

export const deviceFiles: FileService = {
  saveDurableFile: (sourceUri, fileName) =>
    new File(sourceUri).copy(new File(Paths.document, fileName), { overwrite: true }),
  getDurableUri: (fileName) => new File(Paths.document, fileName).uri,
  deleteDurableFile: (fileName) => deleteIfExists(new File(Paths.document, fileName)),

  hasFile: (uri) => new File(uri).exists,
  async writeCacheFile(fileName, bytes) {
    const file = new File(createDownloadDirectory(), fileName);
    file.create({ overwrite: true });
    await file.write(bytes);
    return file.uri;
  },
  async copyToCache(sourceUri, fileName) {
    const file = new File(createDownloadDirectory(), fileName);
    await new File(sourceUri).copy(file, { overwrite: true });
    return file.uri;
  },
  clearCache() {
    for (const name of CACHE_SUBDIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  },

  uploadFile: ({ uri, url, method, ...options }) =>
    new File(uri).upload(url, {
      ...options,
      httpMethod: method,
      uploadType: UploadType.BINARY_CONTENT,
    }),
};

function createDownloadDirectory(): Directory {
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

function deleteIfExists(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch (error) {
    console.warn(`Deletion failed: uri=${entry.uri}`, error);
  }
}

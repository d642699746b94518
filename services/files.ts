import { File, Paths, UploadType } from 'expo-file-system';

interface UploadRequest {
  uri: string;
  url: string;
  method: 'POST' | 'PUT';
  headers: Record<string, string>;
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
  /** Resolves on every HTTP status, and rejects on a network failure or an abort. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
}

export const deviceFiles: FileService = {
  saveDurableFile: (sourceUri, fileName) =>
    new File(sourceUri).copy(new File(Paths.document, fileName), { overwrite: true }),
  getDurableUri: (fileName) => new File(Paths.document, fileName).uri,
  deleteDurableFile(fileName) {
    try {
      const file = new File(Paths.document, fileName);
      if (file.exists) file.delete();
    } catch (error) {
      console.warn(`Deleting a durable file failed: fileName=${fileName}`, error);
    }
  },
  hasFile: (uri) => new File(uri).exists,
  async writeCacheFile(fileName, bytes) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true, intermediates: true });
    await file.write(bytes);
    return file.uri;
  },
  async copyToCache(sourceUri, fileName) {
    const file = new File(Paths.cache, fileName);
    await new File(sourceUri).copy(file, { overwrite: true });
    return file.uri;
  },
  uploadFile: ({ uri, url, method, ...options }) =>
    new File(uri).upload(url, {
      ...options,
      httpMethod: method,
      uploadType: UploadType.BINARY_CONTENT,
    }),
};

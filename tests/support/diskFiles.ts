import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { FileService } from '@/services/files';

/** A phone's cache and document directories as real directories. A URI is a path. */
export class DiskFiles implements FileService {
  private readonly rootDirectory = mkdtempSync(join(tmpdir(), 'dockmile-phone-'));
  readonly cacheDirectory = join(this.rootDirectory, 'cache');
  documentDirectory = join(this.rootDirectory, 'documents');

  constructor(private readonly deviceFetch: typeof fetch) {
    mkdirSync(this.cacheDirectory);
    mkdirSync(this.documentDirectory);
  }

  saveDurableFile = (sourceUri, fileName) => copyFile(sourceUri, this.getDurableUri(fileName));
  getDurableUri = (fileName) => join(this.documentDirectory, fileName);
  deleteDurableFile = (fileName) => rmSync(this.getDurableUri(fileName), { force: true });
  hasFile = (uri) => existsSync(uri);
  copyToCache = async (sourceUri, fileName) =>
    this.writeCacheFile(fileName, await readFile(sourceUri));

  async writeCacheFile(fileName, bytes) {
    const uri = join(this.cacheDirectory, fileName);
    await writeFile(uri, bytes);
    return uri;
  }

  async uploadFile({ uri, url, method, headers, signal }) {
    const response = await this.deviceFetch(url, {
      method,
      headers,
      signal,
      body: await readFile(uri),
    });
    return { status: response.status, body: await response.text() };
  }

  clearCache() {
    rmSync(this.cacheDirectory, { recursive: true });
    mkdirSync(this.cacheDirectory);
  }

  /** Changes the document directory's path, as an iOS update does. */
  moveDocumentDirectory() {
    const newDirectory = join(this.rootDirectory, randomUUID());
    renameSync(this.documentDirectory, newDirectory);
    this.documentDirectory = newDirectory;
  }

  deleteAllFiles() {
    rmSync(this.rootDirectory, { recursive: true, force: true });
  }
}

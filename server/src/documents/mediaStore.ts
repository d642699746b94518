import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** A storage key is `<companyId>/<random UUID>`, and is never reused. */
export interface MediaStore {
  /** Resolves once the whole file is on disk. A reader never sees a partial file. */
  writeFile(storageKey: string, bytes: Uint8Array): Promise<void>;
  readFile(storageKey: string): Promise<Uint8Array<ArrayBuffer>>;
  deleteFiles(storageKeys: string[]): Promise<void>;
  deleteCompanyFiles(companyId: string): Promise<void>;
}

export function createDirectoryMediaStore(mediaDirectory: string): MediaStore {
  return {
    async writeFile(storageKey, bytes) {
      const filePath = join(mediaDirectory, storageKey);
      const temporaryPath = `${filePath}.${randomUUID()}.partial`;
      const createdDirectory = await mkdir(dirname(filePath), { recursive: true });
      if (createdDirectory) await syncDirectory(mediaDirectory);
      try {
        await writeFile(temporaryPath, bytes, { flush: true });
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
      await syncDirectory(dirname(filePath));
    },
    readFile: (storageKey) => readFile(join(mediaDirectory, storageKey)),
    async deleteFiles(storageKeys) {
      await Promise.all(storageKeys.map((key) => rm(join(mediaDirectory, key), { force: true })));
    },
    deleteCompanyFiles: (companyId) =>
      rm(join(mediaDirectory, companyId), { recursive: true, force: true }),
  };
}

/** A new directory entry survives a power failure only after its directory is synced. */
async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

import { FILE_EXTENSION_BY_MIME, type LoadDocument } from '@dockmile/domain/document';

import type { HttpClient } from '@/apis/client';
import { downloadDocument } from '@/apis/documents';
import type { FileService } from '@/services/files';

import type { LoadCache } from '../cache/loadCache';

export type DocumentReference = Pick<LoadDocument, 'id' | 'type' | 'mime'>;

export interface DocumentFileDependencies {
  api: HttpClient;
  files: FileService;
  loadCache: LoadCache;
}

export function getDurableFileName({ id, mime }: Pick<LoadDocument, 'id' | 'mime'>): string {
  return `${id}.${FILE_EXTENSION_BY_MIME[mime]}`;
}

/** Returns the URI of the unsent original or of the cached copy, or null when neither exists. */
export function findDocumentUri(
  { files, loadCache }: DocumentFileDependencies,
  document: DocumentReference,
): string | null {
  const candidateUris = [
    loadCache.documentFiles.findUri(document.id),
    files.getDurableUri(getDurableFileName(document)),
  ];
  return candidateUris.find((uri) => uri !== null && files.hasFile(uri)) ?? null;
}

/** Resolves with the URI of a local copy, after downloading one if there is none. */
export async function fetchDocumentUri(
  dependencies: DocumentFileDependencies,
  document: DocumentReference,
): Promise<string> {
  const localUri = findDocumentUri(dependencies, document);
  if (localUri) return localUri;
  const uri = await downloadDocument(dependencies.api, document, getCacheBaseName(document));
  dependencies.loadCache.documentFiles.addUri(document.id, uri);
  return uri;
}

/** Moves the original of an uploaded document from durable storage to the cache directory. */
export async function moveUploadedFileToCache(
  { files, loadCache }: DocumentFileDependencies,
  document: DocumentReference,
  durableFileName: string,
): Promise<void> {
  const cacheFileName = `${getCacheBaseName(document)}.${FILE_EXTENSION_BY_MIME[document.mime]}`;
  // The server has the file, so a failed copy costs only a later download.
  const uri = await files
    .copyToCache(files.getDurableUri(durableFileName), cacheFileName)
    .catch(() => null);
  if (uri) loadCache.documentFiles.addUri(document.id, uri);
  files.deleteDurableFile(durableFileName);
}

/** The system's viewer shows this name as its title. */
function getCacheBaseName({ id, type }: DocumentReference): string {
  return `${type.toUpperCase().replace('_', '-')}-${id.slice(-12)}`;
}

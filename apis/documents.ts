import {
  type CreateDocumentInput,
  FILE_EXTENSION_BY_MIME,
  type LoadDocument,
} from '@dockmile/domain/document';

import type { HttpClient } from './client';
import { hasErrorCode } from './errors';

interface Registration {
  document: LoadDocument;
  uploadUrl: string;
}

/** The document id is the idempotency key: repeating it returns the current document. */
export function registerDocument(
  api: HttpClient,
  json: CreateDocumentInput,
): Promise<Registration> {
  return api.sendRequest((routes) => routes.documents.$post({ json }));
}

/** Does not repeat a finished upload whose response was lost. */
export async function uploadContent(
  api: HttpClient,
  { document, uploadUrl }: Registration,
  uri: string,
): Promise<LoadDocument> {
  if (document.uploaded) return document;
  // The phone may reach the server at another address than the server's PUBLIC_URL.
  const path = uploadUrl.slice(uploadUrl.lastIndexOf('/documents/'));
  return api.uploadFile({ method: 'PUT', path, file: { uri, mime: document.mime } });
}

export async function uploadDocument(
  api: HttpClient,
  input: CreateDocumentInput,
  uri: string,
): Promise<LoadDocument> {
  return uploadContent(api, await registerDocument(api, input), uri);
}

/** Also resolves when the server does not have the document. */
export async function deleteDocument(
  api: HttpClient,
  id: string,
  idempotencyKey: string,
): Promise<void> {
  try {
    await api.sendRequest(
      (routes) => routes.documents[':id'].$delete({ param: { id } }),
      idempotencyKey,
    );
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}

/** Resolves with the URI of a cache file named `baseName` plus the type's extension. */
export function downloadDocument(
  api: HttpClient,
  document: Pick<LoadDocument, 'id' | 'mime'>,
  baseName: string,
): Promise<string> {
  return api.downloadFile(
    `/documents/${document.id}/content`,
    `${baseName}.${FILE_EXTENSION_BY_MIME[document.mime]}`,
  );
}

import type { ErrorResponseBody } from '@dockmile/domain/errors';
import type { ApiRoutes } from '@dockmile/server';
import { type ClientResponse, hc } from 'hono/client';

import type { FileService } from '@/services/files';
import type { LocalFile } from '@/services/picker';
import { setOffline } from '@/store/connectionStore';

import { ApiError, NetworkError, TransferError } from './errors';

type Routes = ReturnType<typeof hc<ApiRoutes>>;

interface TransportServices {
  apiUrl: string;
  fetch: typeof fetch;
  files: FileService;
}

interface Credentials {
  token: string;
  onUnauthenticated?: () => void;
}

interface FileRequest {
  method: 'POST' | 'PUT';
  path: string;
  file: LocalFile;
  /** Counted from the latest upload progress, so that a slow connection can finish. */
  idleTimeoutMs?: number;
  /** The user waits for the response, so the upload must fail at once without a connection. */
  isInteractive?: boolean;
}

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_IDLE_TIMEOUT_MS = 60_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;

/** Every method rejects with ApiError or NetworkError. A client keeps one token for its lifetime. */
export class HttpClient {
  constructor(
    private readonly services: TransportServices,
    private readonly credentials?: Credentials,
  ) {}

  /** Calls one typed route, and resolves with its JSON body, or with null when it has none. */
  async sendRequest<Body>(
    callRoute: (routes: Routes) => Promise<ClientResponse<Body>>,
    idempotencyKey?: string,
  ): Promise<Body> {
    const { apiUrl, fetch } = this.services;
    const headers = this.createHeaders(idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {});
    const { status, body } = await runWithTimeout(REQUEST_TIMEOUT_MS, async (signal) => {
      const response = await callRoute(hc<ApiRoutes>(apiUrl, { fetch, headers, init: { signal } }));
      return { status: response.status, body: await response.text() };
    }).catch(throwOfflineError);
    return this.parseResponse(status, body, throwOfflineError);
  }

  async uploadFile<Body>({
    method,
    path,
    file,
    idleTimeoutMs = UPLOAD_IDLE_TIMEOUT_MS,
    isInteractive,
  }: FileRequest): Promise<Body> {
    const { apiUrl, files } = this.services;
    if (!files.hasFile(file.uri)) {
      throw new ApiError(410, 'file_missing', `File to upload does not exist: uri=${file.uri}`);
    }
    const headers = this.createHeaders({ 'Content-Type': file.mime });
    const { status, body } = await runWithTimeout(idleTimeoutMs, (signal, restartTimer) =>
      files.uploadFile({
        uri: file.uri,
        url: apiUrl + path,
        method,
        headers,
        sessionType: isInteractive ? 'foreground' : 'background',
        signal,
        onProgress: restartTimer,
      }),
    ).catch(throwTransferError);
    return this.parseResponse(status, body, throwTransferError);
  }

  /** Saves the response as `fileName` in the cache directory, and resolves with its URI. */
  async downloadFile(path: string, fileName: string): Promise<string> {
    const { apiUrl, fetch, files } = this.services;
    const { status, body } = await runWithTimeout(DOWNLOAD_TIMEOUT_MS, async (signal) => {
      const response = await fetch(apiUrl + path, { headers: this.createHeaders({}), signal });
      // A Wi-Fi portal answers 200 with its own page.
      const isFile = response.ok && !response.headers.get('Content-Type')?.includes('text/html');
      const content = isFile ? await response.arrayBuffer() : await response.text();
      return { status: response.status, body: content };
    }).catch(throwTransferError);
    if (typeof body !== 'string') return files.writeCacheFile(fileName, new Uint8Array(body));
    return this.parseResponse<never>(status, body, throwTransferError);
  }

  private createHeaders(headers: Record<string, string>): Record<string, string> {
    if (!this.credentials) return headers;
    return { ...headers, Authorization: `Bearer ${this.credentials.token}` };
  }

  private parseResponse<Body>(
    status: number,
    text: string,
    throwNetworkError: (cause: unknown) => never,
  ): Body {
    const body = status === 204 ? null : parseJson(text);
    if (status < 300 && body !== undefined) {
      setOffline(false);
      return body as Body;
    }

    const error = (body as Partial<ErrorResponseBody> | null | undefined)?.error;
    if (!error?.code) {
      // A proxy or a Wi-Fi portal answered. Only its size limit says anything about the request.
      const message = `Response is not from the API: status=${status}`;
      if (status === 413) throw new ApiError(status, 'body_too_large', message);
      throwNetworkError(new Error(message));
    }
    setOffline(false);
    if (status === 401) this.credentials?.onUnauthenticated?.();
    throw new ApiError(status, error.code, error.message, error.fields);
  }
}

function throwOfflineError(cause: unknown): never {
  setOffline(true);
  throw new NetworkError('Request failed', { cause });
}

function throwTransferError(cause: unknown): never {
  throw new TransferError('File transfer failed', { cause });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Android requests have no default timeout, and AbortSignal.timeout is not always available. */
async function runWithTimeout<Result>(
  timeoutMs: number,
  runTransfer: (signal: AbortSignal, restartTimer: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), timeoutMs);
  }

  // A native transfer that ignores the abort must not block its load's queue forever.
  const timeout = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new Error(`Request timed out: timeoutMs=${timeoutMs}`)),
    );
  });

  restartTimer();
  try {
    return await Promise.race([runTransfer(controller.signal, restartTimer), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

import type { ConnectivityService } from '@/services/connectivity';

/** Calls `forwardRequest` to reach the server, and may change or drop the response. */
export type RequestInterceptor = (
  request: { method: string; url: string },
  forwardRequest: () => Promise<Response>,
) => Promise<Response>;

/** A network that can be switched off, in front of a real `fetch`. */
export class FakeNetwork implements ConnectivityService {
  interceptor: RequestInterceptor | null = null;
  private isOnline = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  constructor(private readonly realFetch: typeof fetch) {}

  readonly fetch: typeof fetch = async (input, init) => {
    if (!this.isOnline) throw new TypeError('Network request failed');
    const forwardRequest = (): Promise<Response> => this.realFetch(input, init);
    const request = { method: init?.method ?? 'GET', url: String(input) };
    return this.interceptor ? this.interceptor(request, forwardRequest) : forwardRequest();
  };

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    for (const listener of this.listeners) listener(isOnline);
  }

  addListener(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

import type { EmailMessage } from '@dockmile/server/mail/mailer';

export interface ServerAddresses {
  apiUrl: string;
  controlUrl: string;
}

export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  /** Parsed JSON, text for a text type, and bytes otherwise. */
  body: Body;
}

/** A plain HTTP client for seed data, scripts and tests. */
export class ApiClient {
  constructor(
    readonly server: ServerAddresses,
    readonly token?: string,
  ) {}

  /** Resolves on every status. A Uint8Array `body` is sent as it is, and any other as JSON. */
  async sendRequest<Body = unknown>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<ApiResponse<Body>> {
    const isBinary = ArrayBuffer.isView(body);
    const response = await fetch(new URL(path, this.server.apiUrl).href, {
      method,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && !isBinary && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isBinary ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
    });
    return {
      status: response.status,
      headers: response.headers,
      body: (await readBody(response)) as Body,
    };
  }

  get<Body>(path: string): Promise<Body> {
    return this.requireSuccess('GET', path);
  }

  post<Body>(path: string, body: unknown = {}): Promise<Body> {
    return this.requireSuccess('POST', path, body);
  }

  put<Body>(path: string, body: unknown): Promise<Body> {
    return this.requireSuccess('PUT', path, body);
  }

  patch<Body>(path: string, body: unknown): Promise<Body> {
    return this.requireSuccess('PATCH', path, body);
  }

  delete<Body>(path: string, body?: unknown): Promise<Body> {
    return this.requireSuccess('DELETE', path, body);
  }

  private async requireSuccess<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const response = await this.sendRequest<Body>(method, path, body);
    if (response.status >= 400) {
      throw new Error(
        `${method} ${path} failed: status=${response.status}, body=${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  }
}

async function readBody(response: Response): Promise<unknown> {
  const contentType = response.headers.get('Content-Type') ?? '';
  if (contentType.includes('json')) return JSON.parse(await response.text());
  if (contentType.startsWith('text/')) return response.text();
  return new Uint8Array(await response.arrayBuffer());
}

export async function listEmails(server: ServerAddresses, recipient = ''): Promise<EmailMessage[]> {
  const response = await fetch(`${server.controlUrl}/inbox?to=${encodeURIComponent(recipient)}`);
  return (await readBody(response)) as EmailMessage[];
}

export function findOneTimeCode(message: EmailMessage): string | undefined {
  return /code is (\d{6})/.exec(message.text)?.[1];
}

export async function getLatestCode(server: ServerAddresses, email: string): Promise<string> {
  const code = (await listEmails(server, email)).map(findOneTimeCode).findLast(Boolean);
  if (!code) throw new Error(`The inbox holds no one-time code: email=${email}`);
  return code;
}

/** Signs in with a code that travels through the SMTP inbox. */
export async function signIn(server: ServerAddresses, email: string): Promise<ApiClient> {
  const anonymousClient = new ApiClient(server);
  await anonymousClient.post('/auth/code', { email });
  const code = await getLatestCode(server, email);
  const { token } = await anonymousClient.post<{ token: string }>('/auth/verify', { email, code });
  return new ApiClient(server, token);
}

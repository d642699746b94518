/** The server answered with an error in the API's format. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

/** No answer arrived from the API. The request may or may not have taken effect. */
export class NetworkError extends Error {
  override name = 'NetworkError';
}

/** A file upload or download failed, which can happen on a connection that carries small requests. */
export class TransferError extends NetworkError {
  override name = 'TransferError';
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

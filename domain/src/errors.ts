/** A business rule refuses the action in the current state. The API answers it with 409. */
export class RuleViolationError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'RuleViolationError';
  }
}

export interface ErrorResponseBody {
  error: {
    code: string;
    message: string;
    /** Text for users, keyed by the dotted path of the request field. */
    fields?: Record<string, string>;
  };
}

import type { ErrorCode } from '../contract';

/** Values for the translated message, such as `retryAt` or `field`. */
export type RefusalDetails = Record<string, string | number | string[]>;

/** An expected failure, identified by a code that clients translate. */
export class RefusalError extends Error {
  readonly code: ErrorCode;
  readonly details: RefusalDetails;

  constructor(code: ErrorCode, details: RefusalDetails = {}) {
    super(`Request refused: code=${code}, details=${JSON.stringify(details)}`);
    this.name = 'RefusalError';
    this.code = code;
    this.details = details;
  }
}

export function toRefusalError(error: unknown): RefusalError {
  return error instanceof RefusalError
    ? error
    : new RefusalError('unexpected_error', { cause: String(error) });
}

/** True if the call may have committed, so a retry must reuse its key. */
export function isOutcomeUnknown({ code }: RefusalError): boolean {
  return ['timeout', 'no_response', 'server_busy', 'unexpected_error'].includes(
    code,
  );
}

import type { ErrorBody, ErrorCode, ErrorDetails } from '@prepline/contract';

/** Failures that have no error body from the server. */
export type ClientErrorCode =
  /** No response arrived, so the outcome of a write is unknown. */
  | 'network'
  /** The session that started the request has ended. */
  | 'session_ended'
  | 'storage_full'
  | 'photo_missing';

export type FailureCode = ErrorCode | ClientErrorCode;

interface RequestErrorOptions extends Partial<Pick<ErrorBody, 'fieldErrors' | 'details'>> {
  status?: number;
  retryAfterSeconds?: number;
  cause?: unknown;
}

/** The error that every API call and order command rejects with. `message` is never shown to users. */
export class RequestError extends Error {
  readonly code: FailureCode;
  readonly status: number | undefined;
  readonly fieldErrors: Record<string, string>;
  readonly details: ErrorDetails;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: FailureCode, message: string, options: RequestErrorOptions = {}) {
    super(message, { cause: options.cause });
    this.code = code;
    this.status = options.status;
    this.fieldErrors = options.fieldErrors ?? {};
    this.details = options.details ?? {};
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: FailureCode[]): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network', 'unavailable');
}

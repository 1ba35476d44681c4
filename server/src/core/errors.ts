import {
  ERROR_STATUS_CODES,
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
} from '@prepline/contract';

/** A setting or the environment prevents start-up. Entries print its message without a stack. */
export class ConfigError extends Error {}

type ApiErrorOptions = Pick<ErrorBody, 'fieldErrors' | 'details'> & { retryAfterSeconds?: number };

/** An error that the client receives as `{code, message, fieldErrors?, details?}`. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly options: ApiErrorOptions = {},
  ) {
    super(message);
    this.statusCode = ERROR_STATUS_CODES[code];
  }

  toBody(): ErrorBody {
    const { fieldErrors, details } = this.options;
    return { code: this.code, message: this.message, fieldErrors, details };
  }
}

export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${id} does not exist`);
}

interface FieldProblem {
  field: string;
  /** The received value, for the message. */
  value?: string;
  /** Completes a sentence that starts with the field, such as "must not be empty". */
  problem: string;
  details?: ErrorDetails;
}

export function createFieldError(
  code: ErrorCode,
  { field, value, problem, details }: FieldProblem,
): ApiError {
  const subject = value === undefined ? field : `${field} ${value}`;
  return new ApiError(code, `${subject} ${problem}`, {
    fieldErrors: { [field]: problem },
    details,
  });
}

export function createInvalidCursorError(): ApiError {
  return createFieldError('invalid_input', {
    field: 'cursor',
    problem: 'must be the nextCursor of an earlier page',
  });
}

/** Returns the only row of a query that always produces one, such as `insert … returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected 1 row; received 0');
  return row;
}

import { MAX_JSON_BODY_BYTES, type ErrorCode } from '@prepline/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnavailable, unwrapQueryError } from './databaseErrors';
import { ApiError } from './errors';

const UNAVAILABLE_RETRY_SECONDS = 2;

const CLIENT_ERROR_CODES: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;

  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError('too_large', `A JSON body must have at most ${MAX_JSON_BODY_BYTES} bytes`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(CLIENT_ERROR_CODES[error.statusCode] ?? 'invalid_input', error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError('unavailable', 'The database is unavailable', {
      retryAfterSeconds: UNAVAILABLE_RETRY_SECONDS,
    });
  }
  return new ApiError('internal', 'Internal server error');
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = convertToApiError(error);
  const { retryAfterSeconds } = apiError.options;

  if (apiError.statusCode >= 500) {
    request.log.error({ err: unwrapQueryError(error) }, apiError.message);
  }
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);

  // A malformed URL fails before the hook that sets this header.
  reply.header('x-request-id', request.id);
  reply.status(apiError.statusCode).send(apiError.toBody());
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new ApiError('not_found', `No ${request.method} route matches this path`);
}

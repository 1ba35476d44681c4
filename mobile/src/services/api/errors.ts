import { errorBodySchema } from '@prepline/contract';
import { isAxiosError } from 'axios';

import { RequestError, type FailureCode } from '@/lib/requestError';

/**
 * The codes of responses without an error body, which come from a proxy or a Wi-Fi portal. Their
 * 401, 403 and 404 say nothing about the session or the order.
 */
const CODES_BY_STATUS: Record<number, FailureCode> = {
  401: 'network',
  403: 'network',
  404: 'network',
  407: 'network',
  408: 'network',
  413: 'too_large',
  429: 'rate_limited',
  502: 'unavailable',
  503: 'unavailable',
  504: 'unavailable',
};

/** The failure of the token refresh that a request needed. The request itself had no effect. */
export class TokenRefreshError extends RequestError {
  constructor(cause: RequestError) {
    const { code, status, retryAfterSeconds } = cause;
    super(code, `Token refresh failed: ${cause.message}`, { status, retryAfterSeconds, cause });
  }
}

export function createSessionEndedError(): RequestError {
  return new RequestError('session_ended', 'The session that started the request has ended');
}

export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  if (!isAxiosError(error)) return new RequestError('internal', String(error), { cause: error });

  const { response } = error;
  if (!response || response.status < 400) {
    return new RequestError('network', error.message, { cause: error });
  }

  const { status } = response;
  const body = errorBodySchema.safeParse(response.data).data;
  const fallbackCode = CODES_BY_STATUS[status] ?? (status < 500 ? 'invalid_input' : 'internal');

  return new RequestError(body?.code ?? fallbackCode, body?.message ?? error.message, {
    status,
    fieldErrors: body?.fieldErrors,
    details: body?.details,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  });
}

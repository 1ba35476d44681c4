import axios from 'axios';

import { isConnectionError, RequestError } from '@/lib/requestError';

import { createSessionEndedError, toRequestError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface RequestOptions {
  body?: object;
  query?: object;
  idempotencyKey?: string;
  responseType?: 'json' | 'arraybuffer';
  /** Receives a share from 0 to 1. Each progress event restarts the timeout. */
  onUploadProgress?: (progress: number) => void;
}

export interface TransportOptions extends RequestOptions {
  accessToken?: string;
  /** Aborted when the request's session ends. */
  signal?: AbortSignal;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Resolves to the response body, and rejects with a `RequestError`. */
export type SendRequest<Options = RequestOptions> = <Body>(
  method: Method,
  path: string,
  options?: Options,
) => Promise<Body>;

export type HttpClient = SendRequest<TransportOptions>;

export function createHttpClient(
  apiUrl: string,
  reportReachability: (isServerReachable: boolean) => void,
): HttpClient {
  const instance = axios.create({ baseURL: apiUrl });

  return async <Body>(method: Method, path: string, options: TransportOptions = {}) => {
    const { accessToken, signal, responseType = 'json', onUploadProgress } = options;
    if (signal?.aborted) throw createSessionEndedError();

    // The `timeout` option of axios is total on Android, which would cut off a slow upload.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    let timeout = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    let isSettled = false;
    signal?.addEventListener('abort', abortRequest);

    function handleProgress({ progress = 0 }: { progress?: number }): void {
      // axios throttles progress events, so one can follow the response.
      if (isSettled) return;

      clearTimeout(timeout);
      timeout = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
      onUploadProgress?.(progress);
    }

    try {
      const { data } = await instance.request<Body>({
        method,
        url: path,
        params: options.query,
        data: options.body,
        responseType,
        headers: {
          Authorization: accessToken && `Bearer ${accessToken}`,
          'Idempotency-Key': options.idempotencyKey,
          // Without a body, axios would declare a form, which the server rejects.
          ...(options.body === undefined && { 'Content-Type': false }),
        },
        signal: controller.signal,
        onUploadProgress: onUploadProgress && handleProgress,
      });

      if (signal?.aborted) throw createSessionEndedError();
      if (typeof data === 'string' && data !== '') {
        throw new RequestError('network', `${method} ${path} returned a body that is not JSON`);
      }
      reportReachability(true);
      return data;
    } catch (cause) {
      if (signal?.aborted) throw createSessionEndedError();

      const error = toRequestError(cause);
      reportReachability(!isConnectionError(error));
      throw error;
    } finally {
      isSettled = true;
      clearTimeout(timeout);
      signal?.removeEventListener('abort', abortRequest);
    }
  };
}

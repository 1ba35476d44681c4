import type { TokenPair } from '@prepline/contract';
import { differenceInMinutes } from 'date-fns';

import type { DeviceAdapters } from '@/device/adapters';
import { hasErrorCode } from '@/lib/requestError';
import { ignoreError } from '@/lib/taskQueues';

import { createAuthApi } from '../api/auth';
import { createSessionEndedError, TokenRefreshError, toRequestError } from '../api/errors';
import type { HttpClient, Method, RequestOptions, SendRequest } from '../api/httpClient';

/** Access tokens last 15 minutes. */
const TOKEN_RENEWAL_AGE_MINUTES = 12;

interface SessionClientOptions {
  adapters: Pick<DeviceAdapters, 'tokenStore' | 'clock' | 'crashReporter'>;
  httpClient: HttpClient;
  /** Null after a launch, when only the refresh token is known. */
  accessToken: string | null;
  onAccessToken(accessToken: string): void;
  /** Called when the server rejects the refresh token. */
  onExpired(): void;
}

/** Sends requests as one session. No request of it outlives `close` or moves to another session. */
export interface SessionClient {
  signal: AbortSignal;
  sendRequest: SendRequest;
  getAccessToken(): Promise<string>;
  /** Refreshes unless `rejectedToken` has been replaced already. Parallel calls share one refresh. */
  replaceAccessToken(rejectedToken: string | null): Promise<string>;
  /** Aborts every request at once, and resolves when no refresh can write a token any more. */
  close(): Promise<void>;
}

export function createSessionClient(options: SessionClientOptions): SessionClient {
  const { httpClient } = options;
  const { tokenStore, clock, crashReporter } = options.adapters;
  const controller = new AbortController();
  const { signal } = controller;
  const authApi = createAuthApi((method, path, requestOptions) =>
    httpClient(method, path, { ...requestOptions, signal }),
  );

  let { accessToken } = options;
  let receivedAt = clock.getTime();
  let runningRefresh: Promise<string> | null = null;

  async function requestTokens(): Promise<TokenPair> {
    try {
      const refreshToken = await tokenStore.readRefreshToken();
      if (refreshToken !== null) return await authApi.refreshTokens(refreshToken);
    } catch (cause) {
      const error = toRequestError(cause);
      if (error.code !== 'unauthorized') throw new TokenRefreshError(error);
    }

    if (!signal.aborted) options.onExpired();
    throw createSessionEndedError();
  }

  async function refreshTokens(): Promise<string> {
    const { token, refreshToken } = await requestTokens();
    // The stored token stays valid while its successor is unused, so a failed write loses nothing.
    await tokenStore.writeRefreshToken(refreshToken).catch((error: unknown) => {
      crashReporter.recordError(error);
    });
    if (signal.aborted) throw createSessionEndedError();

    accessToken = token;
    receivedAt = clock.getTime();
    options.onAccessToken(token);
    return token;
  }

  async function replaceAccessToken(rejectedToken: string | null): Promise<string> {
    if (signal.aborted) throw createSessionEndedError();
    if (accessToken !== null && accessToken !== rejectedToken) return accessToken;

    runningRefresh ??= refreshTokens().finally(() => {
      runningRefresh = null;
    });
    return runningRefresh;
  }

  function getAccessToken(): Promise<string> {
    const isOld = differenceInMinutes(clock.getTime(), receivedAt) >= TOKEN_RENEWAL_AGE_MINUTES;
    return replaceAccessToken(isOld ? accessToken : null);
  }

  async function sendRequest<Body>(
    method: Method,
    path: string,
    requestOptions?: RequestOptions,
  ): Promise<Body> {
    const sendWithToken = (token: string): Promise<Body> =>
      httpClient(method, path, { ...requestOptions, accessToken: token, signal });
    const token = await getAccessToken();

    try {
      return await sendWithToken(token);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      return sendWithToken(await replaceAccessToken(token));
    }
  }

  async function close(): Promise<void> {
    controller.abort();
    await runningRefresh?.catch(ignoreError);
  }

  return { signal, sendRequest, getAccessToken, replaceAccessToken, close };
}

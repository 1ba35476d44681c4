import type {
  PasswordSignInInput,
  RequestCodeInput,
  SignInResult,
  TokenPair,
  VerifyCodeInput,
} from '@prepline/contract';

import type { SendRequest } from './httpClient';

export interface AuthApi {
  requestCode(body: RequestCodeInput): Promise<void>;
  verifyCode(body: VerifyCodeInput): Promise<SignInResult>;
  verifyPassword(body: PasswordSignInInput): Promise<SignInResult>;
  refreshTokens(refreshToken: string): Promise<TokenPair>;
  signOut(refreshToken: string): Promise<void>;
}

export function createAuthApi(sendRequest: SendRequest): AuthApi {
  return {
    requestCode: (body) => sendRequest('POST', '/auth/code/request', { body }),
    verifyCode: (body) => sendRequest('POST', '/auth/code/verify', { body }),
    verifyPassword: (body) => sendRequest('POST', '/auth/password', { body }),
    refreshTokens: (refreshToken) =>
      sendRequest('POST', '/auth/refresh', { body: { refreshToken } }),
    signOut: (refreshToken) => sendRequest('POST', '/auth/sign-out', { body: { refreshToken } }),
  };
}

import type { PushToken, SetPasswordInput, UpdateProfileInput, User } from '@prepline/contract';

import type { SendRequest } from './httpClient';

export interface MeApi {
  getProfile(): Promise<User>;
  updateProfile(body: UpdateProfileInput): Promise<User>;
  setPassword(body: SetPasswordInput): Promise<void>;
  registerPushToken(body: PushToken): Promise<void>;
}

export function createMeApi(sendRequest: SendRequest): MeApi {
  return {
    getProfile: () => sendRequest('GET', '/me'),
    updateProfile: (body) => sendRequest('PATCH', '/me', { body }),
    setPassword: (body) => sendRequest('PUT', '/me/password', { body }),
    registerPushToken: (body) => sendRequest('PUT', '/me/push-token', { body }),
  };
}

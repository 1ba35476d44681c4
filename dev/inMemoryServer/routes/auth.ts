import { randomUUID } from 'node:crypto';

import {
  passwordSignInSchema,
  refreshTokenSchema,
  requestCodeSchema,
  type SignInResult,
  type TokenPair,
  verifyCodeSchema,
} from '@prepline/contract';

import type { PublicRouteContext, Routes } from '../route';
import { ApiError, type ServerState } from '../state';

export const SIGN_IN_CODE = '481902';
export const PASSWORD = 'correct-password';

export function issueTokens(state: ServerState, userId: string): TokenPair {
  const tokens = { token: randomUUID(), refreshToken: randomUUID() };

  state.userIdsByAccessToken.set(tokens.token, userId);
  state.userIdsByRefreshToken.set(tokens.refreshToken, userId);
  return tokens;
}

function signIn(state: ServerState, email: string): SignInResult {
  const user = state.users.find((candidate) => candidate.email === email);

  if (!user) throw new ApiError('not_linked');
  return { ...issueTokens(state, user.id), user };
}

export const authRoutes: Routes<PublicRouteContext> = {
  'POST /auth/code/request'({ body }) {
    requestCodeSchema.parse(body);
  },

  'POST /auth/code/verify'({ state, body }) {
    const { email, code } = verifyCodeSchema.parse(body);

    if (code !== SIGN_IN_CODE) throw new ApiError('wrong_code');
    return signIn(state, email);
  },

  'POST /auth/password'({ state, body }) {
    const { email, password } = passwordSignInSchema.parse(body);

    if (password !== PASSWORD) throw new ApiError('wrong_password');
    return signIn(state, email);
  },

  'POST /auth/refresh'({ state, body }) {
    const userId = state.userIdsByRefreshToken.get(refreshTokenSchema.parse(body).refreshToken);

    if (userId === undefined) throw new ApiError('unauthorized');
    return issueTokens(state, userId);
  },

  'POST /auth/sign-out'({ state, body }) {
    state.userIdsByRefreshToken.delete(refreshTokenSchema.parse(body).refreshToken);
  },
};

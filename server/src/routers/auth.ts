import { normalizeIP } from '@fastify/rate-limit';
import {
  passwordSignInSchema,
  refreshTokenSchema,
  requestCodeSchema,
  signInResultSchema,
  tokenPairSchema,
  verifyCodeSchema,
} from '@prepline/contract';
import type { FastifyRequest } from 'fastify';

import { NO_CONTENT } from '../core/responses';
import type { Router } from '../core/router';
import { signInWithPassword } from '../services/accounts/passwords';
import { consumeAttempt, IP_ADDRESS_LIMIT } from '../services/accounts/rateLimits';
import { refreshSession, signOut } from '../services/accounts/sessions';
import { requestSignInCode, signInWithCode } from '../services/accounts/signInCodes';

const config = { access: 'public' } as const;

export const authRouter: Router = async (app, { context }) => {
  // `normalizeIP` maps an IPv6 address to its /64, all of which belongs to one client.
  const limitIpAddress = (request: FastifyRequest): Promise<void> =>
    consumeAttempt(context, IP_ADDRESS_LIMIT, normalizeIP(request.ip));
  const limitedOptions = { config, onRequest: limitIpAddress };

  app.post(
    '/auth/code/request',
    { ...limitedOptions, schema: { body: requestCodeSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await requestSignInCode(context, request.body.email);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/code/verify',
    {
      ...limitedOptions,
      schema: { body: verifyCodeSchema, response: { 200: signInResultSchema } },
    },
    (request) => signInWithCode(context, request.body),
  );

  app.post(
    '/auth/password',
    {
      ...limitedOptions,
      schema: { body: passwordSignInSchema, response: { 200: signInResultSchema } },
    },
    (request) => signInWithPassword(context, request.body),
  );

  app.post(
    '/auth/refresh',
    { ...limitedOptions, schema: { body: refreshTokenSchema, response: { 200: tokenPairSchema } } },
    (request) => refreshSession(context, request.body.refreshToken),
  );

  app.post(
    '/auth/sign-out',
    { config, schema: { body: refreshTokenSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await signOut(context, request.body.refreshToken);
      return reply.status(204).send();
    },
  );
};

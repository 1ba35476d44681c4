import {
  pushTokenSchema,
  setPasswordSchema,
  updateProfileSchema,
  userSchema,
} from '@prepline/contract';

import { NO_CONTENT } from '../core/responses';
import type { Router } from '../core/router';
import { setPassword } from '../services/accounts/passwords';
import { getProfile, updateProfile } from '../services/accounts/profile';
import { registerPushToken } from '../services/accounts/sessions';

export const meRouter: Router = async (app, { context }) => {
  app.get('/me', { schema: { response: { 200: userSchema } } }, (request) =>
    getProfile(context.database, request.serviceContext.user.id),
  );

  app.patch(
    '/me',
    { schema: { body: updateProfileSchema, response: { 200: userSchema } } },
    (request) => updateProfile(request.serviceContext, request.body),
  );

  app.put(
    '/me/password',
    { schema: { body: setPasswordSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await setPassword(request.serviceContext, request.body);
      return reply.status(204).send();
    },
  );

  app.put(
    '/me/push-token',
    { schema: { body: pushTokenSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await registerPushToken(request.serviceContext, request.body);
      return reply.status(204).send();
    },
  );
};

import {
  idParamsSchema,
  inviteMemberSchema,
  memberListSchema,
  memberSchema,
  updateMemberSchema,
} from '@prepline/contract';

import { NO_CONTENT } from '../core/responses';
import type { Router } from '../core/router';
import { listMembers } from '../services/admin/memberQueries';
import {
  inviteMember,
  removeMember,
  resendInvitation,
  updateMember,
} from '../services/admin/members';

const config = { access: 'coordinator' } as const;
const params = idParamsSchema;

export const adminMembersRouter: Router = async (app, { context }) => {
  app.get(
    '/admin/members',
    { config, schema: { response: { 200: memberListSchema } } },
    async (request) => ({
      members: await listMembers(context.database, request.serviceContext.user.dealerId),
    }),
  );

  app.post(
    '/admin/members',
    { config, schema: { body: inviteMemberSchema, response: { 200: memberSchema } } },
    (request) => inviteMember(request.serviceContext, request.body),
  );

  app.patch(
    '/admin/members/:id',
    { config, schema: { params, body: updateMemberSchema, response: { 200: memberSchema } } },
    (request) => updateMember(request.serviceContext, request.params.id, request.body),
  );

  app.delete(
    '/admin/members/:id',
    { config, schema: { params, response: NO_CONTENT } },
    async (request, reply) => {
      await removeMember(request.serviceContext, request.params.id);
      return reply.status(204).send();
    },
  );

  app.post(
    '/admin/members/:id/invitation',
    { config, schema: { params, response: NO_CONTENT } },
    async (request, reply) => {
      await resendInvitation(request.serviceContext, request.params.id);
      return reply.status(204).send();
    },
  );
};

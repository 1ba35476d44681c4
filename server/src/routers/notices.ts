import { markNoticesReadSchema, noticePageSchema, noticeQuerySchema } from '@prepline/contract';

import { NO_CONTENT } from '../core/responses';
import type { Router } from '../core/router';
import { listNotices, markNoticesRead } from '../services/notices/noticeList';

export const noticesRouter: Router = async (app) => {
  app.get(
    '/notices',
    { schema: { querystring: noticeQuerySchema, response: { 200: noticePageSchema } } },
    ({ serviceContext, query }) => listNotices(serviceContext, query.cursor),
  );

  app.post(
    '/notices/read',
    { schema: { body: markNoticesReadSchema, response: NO_CONTENT } },
    async (request, reply) => {
      await markNoticesRead(request.serviceContext, request.body);
      return reply.status(204).send();
    },
  );
};

import {
  createTemplateSchema,
  flowTemplateSchema,
  idParamsSchema,
  templateListSchema,
  updateTemplateSchema,
} from '@prepline/contract';

import { NO_CONTENT } from '../core/responses';
import type { Router } from '../core/router';
import { listTemplates } from '../services/templates/readTemplates';
import {
  createTemplate,
  deleteTemplate,
  updateTemplate,
} from '../services/templates/writeTemplates';

const config = { access: 'coordinator' } as const;
const response = { 200: flowTemplateSchema };

export const adminTemplatesRouter: Router = async (app) => {
  app.get(
    '/admin/templates',
    { config, schema: { response: { 200: templateListSchema } } },
    async ({ serviceContext: { database, user } }) => ({
      templates: await listTemplates(database, user.dealerId),
    }),
  );

  app.post(
    '/admin/templates',
    { config, schema: { body: createTemplateSchema, response } },
    ({ serviceContext, body }) => createTemplate(serviceContext, body),
  );

  app.patch(
    '/admin/templates/:id',
    { config, schema: { params: idParamsSchema, body: updateTemplateSchema, response } },
    ({ serviceContext, params, body }) => updateTemplate(serviceContext, params.id, body),
  );

  app.delete(
    '/admin/templates/:id',
    { config, schema: { params: idParamsSchema, response: NO_CONTENT } },
    async ({ serviceContext, params }, reply) => {
      await deleteTemplate(serviceContext, params.id);
      return reply.status(204).send();
    },
  );
};

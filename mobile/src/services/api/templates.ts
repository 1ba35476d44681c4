import type {
  CreateTemplateInput,
  FlowTemplate,
  TemplateList,
  UpdateTemplateInput,
} from '@prepline/contract';

import type { SendRequest } from './httpClient';

export interface TemplatesApi {
  listTemplates(): Promise<TemplateList>;
  createTemplate(body: CreateTemplateInput): Promise<FlowTemplate>;
  updateTemplate(templateId: string, body: UpdateTemplateInput): Promise<FlowTemplate>;
  deleteTemplate(templateId: string): Promise<void>;
}

export function createTemplatesApi(sendRequest: SendRequest): TemplatesApi {
  return {
    listTemplates: () => sendRequest('GET', '/admin/templates'),
    createTemplate: (body) => sendRequest('POST', '/admin/templates', { body }),
    updateTemplate: (templateId, body) =>
      sendRequest('PATCH', `/admin/templates/${templateId}`, { body }),
    deleteTemplate: (templateId) => sendRequest('DELETE', `/admin/templates/${templateId}`),
  };
}

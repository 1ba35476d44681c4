import type { FlowTemplate, TemplateStep } from '@prepline/contract';
import { and, eq, type SQL } from 'drizzle-orm';

import type { Database } from '../../core/database';
import { createNotFoundError } from '../../core/errors';
import { buildJsonArray, buildJsonObject, buildSubquery } from '../../core/sqlJson';
import { stations } from '../../models/facilities';
import { flowTemplates, templateSteps } from '../../models/templates';
import { compareNames } from '../nameOrder';

const stepJson = buildJsonObject<TemplateStep>({
  stationId: templateSteps.stationId,
  stationName: buildSubquery(stations.name, {
    from: stations,
    where: eq(stations.id, templateSteps.stationId),
  }),
  description: templateSteps.description,
  expectedMinutes: templateSteps.expectedMinutes,
  checklist: templateSteps.checklist,
});

const templateJson = buildJsonObject<FlowTemplate>({
  id: flowTemplates.id,
  name: flowTemplates.name,
  steps: buildJsonArray(stepJson, {
    from: templateSteps,
    where: eq(templateSteps.templateId, flowTemplates.id),
    orderBy: [templateSteps.sequence],
  }),
});

export async function listTemplates(
  database: Database,
  dealerId: string,
  filter?: SQL,
): Promise<FlowTemplate[]> {
  const rows = await database
    .select({ template: templateJson })
    .from(flowTemplates)
    .where(and(eq(flowTemplates.dealerId, dealerId), filter));

  return rows
    .map(({ template }) => template)
    .sort((first, second) => compareNames(first.name, second.name));
}

export async function getTemplate(
  database: Database,
  dealerId: string,
  templateId: string,
): Promise<FlowTemplate> {
  const [template] = await listTemplates(database, dealerId, eq(flowTemplates.id, templateId));

  if (!template) throw createNotFoundError('Template', templateId);
  return template;
}

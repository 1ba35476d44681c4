import type { FlowTemplate, TemplateStep } from '@prepline/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../../core/database';
import { createNotFoundError } from '../../core/errors';
import { stations } from '../../models/facilities';
import { flowTemplates, templateSteps } from '../../models/templates';

export function listTemplates(
  database: Database,
  dealerId: string,
  condition?: SQL,
): Promise<FlowTemplate[]> {
  return database
    .select({
      id: flowTemplates.id,
      name: flowTemplates.name,
      steps: sql<TemplateStep[]>`json_agg(json_build_object(
        'stationId', ${templateSteps.stationId},
        'stationName', ${stations.name},
        'description', ${templateSteps.description},
        'expectedMinutes', ${templateSteps.expectedMinutes},
        'checklist', ${templateSteps.checklist}
      ) order by ${templateSteps.sequence})`,
    })
    .from(flowTemplates)
    .innerJoin(templateSteps, eq(templateSteps.templateId, flowTemplates.id))
    .innerJoin(stations, eq(stations.id, templateSteps.stationId))
    .where(and(eq(flowTemplates.dealerId, dealerId), condition))
    .groupBy(flowTemplates.id)
    .orderBy(sql`lower(${flowTemplates.name})`);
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

import type {
  CreateTemplateInput,
  FlowTemplate,
  StepInput,
  UpdateTemplateInput,
} from '@prepline/contract';
import { eq } from 'drizzle-orm';

import type { RequestContext } from '../../core/context';
import { getOnlyRow } from '../../core/errors';
import { flowTemplates, templateSteps } from '../../models/templates';
import { createDuplicateHandler } from '../admin/duplicateNames';
import { runUserWrite, type DealerWrite } from '../dealerWrite';
import { getActiveStation } from '../scope';
import { getTemplate } from './readTemplates';

const rejectDuplicateName = createDuplicateHandler('flow_templates_name_unique', 'name');

async function replaceSteps(
  { database, dealerId }: DealerWrite,
  templateId: string,
  steps: StepInput[],
): Promise<void> {
  for (const { stationId } of steps) await getActiveStation(database, dealerId, stationId);

  await database.delete(templateSteps).where(eq(templateSteps.templateId, templateId));
  await database.insert(templateSteps).values(
    steps.map((step, index) => ({
      ...step,
      templateId,
      sequence: index + 1,
      checklist: step.checklist ?? [],
    })),
  );
}

export function createTemplate(
  context: RequestContext,
  { name, steps }: CreateTemplateInput,
): Promise<FlowTemplate> {
  return runUserWrite(context, async (write) => {
    const { database, dealerId } = write;
    const { id } = getOnlyRow(
      await database.insert(flowTemplates).values({ dealerId, name }).returning(),
    );

    await replaceSteps(write, id, steps);
    return getTemplate(database, dealerId, id);
  }).catch(rejectDuplicateName);
}

export function updateTemplate(
  context: RequestContext,
  templateId: string,
  { name, steps }: UpdateTemplateInput,
): Promise<FlowTemplate> {
  return runUserWrite(context, async (write) => {
    const { database, dealerId } = write;
    const { id } = await getTemplate(database, dealerId, templateId);

    if (name) await database.update(flowTemplates).set({ name }).where(eq(flowTemplates.id, id));
    if (steps) await replaceSteps(write, id, steps);
    return getTemplate(database, dealerId, id);
  }).catch(rejectDuplicateName);
}

export function deleteTemplate(context: RequestContext, templateId: string): Promise<void> {
  return runUserWrite(context, async ({ database, dealerId }) => {
    const { id } = await getTemplate(database, dealerId, templateId);

    await database.delete(flowTemplates).where(eq(flowTemplates.id, id));
  });
}

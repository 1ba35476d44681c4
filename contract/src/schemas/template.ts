import * as z from 'zod';

import { MAX_TEMPLATE_STEP_COUNT } from '../limits';
import { idSchema, nameInputSchema } from './fields';
import { stepInputSchema } from './orderInput';

export const templateStepSchema = z.object({
  stationId: idSchema,
  stationName: z.string(),
  description: z.string(),
  expectedMinutes: z.int().nullable(),
  checklist: z.array(z.string()),
});
export type TemplateStep = z.infer<typeof templateStepSchema>;

export const flowTemplateSchema = z.object({
  id: idSchema,
  name: z.string(),
  steps: z.array(templateStepSchema),
});
export type FlowTemplate = z.infer<typeof flowTemplateSchema>;

/** Response of `GET /admin/templates`. */
export const templateListSchema = z.object({ templates: z.array(flowTemplateSchema) });
export type TemplateList = z.infer<typeof templateListSchema>;

/** Body of `POST /admin/templates`. Each step depends on the one before it. */
export const createTemplateSchema = z.object({
  name: nameInputSchema,
  steps: z.array(stepInputSchema).min(1).max(MAX_TEMPLATE_STEP_COUNT),
});
export type CreateTemplateInput = z.infer<typeof createTemplateSchema>;

/** Body of `PATCH /admin/templates/:id`. `steps` replaces all steps. */
export const updateTemplateSchema = createTemplateSchema.partial();
export type UpdateTemplateInput = z.infer<typeof updateTemplateSchema>;

import { createTemplateSchema, MAX_TEMPLATE_STEP_COUNT } from '@prepline/contract';
import * as z from 'zod';

import { stepFormSchema } from './stepForm';

export const templateFormSchema = createTemplateSchema.extend({
  steps: z.array(stepFormSchema).min(1).max(MAX_TEMPLATE_STEP_COUNT),
});
export type TemplateFormValues = z.infer<typeof templateFormSchema>;

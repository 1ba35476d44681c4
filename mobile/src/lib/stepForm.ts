import { MAX_NAME_LENGTH, normalizeName, stepInputSchema } from '@prepline/contract';
import * as z from 'zod';

/** The fields of `StepFields`. Checklist rows that were left blank are dropped. */
export const stepFormSchema = stepInputSchema.extend({
  checklist: z
    .array(z.string().overwrite(normalizeName).max(MAX_NAME_LENGTH))
    .overwrite((labels) => labels.filter((label) => label !== '')),
});
export type StepFormValues = z.infer<typeof stepFormSchema>;

export const EMPTY_STEP: StepFormValues = {
  stationId: '',
  description: '',
  expectedMinutes: null,
  checklist: [],
};

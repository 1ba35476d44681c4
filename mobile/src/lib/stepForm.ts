import {
  createOrderSchema,
  idSchema,
  MAX_NAME_LENGTH,
  normalizeName,
  stepInputSchema,
  type Order,
} from '@prepline/contract';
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

const sequenceSchema = z
  .string()
  .transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN))
  .pipe(createOrderSchema.shape.sequence);

/** `sequence` and `dependsOnId` are null while they follow the vehicle's last order. */
export const newOrderFormSchema = stepFormSchema.extend({
  vehicleId: idSchema,
  sequence: sequenceSchema.nullable(),
  dependsOnId: z.string().nullable(),
});
export type NewOrderFormInput = z.input<typeof newOrderFormSchema>;
export type NewOrderFormValues = z.output<typeof newOrderFormSchema>;

export const editStepFormSchema = stepFormSchema.extend({ dependsOnId: z.string() });
export type EditStepFormValues = z.infer<typeof editStepFormSchema>;

/** The value of `dependsOnId` in a form for a step that depends on nothing. */
export const NO_DEPENDENCY = '';

export function getEditStepValues(order: Order): EditStepFormValues {
  return {
    stationId: order.stationId,
    description: order.description,
    expectedMinutes: order.expectedMinutes,
    checklist: order.checklist.map((item) => item.label),
    dependsOnId: order.dependsOnId ?? NO_DEPENDENCY,
  };
}

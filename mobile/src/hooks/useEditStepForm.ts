import type { Order } from '@prepline/contract';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { pickChangedFields } from '@/lib/changedFields';
import { hasErrorCode } from '@/lib/requestError';
import {
  editStepFormSchema,
  getEditStepValues,
  NO_DEPENDENCY,
  type EditStepFormValues,
} from '@/lib/stepForm';

import { useAppForm } from './useAppForm';
import { useAppServices } from './useAppServices';
import { useDiscardGuard } from './useDiscardGuard';
import { useFeedback } from './useFeedback';
import { useFormSubmission, type FormSubmission } from './useFormSubmission';
import { useIdempotencyKey } from './useIdempotencyKey';
import { useVehicleRefresh } from './useVehicles';

export interface EditStepForm {
  form: UseFormReturn<EditStepFormValues, unknown, EditStepFormValues>;
  submission: FormSubmission;
}

export function useEditStepForm(order: Order): EditStepForm {
  const { t } = useTranslation();
  const { api, orderCommands } = useAppServices();
  const { showSuccess } = useFeedback();
  const getKey = useIdempotencyKey();
  const refreshVehicles = useVehicleRefresh();
  // `order` follows live updates; a save must carry the version that the form was filled from.
  const [baseOrder, setBaseOrder] = useState(order);

  const form = useAppForm(editStepFormSchema, getEditStepValues(baseOrder));
  const { closeScreen } = useDiscardGuard(form.formState.isDirty);

  async function rebaseForm(changes: Partial<EditStepFormValues>): Promise<void> {
    const { order: latestOrder } = await api.orders.getOrderDetail(order.id);
    const latestValues = getEditStepValues(latestOrder);

    setBaseOrder(latestOrder);
    form.reset(latestValues);
    form.reset({ ...latestValues, ...changes }, { keepDefaultValues: true });
  }

  async function saveStep(values: EditStepFormValues): Promise<void> {
    const changes = pickChangedFields(getEditStepValues(baseOrder), values);
    const dependsOnId = changes.dependsOnId === NO_DEPENDENCY ? null : changes.dependsOnId;

    try {
      await orderCommands.editOrder(
        order.id,
        { ...changes, dependsOnId, version: baseOrder.version },
        getKey(values),
      );
    } catch (error) {
      if (hasErrorCode(error, 'version_conflict')) await rebaseForm(changes);
      throw error;
    }

    refreshVehicles();
    showSuccess(t('planning.editStep.saved'));
    closeScreen();
  }

  const submission = useFormSubmission(form, saveStep, (error) =>
    hasErrorCode(error, 'invalid_input') && error.details.reason === 'dependency_cycle'
      ? { name: 'dependsOnId', message: t('planning.order.cycle') }
      : null,
  );

  return { form, submission };
}

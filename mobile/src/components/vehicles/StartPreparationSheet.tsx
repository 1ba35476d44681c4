import { startPreparationSchema, type Vehicle } from '@prepline/contract';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TemplateField } from '@/components/planning/TemplateField';
import { FormSheet } from '@/components/ui/FormSheet';
import { useAppForm } from '@/hooks/useAppForm';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { usePreparationStart } from '@/hooks/usePreparationStart';
import { getVehicleName, joinParts } from '@/lib/formatters';
import { hasErrorCode } from '@/lib/requestError';

import { DueDateField } from './DueDateField';

export function StartPreparationSheet({
  vehicle,
  onClose,
}: {
  vehicle: Vehicle;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const startPreparation = usePreparationStart();
  const form = useAppForm(startPreparationSchema, { templateId: null, dueAt: null });

  const submission = useFormSubmission(form, async (input) => {
    try {
      await startPreparation(vehicle, input);
    } catch (error) {
      if (!hasErrorCode(error, 'in_use')) throw error;
      showError(t('vehicles.preparation.inProgress'));
    }
    onClose();
  });

  return (
    <FormSheet
      title={t('vehicles.preparation.title')}
      subtitle={joinParts(vehicle.regNo, getVehicleName(vehicle))}
      submission={submission}
      submitLabel={t('vehicles.preparation.save')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="templateId"
        render={({ field }) => <TemplateField value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={form.control}
        name="dueAt"
        render={({ field }) => <DueDateField value={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  );
}

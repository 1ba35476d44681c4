import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StepFields } from '@/components/planning/StepFields';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { useAppForm } from '@/hooks/useAppForm';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { EMPTY_STEP, stepFormSchema, type StepFormValues } from '@/lib/stepForm';

interface StepSheetProps {
  stepNumber: number;
  /** Omitted for a new step. */
  step?: StepFormValues;
  onSave: (step: StepFormValues) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function StepSheet({
  stepNumber,
  step,
  onSave,
  onRemove,
  onClose,
}: StepSheetProps): ReactNode {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  const form = useAppForm(stepFormSchema, step ?? EMPTY_STEP);
  const submission = useFormSubmission(form, (values) => {
    onSave(values);
    onClose();
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('templates.removeStepTitle', { number: stepNumber }),
      message: step?.description,
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    onRemove();
    onClose();
  }

  return (
    <FormSheet
      title={t('templates.stepTitle', { number: stepNumber })}
      submission={submission}
      submitLabel={t(step ? 'common.done' : 'common.add')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <StepFields />
      </FormProvider>
      {step && (
        <Button
          variant="dangerSecondary"
          isCompact
          icon="delete"
          label={t('templates.removeStep')}
          onPress={() => void confirmRemoval()}
        />
      )}
    </FormSheet>
  );
}

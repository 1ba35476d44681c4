import {
  BOOKING_STEP_MINUTES,
  DEFAULT_BOOKING_MINUTES,
  MAX_BOOKING_MINUTES,
  MAX_DESCRIPTION_LENGTH,
  MIN_BOOKING_MINUTES,
} from '@prepline/contract';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { Stepper } from '@/components/ui/Stepper';
import { useFormatters } from '@/hooks/useFormatters';
import type { StepFormValues } from '@/lib/stepForm';

import { ChecklistEditor } from './ChecklistEditor';
import { StationSelect } from './StationSelect';

interface StepFieldsProps {
  stationHint?: string;
  /** Fields that follow the description. */
  children?: ReactNode;
}

/** The work of an order or a template step. Needs a `FormProvider` whose values include `StepFormValues`. */
export function StepFields({ stationHint, children }: StepFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { control } = useFormContext<StepFormValues>();
  const station = useController({ control, name: 'stationId' });
  const duration = useController({ control, name: 'expectedMinutes' });
  const checklist = useController({ control, name: 'checklist' });

  const minutes = duration.field.value ?? DEFAULT_BOOKING_MINUTES;

  return (
    <>
      <StationSelect
        value={station.field.value}
        onChange={station.field.onChange}
        hint={stationHint}
        error={station.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('planning.step.description')}
        placeholder={t('planning.step.descriptionPlaceholder')}
        multiline
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
      {children}
      <Stepper
        label={t('planning.step.expectedTime')}
        value={minutes}
        valueText={formatDuration(minutes)}
        min={MIN_BOOKING_MINUTES}
        max={MAX_BOOKING_MINUTES}
        step={BOOKING_STEP_MINUTES}
        onChange={duration.field.onChange}
      />
      <ChecklistEditor
        value={checklist.field.value}
        onChange={checklist.field.onChange}
        getError={(index) => checklist.formState.errors.checklist?.[index]?.message}
      />
    </>
  );
}

import type { OrderDetail } from '@prepline/contract';
import type { ReactNode } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CorrectionFooter } from '@/components/planning/CorrectionFooter';
import { DependencySelect } from '@/components/planning/DependencySelect';
import { StepFields } from '@/components/planning/StepFields';
import { StepSummary } from '@/components/planning/StepSummary';
import { UnstartedOrderGate } from '@/components/planning/UnstartedOrderGate';
import { ScreenHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useEditStepForm } from '@/hooks/useEditStepForm';
import { listDependencyCandidates } from '@/lib/flowPlanning';

export function EditStepScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <UnstartedOrderGate title={t('planning.editStep.title')}>
      {(detail) => <EditStepForm detail={detail} />}
    </UnstartedOrderGate>
  );
}

function EditStepForm({ detail: { order, flow } }: { detail: OrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { form, submission } = useEditStepForm(order);
  const candidates = listDependencyCandidates(flow, order);

  return (
    <Screen
      header={<ScreenHeader title={t('planning.editStep.title')} isForm />}
      footer={
        <CorrectionFooter
          submission={submission}
          submitLabel={t('common.save')}
          conflictMessage={t('planning.editStep.conflictMessage')}
        />
      }
    >
      <StepSummary order={order} />
      <FormProvider {...form}>
        <StepFields
          stationHint={
            order.bookedStart === null ? undefined : t('planning.editStep.bookingDropped')
          }
        >
          <Controller
            control={form.control}
            name="dependsOnId"
            render={({ field, fieldState }) => (
              <DependencySelect
                steps={candidates}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        </StepFields>
      </FormProvider>
    </Screen>
  );
}

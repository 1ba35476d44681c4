import type { Order } from '@prepline/contract';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CorrectionFooter } from '@/components/planning/CorrectionFooter';
import { StepFields } from '@/components/planning/StepFields';
import { StepSummary } from '@/components/planning/StepSummary';
import { UnstartedOrderGate } from '@/components/planning/UnstartedOrderGate';
import { ScreenHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppServices } from '@/hooks/useAppServices';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useVehicleRefresh } from '@/hooks/useVehicles';
import { hasErrorCode } from '@/lib/requestError';
import { EMPTY_STEP, stepFormSchema } from '@/lib/stepForm';

export function InsertStepScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <UnstartedOrderGate title={t('planning.insertStep.title')}>
      {({ order }) => <InsertStepForm order={order} />}
    </UnstartedOrderGate>
  );
}

function InsertStepForm({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const { orderCommands } = useAppServices();
  const { showSuccess } = useFeedback();
  const getKey = useIdempotencyKey();
  const refreshVehicles = useVehicleRefresh();
  // Null once a conflict has pointed the user to the current order.
  const [openedVersion, setOpenedVersion] = useState<number | null>(order.version);
  const form = useAppForm(stepFormSchema, EMPTY_STEP);
  const { closeScreen } = useDiscardGuard(form.formState.isDirty);

  const submission = useFormSubmission(form, async (step) => {
    const key = getKey(step);

    try {
      await orderCommands.insertOrder(
        order.id,
        { ...step, id: key, version: openedVersion ?? order.version },
        key,
      );
    } catch (error) {
      if (hasErrorCode(error, 'version_conflict')) setOpenedVersion(null);
      throw error;
    }

    refreshVehicles();
    showSuccess(t('planning.insertStep.saved'));
    closeScreen();
  });

  return (
    <Screen
      header={<ScreenHeader title={t('planning.insertStep.title')} isForm />}
      footer={
        <CorrectionFooter
          submission={submission}
          submitLabel={t('planning.insertStep.save')}
          conflictMessage={t('planning.insertStep.conflictMessage')}
        />
      }
    >
      <StepSummary order={order}>
        <Text variant="caption" color="textSecondary">
          {t('planning.insertStep.hint')}
        </Text>
      </StepSummary>
      <FormProvider {...form}>
        <StepFields />
      </FormProvider>
    </Screen>
  );
}

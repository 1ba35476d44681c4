import type { VehicleDetail } from '@prepline/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { UnloadedForm } from '@/components/planning/FormPlaceholder';
import { FormFooter } from '@/components/ui/FormFooter';
import { ScreenHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { DueDateField } from '@/components/vehicles/DueDateField';
import { VehicleFactsFields } from '@/components/vehicles/VehicleFactsFields';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppServices } from '@/hooks/useAppServices';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useVehicleDetail, useVehicleRefresh } from '@/hooks/useVehicles';
import { pickChangedFields } from '@/lib/changedFields';
import { hasErrorCode } from '@/lib/requestError';
import {
  getVehicleFacts,
  vehicleFactsFormSchema,
  type VehicleFactsFormValues,
} from '@/lib/vehicleForm';

export function EditVehicleScreen(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const query = useVehicleDetail(vehicleId);

  return query.data ? (
    <EditVehicleForm detail={query.data} />
  ) : (
    <UnloadedForm title={t('vehicles.edit.title')} query={query} />
  );
}

function EditVehicleForm({ detail }: { detail: VehicleDetail }): ReactNode {
  const { t } = useTranslation();
  const { api } = useAppServices();
  const { showSuccess } = useFeedback();
  const getKey = useIdempotencyKey();
  const refreshVehicles = useVehicleRefresh();
  const [originalFacts] = useState(() => getVehicleFacts(detail));
  const form = useAppForm(vehicleFactsFormSchema, originalFacts);
  const { closeScreen } = useDiscardGuard(form.formState.isDirty);

  async function saveVehicle(facts: VehicleFactsFormValues): Promise<void> {
    const changes = pickChangedFields(originalFacts, facts);
    await api.vehicles.updateVehicle(detail.vehicle.id, changes, getKey(changes));

    refreshVehicles();
    showSuccess(t('vehicles.edit.saved'));
    closeScreen();
  }

  const submission = useFormSubmission(form, saveVehicle, (error) =>
    hasErrorCode(error, 'duplicate')
      ? { name: 'regNo', message: t('vehicles.form.duplicateRegNo') }
      : null,
  );

  return (
    <Screen
      header={<ScreenHeader title={t('vehicles.edit.title')} isForm />}
      footer={<FormFooter label={t('common.save')} submission={submission} />}
    >
      <FormProvider {...form}>
        <VehicleFactsFields />
      </FormProvider>
      {detail.preparations[0]?.finishedAt === null && (
        <Controller
          control={form.control}
          name="dueAt"
          render={({ field }) => <DueDateField value={field.value} onChange={field.onChange} />}
        />
      )}
    </Screen>
  );
}

import type { Facility } from '@prepline/contract';
import type { ReactNode } from 'react';
import { Controller, FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TemplateField } from '@/components/planning/TemplateField';
import { FormFooter } from '@/components/ui/FormFooter';
import { ScreenHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useNewVehicleForm } from '@/hooks/useNewVehicleForm';
import type { VehicleLocation } from '@/lib/vehicleForm';

import { DueDateField } from './DueDateField';
import { DuplicateVehicleSheet } from './DuplicateVehicleSheet';
import { ParkingFields } from './ParkingFields';
import { VehicleFactsFields } from './VehicleFactsFields';

export function NewVehicleForm({ facilities }: { facilities: readonly Facility[] }): ReactNode {
  const { t } = useTranslation();
  const {
    form,
    submission,
    isForOrder,
    orderCount,
    duplicate,
    dismissDuplicate,
    continueWithVehicle,
  } = useNewVehicleForm(facilities);
  const { control } = form;
  const [facilityId, locationText] = useWatch({ control, name: ['facilityId', 'locationText'] });

  function changeLocation(location: VehicleLocation): void {
    form.setValue('facilityId', location.facilityId, { shouldDirty: true });
    form.setValue('locationText', location.locationText, { shouldDirty: true });
  }

  const submitLabel =
    orderCount > 0
      ? t('planning.newVehicle.saveWithOrders', { count: orderCount })
      : t('planning.newVehicle.save');

  return (
    <Screen
      header={<ScreenHeader title={t('planning.newVehicle.title')} isForm />}
      footer={<FormFooter label={submitLabel} submission={submission} />}
    >
      <FormProvider {...form}>
        <VehicleFactsFields autoFocus />
      </FormProvider>
      <ParkingFields
        facilities={facilities}
        value={{ facilityId, locationText }}
        onChange={changeLocation}
      />
      <Controller
        control={control}
        name="dueAt"
        render={({ field }) => <DueDateField value={field.value} onChange={field.onChange} />}
      />
      {!isForOrder && (
        <Controller
          control={control}
          name="templateId"
          render={({ field }) => <TemplateField value={field.value} onChange={field.onChange} />}
        />
      )}

      {duplicate && (
        <DuplicateVehicleSheet
          duplicate={duplicate}
          isForOrder={isForOrder}
          onContinue={continueWithVehicle}
          onClose={dismissDuplicate}
        />
      )}
    </Screen>
  );
}

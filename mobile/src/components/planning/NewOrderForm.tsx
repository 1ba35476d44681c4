import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ScreenHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { Row } from '@/components/ui/Stack';
import { VehiclePickerSheet } from '@/components/vehicles/VehiclePickerSheet';
import { useNewOrderForm } from '@/hooks/useNewOrderForm';
import { useNow } from '@/hooks/useNow';
import { getErrorMessage } from '@/lib/errorMessages';
import { isStartingPreparation } from '@/lib/flowPlanning';
import { getVehicleName, joinParts } from '@/lib/formatters';

import { PositionFields } from './PositionFields';
import { StepFields } from './StepFields';

/** The vehicle is a route parameter, so that New vehicle can set it when it returns here. */
export function NewOrderForm({ vehicleId }: { vehicleId: string }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { form, vehicleQuery, steps, closingSubmission, chainingSubmission, chainedCount, error } =
    useNewOrderForm(vehicleId);
  const [isPickingVehicle, setIsPickingVehicle] = useState(false);

  const detail = vehicleQuery.data;
  const loadError =
    !detail && vehicleQuery.error ? getErrorMessage(t, vehicleQuery.error) : undefined;

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Row align="stretch">
        <Button
          label={t('planning.newOrder.saveAndAddNext')}
          variant="secondary"
          isLocked={closingSubmission.isSubmitting}
          onPress={chainingSubmission.submit}
          style={styles.chainButton}
        />
        <Button
          label={t('common.save')}
          isLocked={chainingSubmission.isSubmitting}
          onPress={closingSubmission.submit}
          style={styles.saveButton}
        />
      </Row>
    </>
  );

  return (
    <Screen
      // Each chained order starts at the top, where its station is chosen.
      key={chainedCount}
      header={<ScreenHeader title={t('planning.newOrder.title')} isForm />}
      footer={footer}
    >
      <SelectField
        label={t('planning.order.vehicle')}
        icon="search"
        value={detail && joinParts(detail.vehicle.regNo, getVehicleName(detail.vehicle))}
        placeholder={vehicleQuery.isLoading ? t('common.loading') : undefined}
        error={form.formState.errors.vehicleId?.message ?? loadError}
        onPress={() => setIsPickingVehicle(true)}
      />
      {detail && isStartingPreparation(detail, now) && (
        <Banner tone="primary" icon="info" message={t('planning.newOrder.newPreparation')} />
      )}
      <FormProvider {...form}>
        <StepFields>
          <PositionFields steps={steps} />
        </StepFields>
      </FormProvider>

      {isPickingVehicle && (
        <VehiclePickerSheet
          onSelect={(id) => router.setParams({ vehicleId: id })}
          onClose={() => setIsPickingVehicle(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ chainButton: { flex: 5 }, saveButton: { flex: 3 } });

import { moveVehicleSchema, normalizeName, type Vehicle } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocationPicker } from '@/components/facilities/LocationPicker';
import { FieldError } from '@/components/ui/Field';
import { FormSheet } from '@/components/ui/FormSheet';
import { useAppForm } from '@/hooks/useAppForm';
import { useAppServices } from '@/hooks/useAppServices';
import { useFacilities } from '@/hooks/useFacilities';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormSubmission } from '@/hooks/useFormSubmission';
import { useIdempotencyKey } from '@/hooks/useIdempotencyKey';
import { useVehicleRefresh } from '@/hooks/useVehicles';
import { joinParts } from '@/lib/formatters';

import { FacilitySelect } from './FacilitySelect';

export function MoveVehicleSheet({
  vehicle,
  onClose,
}: {
  vehicle: Vehicle;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { api } = useAppServices();
  const { showSuccess } = useFeedback();
  const { data: facilities = [] } = useFacilities();
  const getKey = useIdempotencyKey();
  const refreshVehicles = useVehicleRefresh();

  // The vehicle's own facility may have been deleted.
  const defaultFacility = facilities.find(({ id }) => id === vehicle.facilityId) ?? facilities[0];
  const form = useAppForm(moveVehicleSchema, {
    facilityId: defaultFacility?.id ?? vehicle.facilityId,
    locationText: '',
  });
  const { field: facilityField } = useController({ control: form.control, name: 'facilityId' });
  const { field: locationField, fieldState } = useController({
    control: form.control,
    name: 'locationText',
  });

  const locations = facilities.find(({ id }) => id === facilityField.value)?.locations ?? [];
  const location = normalizeName(locationField.value);
  const isFreeText = location !== '' && !locations.some(({ label }) => label === location);

  const submission = useFormSubmission(form, async (input) => {
    await api.vehicles.moveVehicle(vehicle.id, input, getKey(input));

    refreshVehicles();
    showSuccess(t('vehicles.move.saved', { regNo: vehicle.regNo, location: input.locationText }));
    onClose();
  });

  function changeFacility(facilityId: string): void {
    facilityField.onChange(facilityId);
    if (!isFreeText) form.resetField('locationText');
  }

  return (
    <FormSheet
      title={t('vehicles.move.title')}
      subtitle={joinParts(
        vehicle.regNo,
        vehicle.locationText && t('vehicles.move.current', { location: vehicle.locationText }),
      )}
      submission={submission}
      submitLabel={
        location === '' ? t('vehicles.move.title') : t('vehicles.move.save', { location })
      }
      isDirty={isFreeText}
      onClose={onClose}
    >
      {facilities.length > 1 && (
        <FacilitySelect
          facilities={facilities}
          value={facilityField.value}
          onChange={changeFacility}
        />
      )}
      {fieldState.error && location === '' && (
        <FieldError message={t('vehicles.move.locationRequired')} />
      )}
      <LocationPicker
        key={facilityField.value}
        locations={locations}
        currentText={facilityField.value === vehicle.facilityId ? vehicle.locationText : ''}
        value={locationField.value}
        onChange={locationField.onChange}
      />
    </FormSheet>
  );
}

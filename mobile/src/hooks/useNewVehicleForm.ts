import { createVehicleSchema, type CreateVehicleInput, type Facility } from '@prepline/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/lib/requestError';
import { getDefaultLocation } from '@/lib/vehicleForm';

import { useAppForm } from './useAppForm';
import { useAppServices } from './useAppServices';
import { useDiscardGuard } from './useDiscardGuard';
import { useFeedback } from './useFeedback';
import { useFormSubmission, type FormSubmission } from './useFormSubmission';
import { useIdempotencyKey } from './useIdempotencyKey';
import { usePreferences, useUpdatePreferences } from './usePreferences';
import { useTemplates } from './useTemplates';
import { useVehicleRefresh } from './useVehicles';

/** A save that was refused because a vehicle has the registration number. */
export interface DuplicateVehicle {
  vehicleId: string;
  input: CreateVehicleInput;
}

export interface NewVehicleForm {
  form: UseFormReturn<CreateVehicleInput, unknown, CreateVehicleInput>;
  submission: FormSubmission;
  /** True when New work order opened this form and takes the vehicle from it. */
  isForOrder: boolean;
  /** The number of orders that the chosen template creates. */
  orderCount: number;
  duplicate: DuplicateVehicle | null;
  dismissDuplicate(): void;
  /** Leaves the form for the vehicle's detail, or for the order that it was needed for. */
  continueWithVehicle(vehicleId: string): void;
}

export function useNewVehicleForm(facilities: readonly Facility[]): NewVehicleForm {
  const { t } = useTranslation();
  const { api } = useAppServices();
  const { showSuccess } = useFeedback();
  const {
    purpose,
    regNo = '',
    vin = '',
  } = useLocalSearchParams<{ purpose?: 'order'; regNo?: string; vin?: string }>();
  const lastFacilityId = usePreferences((preferences) => preferences.lastFacilityId);
  const lastLocationText = usePreferences((preferences) => preferences.lastLocationText);
  const updatePreferences = useUpdatePreferences();
  const refreshVehicles = useVehicleRefresh();
  const getKey = useIdempotencyKey();
  const [duplicate, setDuplicate] = useState<DuplicateVehicle | null>(null);

  const form = useAppForm(createVehicleSchema, {
    regNo,
    vin,
    make: '',
    model: '',
    dueAt: null,
    templateId: null,
    ...getDefaultLocation(facilities, { lastFacilityId, lastLocationText }),
  });
  const { closeScreen } = useDiscardGuard(form.formState.isDirty);
  const templateId = useWatch({ control: form.control, name: 'templateId' });
  const template = useTemplates().data?.find(({ id }) => id === templateId);
  const orderCount = template?.steps.length ?? 0;
  const isForOrder = purpose === 'order';

  function continueWithVehicle(vehicleId: string): void {
    closeScreen(() => {
      if (isForOrder) router.dismissTo({ pathname: '/new-order', params: { vehicleId } });
      else router.replace(`/vehicles/${vehicleId}`);
    });
  }

  async function saveVehicle(values: CreateVehicleInput): Promise<void> {
    // A template that was deleted meanwhile shows as "Add work later".
    const input = { ...values, templateId: template?.id ?? null };

    try {
      const vehicle = await api.vehicles.createVehicle(input, getKey(input));

      updatePreferences({
        lastFacilityId: vehicle.facilityId,
        lastLocationText: vehicle.locationText,
      });
      refreshVehicles();
      showSuccess(
        t(orderCount > 0 ? 'planning.newVehicle.savedWithOrders' : 'planning.newVehicle.saved', {
          regNo: vehicle.regNo,
          count: orderCount,
        }),
      );
      continueWithVehicle(vehicle.id);
    } catch (error) {
      if (!hasErrorCode(error, 'duplicate') || !error.details.vehicleId) throw error;

      form.setError('regNo', { message: t('vehicles.form.duplicateRegNo') });
      setDuplicate({ vehicleId: error.details.vehicleId, input });
    }
  }

  return {
    form,
    submission: useFormSubmission(form, saveVehicle),
    isForOrder,
    orderCount,
    duplicate,
    dismissDuplicate: () => setDuplicate(null),
    continueWithVehicle,
  };
}

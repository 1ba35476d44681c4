import type { CreateOrderInput, FlowStep, Order, VehicleDetail } from '@prepline/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getNextPosition, listJoinedSteps } from '@/lib/flowPlanning';
import {
  EMPTY_STEP,
  newOrderFormSchema,
  type NewOrderFormInput,
  type NewOrderFormValues,
} from '@/lib/stepForm';

import { useAppForm } from './useAppForm';
import { useAppServices } from './useAppServices';
import { useDiscardGuard } from './useDiscardGuard';
import { useFeedback } from './useFeedback';
import { useFormSubmission, type FormSubmission } from './useFormSubmission';
import { useIdempotencyKey } from './useIdempotencyKey';
import { useNow } from './useNow';
import { useVehicleDetail, useVehicleRefresh } from './useVehicles';

const DEFAULT_POSITION = { sequence: null, dependsOnId: null };

export interface NewOrderForm {
  form: UseFormReturn<NewOrderFormInput, unknown, NewOrderFormValues>;
  vehicleQuery: UseQueryResult<VehicleDetail>;
  /** The steps that the order is added to. */
  steps: FlowStep[];
  /** Saves and closes the screen. */
  closingSubmission: FormSubmission;
  /** Saves and empties the form for the following step. */
  chainingSubmission: FormSubmission;
  /** The number of orders that `chainingSubmission` has saved. */
  chainedCount: number;
  error: unknown;
}

export function useNewOrderForm(vehicleId: string): NewOrderForm {
  const { t } = useTranslation();
  const { orderCommands } = useAppServices();
  const { showSuccess } = useFeedback();
  const now = useNow();
  const getKey = useIdempotencyKey();
  const refreshVehicles = useVehicleRefresh();
  const vehicleQuery = useVehicleDetail(vehicleId);
  const [isChaining, setIsChaining] = useState(false);
  const [chainedCount, setChainedCount] = useState(0);

  const form = useAppForm(newOrderFormSchema, { ...EMPTY_STEP, ...DEFAULT_POSITION, vehicleId });
  const { closeScreen } = useDiscardGuard(form.formState.isDirty);
  const { setValue, clearErrors } = form;

  useEffect(() => {
    setValue('vehicleId', vehicleId);
    setValue('sequence', DEFAULT_POSITION.sequence);
    setValue('dependsOnId', DEFAULT_POSITION.dependsOnId);
    clearErrors(['vehicleId', 'sequence']);
  }, [vehicleId, setValue, clearErrors]);

  async function createOrder(values: NewOrderFormValues): Promise<Order> {
    const detail = vehicleQuery.data ?? (await vehicleQuery.refetch({ throwOnError: true })).data;
    const nextPosition = getNextPosition(detail ? listJoinedSteps(detail, now) : []);
    // The key follows the form, not the defaults: an order whose response was lost changes those.
    const key = getKey(values);
    const input: CreateOrderInput = {
      ...values,
      id: key,
      sequence: values.sequence ?? nextPosition.sequence,
      dependsOnId: (values.dependsOnId ?? nextPosition.dependsOnId) || null,
    };

    const order = await orderCommands.createOrder(input, key);
    refreshVehicles();
    showSuccess(t('planning.newOrder.saved', { station: order.station.name }));
    return order;
  }

  const closingSubmission = useFormSubmission(form, async (values) => {
    setIsChaining(false);
    await createOrder(values);

    closeScreen();
  });

  const chainingSubmission = useFormSubmission(form, async (values) => {
    setIsChaining(true);
    const { sequence, dependsOnId } = getNextPosition([await createOrder(values)]);

    await vehicleQuery.refetch({ cancelRefetch: false });
    getKey.reset();
    form.reset({ ...EMPTY_STEP, vehicleId, sequence: String(sequence), dependsOnId });
    setChainedCount((count) => count + 1);
  });

  return {
    form,
    vehicleQuery,
    steps: vehicleQuery.data ? listJoinedSteps(vehicleQuery.data, now) : [],
    closingSubmission,
    chainingSubmission,
    chainedCount,
    error: (isChaining ? chainingSubmission : closingSubmission).error,
  };
}

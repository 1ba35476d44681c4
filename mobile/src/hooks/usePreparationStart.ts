import type { MoveVehicleInput, StartPreparationInput, Vehicle } from '@prepline/contract';
import { useTranslation } from 'react-i18next';

import { useAppServices } from './useAppServices';
import { useFeedback } from './useFeedback';
import { useIdempotencyKey } from './useIdempotencyKey';
import { useVehicleRefresh } from './useVehicles';

type StartPreparation = (
  vehicle: Vehicle,
  input: StartPreparationInput,
  location?: MoveVehicleInput,
) => Promise<void>;

/** Returns a function that starts a returning vehicle's preparation, after moving it to `location`. */
export function usePreparationStart(): StartPreparation {
  const { t } = useTranslation();
  const { api } = useAppServices();
  const { showSuccess } = useFeedback();
  const refreshVehicles = useVehicleRefresh();
  const getMoveKey = useIdempotencyKey();
  const getStartKey = useIdempotencyKey();

  return async ({ id, regNo }, input, location) => {
    try {
      if (location) await api.vehicles.moveVehicle(id, location, getMoveKey(location));
      await api.vehicles.startPreparation(id, input, getStartKey(input));
    } finally {
      // A refusal means that a colleague has started one, which the screen should then show.
      refreshVehicles();
    }
    showSuccess(t('vehicles.preparation.saved', { regNo }));
  };
}

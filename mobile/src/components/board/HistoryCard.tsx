import type { VehicleSearchResult } from '@prepline/contract';
import type { ReactNode } from 'react';

import { useDescriptionContext } from '@/hooks/useDescriptionContext';
import { describePreparationDates } from '@/lib/boardEntry';

import { LocationLine, VehicleCardFrame } from './VehicleCardFrame';

/** A vehicle from the search or the finished list, which carry no steps. */
export function HistoryCard({ vehicle }: { vehicle: VehicleSearchResult }): ReactNode {
  const dates = describePreparationDates(useDescriptionContext(), vehicle.preparation);

  return (
    <VehicleCardFrame vehicle={vehicle} preparation={vehicle.preparation} summary={[dates]}>
      <LocationLine vehicle={vehicle}>{dates}</LocationLine>
    </VehicleCardFrame>
  );
}

import type { Facility } from '@prepline/contract';
import { useTranslation } from 'react-i18next';

import { useFacilities } from './useFacilities';
import { usePreferences, useUpdatePreferences } from './usePreferences';

export interface FacilityFilter {
  facilities: Facility[];
  /** Null for all facilities, and when the remembered facility has been deleted. */
  facilityId: string | null;
  label: string;
  setFacilityId(facilityId: string | null): void;
}

/** The filter that Vehicles and Insights share. */
export function useFacilityFilter(): FacilityFilter {
  const { t } = useTranslation();
  const { data: facilities = [] } = useFacilities();
  const rememberedId = usePreferences((preferences) => preferences.boardFacilityId);
  const updatePreferences = useUpdatePreferences();

  const facility =
    facilities.length > 1 ? facilities.find(({ id }) => id === rememberedId) : undefined;

  return {
    facilities,
    facilityId: facility?.id ?? null,
    label: facility?.name ?? t('vehicles.allFacilities'),
    setFacilityId: (boardFacilityId) => updatePreferences({ boardFacilityId }),
  };
}

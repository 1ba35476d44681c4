import type { StationSummary } from '@prepline/contract';

import { STATION_ICONS } from '@/constants/appearance';
import type { IconName } from '@/constants/icons';

interface StationOption {
  value: string;
  title: string;
  subtitle: string;
  icon: IconName;
}

export function getStationOption(station: StationSummary): StationOption {
  return {
    value: station.id,
    title: station.name,
    subtitle: station.facilityName,
    icon: STATION_ICONS[station.kind],
  };
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import { useFacilities } from '@/hooks/useFacilities';
import { joinParts } from '@/lib/formatters';
import { getStationOption } from '@/lib/stationOptions';

interface StationSelectProps {
  /** The station's ID, or an empty string. */
  value: string;
  onChange: (stationId: string) => void;
  hint?: string;
  error?: string;
}

export function StationSelect({ value, onChange, hint, error }: StationSelectProps): ReactNode {
  const { t } = useTranslation();
  const { data: facilities = [] } = useFacilities();
  const [isOpen, setIsOpen] = useState(false);

  const options = facilities
    .flatMap((facility) => facility.stations)
    .map((station) => ({
      ...getStationOption(station),
      subtitle: facilities.length > 1 ? station.facilityName : undefined,
    }));
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <SelectField
        label={t('planning.step.station')}
        value={joinParts(selectedOption?.title, selectedOption?.subtitle)}
        hint={hint}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('planning.step.station')}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

import type { Facility } from '@prepline/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldPair } from '@/components/planning/FieldPair';
import { NameSheet } from '@/components/ui/NameSheet';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import type { VehicleLocation } from '@/lib/vehicleForm';

import { FacilitySelect } from './FacilitySelect';

interface ParkingFieldsProps {
  facilities: readonly Facility[];
  value: VehicleLocation;
  onChange: (location: VehicleLocation) => void;
}

/** The facility, and a location from its list or in free text. */
export function ParkingFields({ facilities, value, onChange }: ParkingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'list' | 'text' | null>(null);
  const { facilityId, locationText } = value;

  const label = t('planning.newVehicle.location');
  const labels =
    facilities.find(({ id }) => id === facilityId)?.locations.map((location) => location.label) ??
    [];
  const isFreeText = locationText !== '' && !labels.includes(locationText);
  const options: Option<string | null>[] = [
    ...labels.map((title) => ({ value: title, title, icon: 'locationOutline' as const })),
    {
      value: null,
      title: t('planning.newVehicle.otherLocation'),
      subtitle: isFreeText ? locationText : undefined,
      icon: 'edit',
    },
  ];

  function selectLocation(text: string | null): void {
    if (text === null) setOpenSheet('text');
    else onChange({ facilityId, locationText: text });
  }

  return (
    <>
      <FieldPair>
        <FacilitySelect
          facilities={facilities}
          value={facilityId}
          onChange={(id) => onChange({ facilityId: id, locationText: '' })}
        />
        <SelectField
          label={label}
          value={locationText}
          onPress={() => setOpenSheet(labels.length > 0 ? 'list' : 'text')}
        />
      </FieldPair>
      {openSheet === 'list' && (
        <OptionSheet
          title={label}
          options={options}
          value={isFreeText ? null : locationText}
          onSelect={selectLocation}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'text' && (
        <NameSheet
          title={t('planning.newVehicle.locationQuestion')}
          label={label}
          currentName={isFreeText ? locationText : undefined}
          onSave={async (text) => selectLocation(text)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

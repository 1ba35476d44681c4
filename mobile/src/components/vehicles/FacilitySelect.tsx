import type { Facility } from '@prepline/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';

interface FacilitySelectProps {
  facilities: readonly Facility[];
  value: string;
  /** Called only when another facility is chosen. */
  onChange: (facilityId: string) => void;
}

export function FacilitySelect({ facilities, value, onChange }: FacilitySelectProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectFacility(facilityId: string): void {
    if (facilityId !== value) onChange(facilityId);
  }

  return (
    <>
      <SelectField
        label={t('vehicles.facility')}
        value={facilities.find(({ id }) => id === value)?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('vehicles.facility')}
          options={facilities.map(({ id, name }) => ({
            value: id,
            title: name,
            icon: 'facilityOutline',
          }))}
          value={value}
          onSelect={selectFacility}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

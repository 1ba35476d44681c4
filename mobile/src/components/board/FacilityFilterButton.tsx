import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import type { FacilityFilter } from '@/hooks/useFacilityFilter';

interface FacilityFilterButtonProps {
  filter: FacilityFilter;
  /** For a screen that names the facility elsewhere. */
  isIconOnly?: boolean;
}

/** Renders nothing for a dealer with one facility. */
export function FacilityFilterButton({ filter, isIconOnly }: FacilityFilterButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (filter.facilities.length < 2) return null;

  const isActive = filter.facilityId !== null;
  const label = t('common.labelWithValue', { label: t('vehicles.facility'), value: filter.label });
  const openSheet = (): void => setIsOpen(true);
  const options = [
    { value: null, title: t('vehicles.allFacilities') },
    ...filter.facilities.map(({ id, name }) => ({ value: id, title: name })),
  ];

  return (
    <>
      {isIconOnly ? (
        <IconButton
          icon="facilityOutline"
          label={label}
          variant={isActive ? 'primary' : 'secondary'}
          onPress={openSheet}
        />
      ) : (
        <Chip
          kind="menu"
          icon="facilityOutline"
          label={filter.label}
          accessibilityLabel={label}
          isSelected={isActive}
          onPress={openSheet}
        />
      )}
      {isOpen && (
        <OptionSheet
          title={t('vehicles.facility')}
          options={options}
          value={filter.facilityId}
          onSelect={filter.setFacilityId}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

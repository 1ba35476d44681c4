import type { Facility } from '@prepline/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/ui/NameSheet';
import { useAdminSave } from '@/hooks/useAdminSave';
import { useAppServices } from '@/hooks/useAppServices';

/** Opens the facility once it is saved, because its stations and locations come next. */
export function NewFacilitySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { api } = useAppServices();
  const completeSave = useAdminSave();

  async function addFacility(name: string): Promise<void> {
    const request = api.facilities.createFacility({ name });
    const facility = await completeSave(request, t('admin.facility.added', { name }));

    router.navigate(`/facilities/${facility.id}`);
  }

  return (
    <NameSheet
      title={t('admin.facility.new')}
      hint={t('admin.facility.hint')}
      label={t('admin.facility.name')}
      inputProps={{ placeholder: t('admin.facility.placeholder') }}
      onSave={addFacility}
      onClose={onClose}
    />
  );
}

export function RenameFacilitySheet({
  facility,
  onClose,
}: {
  facility: Facility;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { api } = useAppServices();
  const completeSave = useAdminSave();

  return (
    <NameSheet
      title={t('admin.facility.rename')}
      label={t('admin.facility.name')}
      currentName={facility.name}
      onSave={(name) => completeSave(api.facilities.updateFacility(facility.id, { name }))}
      onClose={onClose}
    />
  );
}

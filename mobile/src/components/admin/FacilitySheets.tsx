import type { Facility } from '@prepline/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/ui/NameSheet';
import { useAdminRefetch } from '@/hooks/useAdminRefetch';
import { useAppServices } from '@/hooks/useAppServices';
import { useFeedback } from '@/hooks/useFeedback';

/** Opens the facility once it is saved, because its stations and locations come next. */
export function NewFacilitySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { api } = useAppServices();
  const { showSuccess } = useFeedback();
  const refetchAdminData = useAdminRefetch();

  async function addFacility(name: string): Promise<void> {
    const facility = await api.facilities.createFacility({ name });
    await refetchAdminData();

    showSuccess(t('admin.facility.added', { name }));
    router.navigate(`/facilities/${facility.id}`);
  }

  return (
    <NameSheet
      title={t('admin.facility.new')}
      subtitle={t('admin.facility.hint')}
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
  const { showSuccess } = useFeedback();
  const refetchAdminData = useAdminRefetch();

  async function renameFacility(name: string): Promise<void> {
    await api.facilities.updateFacility(facility.id, { name });
    await refetchAdminData();
    showSuccess(t('admin.saved'));
  }

  return (
    <NameSheet
      title={t('admin.facility.rename')}
      label={t('admin.facility.name')}
      currentName={facility.name}
      onSave={renameFacility}
      onClose={onClose}
    />
  );
}

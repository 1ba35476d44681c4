import type { Facility, Location } from '@prepline/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/ui/NameSheet';
import { useAdminRefetch } from '@/hooks/useAdminRefetch';
import { useAdminSave } from '@/hooks/useAdminSave';
import { useAppServices } from '@/hooks/useAppServices';

import { AddedNames } from './AddedNames';
import { DeleteButton } from './DeleteButton';

export function NewLocationSheet({
  facility,
  onClose,
}: {
  facility: Facility;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { api, adapters } = useAppServices();
  const refetchAdminData = useAdminRefetch();
  const [addedNames, setAddedNames] = useState<string[]>([]);

  async function addLocation(label: string): Promise<void> {
    await api.locations.createLocation({ facilityId: facility.id, label });
    void refetchAdminData();

    adapters.haptics.notifySuccess();
    setAddedNames([label, ...addedNames]);
  }

  return (
    <NameSheet
      title={t('admin.location.new')}
      label={t('admin.location.name')}
      inputProps={{
        placeholder: addedNames.length === 0 ? t('admin.location.placeholder') : undefined,
      }}
      isRepeatable
      hasDoneButton={addedNames.length > 0}
      onSave={addLocation}
      onClose={onClose}
    >
      <AddedNames names={addedNames} />
    </NameSheet>
  );
}

export function EditLocationSheet({
  location,
  onClose,
}: {
  location: Location;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { api } = useAppServices();
  const completeSave = useAdminSave();

  return (
    <NameSheet
      title={t('admin.location.edit')}
      label={t('admin.location.name')}
      currentName={location.label}
      onSave={(label) => completeSave(api.locations.updateLocation(location.id, { label }))}
      onClose={onClose}
    >
      <DeleteButton
        label={t('admin.location.delete')}
        name={location.label}
        message={t('admin.location.deleteMessage')}
        onDelete={() => api.locations.deleteLocation(location.id)}
        onDeleted={onClose}
      />
    </NameSheet>
  );
}

import type { Facility } from '@prepline/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/admin/DeleteButton';
import { FacilityLocations, FacilityStations } from '@/components/admin/FacilitySections';
import { RenameFacilitySheet } from '@/components/admin/FacilitySheets';
import { RecordPlaceholder } from '@/components/admin/RecordPlaceholder';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { StaleDataBanner } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useAppServices } from '@/hooks/useAppServices';
import { useFacilities } from '@/hooks/useFacilities';
import { useNextSetupLink } from '@/hooks/useSetupSteps';
import { navigateBack } from '@/services/navigation';

export function FacilityScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFacilities();
  const facility = query.data?.find((candidate) => candidate.id === id);

  if (!facility) return <RecordPlaceholder title={t('admin.facility.title')} query={query} />;
  return <FacilityPage facility={facility} />;
}

function FacilityPage({ facility }: { facility: Facility }): ReactNode {
  const { t } = useTranslation();
  const { api } = useAppServices();
  const query = useFacilities();
  const setupLink = useNextSetupLink(facility);
  const [isRenaming, setIsRenaming] = useState(false);

  const header = (
    <ScreenHeader title={facility.name}>
      <IconButton
        icon="edit"
        label={t('admin.facility.rename')}
        onPress={() => setIsRenaming(true)}
      />
    </ScreenHeader>
  );
  const footer = setupLink && (
    <Button label={setupLink.label} onPress={() => router.navigate(setupLink.href)} />
  );

  return (
    <Screen header={header} footer={footer} onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      <FacilityStations facility={facility} />
      <FacilityLocations facility={facility} />
      <DeleteButton
        label={t('admin.facility.delete')}
        name={facility.name}
        message={t('admin.facility.deleteMessage')}
        onDelete={() => api.facilities.deleteFacility(facility.id)}
        onDeleted={navigateBack}
      />
      {isRenaming && (
        <RenameFacilitySheet facility={facility} onClose={() => setIsRenaming(false)} />
      )}
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { useFacilities } from '@/hooks/useFacilities';
import { hasStations } from '@/lib/setupSteps';

import { SetupPrompt } from './SetupPrompt';

export function CreateSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { data: facilities } = useFacilities();

  if (facilities && !hasStations(facilities)) {
    return (
      <BottomSheet title={t('planning.create.title')} onClose={onClose}>
        <SetupPrompt isCompact onLeave={onClose} />
      </BottomSheet>
    );
  }

  return (
    <ActionSheet
      title={t('planning.create.title')}
      onClose={onClose}
      actions={[
        {
          label: t('planning.newVehicle.title'),
          description: t('planning.create.vehicleHint'),
          icon: 'vehicleOutline',
          onPress: () => router.navigate('/new-vehicle'),
        },
        {
          label: t('planning.newOrder.title'),
          description: t('planning.create.orderHint'),
          icon: 'ordersOutline',
          onPress: () => router.navigate('/new-order'),
        },
      ]}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SetupChecklist } from '@/components/setup/SetupChecklist';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Stack';
import { useUser } from '@/hooks/useSession';

export function NoOrders({ onCreate }: { onCreate: () => void }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();

  if (user.role === 'worker') {
    const message = t(user.stations.length > 0 ? 'orders.empty.worker' : 'orders.empty.noStations');
    return <EmptyState icon="orders" title={t('orders.empty.title')} message={message} />;
  }

  return (
    <Column gap="md">
      <EmptyState
        icon="orders"
        title={t('orders.empty.title')}
        message={t('orders.empty.coordinator')}
        action={{ label: t('orders.create'), icon: 'add', onPress: onCreate }}
      />
      <SetupChecklist />
    </Column>
  );
}

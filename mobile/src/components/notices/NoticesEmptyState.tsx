import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { useUser } from '@/hooks/useSession';

export function NoticesEmptyState(): ReactNode {
  const { t } = useTranslation();
  const { id, role, stations } = useUser();
  const hasStations = stations.length > 0;

  const action =
    role === 'coordinator' && !hasStations
      ? {
          label: t('notices.empty.chooseStations'),
          onPress: () => router.navigate(`/members/${id}`),
        }
      : { label: t('notices.empty.goToOrders'), onPress: () => router.navigate('/') };

  return (
    <EmptyState
      icon="notifications"
      title={t('notices.empty.title')}
      message={t(hasStations ? 'notices.empty.message' : 'notices.empty.noStations')}
      action={{ ...action, variant: 'secondary' }}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import type { OrderDetailState } from '@/hooks/useOrderDetail';
import { navigateBack } from '@/services/navigation';

interface OrderUnavailableProps extends OrderDetailState {
  title: string;
}

/** Replaces the composer or the camera while the order is loading, missing or read-only. */
export function OrderUnavailable({
  title,
  detail,
  error,
  refresh,
}: OrderUnavailableProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen header={<ScreenHeader isForm title={title} />}>
      {detail && (
        <EmptyState
          icon="lock"
          tone="neutral"
          title={t('notes.readOnly.title')}
          message={t('notes.readOnly.message', { station: detail.order.station.name })}
          action={{ label: t('common.goBack'), variant: 'secondary', onPress: navigateBack }}
        />
      )}
      {!detail && error && <ErrorState error={error} onRetry={refresh} />}
      {!detail && !error && <SkeletonList cardCount={2} />}
    </Screen>
  );
}

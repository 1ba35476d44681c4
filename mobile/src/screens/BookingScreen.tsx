import { canPerformAction, timeInputSchema } from '@prepline/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingEditor } from '@/components/booking/BookingEditor';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useOrderDetail } from '@/hooks/useOrderDetail';
import { useUser } from '@/hooks/useSession';
import { getActor } from '@/lib/actor';
import type { DisplayedOrder } from '@/lib/displayedTypes';
import { navigateBack } from '@/services/navigation';

export function BookingScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  // The schedule passes `start`, and the user returns there instead of to the order.
  const { id, start } = useLocalSearchParams<{ id: string; start?: string }>();
  const { detail, error, refresh } = useOrderDetail(id);
  const [openedOrder, setOpenedOrder] = useState<DisplayedOrder | null>(null);

  if (!openedOrder && detail && canPerformAction(getActor(user), detail.order, 'book'))
    setOpenedOrder(detail.order);

  if (openedOrder) {
    const requestedStart = timeInputSchema.safeParse(start).data;
    const leaveScreen = requestedStart ? navigateBack : () => router.dismissTo(`/orders/${id}`);

    return (
      <BookingEditor
        order={openedOrder}
        requestedStart={requestedStart ? new Date(requestedStart) : null}
        onDone={leaveScreen}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader isForm title={t('booking.title')} />}>
      {!detail &&
        (error ? <ErrorState error={error} onRetry={refresh} /> : <SkeletonList cardCount={3} />)}
      {detail && (
        <EmptyState
          icon="calendar"
          tone="neutral"
          title={t('booking.notBookable')}
          message={t('booking.notBookableMessage')}
          action={{ label: t('common.goBack'), variant: 'secondary', onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}

import type { OrderAction } from '@prepline/contract';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Checklist } from '@/components/detail/Checklist';
import { FlowSummary } from '@/components/detail/FlowSummary';
import { OrderActionBar } from '@/components/detail/OrderActionBar';
import { OrderActivity } from '@/components/detail/OrderActivity';
import { OrderDetailSkeleton } from '@/components/detail/OrderDetailSkeleton';
import { OrderMenu } from '@/components/detail/OrderMenu';
import { OrderSummary, OrderTiles } from '@/components/detail/OrderSummary';
import { PauseReasonPicker } from '@/components/detail/PauseReasonPicker';
import { PreviousStepSummary } from '@/components/detail/PreviousStepSummary';
import { CheckOutSheet } from '@/components/orders/CheckOutSheet';
import { ConnectionBanner } from '@/components/orders/ConnectionBanner';
import { Banner } from '@/components/ui/Banner';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormatters } from '@/hooks/useFormatters';
import { useOrderActions } from '@/hooks/useOrderActions';
import { useOrderDetail } from '@/hooks/useOrderDetail';
import { useShownOrder } from '@/hooks/useShownOrder';
import type { DisplayedDetail, DisplayedOrder } from '@/lib/displayedTypes';
import { describeDependency } from '@/lib/orderText';

export function OrderDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { detail, error, refresh } = useOrderDetail(id);

  if (detail)
    return (
      <OrderDetailContent
        key={id}
        detail={detail}
        hasLoadFailed={error !== null}
        onRefresh={refresh}
      />
    );

  return (
    <Screen header={<ScreenHeader title={t('detail.title')} />}>
      {error ? <ErrorState error={error} onRetry={refresh} /> : <OrderDetailSkeleton />}
    </Screen>
  );
}

interface OrderDetailContentProps {
  detail: DisplayedDetail;
  hasLoadFailed: boolean;
  onRefresh: () => Promise<void>;
}

function OrderDetailContent({
  detail,
  hasLoadFailed,
  onRefresh,
}: OrderDetailContentProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isFocused = useIsFocused();
  const { showError } = useFeedback();
  const { runAction, isActing, checkOutOrderId, closeCheckOut } = useOrderActions('detail');

  const { isReadOnly, isPartial } = detail;
  const canPressActions = isFocused && !isReadOnly && !isActing && checkOutOrderId === null;
  const { order, isStale, showLatest } = useShownOrder(detail.order, !canPressActions);
  const dependencyText = describeDependency(t, formatters, order);

  async function runShownAction(shownOrder: DisplayedOrder, action: OrderAction): Promise<void> {
    if (!isStale || action !== 'book') return runAction(shownOrder, action);

    // Booking reads the latest version, so the server would not see that this button was stale.
    showError(t('errors.code.version_conflict'));
    showLatest();
  }

  const header = (
    <ScreenHeader title={t('detail.title')}>
      {!isReadOnly && (
        <IconButton
          icon="cameraOutline"
          label={t('detail.takePhotos')}
          onPress={() => router.navigate(`/orders/${order.id}/camera`)}
        />
      )}
      <OrderMenu order={order} onAction={runAction} />
    </ScreenHeader>
  );

  // The footer grows upwards, so what appears in it never moves the buttons.
  const footer = !isReadOnly && (
    <>
      {isStale && (
        <Banner
          tone="blue"
          icon="info"
          message={t('detail.changedBy', { name: order.changedByName ?? t('common.appName') })}
          action={{ label: t('detail.refresh'), onPress: showLatest }}
        />
      )}
      {order.status === 'paused' && !isStale && <PauseReasonPicker order={order} />}
      <OrderActionBar order={order} onAction={runShownAction} />
    </>
  );

  return (
    <Screen header={header} footer={footer} onRefresh={onRefresh}>
      <ConnectionBanner />
      {isReadOnly && (
        <Banner
          tone="neutral"
          icon="show"
          message={t('detail.readOnly', { station: order.station.name })}
        />
      )}

      <OrderSummary order={order} />
      {dependencyText && <Banner tone="neutral" icon="waiting" message={dependencyText} />}
      <OrderTiles order={order} />
      <PreviousStepSummary detail={detail} />
      <Checklist order={order} isReadOnly={isReadOnly} />

      {!isPartial && <FlowSummary detail={detail} />}
      {isPartial && hasLoadFailed && (
        <Banner
          tone="neutral"
          icon="info"
          message={t('detail.partial')}
          action={{ label: t('common.tryAgain'), onPress: onRefresh }}
        />
      )}
      {isPartial && !hasLoadFailed ? (
        <SkeletonList cardCount={2} />
      ) : (
        <OrderActivity detail={detail} />
      )}

      {checkOutOrderId && <CheckOutSheet orderId={checkOutOrderId} onClose={closeCheckOut} />}
    </Screen>
  );
}

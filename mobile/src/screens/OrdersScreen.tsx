import { router } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConnectionBanner } from '@/components/orders/ConnectionBanner';
import { NoOrders } from '@/components/orders/NoOrders';
import { OrderFilterBar } from '@/components/orders/OrderFilterBar';
import { OrderList } from '@/components/orders/OrderList';
import { CreateSheet } from '@/components/planning/CreateSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ErrorState } from '@/components/ui/ErrorState';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { FixedScreen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useOrderFilters } from '@/hooks/useOrderFilters';
import { useOrders } from '@/hooks/useOrders';
import { useUser } from '@/hooks/useSession';
import { joinParts } from '@/lib/formatters';
import { buildOrderList, isListed } from '@/lib/orderList';
import { isConnectionError } from '@/lib/requestError';

export function OrdersScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const { orders, hasLoaded, error, refresh } = useOrders();
  const filterControls = useOrderFilters();
  const [isCreating, setIsCreating] = useState(false);

  const { filters, clearFilters } = filterControls;
  const items = useMemo(() => buildOrderList(orders, filters, now), [orders, filters, now]);
  const hasOrders = orders.some((order) => isListed(order, now));

  function renderEmptyContent(): ReactElement {
    if (!hasLoaded)
      return error ? (
        <ErrorState error={error} onRetry={refresh} />
      ) : (
        <SkeletonList lineCount={4} />
      );
    if (!hasOrders) return <NoOrders onCreate={() => setIsCreating(true)} />;

    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t('orders.noMatch.title')}
        message={t('orders.noMatch.message')}
        action={{ label: t('common.clearFilters'), variant: 'secondary', onPress: clearFilters }}
      />
    );
  }

  const header = (
    <TabHeader title={t('orders.title')} caption={joinParts(user.displayName, user.dealer.name)}>
      <IconButton
        icon="calendarOutline"
        label={t('schedule.title')}
        onPress={() => router.navigate('/schedule')}
      />
      {user.role === 'coordinator' && (
        <IconButton
          variant="primary"
          icon="add"
          label={t('orders.new')}
          onPress={() => setIsCreating(true)}
        />
      )}
    </TabHeader>
  );

  return (
    <FixedScreen header={header}>
      <Column gap="md" style={styles.controls}>
        {hasLoaded && <ConnectionBanner />}
        {hasLoaded && !isConnectionError(error) && <ErrorBanner error={error} />}
        {hasOrders && <OrderFilterBar {...filterControls} />}
      </Column>

      <OrderList
        items={items}
        filters={filters}
        emptyContent={renderEmptyContent()}
        onRefresh={refresh}
      />
      {isCreating && <CreateSheet onClose={() => setIsCreating(false)} />}
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});

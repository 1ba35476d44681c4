import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/Header';
import { LIST_CONTENT_STYLE } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useOrderActions } from '@/hooks/useOrderActions';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { DisplayedOrder } from '@/lib/displayedTypes';
import type { OrderListItem } from '@/lib/orderList';

import { CheckOutSheet } from './CheckOutSheet';
import { OrderCard } from './OrderCard';

type Item = OrderListItem<DisplayedOrder>;

// An order that changes group would otherwise drag the scroll position along with it.
const KEEP_SCROLL_OFFSET = { disabled: true };

interface OrderListProps {
  items: Item[];
  emptyContent: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function OrderList({ items, emptyContent, onRefresh }: OrderListProps): ReactNode {
  const { t } = useTranslation();
  const { runAction, checkOutOrderId, closeCheckOut } = useOrderActions('list');
  const refreshControl = usePullToRefresh(onRefresh);

  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      item.type === 'order' ? (
        <OrderCard order={item.order} onAction={runAction} />
      ) : (
        <View style={styles.groupHeader}>
          <SectionHeader title={t(`orders.group.${item.group}`)} detail={String(item.count)} />
        </View>
      ),
    [t, runAction],
  );

  return (
    <>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => (item.type === 'order' ? item.order.id : item.group)}
        getItemType={(item) => item.type}
        ListEmptyComponent={emptyContent}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
      {checkOutOrderId && <CheckOutSheet orderId={checkOutOrderId} onClose={closeCheckOut} />}
    </>
  );
}

const styles = StyleSheet.create({ groupHeader: { paddingBottom: SPACING.sm } });

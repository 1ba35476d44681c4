import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/Header';
import { LIST_CONTENT_STYLE } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useIsSettling } from '@/hooks/useIsSettling';
import { useOrderActions, type RunOrderAction } from '@/hooks/useOrderActions';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { DisplayedOrder } from '@/lib/displayedTypes';
import type { OrderFilters, OrderListItem } from '@/lib/orderList';

import { CheckOutSheet } from './CheckOutSheet';
import { OrderCard } from './OrderCard';

type Item = OrderListItem<DisplayedOrder>;

// An order that changes group would otherwise drag the scroll position along with it.
const KEEP_SCROLL_OFFSET = { disabled: true };

interface OrderListProps {
  items: Item[];
  /** The list returns to its top when these change. */
  filters: OrderFilters;
  emptyContent: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function OrderList({ items, filters, emptyContent, onRefresh }: OrderListProps): ReactNode {
  const { t } = useTranslation();
  const { runAction, checkOutOrderId, closeCheckOut } = useOrderActions('list');
  const refreshControl = usePullToRefresh(onRefresh);
  const list = useRef<FlashListRef<Item>>(null);

  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  // An action reorders the rows, so the second tap of a double tap would act on another car.
  const [pressCount, setPressCount] = useState(0);
  const isSettling = useIsSettling(String(pressCount));
  const runRowAction = useCallback<RunOrderAction>(
    (order, action) => {
      setPressCount((count) => count + 1);
      return runAction(order, action);
    },
    [runAction],
  );

  const renderItem = useCallback(
    ({ item }: { item: Item }) =>
      item.type === 'order' ? (
        <OrderCard order={item.order} isActionLocked={isSettling} onAction={runRowAction} />
      ) : (
        <View style={styles.groupHeader}>
          <SectionHeader title={t(`orders.group.${item.group}`)} detail={String(item.count)} />
        </View>
      ),
    [t, isSettling, runRowAction],
  );

  return (
    <>
      <FlashList
        ref={list}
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

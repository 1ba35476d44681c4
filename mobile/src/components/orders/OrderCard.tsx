import { getNextStatus, type OrderAction, type OrderStatus } from '@prepline/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MetaItem, MetaRow } from '@/components/ui/MetaItem';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Plate } from '@/components/vehicles/Plate';
import { STATION_ICONS } from '@/constants/appearance';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { RunOrderAction } from '@/hooks/useOrderActions';
import type { DisplayedOrder } from '@/lib/displayedTypes';
import { getVehicleName } from '@/lib/formatters';
import { describeDependency, describePause } from '@/lib/orderText';
import { openOrder } from '@/services/navigation';

import { DeliveryItem, DueDateItem } from './OrderFacts';
import { StatusBadge } from './StatusBadge';

const ACTION_WIDTH = 104;
const CARD_PADDING = 14;

const ROW_ACTIONS: Partial<Record<OrderStatus, OrderAction>> = {
  bookable: 'book',
  ready: 'start',
  in_progress: 'finish',
  paused: 'resume',
  done: 'check_out',
};

interface OrderCardProps {
  order: DisplayedOrder;
  isActionLocked: boolean;
  onAction: RunOrderAction;
}

export const OrderCard = memo(function OrderCard({
  order,
  isActionLocked,
  onAction,
}: OrderCardProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();

  const { vehicle, station } = order;
  const rowAction = ROW_ACTIONS[order.status];
  const action = rowAction && getNextStatus(order, rowAction) !== null ? rowAction : null;
  const bookedTime = order.bookedStart && formatters.formatDayTime(order.bookedStart);
  const dependencyText = describeDependency(t, formatters, order);
  const pauseText = describePause(t, order);

  const model = (
    <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.model}>
      {getVehicleName(vehicle)}
    </Text>
  );
  const summary = [
    vehicle.regNo,
    getVehicleName(vehicle),
    order.description,
    t(`common.status.${order.status}`),
    station.name,
    vehicle.locationText,
    bookedTime,
    dependencyText ?? pauseText,
    order.noteCount > 0 && t('orders.noteCount', { count: order.noteCount }),
    order.statusDelivery && t(`orders.delivery.${order.statusDelivery}`),
  ];

  // The button is a sibling of the row, because a screen reader cannot reach a control inside another.
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={summary.filter(Boolean).join(', ')}
        onPress={() => openOrder(order.id)}
        style={styles.row}
      >
        <Row wrap={isNarrow} justify="space-between">
          <Plate regNo={vehicle.regNo} />
          {!isNarrow && model}
          <StatusBadge status={order.status} />
        </Row>
        {isNarrow && model}

        <Text variant="bodyStrong" numberOfLines={2}>
          {order.description}
        </Text>

        <Column gap="xs" justify="center" style={action && !isLargeText && styles.besideAction}>
          <MetaRow>
            <MetaItem icon={STATION_ICONS[station.kind]} text={station.name} />
            {vehicle.locationText !== '' && (
              <MetaItem icon="locationOutline" text={vehicle.locationText} />
            )}
            {bookedTime && <MetaItem icon="timeOutline" text={bookedTime} />}
            {order.noteCount > 0 && <MetaItem icon="noteOutline" text={String(order.noteCount)} />}
            <DueDateItem order={order} />
            {pauseText && <MetaItem icon="pause" tone="warning" text={pauseText} />}
            <DeliveryItem order={order} />
            {dependencyText && <MetaItem icon="waiting" text={dependencyText} lineCount={2} />}
          </MetaRow>
        </Column>
      </Touchable>

      {action && (
        <Button
          // A recycled row must not inherit the busy state of another order's button.
          key={order.id}
          isCompact
          label={t(`orders.action.${action}`)}
          accessibilityLabel={`${t(`orders.action.${action}`)} ${vehicle.regNo}`}
          isLocked={isActionLocked}
          onPress={() => onAction(order, action)}
          style={isLargeText ? styles.stackedAction : styles.cornerAction}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, marginBottom: SPACING.md },
  row: { padding: CARD_PADDING, gap: 6 },
  model: { flexGrow: 1 },
  besideAction: { minHeight: TOUCH_TARGET - SPACING.xs, paddingRight: ACTION_WIDTH + SPACING.sm },
  cornerAction: {
    position: 'absolute',
    right: CARD_PADDING,
    bottom: SPACING.md,
    minWidth: ACTION_WIDTH,
    paddingHorizontal: SPACING.sm,
  },
  stackedAction: { marginHorizontal: CARD_PADDING, marginBottom: CARD_PADDING },
});

import type { StationSummary } from '@prepline/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { DividedList } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useOrders } from '@/hooks/useOrders';
import { getVehicleName, joinParts } from '@/lib/formatters';
import { sortOrdersByGroup } from '@/lib/orderList';

interface BookableOrdersSheetProps {
  station: StationSummary;
  start: Date;
  onClose: () => void;
}

export function BookableOrdersSheet({
  station,
  start,
  onClose,
}: BookableOrdersSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayTime, formatDuration } = useFormatters();
  const orders = sortOrdersByGroup(
    useOrders().orders.filter(
      (order) => order.stationId === station.id && order.status === 'bookable',
    ),
  );

  function openBooking(orderId: string): void {
    onClose();
    router.navigate({
      pathname: '/orders/[id]/book',
      params: { id: orderId, start: start.toISOString() },
    });
  }

  return (
    <BottomSheet
      title={t('schedule.bookAt', { time: formatDayTime(start) })}
      subtitle={station.name}
      onClose={onClose}
    >
      {orders.length === 0 && (
        <EmptyState
          isCompact
          icon="calendar"
          tone="neutral"
          title={t('schedule.nothingToBook')}
          message={t('schedule.nothingToBookMessage')}
        />
      )}
      <DividedList>
        {orders.map(({ id, vehicle, description, expectedMinutes }) => (
          <ListRow
            key={id}
            icon="vehicleOutline"
            title={joinParts(vehicle.regNo, getVehicleName(vehicle))}
            subtitle={description}
            detail={expectedMinutes === null ? undefined : formatDuration(expectedMinutes)}
            onPress={() => openBooking(id)}
          />
        ))}
      </DividedList>
    </BottomSheet>
  );
}

import { getSlotEnd, type Booking, type BookingSlot, type Order } from '@prepline/contract';
import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Plate } from '@/components/vehicles/Plate';
import { RADIUS } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/hooks/useTheme';
import { joinParts } from '@/lib/formatters';
import { getBookingSlot, getDaySlot, selectIntersecting } from '@/lib/stationBookings';

interface DayAgendaProps {
  order: Order;
  slot: BookingSlot;
  bookings: readonly Booking[];
}

/** The station's day with the chosen slot in it. */
export function DayAgenda({ order, slot, bookings }: DayAgendaProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();

  const others = selectIntersecting(bookings, getDaySlot(slot.start)).map((booking) => ({
    ...booking,
    slot: getBookingSlot(booking),
  }));
  const chosen = {
    orderId: order.id,
    regNo: order.vehicle.regNo,
    description: t('booking.thisBooking'),
    slot,
  };
  const entries = [...others, chosen].sort(
    (a, b) => a.slot.start.getTime() - b.slot.start.getTime(),
  );

  return (
    <Card>
      <Text role="heading" variant="label" color="textSecondary">
        {joinParts(order.station.name, format(slot.start, 'EEEE d MMMM'))}
      </Text>
      {entries.map((entry) => (
        <Row key={entry.orderId} accessible>
          <View style={[styles.bar, entry === chosen && styles.chosenBar]} />
          <Column grow>
            <Text variant="labelStrong" color={entry === chosen ? 'link' : 'textPrimary'}>
              {formatTime(entry.slot.start)} – {formatTime(getSlotEnd(entry.slot))}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {entry.description}
            </Text>
          </Column>
          <Plate regNo={entry.regNo} size="small" />
        </Row>
      ))}
      {others.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {t('booking.noOtherBookings')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    alignSelf: 'stretch',
    width: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.textSecondary,
  },
  chosenBar: { backgroundColor: colors.primary },
}));

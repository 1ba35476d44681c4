import { getSlotEnd } from '@prepline/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { STATUS_APPEARANCE } from '@/constants/appearance';
import { RADIUS, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { joinParts } from '@/lib/formatters';
import { ROW_MINUTES, type PlacedBooking } from '@/lib/scheduleLayout';
import { getBookingSlot } from '@/lib/stationBookings';
import { openOrder } from '@/services/navigation';

const MAX_DESCRIPTION_LINE_COUNT = 3;

interface BookingBlockProps {
  placed: PlacedBooking;
  rowHeight: number;
}

export function BookingBlock({ placed, rowHeight }: BookingBlockProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { booking, offsetMinutes, minutes, columnIndex, columnCount } = placed;
  const { icon, tone } = STATUS_APPEARANCE[booking.status];
  const { text: color, fill } = useTheme().tones[tone];

  const slot = getBookingSlot(booking);
  const timeText = `${formatTime(slot.start)} – ${formatTime(getSlotEnd(slot))}`;
  const statusText = t(`common.status.${booking.status}`);
  const rowCount = minutes / ROW_MINUTES;

  return (
    <Touchable
      aria-label={[booking.regNo, booking.description, timeText, statusText].join(', ')}
      onPress={() => openOrder(booking.orderId)}
      style={[
        styles.target,
        {
          top: (offsetMinutes / ROW_MINUTES) * rowHeight,
          height: rowCount * rowHeight,
          left: `${(100 * columnIndex) / columnCount}%`,
          width: `${100 / columnCount}%`,
        },
      ]}
    >
      <View style={[styles.block, { borderLeftColor: color }]}>
        <View style={[styles.fill, { backgroundColor: fill }]} />
        <Row gap="xs">
          <Icon name={icon} size={13} color={color} />
          <Text variant="labelStrong" numberOfLines={1} style={{ color }}>
            {booking.regNo}
          </Text>
        </Row>
        <Text
          variant="caption"
          numberOfLines={Math.min(Math.floor(rowCount), MAX_DESCRIPTION_LINE_COUNT)}
          style={styles.line}
        >
          {booking.description}
        </Text>
        {rowCount > 1 && (
          <Text variant="caption" numberOfLines={1} style={[styles.line, { color }]}>
            {joinParts(timeText, columnCount === 1 && statusText)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', paddingTop: 2, paddingBottom: 1, paddingRight: 3 },
  block: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.small,
    borderLeftWidth: 3,
  },
  // The line for now shows through without striking out the text.
  fill: { ...StyleSheet.absoluteFill, opacity: 0.85 },
  line: { flexShrink: 0 },
});

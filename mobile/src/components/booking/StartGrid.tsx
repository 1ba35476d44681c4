import {
  BOOKING_STEP_MINUTES,
  isStartInPast,
  roundUpToBookingStep,
  type Booking,
} from '@prepline/contract';
import { addHours, addMinutes, isSameDay, startOfHour } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useNow } from '@/hooks/useNow';
import { createStyles } from '@/hooks/useTheme';
import { combineDayAndTime, isStepTaken } from '@/lib/stationBookings';

import { PickerHeading } from './PickerHeading';
import { SlotButton } from './SlotButton';

const PAGE_HOURS = 2;
const PAGE_STEP_COUNT = (PAGE_HOURS * 60) / BOOKING_STEP_MINUTES;

interface StartGridProps {
  value: Date;
  bookings: readonly Booking[];
  onChange: (start: Date) => void;
}

/** Two hours of start times at a time. The page follows the value when that moves off it. */
export function StartGrid({ value, bookings, onChange }: StartGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const now = useNow();
  const [pageStart, setPageStart] = useState(() => startOfHour(value));
  const [followedTime, setFollowedTime] = useState(value.getTime());

  const nextPageStart = addHours(pageStart, PAGE_HOURS);
  if (value.getTime() !== followedTime) {
    setFollowedTime(value.getTime());
    if (value < pageStart || value >= nextPageStart) setPageStart(startOfHour(value));
  }

  const starts = Array.from({ length: PAGE_STEP_COUNT }, (_, index) =>
    addMinutes(pageStart, index * BOOKING_STEP_MINUTES),
  );
  const hasEarlierPage = pageStart > now && isSameDay(addMinutes(pageStart, -1), value);

  return (
    <View>
      <PickerHeading
        title={t('booking.start')}
        linkLabel={t('booking.otherTime')}
        mode="time"
        value={value}
        onPick={(time) => onChange(roundUpToBookingStep(combineDayAndTime(value, time)))}
      >
        <IconButton
          variant="plain"
          icon="back"
          label={t('booking.earlier')}
          isDisabled={!hasEarlierPage}
          onPress={() => setPageStart(addHours(pageStart, -PAGE_HOURS))}
        />
        <IconButton
          variant="plain"
          icon="forward"
          label={t('booking.later')}
          isDisabled={!isSameDay(nextPageStart, value)}
          onPress={() => setPageStart(nextPageStart)}
        />
      </PickerHeading>

      <Row wrap>
        {starts.map((start) => {
          const time = formatTime(start);
          const isSelected = start.getTime() === value.getTime();
          const isTaken = isStepTaken(bookings, start);

          return (
            <SlotButton
              key={start.getTime()}
              label={isTaken ? t('booking.takenSlot', { time }) : time}
              isSelected={isSelected}
              isDisabled={isStartInPast(start, now)}
              onPress={() => onChange(start)}
              style={isLargeText ? styles.wideSlot : styles.slot}
            >
              <Text variant="label" color={isSelected ? 'onPrimary' : 'textPrimary'}>
                {time}
              </Text>
              {isTaken && <View style={[styles.takenDot, isSelected && styles.selectedDot]} />}
            </SlotButton>
          );
        })}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slot: { flexBasis: '21%', flexGrow: 1 },
  wideSlot: { flexBasis: '40%', flexGrow: 1 },
  takenDot: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 7,
    height: 7,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.highlight,
  },
  selectedDot: { backgroundColor: colors.onPrimary },
}));

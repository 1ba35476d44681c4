import type { Booking } from '@prepline/contract';
import { differenceInMinutes, isSameDay, setHours, startOfDay } from 'date-fns';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { createStyles, useTheme } from '@/hooks/useTheme';
import {
  findFreeStep,
  getGridRange,
  listRowStarts,
  placeBookings,
  ROW_MINUTES,
} from '@/lib/scheduleLayout';
import { WORKDAY_START_HOUR } from '@/lib/stationBookings';

import { BookingBlock } from './BookingBlock';

const HOUR_LABEL_WIDTH = 72;
const ROWS_ABOVE_FOCUS = 2;

interface TimeGridProps {
  day: Date;
  bookings: readonly Booking[];
  onSelectFreeTime: (start: Date) => void;
}

export function TimeGrid({ day, bookings, onSelectFreeTime }: TimeGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatTime } = useFormatters();
  const { bottom } = useSafeAreaInsets();
  const now = useNow();
  const scrollView = useRef<ScrollView>(null);

  const rowHeight = TOUCH_TARGET * Math.max(1, useWindowDimensions().fontScale);
  const range = getGridRange(day, bookings, now);
  const isToday = isSameDay(day, now);
  const getOffset = (time: Date | string): number =>
    (differenceInMinutes(time, range.start) / ROW_MINUTES) * rowHeight;

  function scrollToFocus(): void {
    const firstTime = bookings[0]?.bookedStart ?? setHours(startOfDay(day), WORKDAY_START_HOUR);
    const y = Math.max(0, getOffset(isToday ? now : firstTime) - ROWS_ABOVE_FOCUS * rowHeight);
    scrollView.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      onLayout={scrollToFocus}
      contentContainerStyle={[styles.content, { paddingBottom: SPACING.xxl + bottom }]}
    >
      <View style={styles.grid}>
        {listRowStarts(range).map((rowStart) => {
          const freeStart = findFreeStep(rowStart, bookings, now);
          const isHourStart = rowStart.getMinutes() === 0;

          return (
            <View key={rowStart.getTime()} style={{ height: rowHeight }}>
              <View style={[styles.line, isHourStart && styles.hourLine]} />
              {isHourStart && (
                <Text
                  variant="caption"
                  color="textSecondary"
                  align="right"
                  numberOfLines={1}
                  allowFontScaling={false}
                  style={styles.hour}
                >
                  {formatTime(rowStart)}
                </Text>
              )}
              {freeStart && (
                <Touchable
                  aria-label={t('schedule.freeAt', { time: formatTime(freeStart) })}
                  onPress={() => onSelectFreeTime(freeStart)}
                  style={styles.freeTime}
                >
                  <Icon name="add" size={16} color={colors.outline} />
                </Touchable>
              )}
            </View>
          );
        })}

        {placeBookings(bookings, range).map((placed) => (
          <BookingBlock key={placed.booking.orderId} placed={placed} rowHeight={rowHeight} />
        ))}

        {isToday && (
          <View
            accessible
            role="img"
            aria-label={t('schedule.now', { time: formatTime(now) })}
            style={[styles.now, { top: getOffset(now) }]}
          >
            <View style={styles.nowDot} />
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingTop: SPACING.lg, paddingRight: SPACING.lg },
  grid: { marginLeft: HOUR_LABEL_WIDTH },
  line: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.surface },
  hourLine: { backgroundColor: colors.border },
  hour: {
    position: 'absolute',
    top: -9,
    left: -HOUR_LABEL_WIDTH,
    width: HOUR_LABEL_WIDTH - SPACING.md,
  },
  freeTime: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  now: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  nowDot: {
    width: 10,
    height: 10,
    marginTop: -4,
    marginLeft: -6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
}));

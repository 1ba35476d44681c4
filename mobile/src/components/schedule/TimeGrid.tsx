import type { Booking } from '@prepline/contract';
import { differenceInMinutes, isSameDay, setHours, startOfDay } from 'date-fns';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';
import { RADIUS, SPACING, TOUCH_TARGET, TYPOGRAPHY } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { createStyles } from '@/hooks/useTheme';
import {
  findFreeStep,
  getGridRange,
  listRowStarts,
  placeBookings,
  ROW_MINUTES,
} from '@/lib/scheduleLayout';
import { WORKDAY_START_HOUR } from '@/lib/stationBookings';

import { BookingBlock } from './BookingBlock';
import { GridRow } from './GridRow';

const HOUR_COLUMN_WIDTH = 64;
const HOUR_LABEL_OFFSET = TYPOGRAPHY.caption.lineHeight / 2;
/** Fits a registration number. With more overlaps than fit, the grid scrolls sideways. */
const MIN_COLUMN_WIDTH = 120;
const ROWS_ABOVE_FOCUS = 2;

interface TimeGridProps {
  day: Date;
  bookings: readonly Booking[];
  onSelectFreeTime: (start: Date) => void;
}

export function TimeGrid({ day, bookings, onSelectFreeTime }: TimeGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { bottom } = useSafeAreaInsets();
  const scale = Math.max(1, useWindowDimensions().fontScale);
  const now = useNow();
  const scrollView = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);

  const rowHeight = TOUCH_TARGET * scale;
  const hourScale = Math.min(scale, LIMITED_FONT_SCALE);
  const hourColumnWidth = HOUR_COLUMN_WIDTH * hourScale;
  const range = getGridRange(day, bookings, now);
  const rowStarts = listRowStarts(range);
  const placedBookings = placeBookings(bookings, range);
  const columnCount = Math.max(1, ...placedBookings.map((placed) => placed.columnCount));
  const isToday = isSameDay(day, now);
  const getOffset = (time: Date | string): number =>
    (differenceInMinutes(time, range.start) / ROW_MINUTES) * rowHeight;

  function scrollToFocus(): void {
    // A banner that appears above the grid causes another layout event.
    if (hasScrolled.current) return;
    hasScrolled.current = true;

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
      <View>
        {rowStarts
          .filter((start) => start.getMinutes() === 0)
          .map((start) => (
            <Text
              key={start.getTime()}
              variant="caption"
              color="textSecondary"
              align="right"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={[
                styles.hour,
                {
                  top: getOffset(start) - HOUR_LABEL_OFFSET * hourScale,
                  width: hourColumnWidth - SPACING.sm,
                },
              ]}
            >
              {formatTime(start)}
            </Text>
          ))}

        {isToday && (
          <View
            accessible
            role="img"
            aria-label={t('schedule.now', { time: formatTime(now) })}
            style={[styles.now, { top: getOffset(now), left: hourColumnWidth - SPACING.xs }]}
          >
            <View style={styles.nowDot} />
          </View>
        )}

        <ScrollView
          horizontal
          bounces={false}
          style={{ marginLeft: hourColumnWidth }}
          contentContainerStyle={styles.columnsContent}
        >
          <View style={[styles.grid, { minWidth: columnCount * MIN_COLUMN_WIDTH * scale }]}>
            {rowStarts.map((start) => (
              <GridRow
                key={start.getTime()}
                start={start}
                height={rowHeight}
                freeStart={findFreeStep(start, bookings, now)}
                onSelectFreeTime={onSelectFreeTime}
              />
            ))}
            {placedBookings.map((placed) => (
              <BookingBlock key={placed.booking.orderId} placed={placed} rowHeight={rowHeight} />
            ))}
          </View>
        </ScrollView>
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { paddingTop: SPACING.lg },
  hour: { position: 'absolute' },
  columnsContent: { flexGrow: 1, paddingRight: SPACING.lg },
  grid: { flexGrow: 1 },
  now: {
    position: 'absolute',
    right: 0,
    height: 2,
    backgroundColor: colors.danger,
  },
  nowDot: {
    width: 10,
    height: 10,
    marginTop: -4,
    marginLeft: -2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
}));

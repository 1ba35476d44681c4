import { addDays, differenceInCalendarDays, format, isSameDay, startOfDay } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';

import { PickerHeading } from './PickerHeading';
import { SlotButton } from './SlotButton';

const DAY_COUNT = 14;
const VISIBLE_DAY_COUNT = 5;

/** Starts at today, unless that would leave `day` out of view. */
function getFirstDay(day: Date, now: Date): Date {
  const dayOffset = differenceInCalendarDays(day, now);
  return startOfDay(dayOffset >= 0 && dayOffset < VISIBLE_DAY_COUNT ? now : day);
}

interface DayStripProps {
  value: Date;
  onChange: (day: Date) => void;
}

export function DayStrip({ value, onChange }: DayStripProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [firstDay, setFirstDay] = useState(() => getFirstDay(value, now));
  const days = Array.from({ length: DAY_COUNT }, (_, index) => addDays(firstDay, index));

  function pickDay(day: Date): void {
    setFirstDay(getFirstDay(day, now));
    onChange(day);
  }

  return (
    <View>
      <PickerHeading
        title={format(value, 'MMMM')}
        linkLabel={t('booking.otherDate')}
        mode="date"
        value={value}
        onPick={pickDay}
      />
      <ChipRow key={firstDay.getTime()}>
        {days.map((day) => {
          const isSelected = isSameDay(day, value);

          return (
            <SlotButton
              key={day.getTime()}
              label={format(day, 'EEEE d MMMM')}
              isSelected={isSelected}
              onPress={() => onChange(day)}
              style={styles.day}
            >
              <Text variant="caption" color={isSelected ? 'onPrimary' : 'textSecondary'}>
                {isSameDay(day, now) ? t('common.time.today') : format(day, 'EEE')}
              </Text>
              <Text variant="section" color={isSelected ? 'onPrimary' : 'textPrimary'}>
                {format(day, 'd')}
              </Text>
            </SlotButton>
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ day: { minWidth: 57, paddingHorizontal: SPACING.sm } });

import { addDays, differenceInCalendarDays, format } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppServices } from '@/hooks/useAppServices';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

interface DayNavigatorProps {
  day: Date;
  onChange: (day: Date) => void;
}

export function DayNavigator({ day, onChange }: DayNavigatorProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useAppServices().adapters;
  const { formatDay, formatDate } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);

  const isNearToday = Math.abs(differenceInCalendarDays(day, useNow())) <= 1;
  const title = isNearToday ? formatDay(day) : format(day, 'EEEE');
  const subtitle = isNearToday ? format(day, 'EEEE d MMMM') : formatDate(day);

  function confirmDay(pickedDay: Date): void {
    setIsPicking(false);
    onChange(pickedDay);
  }

  return (
    <Row>
      <IconButton
        icon="back"
        label={t('schedule.previousDay')}
        onPress={() => onChange(addDays(day, -1))}
      />
      <Touchable
        aria-label={t('schedule.chooseDay', { day: `${title}, ${subtitle}` })}
        onPress={() => setIsPicking(true)}
        style={styles.day}
      >
        <Text
          variant="bodyStrong"
          color="link"
          align="center"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {subtitle}
        </Text>
      </Touchable>
      <IconButton
        icon="forward"
        label={t('schedule.nextDay')}
        onPress={() => onChange(addDays(day, 1))}
      />
      {isPicking && (
        <DatePicker
          mode="date"
          value={day}
          onConfirm={confirmDay}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ day: { flex: 1, justifyContent: 'center' } });

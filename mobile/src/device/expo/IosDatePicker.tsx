import { BOOKING_STEP_MINUTES } from '@prepline/contract';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useTheme } from '@/hooks/useTheme';

import type { DatePickerProps } from '../datePicker';

export function IosDatePicker(props: DatePickerProps): ReactNode {
  const { mode, minimumDate, onConfirm, onDismiss } = props;
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(props.value);

  return (
    <BottomSheet
      title={t(mode === 'date' ? 'device.pickDate' : 'device.pickTime')}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(value)} />}
    >
      <DateTimePicker
        mode={mode}
        // `minuteInterval` applies to the spinner only.
        display={mode === 'date' ? 'inline' : 'spinner'}
        minuteInterval={BOOKING_STEP_MINUTES}
        value={value}
        minimumDate={minimumDate}
        onValueChange={(_event, date) => setValue(date)}
        accentColor={colors.link}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });

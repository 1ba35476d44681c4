import { BOOKING_STEP_MINUTES } from '@prepline/contract';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../datePicker';
import { uses24HourClock } from './hourCycle';

/** Uses the imperative API, because the library's component reopens when a callback changes. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const { mode, value, minimumDate, onConfirm, onDismiss } = props;
  const confirmValue = useEffectEvent(onConfirm);
  const dismissPicker = useEffectEvent(onDismiss);

  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: uses24HourClock(),
      minuteInterval: BOOKING_STEP_MINUTES,
      onValueChange: (_event, date) => confirmValue(date),
      onDismiss: () => dismissPicker(),
      onError: () => dismissPicker(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

import { DateTimePickerAndroid } from '@prepline/mobile/testing/mocks/dateTimePicker';
import { deviceState } from '@prepline/mobile/testing/mocks/deviceState';
import { render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from '../AndroidDatePicker';

const VALUE = new Date('2027-01-13T09:00:00Z');

function createPicker(onConfirm = jest.fn()) {
  return (
    <AndroidDatePicker mode="time" value={VALUE} onConfirm={onConfirm} onDismiss={jest.fn()} />
  );
}

function getDialog() {
  return DateTimePickerAndroid.open.mock.lastCall![0];
}

test('new callbacks do not reopen the dialog', () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the chosen value reaches the latest onConfirm', () => {
  const onConfirm = jest.fn();
  render(createPicker());
  screen.rerender(createPicker(onConfirm));

  getDialog().onValueChange!({ nativeEvent: { timestamp: VALUE.getTime(), utcOffset: 0 } }, VALUE);

  expect(onConfirm).toHaveBeenCalledWith(VALUE);
});

test("the dialog follows the phone's 12-hour clock", () => {
  deviceState.uses24HourClock = false;

  render(createPicker());

  expect(getDialog().is24Hour).toBe(false);
});

test('unmounting closes the dialog', () => {
  render(createPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});

import type { AndroidNativeProps, IOSNativeProps } from '@react-native-community/datetimepicker';
import { View } from 'react-native';

export const DateTimePickerAndroid = {
  open: jest.fn<void, [AndroidNativeProps]>(),
  dismiss: jest.fn(async () => true),
};

export default function DateTimePicker(props: IOSNativeProps) {
  return <View testID="ios-date-picker" {...props} />;
}

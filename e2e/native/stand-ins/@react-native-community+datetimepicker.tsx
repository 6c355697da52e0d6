import { View } from 'react-native';

export const DateTimePickerAndroid = { open: jest.fn() };

export default function DateTimePicker(props) {
  return <View testID="calendar" {...props} />;
}

import {View} from 'react-native';

// A test fires `confirm` with a Date, or `cancel`, on test id `date-picker`.
export default function DatePicker({isVisible, ...props}) {
  if (props.date !== undefined && !(props.date instanceof Date)) {
    throw new Error('The date must be a Date');
  }
  return isVisible ? <View testID="date-picker" {...props} /> : null;
}

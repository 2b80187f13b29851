import {useState} from 'react';
import DateTimePicker from 'react-native-modal-datetime-picker';
import {useColors} from '../../theme/theme';
import {dateOf, dayOf, formatDay} from '../../utils/dates';
import Pill from '../common/pill';

export default function DayPill({title, day, onChange}) {
  const {isDark} = useColors();
  const [isOpen, setIsOpen] = useState(false);

  function take(date) {
    setIsOpen(false);
    onChange(dayOf(date));
  }

  return (
    <>
      <Pill
        icon="calendar"
        text={formatDay(day)}
        label={`${title}, ${formatDay(day)}`}
        onPress={() => setIsOpen(true)}
      />
      <DateTimePicker
        mode="date"
        isVisible={isOpen}
        isDarkModeEnabled={isDark}
        date={dateOf(day)}
        onConfirm={take}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}

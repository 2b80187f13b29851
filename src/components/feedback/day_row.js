import {useState} from 'react';
import DateTimePicker from 'react-native-modal-datetime-picker';
import {useColors} from '../../theme/theme';
import {dateOf, dayOf, formatDay} from '../../utils/dates';
import LinkRow from '../cells/link_row';

export default function DayRow({title, day, onChange}) {
  const {isDark} = useColors();
  const [isOpen, setIsOpen] = useState(false);

  function take(date) {
    setIsOpen(false);
    onChange(dayOf(date));
  }

  return (
    <>
      <LinkRow
        icon="calendar"
        title={title}
        value={formatDay(day)}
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

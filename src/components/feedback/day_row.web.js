import {day as dayRule} from '../../rules/fields';
import Row from '../cells/row';

// A half-typed date is no date, so the last whole one stands until it is finished.
export default function DayRow({title, day, onChange}) {
  return (
    <Row
      icon="calendar"
      title={title}
      value={
        <input
          type="date"
          max="9999-12-31"
          aria-label={title}
          defaultValue={day}
          onChange={({target}) =>
            dayRule.safeParse(target.value).success && onChange(target.value)
          }
          onBlur={({target}) => (target.value = day)}
        />
      }
    />
  );
}

import Icon from '../common/icon';
import Row from './row';

// A row that leads to a screen or a picker.
export default function LinkRow(props) {
  return (
    <Row trail={<Icon name="forward" tone="muted" size={18} />} {...props} />
  );
}

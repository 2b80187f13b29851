import ActionRow from './action_row';
import MoreButton from './more_button';
import Row from './row';

// A `Row` with a menu, which a More button or a long press opens.
export default function MenuRow({id, title, name = title, actions, ...row}) {
  return (
    <ActionRow id={id} name={name} actions={actions}>
      <Row title={title} {...row}>
        <MoreButton name={name} actions={actions} />
      </Row>
    </ActionRow>
  );
}

import {t} from 'i18next';
import IconButton from '../common/icon_button';
import {showActions} from '../sheets/open_sheet';

// The visible way to what a long press or a swipe offers.
export default function MoreButton({name, actions}) {
  return (
    <IconButton
      icon="more"
      tone="muted"
      label={t('action.more', {name})}
      onPress={() => showActions(name, actions)}
    />
  );
}

import {t} from '../../locales/i18n';
import IconButton from '../common/icon_button';
import {showActions} from '../sheets/prompts';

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

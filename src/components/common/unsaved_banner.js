import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {t} from '../../locales/i18n';
import {confirm} from '../sheets/prompts';
import Banner from './banner';
import Button from './button';

export const askToDiscard = async form =>
  (await confirm({
    title: t('unsaved.discardTitle'),
    message: t('unsaved.discardMessage'),
    action: t('action.discard'),
  })) && form.discard();

function statusOf(form, message = t('unsaved.kept')) {
  if (form.keeping_failed) {
    return {
      icon: 'alert',
      tone: 'danger',
      message: t('unsaved.keeping_failed'),
    };
  }
  return form.was_deleted
    ? {icon: 'alert', tone: 'danger', message: t('unsaved.deleted')}
    : {icon: 'edit', message};
}

// Goes at the foot of a form, where it moves nothing when it appears.
export default observer(function UnsavedBanner({form, message, onDiscarded}) {
  const navigation = useNavigation();

  async function discard() {
    if (await askToDiscard(form)) {
      (onDiscarded ?? navigation.goBack)();
    }
  }

  return (
    form.is_dirty && (
      <Banner {...statusOf(form, message)}>
        <Button
          kind="dangerLink"
          title={t('action.discard')}
          onPress={discard}
        />
      </Banner>
    )
  );
});

import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {t} from '../../locales/i18n';
import {ask} from '../sheets/prompts';
import Banner from './banner';
import Button from './button';

export const discardQuestion = () => ({
  title: t('unsaved.discardTitle'),
  message: t('unsaved.discardMessage'),
  choices: [{id: 'yes', title: t('action.discard'), kind: 'danger'}],
});

export const askToDiscard = async form =>
  (await ask(discardQuestion())) && form.discard();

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

// Goes at the foot of a form, where it moves nothing when it appears. By default
// Discard asks, and then goes back.
export default observer(function UnsavedBanner({
  form,
  message,
  onDiscard,
  children,
}) {
  const navigation = useNavigation();
  const discard = async () => (await askToDiscard(form)) && navigation.goBack();
  return (
    form.is_dirty && (
      <Banner {...statusOf(form, message)}>
        {children}
        <Button
          kind="dangerLink"
          title={t('action.discard')}
          onPress={onDiscard ?? discard}
        />
      </Banner>
    )
  );
});

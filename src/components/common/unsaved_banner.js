import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {t} from '../../locales/i18n';
import {confirm} from '../sheets/prompts';
import Banner from './banner';
import Button from './button';

// Goes at the foot of a form, where it moves nothing when it appears.
export default observer(function UnsavedBanner({form}) {
  const navigation = useNavigation();

  async function discard() {
    const isSure = await confirm({
      title: t('unsaved.discardTitle'),
      message: t('unsaved.discardMessage'),
      action: t('action.discard'),
    });
    if (isSure && (await form.discard())) {
      navigation.goBack();
    }
  }

  return (
    form.is_dirty && (
      <Banner
        icon={form.keeping_failed ? 'alert' : 'edit'}
        tone={form.keeping_failed ? 'danger' : undefined}
        message={t(
          form.keeping_failed ? 'unsaved.keeping_failed' : 'unsaved.kept',
        )}>
        <Button
          kind="dangerLink"
          title={t('action.discard')}
          onPress={discard}
        />
      </Banner>
    )
  );
});

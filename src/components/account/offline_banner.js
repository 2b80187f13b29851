import {useNavigation, useRoute} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {readConflicts} from '../../db/sync/conflicts';
import {t} from '../../locales/i18n';
import Account from '../../stores/Account';
import Sync from '../../stores/Sync';
import {useRead} from '../../stores/use_read';
import Banner from '../common/banner';
import Button from '../common/button';

// News that can wait is kept off the screens where people type.
const OVERVIEWS = ['Projects', 'Project'];

const SyncNews = observer(function () {
  const navigation = useNavigation();
  const count = useRead(readConflicts, {}, {throwOnError: false})?.length;
  const link = (title, screen) => (
    <Button
      kind="link"
      title={title}
      onPress={() => navigation.navigate(screen)}
    />
  );

  if (Account.expired_user) {
    return (
      <Banner icon="alert" message={t('account.expired')}>
        {link(t('signIn.title'), 'SignIn')}
      </Banner>
    );
  }
  return (
    count > 0 && (
      <Banner icon="alert" message={t('overwritten.news', {count})}>
        {link(t('overwritten.review'), 'Settings')}
      </Banner>
    )
  );
});

export default observer(function OfflineBanner() {
  const {name} = useRoute();
  return (
    <>
      {Sync.is_on && Sync.is_offline && (
        <Banner icon="offline" message={t('sync.offline')} />
      )}
      {OVERVIEWS.includes(name) && <SyncNews />}
    </>
  );
});

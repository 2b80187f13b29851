import {observer} from 'mobx-react';
import {t} from '../../locales/i18n';
import Sync from '../../stores/Sync';
import Banner from '../common/banner';

export default observer(function OfflineBanner() {
  return (
    Sync.is_on &&
    Sync.is_offline && <Banner icon="offline" message={t('sync.offline')} />
  );
});

import {observer} from 'mobx-react';
import {t} from '../../locales/i18n';
import Eviction from '../../stores/Eviction';
import Sync from '../../stores/Sync';
import {useProjects} from '../../stores/use_cases/projects';
import Banner from '../common/banner';
import Button from '../common/button';
import {offerProtection} from './offer_protection';

// For a browser that holds the only copy of some work, and may erase it.
export default observer(function EvictionBanner() {
  const hasWork = useProjects()?.length > 0;
  const {is_possible: isPossible, is_warning_hidden: isHidden} = Eviction;
  return (
    hasWork &&
    isPossible &&
    !isHidden &&
    !Sync.is_on && (
      <Banner icon="alert" message={t('eviction.warning')}>
        <Button
          kind="link"
          title={t('eviction.protect')}
          onPress={() => offerProtection({canHide: true})}
        />
      </Banner>
    )
  );
});

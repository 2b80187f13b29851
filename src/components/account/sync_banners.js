import {observer} from 'mobx-react';
import {t} from '../../locales/i18n';
import AccountData from '../../stores/AccountData';
import Preferences from '../../stores/Preferences';
import Sync from '../../stores/Sync';
import {useHasMergeNews, useSyncProgress} from '../../stores/SyncStatus';
import Banner from '../common/banner';
import Button from '../common/button';
import {Dismiss, LinkTo} from './banner_links';
import MergeNews from './merge_news';
import {describeProblem, showProblem} from './request_problem';

// News that can wait is kept off the screens where people type.
const OVERVIEWS = ['Projects', 'Project'];

const TryAgain = observer(() => (
  <Button
    kind="link"
    title={t('action.retry')}
    disabled={Sync.is_running}
    onPress={() => Sync.syncNow().catch(showProblem)}
  />
));

// A reason that is not here means that sync never started, which is no news.
const REMEDIES = {
  sign_in_ended: {screen: 'SignIn', label: 'signIn.title'},
  signed_out: {screen: 'SignIn', label: 'signIn.title'},
  premium_ended: {screen: 'Premium', label: 'premium.renew'},
};

const StoppedBanner = observer(function Stopped() {
  const remedy = REMEDIES[Sync.off_reason];
  return (
    remedy &&
    !Preferences.hides_sync_off && (
      <Banner icon="alert" message={t(`sync.offBecause.${Sync.off_reason}`)}>
        <LinkTo screen={remedy.screen} title={t(remedy.label)} />
        <Dismiss onPress={() => Preferences.hideSyncOff(true)} />
      </Banner>
    )
  );
});

const TroubleBanner = observer(function Trouble() {
  const count = Sync.refused;
  if (Sync.is_failing) {
    const reason = describeProblem(Sync.error_code);
    return (
      <Banner icon="alert" message={t('sync.failing', {reason})}>
        <TryAgain />
      </Banner>
    );
  }
  return (
    count > 0 && (
      <Banner icon="alert" message={t('sync.refusedNews', {count})}>
        <LinkTo screen="Settings" title={t('overwritten.review')} />
      </Banner>
    )
  );
});

const PartialBanner = () =>
  useSyncProgress()?.isMidPull && (
    <Banner icon="sync" message={t('sync.partial')} />
  );

const NewsIfAny = () => useHasMergeNews() && <MergeNews />;

export default observer(function SyncBanners({screen}) {
  return (
    <>
      {Sync.is_on && Sync.is_offline && (
        <Banner icon="offline" message={t('sync.offline')}>
          {Sync.is_online && <TryAgain />}
        </Banner>
      )}
      {OVERVIEWS.includes(screen) && (
        <>
          {Sync.is_on ? <TroubleBanner /> : <StoppedBanner />}
          {AccountData.owner_id && <PartialBanner />}
          <NewsIfAny />
        </>
      )}
    </>
  );
});

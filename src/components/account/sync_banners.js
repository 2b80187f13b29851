import {useNavigation} from '@react-navigation/native';
import truncate from 'lodash/truncate';
import uniqBy from 'lodash/uniqBy';
import {observer} from 'mobx-react';
import {t} from '../../locales/i18n';
import AccountData from '../../stores/AccountData';
import Preferences from '../../stores/Preferences';
import Sync from '../../stores/Sync';
import {useSyncProgress} from '../../stores/SyncStatus';
import {
  dismissRevivals,
  useOverwrittenTexts,
  useRevivals,
} from '../../stores/use_cases/overwritten';
import Banner from '../common/banner';
import Button from '../common/button';
import {describeProblem, showProblem} from './request_problem';

// News that can wait is kept off the screens where people type.
const OVERVIEWS = ['Projects', 'Project'];

// A banner doesn't scroll, and a long name would push its button off the screen.
const SHORT_NAME = {length: 40, omission: '…'};

function LinkTo({screen, title}) {
  const navigation = useNavigation();
  return (
    <Button
      kind="link"
      title={title}
      onPress={() => navigation.navigate(screen)}
    />
  );
}

const TryAgain = observer(() => (
  <Button
    kind="link"
    title={t('action.retry')}
    disabled={Sync.is_running}
    onPress={() => Sync.syncNow().catch(showProblem)}
  />
));

const Dismiss = ({onPress}) => (
  <Button kind="link" title={t('action.dismiss')} onPress={onPress} />
);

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

function OverwrittenBanner() {
  const count = useOverwrittenTexts().length;
  return (
    count > 0 && (
      <Banner icon="alert" message={t('overwritten.news', {count})}>
        <LinkTo screen="Settings" title={t('overwritten.review')} />
      </Banner>
    )
  );
}

function RevivedBanner() {
  const revivals = useRevivals();
  const [first, ...others] = uniqBy(revivals, 'rowId');
  return (
    first && (
      <Banner
        icon="restore"
        message={t(others.length > 0 ? 'revived.several' : 'revived.one', {
          what: t(`revived.what.${first.tableName}`, {
            name: truncate(first.name, SHORT_NAME),
          }),
          count: others.length,
        })}>
        <Dismiss onPress={() => dismissRevivals(revivals)} />
      </Banner>
    )
  );
}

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
          <OverwrittenBanner />
          <RevivedBanner />
        </>
      )}
    </>
  );
});

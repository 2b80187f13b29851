import {useNavigation} from '@react-navigation/native';
import truncate from 'lodash/truncate';
import uniqBy from 'lodash/uniqBy';
import {observer} from 'mobx-react';
import {t} from '../../locales/i18n';
import Account from '../../stores/Account';
import Premium from '../../stores/Premium';
import Sync from '../../stores/Sync';
import {hidePremiumEnd, useSyncProgress} from '../../stores/SyncStatus';
import {
  dismissRevivals,
  useOverwrittenTexts,
  useRevivals,
} from '../../stores/use_cases/overwritten';
import Banner from '../common/banner';
import Button from '../common/button';
import OfflineBanner from './offline_banner';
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

const ExpiredBanner = observer(
  () =>
    Account.expired_user && (
      <Banner icon="alert" message={t('account.expired')}>
        <LinkTo screen="SignIn" title={t('signIn.title')} />
      </Banner>
    ),
);

const PremiumEndedBanner = observer(function PremiumEnded() {
  const progress = useSyncProgress();
  return (
    Premium.has_ended &&
    progress?.isPremiumEndSeen === false && (
      <Banner icon="alert" message={t('sync.premiumEndedNews')}>
        <LinkTo screen="Premium" title={t('premium.renew')} />
        <Button
          kind="link"
          title={t('action.dismiss')}
          onPress={hidePremiumEnd}
        />
      </Banner>
    )
  );
});

const FailingBanner = observer(
  () =>
    Sync.is_failing && (
      <Banner
        icon="alert"
        message={t('sync.failing', {reason: describeProblem(Sync.error_code)})}>
        <Button
          kind="link"
          title={t('action.retry')}
          disabled={Sync.is_running}
          onPress={() => Sync.syncNow().catch(showProblem)}
        />
      </Banner>
    ),
);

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
        <Button
          kind="link"
          title={t('action.dismiss')}
          onPress={() => dismissRevivals(revivals)}
        />
      </Banner>
    )
  );
}

export default function SyncBanners({screen}) {
  return (
    <>
      <OfflineBanner />
      {OVERVIEWS.includes(screen) && (
        <>
          <ExpiredBanner />
          <PremiumEndedBanner />
          <FailingBanner />
          <PartialBanner />
          <OverwrittenBanner />
          <RevivedBanner />
        </>
      )}
    </>
  );
}

import {useMutation} from '@tanstack/react-query';
import {observer} from 'mobx-react';
import PointCard from '../../components/account/point_card';
import {describeProblem} from '../../components/account/request_problem';
import AppText from '../../components/common/app_text';
import Button from '../../components/common/button';
import Page from '../../components/common/page';
import ProblemText from '../../components/common/problem_text';
import HeaderOptions from '../../components/header/header_options';
import {billing} from '../../device/billing';
import {hasServer} from '../../device/settings';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import Account from '../../stores/Account';
import PremiumStore from '../../stores/Premium';

const Offer = observer(function ({navigation}) {
  const {mutate, isPending, error, data} = useMutation({
    mutationFn: action => action(),
  });
  // A purchase belongs to an account.
  const run = action => () =>
    Account.user ? mutate(action) : navigation.navigate('SignIn');
  const message =
    (error && describeProblem(error.code)) ||
    (data && t([`premium.state.${data}`, 'request.unknown']));
  return (
    <>
      {!Account.user && <AppText>{t('premium.signInFirst')}</AppText>}
      <ProblemText problem={message ? {message} : null} />
      <Button
        title={t('premium.buy')}
        disabled={isPending}
        onPress={run(PremiumStore.purchase)}
      />
      <Button
        kind="link"
        title={t('premium.restore')}
        disabled={isPending}
        onPress={run(PremiumStore.restore)}
      />
    </>
  );
});

export default observer(function Premium({navigation}) {
  const isPremium = PremiumStore.is_unlocked;
  const limit = LIMITS.freeProjects;
  return (
    <Page>
      <HeaderOptions title={t('premium.title')} />
      <AppText role="status" type="heading">
        {t(isPremium ? 'premium.have' : 'premium.limit', {limit})}
      </AppText>
      <PointCard
        icon="project"
        title={t('premium.projects.title')}
        message={t('premium.projects.message')}
      />
      <PointCard
        icon="sync"
        title={t('premium.sync.title')}
        message={t('premium.sync.message')}
      />
      {isPremium && (
        <Button title={t('action.done')} onPress={navigation.goBack} />
      )}
      {!isPremium &&
        (hasServer && billing.isAvailable ? (
          <Offer navigation={navigation} />
        ) : (
          <AppText>{t('premium.unavailable')}</AppText>
        ))}
    </Page>
  );
});

import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useCallback, useRef} from 'react';
import PointCard from '../../components/account/point_card';
import {useRequest} from '../../components/account/request_problem';
import AppText from '../../components/common/app_text';
import Button from '../../components/common/button';
import Page from '../../components/common/page';
import ProblemText from '../../components/common/problem_text';
import {billing} from '../../device/billing';
import {hasServer} from '../../device/settings';
import {showToast} from '../../device/toast';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import Account from '../../stores/Account';
import PremiumStore from '../../stores/Premium';

const Offer = observer(function ({navigation}) {
  const {
    send,
    isPending,
    problem,
    data: state,
  } = useRequest(action => action());
  const afterSignIn = useRef(null);

  // A purchase belongs to an account.
  const run = action => () => {
    if (Account.user) {
      send(action);
    } else {
      afterSignIn.current = action;
      navigation.navigate('SignIn');
    }
  };

  // An account that has premium already is never asked to pay.
  useFocusEffect(
    useCallback(() => {
      const action = afterSignIn.current;
      afterSignIn.current = null;
      if (action && Account.user && !PremiumStore.is_unlocked) {
        send(action);
      }
    }, [send]),
  );

  const refusal = state && {
    message: t([`premium.state.${state}`, 'request.unknown']),
  };
  return (
    <>
      {!Account.user && <AppText>{t('premium.signInFirst')}</AppText>}
      <ProblemText problem={problem ?? refusal} />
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

export default observer(function Premium({navigation, route}) {
  const isPremium = PremiumStore.is_unlocked;
  const limit = LIMITS.freeProjects;
  const opensForm = isPremium && Boolean(route.params?.forNewProject);
  useFocusEffect(
    useCallback(() => {
      if (opensForm) {
        showToast(t('premium.have'));
        navigation.replace('ProjectForm');
      }
    }, [opensForm, navigation]),
  );

  const lacking = Account.expired_user ? 'premium.unknown' : 'premium.limit';
  return (
    <Page>
      <AppText role="status" type="heading">
        {t(isPremium ? 'premium.have' : lacking, {limit})}
      </AppText>
      {!isPremium && <AppText>{t('premium.whatCounts')}</AppText>}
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

import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import Account from '../../stores/Account';
import AccountData from '../../stores/AccountData';
import Premium from '../../stores/Premium';
import {useHasWork} from '../../stores/use_cases/device_work';
import GroupHeading from '../cells/group_heading';
import LinkRow from '../cells/link_row';
import Row from '../cells/row';
import {askToDeleteAccount, askToErase, askToSignOut} from './questions';
import {showProblem} from './request_problem';

function describeSignedOut() {
  if (Account.expired_user) {
    return t('account.expired');
  }
  return t(AccountData.owner_id ? 'account.kept' : 'account.none');
}

function describePremium() {
  const limit = LIMITS.freeProjects;
  if (Account.expired_user) {
    return t('premium.unknown');
  }
  if (Premium.is_unlocked) {
    return t('premium.on');
  }
  return t(Premium.has_ended ? 'premium.ended' : 'premium.off', {limit});
}

export default observer(function AccountRows() {
  const navigation = useNavigation();
  const hasWork = useHasWork();
  const {user, expired_user: expired} = Account;
  return (
    <View>
      <GroupHeading title={t('account.title')} />
      {user ? (
        <Row icon="reader" title={user.email ?? t('account.signedIn')} />
      ) : (
        <LinkRow
          icon="reader"
          title={t('signIn.title')}
          detail={describeSignedOut()}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <LinkRow
        icon="star"
        title={t('premium.title')}
        detail={describePremium()}
        onPress={() => navigation.navigate('Premium')}
      />
      {user?.hasPassword && (
        <LinkRow
          icon="password"
          title={t('password.change')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      {!user && !expired && hasWork && (
        <Row
          title={t('erase.row')}
          tone="danger"
          onPress={() => askToErase().catch(showProblem)}
        />
      )}
      {(user || expired) && (
        <Row
          title={t('signOut.action')}
          tone="accentText"
          onPress={() => askToSignOut().catch(showProblem)}
        />
      )}
      {user && (
        <Row
          title={t('deleteAccount.action')}
          tone="danger"
          onPress={() => askToDeleteAccount().catch(showProblem)}
        />
      )}
    </View>
  );
});

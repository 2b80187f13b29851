import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import Account from '../../stores/Account';
import Premium from '../../stores/Premium';
import GroupHeading from '../cells/group_heading';
import LinkRow from '../cells/link_row';
import Row from '../cells/row';
import {askToDeleteAccount, askToSignOut} from './questions';
import {showProblem} from './request_problem';

export default observer(function AccountRows() {
  const navigation = useNavigation();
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
          detail={t(expired ? 'account.expired' : 'account.none')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      <LinkRow
        icon="star"
        title={t('premium.title')}
        detail={t(Premium.is_unlocked ? 'premium.on' : 'premium.off', {
          limit: LIMITS.freeProjects,
        })}
        onPress={() => navigation.navigate('Premium')}
      />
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

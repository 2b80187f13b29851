import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {Platform, StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import Eviction from '../../stores/Eviction';
import {
  backUp,
  restoreFromFile,
  useLastBackup,
} from '../../stores/use_cases/backup';
import {formatMoment} from '../../utils/dates';
import GroupHeading from '../cells/group_heading';
import LinkRow from '../cells/link_row';
import Row from '../cells/row';
import AppText from '../common/app_text';
import {offerProtection} from './offer_protection';

function describeLast(backup) {
  if (!backup) {
    return t('backup.never');
  }
  const last = t('backup.last', {
    context: Platform.OS,
    when: formatMoment(backup.madeAt),
  });
  const count = backup.leftOut;
  return count > 0 ? t('backup.lastWithout', {last, count}) : last;
}

export default observer(function BackupRows() {
  const navigation = useNavigation();
  const last = useLastBackup();
  return (
    <View>
      <GroupHeading title={t('backup.title')} />
      {Eviction.is_possible && (
        <LinkRow
          icon="alert"
          title={t('eviction.title')}
          detail={t('eviction.warning')}
          onPress={() => offerProtection()}
        />
      )}
      <Row
        actsOnce
        icon="backup"
        title={t('backup.make.action')}
        detail={last !== undefined && describeLast(last)}
        onPress={backUp}
      />
      <Row
        actsOnce
        icon="restore"
        title={t('backup.restore.action')}
        onPress={restoreFromFile}
      />
      <LinkRow
        icon="delete"
        title={t('deleted.title')}
        detail={t('deleted.about', {days: LIMITS.daysBeforePurge})}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
      <AppText type="detail" tone="muted" style={styles.about}>
        {t('backup.about')}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({about: {paddingTop: 6}});

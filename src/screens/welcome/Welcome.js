import {StyleSheet, View} from 'react-native';
import PointCard from '../../components/account/point_card';
import SignInForm from '../../components/account/sign_in_form';
import AppText from '../../components/common/app_text';
import Button from '../../components/common/button';
import Page from '../../components/common/page';
import {hasServer} from '../../device/settings';
import {t} from '../../locales/i18n';
import Preferences from '../../stores/Preferences';
import {restoreFromFile} from '../../stores/use_cases/backup';

export default function Welcome() {
  return (
    <Page>
      <View style={styles.top}>
        <AppText role="heading" type="display">
          {t('app.name')}
        </AppText>
        <AppText tone="muted">{t('welcome.promise')}</AppText>
      </View>
      <PointCard
        icon="notes"
        title={t('welcome.condense.title')}
        message={t('welcome.condense.message')}
      />
      <PointCard
        icon="agreement"
        title={t('welcome.group.title')}
        message={t('welcome.group.message')}
      />
      <Button
        title={t('welcome.withoutAccount')}
        onPress={Preferences.leaveWelcome}
      />
      <Button
        actsOnce
        kind="link"
        title={t('backup.restore.action')}
        style={styles.restore}
        onPress={restoreFromFile}
      />
      {hasServer && (
        <>
          <AppText role="heading" aria-level={2} type="title">
            {t('welcome.orSignIn')}
          </AppText>
          <SignInForm kind="secondary" onSignedIn={Preferences.leaveWelcome} />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: {gap: 4, paddingTop: 20},
  restore: {marginTop: -8},
});

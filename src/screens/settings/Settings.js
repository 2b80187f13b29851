import {observer} from 'mobx-react';
import {View} from 'react-native';
import AccountRows from '../../components/account/account_rows';
import OverwrittenText from '../../components/account/overwritten_text';
import SyncRows from '../../components/account/sync_rows';
import BackupRows from '../../components/backup/backup_rows';
import GroupHeading from '../../components/cells/group_heading';
import SwitchRow from '../../components/cells/switch_row';
import AppText from '../../components/common/app_text';
import Page from '../../components/common/page';
import ExportRows from '../../components/settings/export_rows';
import {settings} from '../../device/settings';
import {t} from '../../locales/i18n';
import Preferences from '../../stores/Preferences';

export default observer(function Settings() {
  return (
    <Page>
      <OverwrittenText />
      <AccountRows />
      <SyncRows />
      <BackupRows />
      <ExportRows />
      <View>
        <GroupHeading title={t('settings.privacy')} />
        <SwitchRow
          title={t('settings.crashReports')}
          detail={t('settings.crashDetail')}
          isOn={Preferences.sends_crash_reports}
          onChange={Preferences.allowCrashReports}
        />
      </View>
      <AppText type="detail" tone="muted">
        {t('settings.version', {version: settings.appVersion})}
      </AppText>
    </Page>
  );
});

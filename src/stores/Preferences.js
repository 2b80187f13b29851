import {applySnapshot, flow, getSnapshot, types} from 'mobx-state-tree';
import {readValue, writeValue} from '../device/small_values';
import {t} from '../locales/i18n';
import Notices from './Notices';

const STORAGE_KEY = 'preferences';

const Preferences = types
  .model('Preferences', {
    has_seen_welcome: false,
    sends_crash_reports: false,
    hides_sync_off: false,
  })
  .actions(self => {
    function update(changes) {
      Object.assign(self, changes);
      writeValue(STORAGE_KEY, getSnapshot(self)).catch(() =>
        Notices.showFailure(t('settings.notKept')),
      );
    }

    return {
      load: flow(function* () {
        applySnapshot(self, (yield readValue(STORAGE_KEY)) ?? {});
      }),
      leaveWelcome: () => update({has_seen_welcome: true}),
      hideSyncOff: isHidden => update({hides_sync_off: isHidden}),
      allowCrashReports: isOn => update({sends_crash_reports: isOn}),
    };
  });

export default Preferences.create();

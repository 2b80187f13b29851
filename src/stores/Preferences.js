import AsyncStorage from '@react-native-async-storage/async-storage';
import {t} from 'i18next';
import {applySnapshot, flow, getSnapshot, types} from 'mobx-state-tree';
import Notices from './Notices';

const STORAGE_KEY = 'preferences';

const Preferences = types
  .model('Preferences', {has_seen_welcome: false, sends_crash_reports: false})
  .actions(self => {
    function update(changes) {
      Object.assign(self, changes);
      AsyncStorage.setItem(
        STORAGE_KEY,
        JSON.stringify(getSnapshot(self)),
      ).catch(() => Notices.showFailure(t('settings.notKept')));
    }

    return {
      load: flow(function* () {
        const stored = yield AsyncStorage.getItem(STORAGE_KEY);
        applySnapshot(self, JSON.parse(stored ?? '{}'));
      }),
      leaveWelcome: () => update({has_seen_welcome: true}),
      allowCrashReports: isOn => update({sends_crash_reports: isOn}),
    };
  });

export default Preferences.create();

import {focusManager, onlineManager} from '@tanstack/react-query';
import {reaction} from 'mobx';
import {AppState} from 'react-native';
import {watchCrashes} from '../device/crashes';
import * as files from '../device/files';
import {watchConnection} from '../device/network';
import {tidyAtLaunch} from '../sync/housekeeping';
import {POLL_MS} from '../sync/schedule';
import Account from './Account';
import AccountData from './AccountData';
import {reportCrash, sendWaitingReport} from './CrashReports';
import Eviction from './Eviction';
import Preferences from './Preferences';
import Premium from './Premium';
import Sync from './Sync';
import {refreshSyncStatus} from './SyncStatus';
import {reportUnexpected, watchUnexpected} from './unexpected_errors';

// React Query knows of a browser's focus and network, but not of a phone's.
function followDevice() {
  onlineManager.setEventListener(setOnline =>
    watchConnection(isOnline => {
      Sync.update({is_online: isOnline});
      setOnline(isOnline);
    }),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

// With sync off, no other call would tell of premium that was bought on another
// device, or granted.
function watchForPremium() {
  let poll;
  const isLacking = () => Boolean(Account.user) && !Premium.is_unlocked;
  function ask() {
    if (isLacking() && focusManager.isFocused() && onlineManager.isOnline()) {
      Account.refresh().catch(reportUnexpected);
    }
  }
  function follow(isWanted) {
    clearInterval(poll);
    poll = isWanted ? setInterval(ask, POLL_MS) : null;
  }
  return [
    focusManager.subscribe(ask),
    onlineManager.subscribe(ask),
    reaction(isLacking, follow, {fireImmediately: true}),
    () => follow(false),
  ];
}

function afterCommit({byUser}) {
  refreshSyncStatus();
  if (byUser) {
    Sync.afterChange();
  }
}

const subscriptions = [];

export function stopServices() {
  subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
  Sync.connect(null);
}

// The reporter needs the toggle and the sign-in, and not the database.
async function startCrashReports() {
  stopServices();
  await Promise.all([Preferences.load(), Account.load()]);
  subscriptions.push(watchCrashes(reportCrash), watchUnexpected(reportCrash));
}

export async function reportFailedStart(error) {
  await startCrashReports().catch(reportUnexpected);
  reportUnexpected(error);
}

// Starts all that runs behind the screens. Without an account it makes no call.
export async function startServices(db) {
  await Promise.all([startCrashReports(), AccountData.load()]);
  // The app may have been closed at the question of whose the work is.
  await Account.cancelIfUndecided().catch(reportUnexpected);
  // What it can't do now, as on a full disk, it does at a later launch.
  await tidyAtLaunch({db, files}, {isSyncOn: Sync.is_on}).catch(
    reportUnexpected,
  );

  followDevice();
  subscriptions.push(
    ...watchForPremium(),
    db.subscribe(afterCommit),
    Eviction.watch(),
    reaction(() => (Sync.is_on ? Account.api : null), Sync.connect, {
      fireImmediately: true,
    }),
    reaction(
      () => Sync.off_reason,
      () => Preferences.hideSyncOff(false),
    ),
  );

  sendWaitingReport();
  if (Account.user) {
    Premium.check();
  }
}

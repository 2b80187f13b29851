import memoize from 'lodash/memoize';
import {types} from 'mobx-state-tree';
import {readSyncStatus} from '../db/sync/status';
import * as files from '../device/files';
import {retryFailures, runCycle} from '../sync/cycle';
import {createDownloads} from '../sync/downloads';
import {startSchedule} from '../sync/schedule';
import Account from './Account';
import AccountData from './AccountData';
import Database from './Database';
import Premium from './Premium';
import {reportUnexpected} from './unexpected_errors';

const IDLE = {
  is_running: false,
  error_code: null,
  refused: 0,
};

const Sync = types
  .model('Sync')
  .volatile(() => ({...IDLE, is_online: true}))
  .views(self => ({
    // Why sync is off, as a key of `sync.offBecause`, or null while it is on.
    get off_reason() {
      if (Account.expired_user) {
        return 'sign_in_ended';
      }
      if (!Account.user) {
        return AccountData.has_synced ? 'signed_out' : 'no_account';
      }
      if (Account.must_choose) {
        return 'undecided';
      }
      if (Premium.has_ended) {
        return 'premium_ended';
      }
      return Premium.is_unlocked ? null : 'no_premium';
    },
    get is_on() {
      return self.off_reason === null;
    },
    get is_offline() {
      return !self.is_online || self.error_code === 'unreachable';
    },
    get is_failing() {
      return self.error_code !== null && !self.is_offline;
    },
  }))
  .actions(self => {
    const downloads = memoize(db => createDownloads({db, files}));
    let schedule = null;

    async function takeStock() {
      await AccountData.load();
      self.update({refused: (await Database.db.read(readSyncStatus)).failed});
    }

    function follow({isRunning, error}) {
      self.update({is_running: isRunning});
      if (!isRunning) {
        self.update({error_code: error ? (error.code ?? 'unknown') : null});
        takeStock().catch(reportUnexpected);
      }
      if (error?.code === 'premium_required') {
        Premium.lapse();
      } else if (error) {
        reportUnexpected(error);
      }
    }

    return {
      update(changes) {
        Object.assign(self, changes);
      },

      // Syncs through `api` from now on, or with null stops.
      connect(api) {
        schedule?.stop();
        self.update(IDLE);
        schedule =
          api &&
          startSchedule({
            cycle: signal => runCycle({db: Database.db, api, signal}),
            onState: follow,
          });
      },

      afterChange: () => schedule?.soon(),

      async syncNow() {
        await retryFailures(Database.db);
        await schedule?.now();
      },

      // Resolves to the file's `localPath`, after downloading it if need be.
      fetchFile: fileId =>
        downloads(Database.db)(fileId, Account.owns_data ? Account.api : null),
    };
  });

export default Sync.create();

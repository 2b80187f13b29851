import {flow, types} from 'mobx-state-tree';
import {claimIfEmpty, disown, handOver, readOwner} from '../db/sync/ownership';
import {clearCachedFiles} from '../device/caches';
import * as files from '../device/files';
import {eraseDevice} from '../sync/housekeeping';
import Database from './Database';
import Notices from './Notices';
import {forgetProjectViews} from './ProjectViews';

// Whose data this device holds. Nothing is sent for anyone else.
const AccountData = types
  .model('AccountData')
  .volatile(() => ({owner_id: null}))
  .actions(self => {
    async function afterChanging(change) {
      await change;
      // An Undo on offer is for rows that may now be gone.
      Notices.clear();
      await self.load();
    }

    const changeOwner = job => userId =>
      afterChanging(Database.db.transaction(tx => job(tx, userId)));

    return {
      load: flow(function* () {
        self.owner_id = yield Database.db.read(readOwner);
      }),
      claimIfEmpty: changeOwner(claimIfEmpty),
      handOver: changeOwner(handOver),
      disown: changeOwner(disown),
      async erase(userId) {
        // First, so that a failure here leaves the work whole.
        await clearCachedFiles();
        await afterChanging(eraseDevice({db: Database.db, files}, userId));
        await forgetProjectViews();
      },
    };
  });

export default AccountData.create();

import {flow, types} from 'mobx-state-tree';
import {claimIfEmpty, disown, handOver, readOwner} from '../db/sync/ownership';
import {readPosition} from '../db/sync/position';
import {clearCachedFiles} from '../device/caches';
import * as files from '../device/files';
import {eraseDevice} from '../sync/housekeeping';
import Database from './Database';
import Notices from './Notices';
import {forgetProjectViews} from './ProjectViews';

// Whose data this device holds. Nothing is sent for anyone else.
const AccountData = types
  .model('AccountData')
  .volatile(() => ({owner_id: null, has_synced: false}))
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
        const [owner_id, {epoch}] = yield Database.db.read(tx =>
          Promise.all([readOwner(tx), readPosition(tx)]),
        );
        Object.assign(self, {owner_id, has_synced: epoch !== null});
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

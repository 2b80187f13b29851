import {startEpoch} from '../db/sync/epoch';
import {readPosition} from '../db/sync/position';
import {storePage} from '../db/sync/pull';

// One page is one transaction, and the screens' reads wait for it.
const PAGE_ROWS = 1000;

// Pulls to the end. Resolves to true if that began a new epoch, which queues
// every row.
export async function pullRows({transaction, api, signal, onReceived}) {
  let {epoch, since} = await transaction(readPosition);
  let isNewEpoch = false;
  // With no epoch stored the first page is discarded, so it may as well be short.
  const ask = () => api.pull({since, limit: epoch ? PAGE_ROWS : 1}, signal);

  let page = await ask();
  while (page) {
    const present = page;
    if (present.epoch === epoch) {
      since = present.next;
      // The next page travels while this one is stored.
      [page] = await Promise.all([
        present.hasMore && ask(),
        present.rows.length > 0 && transaction(tx => storePage(tx, present)),
      ]);
      onReceived?.(present.rows.length);
    } else {
      await transaction(tx => startEpoch(tx, present.epoch));
      epoch = present.epoch;
      since = null;
      isNewEpoch = true;
      page = await ask();
    }
  }
  return isNewEpoch;
}

import {startEpoch} from '../db/sync/epoch';
import {readPosition} from '../db/sync/position';
import {storePage} from '../db/sync/pull';

// The screens' reads wait while a page is stored, so pages are short.
const PAGE_ROWS = 1000;
// But each commit, and the refresh after it, costs more as the tables grow. So
// a very long pull stores this share of what it has so far at a time.
const SHARE_PER_COMMIT = 1 / 25;

// Joins pages of `epoch` until they hold `leastRows`. It stops at a page of any
// other epoch, and the whole is then of that one.
async function fetchRows({api, signal}, {epoch, since}, leastRows) {
  // With no epoch stored the first page is discarded, so it may as well be short.
  const limit = epoch ? PAGE_ROWS : 1;
  const page = await api.pull({since, limit}, signal);
  if (page.epoch !== epoch || !page.hasMore || page.rows.length >= leastRows) {
    return page;
  }
  const rest = await fetchRows(
    {api, signal},
    {epoch, since: page.next},
    leastRows - page.rows.length,
  );
  return {...rest, rows: page.rows.concat(rest.rows)};
}

// Pulls to the end. Resolves to true if that began a new epoch, which queues
// every row.
export async function pullRows({transaction, onReceived, ...link}) {
  let {epoch, since} = await transaction(readPosition);
  let isNewEpoch = false;
  let received = 0;
  const ask = () =>
    fetchRows(link, {epoch, since}, received * SHARE_PER_COMMIT);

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
      received += present.rows.length;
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

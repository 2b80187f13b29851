import {
  clearCursor,
  moveCursor,
  readPosition,
  startEpoch,
  writeIsMidPull,
} from '../db/sync/position';
import {finishPull, storeEntries} from '../db/sync/pull';
import {API_VERSION} from '../rules/tables';
import {codedError} from '../utils/errors';

// The screens' reads wait while a page is stored, so pages are short.
const PAGE_ROWS = 1000;

async function storePage(tx, page) {
  await storeEntries(tx, page.rows);
  await moveCursor(tx, page);
  await writeIsMidPull(tx, page.hasMore);
}

// Resolves to the position from which to pull everything again.
async function startOver(tx, position, epoch) {
  await finishPull(tx);
  await (epoch === position.epoch ? clearCursor(tx) : startEpoch(tx, epoch));
  return readPosition(tx);
}

// Pulls to the end, and merges what it brings with what is unsent.
export async function pullRows({transaction, api, signal}) {
  let position = await transaction(readPosition);
  async function ask() {
    // A page that is sure to be discarded may as well be short.
    const limit = position.epoch && !position.isPartial ? PAGE_ROWS : 1;
    const page = await api.pull(
      {...position, limit, version: API_VERSION},
      signal,
    );
    // It would take some rows and refuse others, and merge none.
    if ((page.version ?? 1) < API_VERSION) {
      throw codedError('older_backend');
    }
    return page;
  }

  let coming = await ask();
  while (coming) {
    const page = coming;
    if (page.epoch === position.epoch && !position.isPartial) {
      position = {epoch: page.epoch, since: page.next, mark: page.mark};
      // The next page travels while this one is stored.
      [coming] = await Promise.all([
        page.hasMore && ask(),
        page.rows.length > 0 && transaction(tx => storePage(tx, page)),
      ]);
    } else {
      position = await transaction(tx => startOver(tx, position, page.epoch));
      coming = await ask();
    }
  }
  await transaction(async tx => {
    await finishPull(tx);
    await writeIsMidPull(tx, false);
  });
}

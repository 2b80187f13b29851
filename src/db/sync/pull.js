import groupBy from 'lodash/groupBy';
import {TABLES} from '../../rules/tables';
import {breakCircles} from '../merges';
import {clearArrivals, readArrivals} from './arrivals';
import {mergeNamesakes} from './namesakes';
import {moveCursor, writeIsMidPull} from './position';
import {applyStubs, deleteForStubs} from './pulled_stubs';
import {storeRemoteRows} from './remote_rows';
import {reviveWhatWorkNeeds} from './unseen_work';

export async function storePage(tx, page) {
  const byTable = groupBy(page.rows, 'table');
  for (const table of Object.keys(TABLES).filter(name => byTable[name])) {
    const rows = byTable[table].map(entry => entry.row);
    await storeRemoteRows(tx, table, rows);
  }
  await moveCursor(tx, page);
  await writeIsMidPull(tx, page.hasMore);
}

// What no single row decides. Stubs erase last, since a revival needs the text.
export async function finishPull(tx) {
  const stubs = await readArrivals(tx, 'stub');
  await deleteForStubs(tx, stubs);
  await reviveWhatWorkNeeds(tx, stubs);
  await applyStubs(tx, stubs);
  await mergeNamesakes(tx);
  await breakCircles(tx);
  await clearArrivals(tx);
}

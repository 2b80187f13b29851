import groupBy from 'lodash/groupBy';
import {TABLES} from '../../rules/tables';
import {breakCircles} from '../merges';
import {clearArrivals} from './arrivals';
import {moveCursor, writeIsMidPull} from './position';
import {applyStubs} from './pulled_stubs';
import {storeRemoteRows} from './remote_rows';
import {reviveWhatWorkNeeds} from './unseen_deletions';

export async function storePage(tx, page) {
  const byTable = groupBy(page.rows, 'table');
  for (const table of Object.keys(TABLES).filter(name => byTable[name])) {
    const rows = byTable[table].map(entry => entry.row);
    await storeRemoteRows(tx, table, rows);
  }
  await moveCursor(tx, page);
  await writeIsMidPull(tx, page.hasMore);
}

// What no single row decides. Stubs come last, since a revival needs the text.
export async function finishPull(tx) {
  await reviveWhatWorkNeeds(tx);
  await applyStubs(tx);
  await breakCircles(tx);
  await clearArrivals(tx);
}

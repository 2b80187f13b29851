import groupBy from 'lodash/groupBy';
import map from 'lodash/map';
import {TABLES} from '../../rules/tables';
import {breakCircles} from '../merges';
import {takeArrivals} from './arrivals';
import {mergeNamesakes} from './namesakes';
import {applyStubs, deleteForStubs} from './pulled_stubs';
import {storeRemoteRows} from './remote_rows';
import {reviveWhatWorkNeeds} from './unseen_work';

// Each entry is `{table, row}`, as the backend holds it.
export async function storeEntries(tx, entries) {
  const byTable = groupBy(entries, 'table');
  for (const table of Object.keys(TABLES).filter(name => byTable[name])) {
    await storeRemoteRows(tx, table, map(byTable[table], 'row'));
  }
}

// What no single row decides. Stubs erase last, since a revival needs the text.
export async function finishPull(tx) {
  const {stubs, deletions, made, needs} = await takeArrivals(tx);
  const pulled = [...deletions, ...(await deleteForStubs(tx, stubs))];
  await reviveWhatWorkNeeds(tx, {pulled, needs, stubs});
  await applyStubs(tx, stubs);
  await mergeNamesakes(tx, made);
  await breakCircles(tx);
}

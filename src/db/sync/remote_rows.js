import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import {hasHistory, historyAfterEdit, isSameValue} from '../../rules/history';
import {lostFields} from '../../rules/lost_text';
import {isSwept} from '../../rules/stubs';
import {baseOf, dequeue, enqueue, readItems} from '../core/queue_items';
import {FIELDS, isStub, rowsById, storeRows} from '../core/rows';
import {forgetStubs, noteArrivals} from './arrivals';
import {keepLostTexts} from './conflicts';
import {mergeVersions} from './merge_versions';
import {holdStubs, retypedFields} from './pulled_stubs';
import {storeRemotePaths} from './transfers';
import {hasUnsentDeletions} from './unseen_deletions';

export const isSameRow = (table, a, b) =>
  FIELDS[table].every(field => isSameValue(a[field], b[field]));

// A deletion that this device purged before it was sent, as a whole row again.
function withContent(table, stub, theirs) {
  const row = {...theirs, ...stub};
  return hasHistory(table)
    ? {...row, history: historyAfterEdit(table, theirs, row)}
    : row;
}

function outcomeOf(table, {mine, theirs, item, base}) {
  if (!item || isStub(table, theirs)) {
    return {row: theirs, lost: []};
  }
  if (!isStub(table, mine)) {
    return mergeVersions(table, {mine, theirs, base});
  }
  return isSwept(mine) || mine.updatedAt <= theirs.updatedAt
    ? {row: theirs, lost: []}
    : mergeVersions(table, {mine: withContent(table, mine, theirs), theirs});
}

// With only a stub here, any change may have been typing.
const hasNewText = (table, {mine, theirs, base}) =>
  isStub(table, mine)
    ? theirs.updatedAt > (base ?? mine).updatedAt ||
      (!base && retypedFields(table, theirs).length > 0)
    : lostFields(table, {winner: mine, loser: theirs, base}).length > 0;

async function noteWork(tx, table, versions) {
  const live = versions.filter(({theirs}) => !theirs.deletedAt);
  const [known, added] = partition(live, 'mine');
  const typed = known.filter(version => hasNewText(table, version));
  const rowsOf = list => list.map(({theirs}) => theirs);
  await noteArrivals(tx, 'new', table, rowsOf(added));
  await noteArrivals(tx, 'typed', table, rowsOf(typed));
}

async function storeOutcomes(tx, table, outcomes) {
  // Leaving out the rows that are here already spares the screens a refresh.
  const changed = outcomes.filter(
    ({mine, row}) => !mine || !isSameRow(table, mine, row),
  );
  await storeRows(
    tx,
    table,
    changed.map(({row}) => row),
  );
  await noteArrivals(
    tx,
    'deletion',
    table,
    changed
      .filter(({mine, row}) => mine && !mine.deletedAt && row.deletedAt)
      .map(({row}) => row),
  );
  const [done, unsent] = partition(
    outcomes.filter(({item}) => item),
    ({row, theirs}) => row === theirs,
  );
  await dequeue(
    tx,
    table,
    done.map(({row}) => row.id),
  );
  await enqueue(
    tx,
    table,
    unsent.map(({row, theirs, item}) => ({row, base: theirs, sent: item.sent})),
  );
  await keepLostTexts(
    tx,
    outcomes.flatMap(({lost}) => lost),
  );
}

// Stores rows as the backend holds them, with any unsent edit moved onto each.
export async function storeRemoteRows(tx, table, rows) {
  const ids = rows.map(row => row.id);
  const stored = keyBy(await rowsById(tx, table, ids), 'id');
  const items = await readItems(tx, table, ids);
  const [purged, versions] = partition(
    rows.map(theirs => {
      const [mine, item] = [stored[theirs.id], items.get(theirs.id)];
      return {mine, theirs, item, base: baseOf(mine, item)};
    }),
    ({mine, theirs}) => mine && !isStub(table, mine) && isStub(table, theirs),
  );

  await forgetStubs(tx, table, ids);
  await holdStubs(tx, table, purged);
  await storeOutcomes(
    tx,
    table,
    versions.map(version => ({...version, ...outcomeOf(table, version)})),
  );
  if (await hasUnsentDeletions(tx)) {
    await noteWork(tx, table, versions);
  }
  if (table === 'files') {
    await storeRemotePaths(tx, rows);
  }
}

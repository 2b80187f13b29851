import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import partition from 'lodash/partition';
import {hasHistory, historyAfterEdit, isSameValue} from '../../rules/history';
import {lostFields} from '../../rules/lost_text';
import {needsOfWork} from '../../rules/needs';
import {isPurged, isSwept} from '../../rules/row_states';
import {baseOf, dequeue, enqueue, readItems} from '../core/queue_items';
import {FIELDS, idsOf, rowsById, storeRows} from '../core/rows';
import {forgetStubs, noteArrivals} from './arrivals';
import {keepLostTexts} from './conflicts';
import {mergeVersions} from './merge_versions';
import {NAMESAKE_TABLES} from './namesakes';
import {wasRetyped} from './pulled_stubs';
import {storeRemotePaths} from './transfers';
import {hasUnsentDeletions} from './unseen_work';

const isSameRow = (table, a, b) =>
  FIELDS[table].every(field => isSameValue(a[field], b[field]));

// A deletion that this device purged before it was sent, as a whole row again.
function withContent(table, stub, theirs) {
  const row = {...theirs, ...stub};
  return hasHistory(table)
    ? {...row, history: historyAfterEdit(table, theirs, row)}
    : row;
}

function outcomeOf(table, {mine, theirs, item, base}) {
  if (!item || isPurged(theirs)) {
    return {row: theirs, lost: []};
  }
  if (!isPurged(mine)) {
    return mergeVersions(table, {mine, theirs, base});
  }
  return isSwept(mine) || mine.updatedAt <= theirs.updatedAt
    ? {row: theirs, lost: []}
    : mergeVersions(table, {mine: withContent(table, mine, theirs), theirs});
}

// With only a stub here, any change may have been typing.
const hasNewText = (table, {mine, theirs, base}) =>
  isPurged(mine)
    ? theirs.updatedAt > (base ?? mine).updatedAt ||
      (!base && wasRetyped(table, theirs))
    : lostFields(table, {winner: mine, loser: theirs, base}).length > 0;

// What another device did to a row. Its work matters only if this device has
// deleted something.
function arrivalsOf(table, outcome, hasDeletions) {
  const {mine, theirs, row} = outcome;
  const as = (why, holds) => (holds ? [{why, table, id: row.id}] : []);
  if (theirs.deletedAt) {
    return as('deletion', !mine?.deletedAt && row.deletedAt && !isPurged(row));
  }
  const isUnknown = mine && isPurged(mine) && row.deletedAt;
  const needs = hasDeletions && !isUnknown ? needsOfWork(table, row, mine) : [];
  return [
    ...as('made', !mine && NAMESAKE_TABLES.includes(table)),
    ...as('own', hasDeletions && mine && hasNewText(table, outcome)),
    ...needs,
  ];
}

async function storeOutcomes(tx, table, outcomes) {
  // Leaving out the rows that are here already spares the screens a refresh.
  const changed = outcomes.filter(
    ({mine, row}) => !mine || !isSameRow(table, mine, row),
  );
  await storeRows(tx, table, map(changed, 'row'));
  const [done, unsent] = partition(
    outcomes.filter(({item}) => item),
    ({row, theirs}) => row === theirs,
  );
  await dequeue(tx, table, map(done, 'row.id'));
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
  const ids = idsOf(rows);
  const stored = keyBy(await rowsById(tx, table, ids), 'id');
  const items = await readItems(tx, table, ids);
  const [purged, versions] = partition(
    rows.map(theirs => {
      const [mine, item] = [stored[theirs.id], items.get(theirs.id)];
      return {mine, theirs, item, base: baseOf(mine, item)};
    }),
    ({mine, theirs}) => mine && !isPurged(mine) && isPurged(theirs),
  );

  const outcomes = versions.map(one => ({...one, ...outcomeOf(table, one)}));

  await forgetStubs(tx, table, ids);
  await storeOutcomes(tx, table, outcomes);
  const hasDeletions = await hasUnsentDeletions(tx);
  await noteArrivals(tx, [
    ...purged.map(({theirs}) => ({
      why: 'stub',
      table,
      id: theirs.id,
      stub: theirs,
    })),
    ...outcomes.flatMap(outcome => arrivalsOf(table, outcome, hasDeletions)),
  ]);
  if (table === 'files') {
    await storeRemotePaths(tx, rows);
  }
}

import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import takeWhile from 'lodash/takeWhile';
import {LIMITS} from '../../rules/limits';
import {enqueue} from '../core/queue_items';
import {FIELDS, idsOf, LIST, rowsById, storeRows} from '../core/rows';
import {moveCursor} from './position';
import {finishPull} from './pull';
import {isSameRow, storeRemoteRows} from './remote_rows';

// Well under the backend's limit, so that a slow link finishes a push in time.
const BATCH_BYTES = LIMITS.pushBytes / 4;

const OLDEST = 'FROM syncQueue WHERE NOT failed ORDER BY id LIMIT ?';

const rowIdsOf = items => items.map(item => item.rowId);

const listOfIds = items => JSON.stringify(idsOf(items));

// Resolves to a function from an item to what `read` gave for its row.
async function readForItems(items, read) {
  const tables = {};
  for (const [table, group] of Object.entries(groupBy(items, 'table'))) {
    tables[table] = keyBy(await read(table, rowIdsOf(group)), 'id');
  }
  return item => tables[item.table][item.rowId];
}

// SQLite knows a text's length without loading it.
const readSizes = (tx, table, ids) =>
  tx.all(
    `SELECT id, ${FIELDS[table]
      .map(field => `coalesce(octet_length("${field}"), 0)`)
      .join(' + ')} AS size
    FROM ${table} WHERE id IN ${LIST}`,
    [JSON.stringify(ids)],
  );

// The oldest items that fit in one push, and always at least one, each with its
// `payload`. They are noted as sent before they leave: the reply may never come.
export async function takeBatch(tx, mostItems) {
  const oldest = await tx.all(`SELECT id, "table", rowId, op ${OLDEST}`, [
    mostItems,
  ]);
  const measure = await readForItems(oldest, (table, ids) =>
    readSizes(tx, table, ids),
  );
  let bytes = 0;
  const items = takeWhile(oldest, (item, index) => {
    bytes += measure(item).size;
    return index === 0 || bytes <= BATCH_BYTES;
  });
  await tx.all(`UPDATE syncQueue SET sent = 1 WHERE id IN ${LIST}`, [
    listOfIds(items),
  ]);
  const rowOf = await readForItems(items, (table, ids) =>
    rowsById(tx, table, ids),
  );
  return items.map(item => ({...item, payload: rowOf(item)}));
}

async function storeApplied(tx, table, outcomes) {
  const removed = keyBy(
    await tx.all(`DELETE FROM syncQueue WHERE id IN ${LIST} RETURNING id`, [
      listOfIds(outcomes),
    ]),
    'id',
  );
  const [done, editedSince] = partition(outcomes, ({id}) => removed[id]);
  // The backend may have lowered a stamp.
  await storeRows(
    tx,
    table,
    done
      .filter(({row, payload}) => !isSameRow(table, row, payload))
      .map(({row}) => row),
  );
  const bases = keyBy(editedSince, 'rowId');
  const rows = await rowsById(tx, table, rowIdsOf(editedSince));
  await enqueue(
    tx,
    table,
    rows.map(row => ({row, base: bases[row.id].row})),
  );
}

// `results` has the backend's answer for each of `items`, in order.
export async function storeReply(tx, items, {results, next, mark}) {
  const {applied, stale, rejected} = groupBy(
    items.map((item, index) => ({...results[index], ...item})),
    'result',
  );
  for (const {id, error} of rejected ?? []) {
    await tx.all(
      `UPDATE syncQueue SET failed = 1, attempts = attempts + 1, lastError = ?
      WHERE id = ?`,
      [error.code, id],
    );
  }
  for (const [table, group] of Object.entries(groupBy(applied, 'table'))) {
    await storeApplied(tx, table, group);
  }
  for (const [table, group] of Object.entries(groupBy(stale, 'table'))) {
    const rows = group.map(({row}) => row);
    await storeRemoteRows(tx, table, rows);
  }
  if (stale) {
    await finishPull(tx);
  }
  // Nothing came between the last pull and this push, so it needs no echo.
  if (next) {
    await moveCursor(tx, {next, mark});
  }
}

// A failed call counts against the items that were next to go.
export const countAttempt = (tx, code) =>
  tx.all(
    `UPDATE syncQueue SET attempts = attempts + 1, lastError = ?
    WHERE id IN (SELECT id ${OLDEST})`,
    [code, LIMITS.pushItems],
  );

export const releaseFailedItems = tx =>
  tx.all('UPDATE syncQueue SET failed = 0 WHERE failed');

import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import {LIMITS} from '../../rules/limits';
import {FIELDS, idsOf, LIST, rowsById} from '../core/rows';
import {moveCursor} from './position';
import {finishPull, storeEntries} from './pull';

// Well under the backend's limit, so that a slow link finishes a push in time.
const BATCH_BYTES = LIMITS.pushBytes / 4;

const OLDEST = 'FROM syncQueue q WHERE NOT failed ORDER BY id LIMIT ?';

// SQLite knows a text's length without loading it.
const SIZES = Object.entries(FIELDS).map(([table, fields]) => {
  const sizes = fields.map(field => `coalesce(octet_length("${field}"), 0)`);
  return `WHEN '${table}' THEN (SELECT ${sizes.join(' + ')} FROM ${table} WHERE id = q.rowId)`;
});

// The oldest items that fit in one push, and always at least one, each with its
// `payload`. They are noted as sent before they leave: the reply may never come.
export async function takeBatch(tx, mostItems) {
  const items = await tx.all(
    `SELECT id, "table", rowId, op FROM (
      SELECT *, sum(size) OVER (ORDER BY id) AS bytes FROM (
        SELECT *, CASE "table" ${SIZES.join(' ')} END AS size ${OLDEST}))
    WHERE bytes <= max(size, ${BATCH_BYTES}) ORDER BY id`,
    [mostItems],
  );
  await tx.all(`UPDATE syncQueue SET sent = 1 WHERE id IN ${LIST}`, [
    JSON.stringify(idsOf(items)),
  ]);
  for (const [table, own] of Object.entries(groupBy(items, 'table'))) {
    const rows = keyBy(await rowsById(tx, table, map(own, 'rowId')), 'id');
    own.forEach(item => (item.payload = rows[item.rowId]));
  }
  return items;
}

// `results` has the backend's answer for each of `items`, in order. Its rows are
// stored as a pull's are, which keeps any edit that was made since.
export async function storeReply(tx, items, {results, next, mark}) {
  const {
    applied = [],
    stale = [],
    rejected = [],
  } = groupBy(
    items.map((item, index) => ({...results[index], ...item})),
    'result',
  );
  for (const {id, error} of rejected) {
    await tx.all(
      `UPDATE syncQueue SET failed = 1, attempts = attempts + 1, lastError = ?
      WHERE id = ?`,
      [error.code, id],
    );
  }
  await tx.all(`DELETE FROM syncQueue WHERE id IN ${LIST}`, [
    JSON.stringify(idsOf(applied)),
  ]);
  await storeEntries(tx, [...applied, ...stale]);
  await finishPull(tx);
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

import groupBy from 'lodash/groupBy';
import {LIMITS} from '../../rules/limits';
import {LIST} from '../core/rows';
import {storeRemoteRows} from './remote_rows';

// Well under the backend's limit, so that a slow link finishes a push in time.
const BATCH_BYTES = LIMITS.pushBytes / 4;

const OLDEST = 'FROM syncQueue WHERE NOT failed ORDER BY id LIMIT ?';

// The oldest items that fit in one push, and always at least one. Each is
// noted as sent before it leaves, since the reply may never come.
export async function takeBatch(tx, mostItems) {
  const items = await tx.all(
    `UPDATE syncQueue SET sent = payload WHERE id IN (
      SELECT id FROM (
        SELECT id, size, sum(size) OVER (ORDER BY id) AS total FROM (
          SELECT id, octet_length(payload) + coalesce(octet_length(base), 0) AS size
          ${OLDEST}))
      WHERE total <= ? OR total = size)
    RETURNING id, "table", rowId, op, payload, base`,
    [mostItems, BATCH_BYTES],
  );
  return items
    .sort((a, b) => a.id - b.id)
    .map(item => ({
      ...item,
      payload: JSON.parse(item.payload),
      base: JSON.parse(item.base),
    }));
}

// For rows whose last sent version the backend is known to have taken.
export const rebaseOnSent = (tx, table, rowIds) =>
  tx.all(
    `UPDATE syncQueue SET base = sent WHERE "table" = ? AND rowId IN ${LIST}`,
    [table, JSON.stringify(rowIds)],
  );

async function settleAccepted(tx, table, outcomes) {
  const removed = await tx.all(
    `DELETE FROM syncQueue WHERE id IN ${LIST} RETURNING id`,
    [JSON.stringify(outcomes.map(outcome => outcome.id))],
  );
  const done = new Set(removed.map(item => item.id));
  await storeRemoteRows(
    tx,
    table,
    outcomes.filter(({id}) => done.has(id)).map(({row}) => row),
  );
  // The others were edited again during the push, and keep that edit.
  await rebaseOnSent(
    tx,
    table,
    outcomes
      .filter(({id, result}) => !done.has(id) && result === 'applied')
      .map(({rowId}) => rowId),
  );
}

// `results` has the backend's answer for each of `items`, in order.
export async function settleBatch(tx, items, results) {
  const outcomes = items.map((item, index) => ({...results[index], ...item}));
  const isRejected = ({result}) => result === 'rejected';
  for (const {id, error} of outcomes.filter(isRejected)) {
    await tx.all(
      `UPDATE syncQueue SET failed = 1, attempts = attempts + 1, lastError = ?
      WHERE id = ?`,
      [error.code, id],
    );
  }
  const accepted = outcomes.filter(outcome => !isRejected(outcome));
  for (const [table, group] of Object.entries(groupBy(accepted, 'table'))) {
    await settleAccepted(tx, table, group);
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

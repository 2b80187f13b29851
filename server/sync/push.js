import {isPurged, stubOf} from '../../src/rules/row_states.js';
import {ApiError} from '../errors.js';
import {isOwnCursor} from './cursors.js';
import {checkItem} from './items.js';
import {growthOf, roomOf} from './quota.js';
import {changeRows, entryKey, readColumns, readRows} from './rows.js';
import {earliestStamp, lowerStamps} from './stamps.js';

// Each item is compared with, and answered by, a whole row. This bounds those.
const MOST_ROW_BYTES = 8 * 1024 * 1024;

const keyOf = ({table, row}) => entryKey(table, row.id);

const idsOf = entries => entries.map(({row}) => row.id);

async function refuseIfBehind(trx, owner, cursor) {
  const isLatest =
    Date.parse(cursor.since) === owner.last_changed_at &&
    (await isOwnCursor(trx, owner, cursor));
  if (!isLatest) {
    throw new ApiError('behind');
  }
}

function refuseIfHeavy(items, records) {
  const sizes = new Map([...records].map(([key, {size}]) => [key, size]));
  for (const item of items) {
    const size = Buffer.byteLength(JSON.stringify(item.row));
    sizes.set(keyOf(item), Math.max(size, sizes.get(keyOf(item)) ?? 0));
  }
  const total = items.reduce((sum, item) => sum + sizes.get(keyOf(item)), 0);
  if (total > MOST_ROW_BYTES && items.length > 1) {
    throw new ApiError('too_large', {
      message: 'These rows are too large to compare at once: send fewer',
    });
  }
}

// What is stored once `row` has won. A field that it lacks keeps its value; a
// stub keeps only where it was merged to.
function overwrite(table, stored = {}, row) {
  if (isPurged(row)) {
    return stubOf({...stored, ...row});
  }
  return {
    ...(table === 'files' && {remotePath: null}),
    ...stored,
    ...row,
    // Uploaded bytes never change, and the account's size counts on this.
    ...(stored.remotePath && {sizeBytes: stored.sizeBytes}),
  };
}

// The row to store, or null if the stored one is not older than the item's.
function winnerOf({table, row}, stored, now) {
  const pushed = lowerStamps(row, now, earliestStamp(row, stored, now));
  return !stored || pushed.updatedAt > stored.updatedAt
    ? overwrite(table, stored, pushed)
    : null;
}

// Resolves to the entries to store and to each item's outcome.
async function applyItems(trx, owner, items, {config, now}) {
  const ids = idsOf(items);
  const records = await readColumns(trx, owner.id, ids, ['size', 'changed_at']);
  refuseIfHeavy(items, records);

  const storedIds = [...records.values()].map(record => record.id);
  const original = await readRows(trx, owner.id, storedIds);
  const held = new Map(
    [...original].map(([key, row]) => [
      key,
      lowerStamps(row, now(), records.get(key).changed_at),
    ]),
  );
  const take = roomOf(owner, config);
  const results = new Map();
  for (const item of items) {
    const previous = held.get(keyOf(item));
    const row = winnerOf(item, previous, now());
    const growth = growthOf(row ? [{row, previous}] : []);
    if (take(growth, Boolean(previous && row?.deletedAt))) {
      held.set(keyOf(item), row ?? previous);
      results.set(item, row ? 'applied' : 'stale');
    }
  }

  const changes = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const [row, previous] = [held.get(key), original.get(key)];
    if (row !== previous) {
      changes.set(key, {table: item.table, row, previous});
    }
  }
  return {held, results, changes};
}

function resultOf(item, {results, held}) {
  if (results.has(item)) {
    return {status: 200, result: results.get(item), row: held.get(keyOf(item))};
  }
  const refusal = item.refusal ?? new ApiError('account_full');
  return {status: 422, result: 'rejected', ...refusal.body};
}

// With `since`, the push is taken only if that is still the latest cursor.
export function push(backend, ownerId, {items: sentItems, since, mark}) {
  const items = sentItems.map(checkItem);
  const valid = items.filter(item => !item.refusal);

  return changeRows(backend, ownerId, async (trx, store, owner) => {
    if (since) {
      await refuseIfBehind(trx, owner, {since, mark});
    }
    const outcome = await applyItems(trx, owner, valid, backend);
    const cursor = await store([...outcome.changes.values()]);
    return {
      results: items.map(item => resultOf(item, outcome)),
      ...(since && cursor),
    };
  });
}

import {toTimestamp} from '../time.js';
import {findLostTexts} from './conflicts.js';
import {checkItem} from './items.js';
import {changeRows, entryKey, isStub, readRows} from './rows.js';

// A field that the push lacks keeps its stored value; a stub keeps nothing.
function overwrite(table, stored, row) {
  if (isStub(row)) {
    return row;
  }
  return {...(table === 'files' && {remotePath: null}), ...stored, ...row};
}

// Settles the items in order against `held`, which it updates.
function settle(items, held, timestamp) {
  const applied = new Set();
  const changes = new Map();
  const lostTexts = [];
  for (const item of items) {
    const {table, row, base} = item;
    const key = entryKey(table, row.id);
    const stored = held.get(key);
    const wins = !stored || row.updatedAt > stored.updatedAt;
    if (stored) {
      const [winner, loser] = wins ? [row, stored] : [stored, row];
      lostTexts.push(...findLostTexts({table, winner, loser, base}, timestamp));
    }
    if (wins) {
      held.set(key, overwrite(table, stored, row));
      changes.set(key, {table, row: held.get(key)});
      applied.add(item);
    }
  }
  return {applied, changes, lostTexts};
}

const idsOf = rows => rows.map(row => row.id);

export async function push(backend, ownerId, sentItems) {
  const items = sentItems.map(checkItem);
  const valid = items.filter(item => !item.refusal);

  return changeRows(backend, ownerId, async (trx, store) => {
    const held = await readRows(
      trx,
      ownerId,
      idsOf(valid.map(item => item.row)),
    );
    const {applied, changes, lostTexts} = settle(
      valid,
      held,
      toTimestamp(backend.now()),
    );
    const alreadyKept = await readRows(trx, ownerId, idsOf(lostTexts));
    for (const row of lostTexts) {
      const key = entryKey('conflicts', row.id);
      if (!alreadyKept.has(key) && !changes.has(key)) {
        changes.set(key, {table: 'conflicts', row});
      }
    }
    await store([...changes.values()]);

    return items.map(item =>
      item.refusal
        ? {status: 422, result: 'rejected', ...item.refusal.body}
        : {
            status: 200,
            result: applied.has(item) ? 'applied' : 'stale',
            row: held.get(entryKey(item.table, item.row.id)),
          },
    );
  });
}

import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import {editTime, hasHistory} from '../../rules/history';
import {holderOf, isSwept} from '../../rules/row_states';
import {TABLES, TYPED_FIELDS} from '../../rules/tables';
import {stampAfter} from '../core/edits';
import {dequeue, enqueue, readItems} from '../core/queue_items';
import {idsOf, rowsById, ROWS_PER_STATEMENT, storeRows} from '../core/rows';

// The backend has purged these rows, so this device may hold their last copy. A
// stub counts as a deletion first, and erases its row only if no work needs it.

// After a restore there is no base, and a stub does not tell which edits its
// deleter had seen. Any text that was ever retyped then counts as unseen.
export const wasRetyped = (table, row) =>
  (TYPED_FIELDS[table] ?? []).some(field => editTime(row, field));

// Calls `handle(table, rows, stubsById)` in parts, with holders first.
async function withStubs(tx, arrivals, handle) {
  const byTable = groupBy(arrivals, 'table');
  for (const table of Object.keys(TABLES)) {
    const stubs = keyBy(map(byTable[table], 'stub'), 'id');
    for (const ids of chunk(Object.keys(stubs), ROWS_PER_STATEMENT)) {
      const rows = await rowsById(tx, table, ids);
      const holdersFirst = sortBy(rows, row => Boolean(row.parentId));
      await handle(table, holdersFirst, stubs);
    }
  }
}

// Resolves to the `{table, id}` of what it deleted. A row stays live if it was
// restored here since, or was swept with one that was.
export async function deleteForStubs(tx, arrivals) {
  if (arrivals.length === 0) {
    return [];
  }
  const unsent = await tx.all(
    "SELECT rowId FROM syncQueue WHERE op = 'upsert'",
  );
  const standing = new Set(map(unsent, 'rowId'));

  function stands(table, row, stub) {
    const returnedAt = hasHistory(table)
      ? editTime(row, 'deletedAt')
      : row.updatedAt;
    return isSwept(stub)
      ? standing.has(holderOf(table, row) ?? row.projectId ?? row.parentId)
      : standing.has(row.id) && returnedAt > stub.updatedAt;
  }

  const deleted = [];
  await withStubs(tx, arrivals, async (table, rows, stubs) => {
    const gone = [];
    for (const row of rows.filter(({deletedAt}) => !deletedAt)) {
      if (stands(table, row, stubs[row.id])) {
        standing.add(row.id);
      } else {
        standing.delete(row.id);
        gone.push(row);
      }
    }
    const items = await readItems(tx, table, idsOf(gone));
    const onlyLooksNew = row =>
      items.get(row.id)?.base === null &&
      row.updatedAt <= stubs[row.id].updatedAt &&
      !wasRetyped(table, row);
    await dequeue(tx, table, idsOf(gone.filter(onlyLooksNew)));
    await storeRows(
      tx,
      table,
      gone.map(row => ({...row, ...stubs[row.id]})),
    );
    deleted.push(...gone.map(({id}) => ({table, id})));
  });
  return deleted;
}

// Erases the rows that are still deleted, and sends the others to the backend.
export const applyStubs = (tx, arrivals) =>
  withStubs(tx, arrivals, async (table, rows, stubs) => {
    const [gone, live] = partition(rows, 'deletedAt');
    const kept = live.map(row => ({
      ...row,
      updatedAt: stampAfter(stubs[row.id], row.updatedAt),
    }));
    await storeRows(tx, table, [...gone.map(({id}) => stubs[id]), ...kept]);
    await dequeue(tx, table, idsOf(gone));
    await enqueue(
      tx,
      table,
      kept.map(row => ({row, sent: true})),
    );
  });

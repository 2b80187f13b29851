import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import {editTime, hasHistory} from '../../rules/history';
import {holderOf, isSwept} from '../../rules/row_states';
import {TABLES, TYPED_FIELDS} from '../../rules/tables';
import {stampAfter} from '../core/edits';
import {dequeue, enqueue, readItems} from '../core/queue_items';
import {idsOf, rowsById, ROWS_PER_STATEMENT, storeRows} from '../core/rows';
import {noteArrivals} from './arrivals';

// The backend has purged these rows, so this device may hold their last copy. A
// stub counts as a deletion first, and erases its row only if no work needs it.

// After a restore there is no base, and a stub does not tell which edits its
// deleter had seen. Any text that was ever retyped then counts as unseen.
export const wasRetyped = (table, row) =>
  (TYPED_FIELDS[table] ?? []).some(field => editTime(row, field));

// Calls `handle(table, rows, stubsById)` in parts, with holders first.
async function withStubs(tx, arrivals, handle) {
  for (const table of Object.keys(TABLES)) {
    const stubs = arrivals
      .filter(arrival => arrival.table === table)
      .map(({stub}) => stub);
    const stubsById = keyBy(stubs, 'id');
    for (const part of chunk(Object.keys(stubsById), ROWS_PER_STATEMENT)) {
      const rows = sortBy(await rowsById(tx, table, part), row =>
        Boolean(row.parentId),
      );
      await handle(table, rows, stubsById);
    }
  }
}

// A row stays live if it was restored here since, or was swept with one that was.
export async function deleteForStubs(tx, arrivals) {
  if (arrivals.length === 0) {
    return;
  }
  const unsent = await tx.all(
    "SELECT rowId FROM syncQueue WHERE op = 'upsert'",
  );
  const standing = new Set(unsent.map(item => item.rowId));

  function stands(table, row, stub) {
    const returnedAt = hasHistory(table)
      ? editTime(row, 'deletedAt')
      : row.updatedAt;
    return isSwept(stub)
      ? standing.has(holderOf(table, row) ?? row.projectId ?? row.parentId)
      : standing.has(row.id) && returnedAt > stub.updatedAt;
  }

  await withStubs(tx, arrivals, async (table, rows, stubs) => {
    const deleted = rows.filter(row => {
      const isLive = !row.deletedAt && stands(table, row, stubs[row.id]);
      standing[isLive ? 'add' : 'delete'](row.id);
      return !isLive && !row.deletedAt;
    });
    const items = await readItems(tx, table, idsOf(deleted));
    const onlyLooksNew = row =>
      items.get(row.id)?.base === null &&
      row.updatedAt <= stubs[row.id].updatedAt &&
      !wasRetyped(table, row);
    await dequeue(tx, table, idsOf(deleted.filter(onlyLooksNew)));
    await storeRows(
      tx,
      table,
      deleted.map(row => ({...row, ...stubs[row.id]})),
    );
    await noteArrivals(
      tx,
      deleted.map(({id}) => ({kind: 'deletion', table, id})),
    );
  });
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

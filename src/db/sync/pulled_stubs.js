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
import {idsOf, rowsById, storeRows} from '../core/rows';

// The backend has purged these rows, so this device may hold their last copy. A
// stub counts as a deletion first, and erases its row only if no work needs it.

// After a restore there is no base, and a stub does not tell which edits its
// deleter had seen. Any text that was ever retyped then counts as unseen.
export const wasRetyped = (table, row) =>
  (TYPED_FIELDS[table] ?? []).some(field => editTime(row, field));

// Calls `handle(table, rows, stubsById)` for each table, with holders first.
async function withStubs(tx, arrivals, handle) {
  const stubs = keyBy(map(arrivals, 'stub'), 'id');
  const byTable = groupBy(arrivals, 'table');
  for (const table of Object.keys(TABLES).filter(name => byTable[name])) {
    const rows = await rowsById(tx, table, idsOf(byTable[table]));
    await handle(
      table,
      sortBy(rows, row => Boolean(row.parentId)),
      stubs,
    );
  }
}

// Resolves to the rows that it deleted. A row stays live if it was restored here
// since, or was swept with one that was.
export async function deleteForStubs(tx, arrivals) {
  if (arrivals.length === 0) {
    return [];
  }
  const unsent = await tx.all(
    "SELECT rowId FROM syncQueue WHERE op = 'upsert'",
  );
  const standing = new Set(map(unsent, 'rowId'));
  const deleted = [];
  await withStubs(tx, arrivals, async (table, rows, stubs) => {
    const live = rows.filter(row => !row.deletedAt);
    const items = await readItems(tx, table, idsOf(live));
    const gone = live.filter(row => {
      const returnedAt = hasHistory(table)
        ? editTime(row, 'deletedAt')
        : row.updatedAt;
      const stands = isSwept(stubs[row.id])
        ? standing.has(holderOf(table, row) ?? row.projectId ?? row.parentId)
        : standing.has(row.id) && returnedAt > stubs[row.id].updatedAt;
      standing[stands ? 'add' : 'delete'](row.id);
      return !stands;
    });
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
    deleted.push(gone);
  });
  return deleted.flat();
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

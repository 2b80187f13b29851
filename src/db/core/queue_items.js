import {isSameValue} from '../../rules/history';
import {FIELDS, LIST} from './rows';

// A row with unsent edits has one item in `syncQueue`. The item's payload is
// the row as it stands, so no copy is stored.
//   base  what differs in the backend's version; null if it is not known to have one
//   sent  whether another device may have seen some of these edits

// Resolves to a map from row ids to their items.
export async function readItems(tx, table, rowIds) {
  const items = await tx.all(
    `SELECT id, rowId, op, base, sent FROM syncQueue
    WHERE "table" = ? AND rowId IN ${LIST}`,
    [table, JSON.stringify(rowIds)],
  );
  return new Map(
    items.map(item => [item.rowId, {...item, base: JSON.parse(item.base)}]),
  );
}

// The backend's version of a row, as far as this device knows it.
export const baseOf = (row, item) =>
  item ? item.base && {...row, ...item.base} : row;

const differencesIn = (table, base, row) =>
  Object.fromEntries(
    FIELDS[table]
      .filter(field => !isSameValue(base[field], row[field]))
      .map(field => [field, base[field] ?? null]),
  );

// Each entry is `{row, base, sent}`. An item that is replaced gets a new id, so
// the reply to a push cannot be taken for an answer to a later edit.
export const enqueue = (tx, table, entries) =>
  entries.length > 0 &&
  tx.all(
    `INSERT OR REPLACE INTO syncQueue ("table", rowId, op, base, sent)
    SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    [
      table,
      JSON.stringify(
        entries.map(({row, base, sent}) => [
          row.id,
          row.deletedAt ? 'delete' : 'upsert',
          base ? differencesIn(table, base, row) : null,
          Boolean(sent),
        ]),
      ),
    ],
  );

export const dequeue = (tx, table, rowIds) =>
  rowIds.length > 0 &&
  tx.all(`DELETE FROM syncQueue WHERE "table" = ? AND rowId IN ${LIST}`, [
    table,
    JSON.stringify(rowIds),
  ]);

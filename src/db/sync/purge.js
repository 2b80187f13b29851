import chunk from 'lodash/chunk';
import {LIMITS} from '../../rules/limits';
import {purgedRow} from '../../rules/row_states';
import {STUB} from '../../rules/tables';
import {
  FIELDS,
  idsOf,
  LIST,
  purgedSql,
  ROWS_PER_STATEMENT,
  storeRows,
} from '../core/rows';
import {deletedSql, HELD_FIRST} from './deleted_rows';
import {markCursorPartial} from './position';

const DAY_MS = 24 * 60 * 60 * 1000;

// A base holds text too, which has to go.
const stripQueueItems = (tx, table, stubs) =>
  tx.all(
    `UPDATE syncQueue SET op = 'delete',
      base = iif(base IS NULL, NULL, json_object(
        'updatedAt', base ->> 'updatedAt', 'deletedAt', NULL))
    WHERE "table" = ? AND rowId IN ${LIST}`,
    [table, JSON.stringify(idsOf(stubs))],
  );

// Turns what was deleted long ago into stubs, as the backend does when sync is
// on. `updatedAt` stays and nothing is queued, so this is no edit.
export async function purgeDeletedRows(tx) {
  const limit = tx.now() - LIMITS.daysBeforePurge * DAY_MS;
  const isDue = `deletedAt < '${new Date(limit).toISOString()}'`;
  for (const table of HELD_FIRST) {
    const kept = FIELDS[table].filter(field => field in STUB.shape);
    const rows = await tx.all(
      `SELECT ${kept} FROM ${table}
      WHERE ${deletedSql(table, isDue)} AND NOT ${purgedSql(table)}`,
    );
    const stubs = rows.map(row => purgedRow(row, limit));
    for (const part of chunk(stubs, ROWS_PER_STATEMENT)) {
      await storeRows(tx, table, part);
      await stripQueueItems(tx, table, part);
      // Another device may have brought the project back in the meantime.
      await markCursorPartial(tx);
    }
  }
}

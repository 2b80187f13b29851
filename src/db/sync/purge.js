import chunk from 'lodash/chunk';
import {LIMITS} from '../../rules/limits';
import {CONTENT_FIELDS, ROWS_PER_STATEMENT, storeRows} from '../core/rows';
import {deletedWithContents} from './deleted_rows';
import {clearCursor} from './position';

const DAY_MS = 24 * 60 * 60 * 1000;

const stripQueueItems = (tx, table, stubs) =>
  tx.all(
    `UPDATE syncQueue SET op = 'delete', payload = stub, base = NULL, sent = NULL
    FROM (SELECT value AS stub, value ->> 'id' AS stubId FROM json_each(?))
    WHERE "table" = ? AND rowId = stubId`,
    [JSON.stringify(stubs), table],
  );

// Turns what was deleted long ago into stubs, as the backend does when sync is
// on. `updatedAt` stays and nothing is queued, so this is no edit.
export async function purgeDeletedRows(tx) {
  const limit = new Date(
    tx.now() - LIMITS.daysBeforePurge * DAY_MS,
  ).toISOString();
  for (const {table, where} of deletedWithContents(`deletedAt < '${limit}'`)) {
    const content = CONTENT_FIELDS[table].map(field => `"${field}"`);
    const stubs = await tx.all(
      `SELECT id, updatedAt, coalesce(deletedAt, ?) AS deletedAt FROM ${table}
      WHERE ${where} AND coalesce(${content.join(', ')}) IS NOT NULL`,
      [limit],
    );
    for (const part of chunk(stubs, ROWS_PER_STATEMENT)) {
      await storeRows(tx, table, part);
      await stripQueueItems(tx, table, part);
      // Another device may have brought the project back in the meantime.
      await clearCursor(tx);
    }
  }
}

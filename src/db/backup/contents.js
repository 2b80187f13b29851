import mapValues from 'lodash/mapValues';
import sum from 'lodash/sum';
import {stubOf} from '../../rules/row_states';
import {TABLES} from '../../rules/tables';
import {readDeviceValue, writeDeviceValue} from '../core/device_values';
import {selectRows} from '../core/rows';
import {deletedSql, keptAsStub} from '../sync/deleted_rows';

const PAGE_ROWS = 500;
// A feedback holds the whole of what a reader sent.
const LONG_PAGE_ROWS = {sessions: 20, conflicts: 20};

// For each table, the rows that the writer can see.
const SHOWS = mapValues(
  TABLES,
  (_, table) => `${deletedSql(table, 'deletedAt IS NOT NULL')} IS NOT TRUE`,
);

// A backup has no deleted text.
const backedUp = table => `(${SHOWS[table]} OR ${keptAsStub(table)})`;

async function countRows(tx, table, where) {
  const [{count}] = await tx.all(
    `SELECT count(*) AS count FROM ${table} WHERE ${where}`,
  );
  return count;
}

export const countShown = (tx, table, condition = 'true') =>
  countRows(tx, table, `${SHOWS[table]} AND ${condition}`);

export const countBackedUp = async tx =>
  sum(
    await Promise.all(
      Object.keys(SHOWS).map(table => countRows(tx, table, backedUp(table))),
    ),
  );

// Hands what a backup holds of a table to `onRows`, a page at a time.
export async function readBackedUp(tx, table, onRows) {
  const limit = LONG_PAGE_ROWS[table] ?? PAGE_ROWS;
  for (let after = ''; after !== undefined;) {
    const rows = await selectRows(
      tx,
      table,
      `id > ? AND ${backedUp(table)} ORDER BY id LIMIT ${limit}`,
      [after],
    );
    await onRows(rows.map(row => (row.deletedAt ? stubOf(row) : row)));
    after = rows[limit - 1]?.id;
  }
}

// The smallest come first.
export const readShownFiles = tx =>
  tx.all(
    `SELECT id, name, mimeType, sizeBytes, localPath FROM files
    WHERE ${SHOWS.files} ORDER BY sizeBytes, id`,
  );

// `{madeAt, leftOut}`, or null if this device has made none.
export const readLastBackup = tx => readDeviceValue(tx, 'lastBackup');

export async function writeLastBackup(tx, backup) {
  await writeDeviceValue(tx, 'lastBackup', backup);
  tx.touched.add('deviceValues');
}

import chunk from 'lodash/chunk';
import {TABLES} from '../../rules/tables';
import {rowsById, ROWS_PER_STATEMENT} from '../core/rows';
import {enqueue} from '../core/write';
import {clearCursor, writeEpoch, writeSyncedAt} from './position';

async function queueEveryRow(tx, table) {
  const unqueued = await tx.all(
    `SELECT id FROM ${table} t WHERE NOT EXISTS (
      SELECT 1 FROM syncQueue WHERE "table" = ? AND rowId = t.id)`,
    [table],
  );
  for (const part of chunk(unqueued, ROWS_PER_STATEMENT)) {
    const rows = await rowsById(
      tx,
      table,
      part.map(row => row.id),
    );
    await enqueue(
      tx,
      table,
      rows.map(row => ({row})),
    );
  }
}

// The backend is new to this data, or was restored from a backup. Nothing that
// it was sent can be assumed, so everything is pulled and pushed again.
export async function startEpoch(tx, epoch) {
  await writeEpoch(tx, epoch);
  await clearCursor(tx);
  await writeSyncedAt(tx, null);
  await tx.all(
    `UPDATE syncQueue SET base = NULL, sent = NULL, failed = 0
    WHERE base IS NOT NULL OR sent IS NOT NULL OR failed`,
  );
  for (const table of Object.keys(TABLES)) {
    await queueEveryRow(tx, table);
  }
  await tx.all("UPDATE files SET remotePath = NULL, uploadState = 'local'");
  tx.touched.add('files');
}

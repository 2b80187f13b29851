import {TABLES} from '../../rules/tables';
import {clearArrivals} from './arrivals';
import {clearCursor, writeEpoch, writeSyncedAt} from './position';

// The backend is new to this data, or was restored from a backup. Nothing that
// it was sent can be assumed, so every row is queued. The pull that follows
// takes out those that the backend has.
export async function startEpoch(tx, epoch) {
  await writeEpoch(tx, epoch);
  await clearCursor(tx);
  await clearArrivals(tx);
  await writeSyncedAt(tx, null);
  await tx.all('UPDATE syncQueue SET base = NULL, sent = 1, failed = 0');
  for (const table of Object.keys(TABLES)) {
    await tx.all(
      `INSERT OR IGNORE INTO syncQueue ("table", rowId, op, sent)
      SELECT ?, id, iif(deletedAt IS NULL, 'upsert', 'delete'), 1 FROM ${table}`,
      [table],
    );
  }
  await tx.all("UPDATE files SET remotePath = NULL, uploadState = 'local'");
  tx.touched.add('files');
}

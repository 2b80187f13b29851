import isEqual from 'lodash/isEqual';
import {TABLES} from '../../rules/tables';
import {readDeviceValue, writeDeviceValue} from '../core/device_values';
import {FIELDS} from '../core/rows';

// How far this device has pulled. `isPartial` means that it lacks some of what
// came before that point: an older app skipped the fields that it did not know.
// `isMidPull` means that the latest pull has pages left.
export async function readPosition(tx) {
  const [cursor, epoch, syncedAt, isMidPull] = await Promise.all(
    ['cursor', 'epoch', 'syncedAt', 'midPull'].map(key =>
      readDeviceValue(tx, key),
    ),
  );
  const isPartial = Boolean(cursor) && !isEqual(cursor.fields, FIELDS);
  const {since, mark} = cursor ?? {};
  return {epoch, since, mark, syncedAt, isPartial, isMidPull: !!isMidPull};
}

export const moveCursor = (tx, {next, mark}) =>
  writeDeviceValue(tx, 'cursor', {since: next, mark, fields: FIELDS});

export const clearCursor = tx => writeDeviceValue(tx, 'cursor', null);

// The cursor itself stays, since the backend tells a restore by it.
export const markCursorPartial = tx =>
  tx.all(
    "UPDATE deviceValues SET json = json_remove(json, '$.fields') WHERE key = 'cursor'",
  );

export const writeIsMidPull = (tx, isMidPull) =>
  writeDeviceValue(tx, 'midPull', isMidPull || null);

export const readSyncedAt = tx => readDeviceValue(tx, 'syncedAt');

export const writeSyncedAt = (tx, time) =>
  writeDeviceValue(tx, 'syncedAt', time);

// The backend is new to this data, or was restored from a backup. Nothing that
// it was sent can be assumed, so every row is queued. The pull that follows
// takes out those that the backend has.
export async function startEpoch(tx, epoch) {
  await writeDeviceValue(tx, 'epoch', epoch);
  await clearCursor(tx);
  await writeSyncedAt(tx, null);
  await tx.all('DELETE FROM arrivals');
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

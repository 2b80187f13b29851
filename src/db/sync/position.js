import isEqual from 'lodash/isEqual';
import {readDeviceValue, writeDeviceValue} from '../core/device_values';
import {FIELDS} from '../core/rows';

// How far this device has pulled. A cursor counts only for the tables and
// fields it was made with: an older app skipped those that it did not know.
export async function readPosition(tx) {
  const cursor = await readDeviceValue(tx, 'cursor');
  return {
    epoch: await readDeviceValue(tx, 'epoch'),
    since: isEqual(cursor?.fields, FIELDS) ? cursor.since : null,
  };
}

export const moveCursor = (tx, since) =>
  writeDeviceValue(tx, 'cursor', {since, fields: FIELDS});

export const clearCursor = tx => writeDeviceValue(tx, 'cursor', null);

export const writeEpoch = (tx, epoch) => writeDeviceValue(tx, 'epoch', epoch);

export const readSyncedAt = tx => readDeviceValue(tx, 'syncedAt');

export const writeSyncedAt = (tx, time) =>
  writeDeviceValue(tx, 'syncedAt', time);

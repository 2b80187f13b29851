import isEqual from 'lodash/isEqual';
import {readDeviceValue, writeDeviceValue} from '../core/device_values';
import {FIELDS} from '../core/rows';

// How far this device has pulled. `isPartial` means that it lacks some of what
// came before that point: an older app skipped the fields that it did not know.
export async function readPosition(tx) {
  const cursor = await readDeviceValue(tx, 'cursor');
  return {
    epoch: await readDeviceValue(tx, 'epoch'),
    since: cursor?.since,
    mark: cursor?.mark,
    isPartial: Boolean(cursor) && !isEqual(cursor.fields, FIELDS),
  };
}

export const moveCursor = (tx, {next, mark}) =>
  writeDeviceValue(tx, 'cursor', {since: next, mark, fields: FIELDS});

export const clearCursor = tx => writeDeviceValue(tx, 'cursor', null);

// The cursor itself stays, since the backend tells a restore by it.
export async function markCursorPartial(tx) {
  const cursor = await readDeviceValue(tx, 'cursor');
  await writeDeviceValue(tx, 'cursor', cursor && {...cursor, fields: null});
}

// A pull that has stored some of its pages, and not yet the last.
export const readIsMidPull = async tx =>
  Boolean(await readDeviceValue(tx, 'midPull'));

export const writeIsMidPull = (tx, isMidPull) =>
  writeDeviceValue(tx, 'midPull', isMidPull || null);

export const writeEpoch = (tx, epoch) => writeDeviceValue(tx, 'epoch', epoch);

export const readSyncedAt = tx => readDeviceValue(tx, 'syncedAt');

export const writeSyncedAt = (tx, time) =>
  writeDeviceValue(tx, 'syncedAt', time);

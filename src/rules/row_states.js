import {STUB} from './tables.js';

// 'live', 'deleted', 'merged' or 'purged'. A purge leaves a stub.
export function rowState(row) {
  if (
    row.deletedAt &&
    Object.keys(row).every(field => Object.hasOwn(STUB.shape, field))
  ) {
    return 'purged';
  }
  if (row.mergedInto) {
    return 'merged';
  }
  return row.deletedAt ? 'deleted' : 'live';
}

export const isPurged = row => rowState(row) === 'purged';

export const stubOf = ({id, updatedAt, deletedAt, mergedInto}) => ({
  id,
  updatedAt,
  deletedAt,
  ...(mergedInto && {mergedInto}),
});

// The row whose purge takes this one too, if that is not just its project.
export const holderOf = (table, row) =>
  ({conflicts: row.rowId, fixes: row.tagId})[table] ?? null;

// The stub that a purge at `time`, in milliseconds, leaves of a row.
export const purgedRow = (row, time) =>
  stubOf({
    ...row,
    deletedAt:
      row.deletedAt ??
      new Date(Math.max(time, Date.parse(row.updatedAt) + 1)).toISOString(),
  });

// A row that nobody deleted, and that a purge took with its holder, keeps its
// `updatedAt`. Its later `deletedAt` tells it from other stubs.
export const isSwept = stub => stub.deletedAt > stub.updatedAt;

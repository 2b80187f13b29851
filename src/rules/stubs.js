export const stubOf = ({id, updatedAt, deletedAt, mergedInto}) => ({
  id,
  updatedAt,
  deletedAt,
  ...(mergedInto && {mergedInto}),
});

// A row that nobody deleted, and that a purge took with its project. It keeps
// its `updatedAt`, and its later `deletedAt` tells it from other stubs.
export const isSwept = stub => stub.deletedAt > stub.updatedAt;

// The stub that a purge at `time`, in milliseconds, leaves of a row.
export const purgedRow = (row, time) =>
  stubOf({
    ...row,
    deletedAt:
      row.deletedAt ??
      new Date(Math.max(time, Date.parse(row.updatedAt) + 1)).toISOString(),
  });

// A merged tag stays live. Other merged rows are deleted, and never come back.
export const isMergedAway = (table, row) =>
  table !== 'tags' && Boolean(row.deletedAt && row.mergedInto);

// Only undoing a merge, which writes '' here, brings a merged row back. Another
// version that was deleted or restored in ignorance of it gives way.
export const outranksByMerge = (table, row, other) =>
  isMergedAway(table, row) && (other.mergedInto ?? null) === null;

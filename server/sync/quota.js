// A row takes up its JSON, and a file's row its uploaded bytes too.
export const bytesOf = row =>
  row
    ? Buffer.byteLength(JSON.stringify(row)) +
      (row.remotePath ? row.sizeBytes : 0)
    : 0;

// What storing these entries adds. Each is `{row, previous}`.
export const growthOf = entries => ({
  rows: entries.filter(entry => !entry.previous).length,
  bytes: entries.reduce(
    (sum, {row, previous}) => sum + bytesOf(row) - bytesOf(previous),
    0,
  ),
});

// A deletion makes its row a little longer, and must work in a full account.
const RESERVE_FOR_DELETING = 1.1;

// Returns `take(growth, isDeletion)`, which is false if that does not fit.
export function roomOf(owner, {accountRows, accountBytes}) {
  let rows = owner.row_count;
  let bytes = owner.byte_count;
  return function take(growth, isDeletion = false) {
    const share = isDeletion ? RESERVE_FOR_DELETING : 1;
    const fits =
      (growth.rows <= 0 || rows + growth.rows <= accountRows * share) &&
      (growth.bytes <= 0 || bytes + growth.bytes <= accountBytes * share);
    if (fits) {
      rows += growth.rows;
      bytes += growth.bytes;
    }
    return fits;
  };
}

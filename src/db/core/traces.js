// Neither of these can run in a transaction.

// SQLite blanks what is deleted, but its log still has the pages as they were.
export const emptyLog = tx => tx.all('PRAGMA wal_checkpoint(TRUNCATE)');

// Also drops what is in free pages. It takes as long as writing every row.
export async function rewriteFile(tx) {
  await tx.all('VACUUM');
  await emptyLog(tx);
}

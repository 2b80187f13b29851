import {NAMED_BY} from '../../rules/tables';
import {readPosition, readSyncedAt} from './position';
import {UNSENT_BYTES} from './transfers';

const FAILURES_LISTED = 20;

const nameOfRow = Object.entries(NAMED_BY).map(
  ([table, field]) =>
    `WHEN '${table}' THEN (SELECT ${field} FROM ${table} WHERE id = q.rowId)`,
);

const FAILURES = `
  SELECT 'row ' || id AS key, "table", lastError AS code,
    CASE "table" ${nameOfRow.join(' ')} END AS name, NULL AS localPath
  FROM syncQueue q WHERE failed
  UNION ALL SELECT 'bytes ' || id, 'files', 'upload_failed', name, localPath
  FROM files WHERE ${UNSENT_BYTES} AND uploadState = 'failed'`;

// `pending` counts rows and file uploads that have yet to go, failed ones too.
export async function readSyncStatus(tx) {
  const [counts] = await tx.all(
    `SELECT (SELECT count(*) FROM syncQueue)
      + (SELECT count(*) FROM files WHERE ${UNSENT_BYTES}) AS pending,
      (SELECT count(*) FROM (${FAILURES})) AS failed`,
  );
  return {
    ...counts,
    failures: await tx.all(`${FAILURES} LIMIT ${FAILURES_LISTED}`),
    syncedAt: await readSyncedAt(tx),
  };
}

// `hasPulled` is whether the account has ever answered a pull, and `isMidPull`
// whether the latest one has pages left.
export async function readSyncProgress(tx) {
  const {since, syncedAt, isMidPull} = await readPosition(tx);
  return {hasPulled: Boolean(since || syncedAt), isMidPull};
}

export async function hasMergeNews(tx) {
  const rows = await tx.all(
    'SELECT 1 FROM conflicts WHERE deletedAt IS NULL LIMIT 1',
  );
  return rows.length > 0;
}

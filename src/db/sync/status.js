import {readSyncedAt} from './position';
import {UNSENT_BYTES} from './transfers';

const FAILURES_LISTED = 20;

const FAILURES = `
  SELECT 'row ' || id AS key, "table", lastError AS code, coalesce(
    payload ->> 'summary', payload ->> 'title', payload ->> 'name',
    payload ->> 'label') AS name
  FROM syncQueue WHERE failed
  UNION ALL SELECT 'bytes ' || id, 'files', 'upload_failed', name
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

import {purgeOldCrashes} from './crashes.js';
import {emptyLog} from './db/empty_log.js';
import {forgetOldCursors} from './sync/cursors.js';
import {purgeDeletedRows} from './sync/purge.js';

export async function runDailyPurge(backend) {
  const {db, files, now} = backend;
  for (const table of ['sign_ins', 'used_nonces', 'rate_counters']) {
    await db.deleteFrom(table).where('expires_at', '<=', now()).execute();
  }
  await purgeOldCrashes(backend);
  await forgetOldCursors(backend);
  await purgeDeletedRows(backend);
  await emptyLog(backend);
  await files.dropAbandonedUploads();
}

import difference from 'lodash/difference';
import {purgeDeletedRows} from '../db/sync/purge';
import {
  readLocalPaths,
  releasePurgedBytes,
  resetUploads,
} from '../db/sync/transfers';
import {dropPurgedForms} from '../db/unsaved';

// Runs `job` in a transaction, then removes the bytes that no row owns. They
// are listed first, so that an import which starts meanwhile is not among them.
export async function withUnownedBytesRemoved({db, files}, job) {
  const kept = await files.listKeptFiles();
  const owned = await db.transaction(async tx => {
    await job(tx);
    return readLocalPaths(tx);
  });
  for (const localPath of difference(kept, owned)) {
    // What cannot go now is still unowned at the next launch.
    await files.removeFile(localPath).catch(() => {});
  }
}

// With sync on the backend purges, and its stubs arrive by pull.
export const tidyAtLaunch = (device, {isSyncOn}) =>
  withUnownedBytesRemoved(device, async tx => {
    if (!isSyncOn) {
      await purgeDeletedRows(tx);
    }
    await dropPurgedForms(tx);
    await releasePurgedBytes(tx);
    await resetUploads(tx, 'uploading');
  });

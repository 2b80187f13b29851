import difference from 'lodash/difference';
import {emptyLog, rewriteFile} from '../db/core/traces';
import {eraseData} from '../db/sync/ownership';
import {purgeDeletedRows} from '../db/sync/purge';
import {
  readLocalPaths,
  releasePurgedBytes,
  resetUploads,
} from '../db/sync/transfers';
import {dropPurgedForms} from '../db/unsaved';

// Runs `job` in a transaction, then removes the bytes that no row owns. They
// are listed first, so that an import which starts meanwhile is not among them.
async function withUnownedBytesRemoved({db, files}, job) {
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
export async function tidyAtLaunch(device, {isSyncOn}) {
  await withUnownedBytesRemoved(device, async tx => {
    if (!isSyncOn) {
      await purgeDeletedRows(tx);
    }
    await dropPurgedForms(tx);
    await releasePurgedBytes(tx);
    await resetUploads(tx, 'uploading');
  });
  await device.db.writeQuietly(emptyLog);
}

// Leaves an empty device that belongs to `userId`, or with null to nobody.
export async function eraseDevice(device, userId) {
  await withUnownedBytesRemoved(device, tx => eraseData(tx, userId));
  // The rows are gone either way, and the next launch empties the log.
  await device.db.writeQuietly(rewriteFile).catch(() => {});
}

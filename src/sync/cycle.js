import {timestamp} from '../db/core/write';
import {writeSyncedAt} from '../db/sync/position';
import {countAttempt, releaseFailedItems} from '../db/sync/queue';
import {resetUploads} from '../db/sync/transfers';
import {codedError} from '../utils/errors';
import {pullRows} from './pull';
import {pushRows} from './push';
import {uploadFiles} from './uploads';

async function exchangeRows(parts) {
  await pullRows(parts);
  await pushRows(parts);
}

// One round of sync: pull, push, upload. Once `signal` aborts it stores nothing
// more, so a late reply cannot reach data that has changed hands.
export async function runCycle({db, api, signal}) {
  const transaction = job =>
    db.transaction(tx => {
      if (signal?.aborted) {
        throw codedError('cancelled');
      }
      return job(tx);
    });
  const parts = {transaction, api, signal};

  try {
    await exchangeRows(parts);
    if (await uploadFiles(parts)) {
      await exchangeRows(parts);
    }
    await transaction(tx => writeSyncedAt(tx, timestamp(tx)));
  } catch (error) {
    await db.transaction(tx => resetUploads(tx, 'uploading'));
    await transaction(tx => countAttempt(tx, String(error.code ?? 'unknown')));
    throw error;
  }
}

// What the backend refused stays out of every cycle until this is called.
export const retryFailures = db =>
  db.transaction(async tx => {
    await releaseFailedItems(tx);
    await resetUploads(tx, 'failed');
  });

import throttle from 'lodash/throttle';
import {
  hasMergeNews,
  readSyncProgress,
  readSyncStatus,
} from '../db/sync/status';
import {hasFile} from '../device/files';
import {queryClient} from './query_client';
import {useRead} from './use_read';

// Sync's bookkeeping touches no table that a list shows, so it has its own key.
const KEY = 'sync status';
const REFRESH_MS = 250;

export const refreshSyncStatus = throttle(
  () => queryClient.invalidateQueries({queryKey: [KEY]}),
  REFRESH_MS,
);

async function readStatusWithReasons(tx) {
  const status = await readSyncStatus(tx);
  for (const failure of status.failures) {
    if (failure.localPath && !(await hasFile(failure.localPath))) {
      failure.code = 'missing_file';
    }
  }
  return status;
}

export const useSyncStatus = () =>
  useRead(readStatusWithReasons, {}, {queryKey: [KEY, 'queue']});

// Banners read these two from outside a screen's error boundary.
export const useSyncProgress = () =>
  useRead(
    readSyncProgress,
    {},
    {queryKey: [KEY, 'progress'], throwOnError: false},
  );

export const useHasMergeNews = () =>
  useRead(hasMergeNews, {}, {throwOnError: false});

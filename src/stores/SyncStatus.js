import throttle from 'lodash/throttle';
import {readSyncStatus} from '../db/sync/status';
import {queryClient} from './query_client';
import {useRead} from './use_read';

// Sync's bookkeeping touches no table that a list shows, so it has its own key.
const queryKey = ['sync status'];
const REFRESH_MS = 250;

export const refreshSyncStatus = throttle(
  () => queryClient.invalidateQueries({queryKey}),
  REFRESH_MS,
);

export const useSyncStatus = () => useRead(readSyncStatus, {}, {queryKey});

import {readShownFiles} from '../../db/backup/contents';
import {countUnsent, hasDeletedWork, hasWork} from '../../db/sync/ownership';
import {readPosition} from '../../db/sync/position';
import {listKeptFiles} from '../../device/files';
import {readOnce} from '../changes';
import {useRead} from '../use_read';

export const useHasWork = () => useRead(hasWork);

// What Upload would leave behind: the names of the files whose bytes are not on
// this device, and whether there is deleted work.
export async function loadLeftBehind() {
  const kept = new Set(await listKeptFiles());
  const files = await readOnce(readShownFiles);
  return {
    fileNames: files
      .filter(file => !kept.has(file.localPath))
      .map(file => file.name),
    hasDeleted: await readOnce(hasDeletedWork),
  };
}

// What erasing would put at risk. During a first sync, and after the server was
// restored, every row is queued though the server may have it.
export const loadErasingRisks = () =>
  readOnce(async tx => {
    const {epoch, syncedAt} = await readPosition(tx);
    return {
      unsent: await countUnsent(tx),
      isUnconfirmed: epoch !== null && syncedAt === null,
      syncedAt,
      hasDeleted: await hasDeletedWork(tx),
    };
  });

import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';
import {readStoredFiles} from '../db/backup/restore';
import {markAddedSections} from '../db/migrations/added_sections';
import {keptName} from '../device/file_names';
import {damaged} from '../utils/zip/directory';
import {unpackBytes} from '../utils/zip/unpack';
import {restoreWithProjects} from './missing_projects';
import {openBackup} from './open_backup';
import {createProgress} from './progress';

// A byte of a row takes about as long to restore as this many of a file.
const ROW_BYTE_WEIGHT = 30;

// The backup's files whose bytes this device lacks, whether or not it has their
// rows. Each is `{id, localPath, entry}`, where `entry` is unset if the backup
// lacks them too. No path is made from a name in the zip.
async function findLacking({db, files}, backup) {
  const lacking = new Map();
  let found = 0;
  await backup.readRows('files', async rows => {
    const ids = rows.map(row => row.id);
    const stored = keyBy(await db.read(tx => readStoredFiles(tx, ids)), 'id');
    for (const row of rows.filter(({deletedAt}) => !deletedAt)) {
      const {localPath, sizeBytes} = stored[row.id] ?? {};
      const entry = backup.entryOf(row);
      const sizes = [row.sizeBytes, sizeBytes ?? row.sizeBytes];
      if (entry && sizes.some(size => size !== entry.size)) {
        throw damaged();
      }
      found += entry ? 1 : 0;
      if (!(await files.hasFile(localPath))) {
        lacking.set(row.id, {
          id: row.id,
          localPath: localPath ?? keptName(row.id, row),
          entry,
        });
      }
    }
  });
  // A zip has no checksum for its names, so only this shows a garbled one.
  if (found !== backup.fileCount) {
    throw damaged();
  }
  return [...lacking.values()];
}

// Restores the backup in `source`, or rejects and leaves the device as it was.
// Resolves to `shown`, as `restoreRows` counts it; the number of files whose
// bytes were `supplied`, and that are still `absent`; and whether it `isEmpty`.
export async function restoreBackup(device, source, onProgress) {
  const {db, files} = device;
  const backup = await openBackup(source);
  const lacking = await findLacking(device, backup);
  const supplied = lacking.filter(file => file.entry);
  const advance = createProgress(
    backup.rowBytes * ROW_BYTE_WEIGHT + sumBy(supplied, 'entry.size'),
    onProgress,
  );
  const readRows = (table, onRows) =>
    backup.readRows(table, async (rows, bytes) => {
      await onRows(rows);
      advance(bytes * ROW_BYTE_WEIGHT);
    });

  try {
    // The bytes go first. Those that no row owns also go at the next launch.
    for (const {localPath, entry} of supplied) {
      await files.keepBytes(localPath, write =>
        unpackBytes(source, entry, bytes => {
          advance(bytes.length);
          return write(bytes);
        }),
      );
    }
    const {result: shown, isEmpty} = await db.change(async tx => {
      const counts = await restoreWithProjects(tx, readRows, supplied);
      if (backup.version === 1) {
        await markAddedSections(tx);
      }
      return counts;
    });
    return {
      shown,
      supplied: supplied.length,
      absent: lacking.length - supplied.length,
      isEmpty,
    };
  } catch (error) {
    for (const {localPath} of supplied) {
      await files.removeFile(localPath).catch(() => {});
    }
    throw error;
  }
}

// Where a file's bytes are, here and on the backend. These columns are outside
// the synced row, so writing them neither stamps nor queues it.
async function updateFiles(tx, change, params = []) {
  const changed = await tx.all(
    `UPDATE files SET ${change} RETURNING id`,
    params,
  );
  if (changed.length > 0) {
    tx.touched.add('files');
  }
  return changed.length > 0;
}

export const storeRemotePaths = (tx, files) =>
  updateFiles(
    tx,
    `remotePath = remote.path,
      uploadState = iif(remote.path IS NULL, 'local', 'synced')
    FROM (SELECT value ->> 0 AS fileId, value ->> 1 AS path FROM json_each(?)) remote
    WHERE id = remote.fileId AND remotePath IS NOT remote.path`,
    [JSON.stringify(files.map(file => [file.id, file.remotePath ?? null]))],
  );

export const setUploadState = (tx, id, state) =>
  updateFiles(tx, 'uploadState = ? WHERE id = ?', [state, id]);

// Puts every file that is in `state` back in line for upload.
export const resetUploads = (tx, state) =>
  updateFiles(tx, "uploadState = 'local' WHERE uploadState = ?", [state]);

// Resolves to false if the row is no longer there.
export const setLocalPath = (tx, id, localPath) =>
  updateFiles(tx, 'localPath = ? WHERE id = ?', [localPath, id]);

export const UNSENT_BYTES =
  'deletedAt IS NULL AND localPath IS NOT NULL AND remotePath IS NULL';

// The row goes before the bytes. Small files go first, so that one which is too
// large for a slow link holds up no other.
export const readUploads = tx =>
  tx.all(
    `SELECT id, localPath FROM files f
    WHERE ${UNSENT_BYTES} AND uploadState <> 'failed' AND NOT EXISTS (
      SELECT 1 FROM syncQueue WHERE "table" = 'files' AND rowId = f.id)
    ORDER BY sizeBytes, id`,
  );

export async function readTransfer(tx, id) {
  const [file] = await tx.all(
    `SELECT id, name, mimeType, sizeBytes, localPath, remotePath FROM files
    WHERE id = ? AND deletedAt IS NULL`,
    [id],
  );
  return file ?? null;
}

// A deleted file keeps its bytes for Undo, until it is purged to a stub.
export async function releasePurgedBytes(tx) {
  await updateFiles(
    tx,
    'localPath = NULL WHERE projectId IS NULL AND localPath IS NOT NULL',
  );
}

export async function readLocalPaths(tx) {
  const files = await tx.all(
    'SELECT localPath FROM files WHERE localPath IS NOT NULL',
  );
  return files.map(file => file.localPath);
}

import {keepingExtension} from '../device/file_names';
import {LIMITS} from '../rules/limits';
import {cleanText, textLength} from '../rules/text';
import {codedError} from '../utils/errors';
import {tellApart} from '../wording/namesakes';
import {byName} from '../utils/search_text';
import {readCatalog, withReaderAndDraft} from './catalog';
import {saveName} from './core/form_edits';
import {deleteRows, patchRows, saveRows} from './core/write';
import {setLocalPath} from './sync/transfers';

const selectFiles = (tx, column, value) =>
  tx.all(
    `SELECT id, projectId, kind, name, mimeType, sizeBytes, localPath, readerId, draftId,
      (SELECT count(*) FROM notes WHERE fileId = f.id AND deletedAt IS NULL) AS notes
    FROM files f WHERE ${column} = ? AND deletedAt IS NULL`,
    [value],
  );

// A deleted project shows no files, and a dead reader or draft reads as none.
async function withEntries(tx, projectId, rows) {
  const catalog = await readCatalog(tx, {projectId});
  return catalog.project ? withReaderAndDraft(catalog, rows) : [];
}

export async function readFiles(tx, {projectId}) {
  const rows = await selectFiles(tx, 'projectId', projectId);
  return tellApart(byName(await withEntries(tx, projectId, rows)));
}

export async function readFile(tx, {fileId}) {
  const [row] = await selectFiles(tx, 'id', fileId);
  const [file] = row ? await withEntries(tx, row.projectId, [row]) : [];
  return file ?? null;
}

// Records a file whose bytes are already at `localPath`.
export async function addFile(tx, {localPath, ...file}) {
  // The project may have gone while the bytes were being copied.
  if (!(await readCatalog(tx, file)).project) {
    throw codedError('project_gone');
  }
  await saveRows(tx, 'files', [{readerId: null, draftId: null, ...file}]);
  await setLocalPath(tx, file.id, localPath);
}

export async function renameFile(tx, file, typed) {
  const name = keepingExtension(file, cleanText(typed));
  const fits = text => textLength(text) <= LIMITS.fileName;
  if (fits(typed) && !fits(name)) {
    throw codedError('no_room_for_extension');
  }
  await saveName(tx, 'file', file, name);
}

// For `kind`, `readerId` and `draftId`.
export const updateFile = (tx, id, fields) =>
  patchRows(tx, 'files', [id], fields);

// Its notes then read as having no file. Its bytes stay until the purge.
export const deleteFile = (tx, id) => deleteRows(tx, 'files', [id]);

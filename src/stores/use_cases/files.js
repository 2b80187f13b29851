import {
  deleteFile,
  NOTES_PER_PAGE,
  readFile,
  readFiles,
  readNotesOfFile,
  renameFile,
  updateFile,
} from '../../db/files';
import {t} from '../../locales/i18n';
import {change, readOnce} from '../changes';
import {useRead} from '../use_read';

// A row that a list reuses must not show a note of its old page.
const NO_OLD_PAGE = {placeholderData: undefined};

export const useFiles = projectId => useRead(readFiles, {projectId});

// Null once the file is deleted.
export const useFile = fileId => useRead(readFile, {fileId});

export const loadFile = fileId => readOnce(readFile, {fileId});

// The note at `place` among a file's. The notes of a page share one read, so
// only the pages in view are held.
export function useLinkedNote({id: fileId, projectId}, place) {
  const page = Math.floor(place / NOTES_PER_PAGE);
  const notes = useRead(
    readNotesOfFile,
    {projectId, fileId, page},
    NO_OLD_PAGE,
  );
  return notes?.[place % NOTES_PER_PAGE];
}

// For `kind`, `readerId` and `draftId`.
export const setFileFields = (fileId, fields) =>
  change(tx => updateFile(tx, fileId, fields));

export const setFileName = (file, name) =>
  change(tx => renameFile(tx, file, name), {undo: t('files.renamed')});

export const removeFile = ({id, notes}) =>
  change(tx => deleteFile(tx, id), {undo: t('files.deleted', {count: notes})});

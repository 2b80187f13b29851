import {
  deleteFile,
  readFile,
  readFiles,
  renameFile,
  updateFile,
} from '../../db/files';
import {t} from '../../locales/i18n';
import {change, readOnce} from '../changes';
import {useRead} from '../use_read';

export const useFiles = projectId => useRead(readFiles, {projectId});

// Null once the file is deleted.
export const useFile = fileId => useRead(readFile, {fileId});

export const loadFile = fileId => readOnce(readFile, {fileId});

// For `kind`, `readerId` and `draftId`.
export const setFileFields = (fileId, fields) =>
  change(tx => updateFile(tx, fileId, fields));

export const setFileName = (file, name) =>
  change(tx => renameFile(tx, file, name), {undo: t('files.renamed')});

export const removeFile = ({id, notes}) =>
  change(tx => deleteFile(tx, id), {undo: t('files.deleted', {count: notes})});

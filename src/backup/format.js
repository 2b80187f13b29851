// The layout of a backup's zip, which docs/backup.md describes.
import {keepingExtension, safeFileName} from '../device/file_names';
import {TABLES} from '../rules/tables';

export const FORMAT = 'writer-feedback-organizer-backup';

// Raise this with any new table or field, so that an older app says "newer"
// and not "damaged".
export const VERSION = 2;

const ADDED_IN_VERSION = {fixes: 2};

export const tablesOf = version =>
  Object.keys(TABLES).filter(table => !(ADDED_IN_VERSION[table] > version));

export const MANIFEST = 'backup.json';

export const rowsEntry = table => `rows/${table}.jsonl`;

export const fileEntry = file =>
  `files/${file.id}/${safeFileName(keepingExtension(file, file.name), file.mimeType)}`;

export const fileIdOf = entryName => /^files\/([^/]+)\/./.exec(entryName)?.[1];

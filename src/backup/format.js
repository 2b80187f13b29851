// The layout of a backup's zip, which docs/backup.md describes.

export const FORMAT = 'writer-feedback-organizer-backup';

// Raise this with any new table or field, so that an older app says "newer"
// and not "damaged".
export const VERSION = 1;

export const MANIFEST = 'backup.json';

export const rowsEntry = table => `rows/${table}.jsonl`;

// The name is for someone who unzips the backup. A restore goes by the id.
export const fileEntry = (id, name) => `files/${id}/${name}`;

// A system may add hidden files of its own to a folder.
export const fileIdOf = entryName =>
  /^files\/([^/]+)\/[^.]/.exec(entryName)?.[1];

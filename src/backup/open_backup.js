import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import {LIMITS} from '../rules/limits';
import {STUB, TABLES} from '../rules/tables';
import {codedError} from '../utils/errors';
import {damaged, listEntries, orDamaged} from '../utils/zip/directory';
import {unpackText} from '../utils/zip/unpack';
import {
  fileEntry,
  fileIdOf,
  FORMAT,
  MANIFEST,
  rowsEntry,
  tablesOf,
  VERSION,
} from './format';

// Longer than any row that the rules allow.
const LONGEST_LINE = 2 ** 25;
const LONGEST_MANIFEST = 2 ** 16;
// How much text is parsed and stored at once.
const PART_LENGTH = 2 ** 18;

async function readManifest(source, entry) {
  if (!entry || entry.size > LONGEST_MANIFEST) {
    return null;
  }
  let text = '';
  await unpackText(source, entry, piece => (text += piece));
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

// Safari unzips what it downloads. Zipped again, the entries are in a folder.
function entriesByName(entries) {
  const {name = MANIFEST} =
    entries.find(entry => entry.name.replace(/^[^/]+\//, '') === MANIFEST) ??
    {};
  const folder = name.slice(0, -MANIFEST.length);
  return new Map(
    entries
      .filter(entry => entry.name.startsWith(folder))
      .map(entry => [entry.name.slice(folder.length), entry]),
  );
}

function checkVersion({format, version}) {
  if (format !== FORMAT) {
    throw codedError('not_backup');
  }
  if (version > VERSION) {
    throw codedError('newer_backup');
  }
  if (!Number.isInteger(version) || version < 1) {
    throw damaged();
  }
}

// Hands over whole lines, a part at a time, with the bytes read since the last.
async function readLines(source, entry, onLines) {
  let text = '';
  let size = 0;
  await unpackText(source, entry, async (piece, bytes) => {
    const end = piece.lastIndexOf('\n');
    size += bytes;
    if (end >= 0 && text.length >= PART_LENGTH) {
      await onLines((text + piece.slice(0, end)).split('\n'), size);
      [text, size] = [piece.slice(end + 1), 0];
    } else if ((text += piece).length > LONGEST_LINE) {
      throw damaged();
    }
  });
  await onLines(text.split('\n'), size);
}

// A backup may have been written by anyone, so each row is held to the rules
// that the backend holds it to.
const parseRow = (table, line) =>
  orDamaged(() => {
    const row = JSON.parse(line);
    return (row.deletedAt ? STUB : TABLES[table]).parse(row);
  });

// Opens `source`, which is `{size, read(position, length)}`. Rejects, now or as
// rows are read, with `not_zip`, `not_backup`, `newer_backup`, `too_large`,
// `zip_encrypted` or `zip_damaged`.
export async function openBackup(source) {
  const entries = await listEntries(source);
  const named = entriesByName(entries);
  const manifest = (await readManifest(source, named.get(MANIFEST))) ?? {};
  checkVersion(manifest);
  const sizes = ['size', 'packedSize'].map(field => sumBy(entries, field));
  if (Math.max(...sizes) > LIMITS.backupBytes) {
    throw codedError('too_large');
  }
  const ofTable = table => named.get(rowsEntry(table));
  const tables = tablesOf(manifest.version);
  if (!tables.every(ofTable)) {
    throw damaged();
  }
  const folders = groupBy([...named], ([name]) => fileIdOf(name));
  return {
    rowBytes: sumBy(tables, table => ofTable(table).size),
    version: manifest.version,
    fileCount: manifest.files,

    // Unzipping may respell the name, and a system may put files beside it.
    entryOf: file =>
      named.get(fileEntry(file)) ??
      folders[file.id]?.find(([, {size}]) => size === file.sizeBytes)?.[1],

    // Calls `onRows(rows, bytes)` for each part of a table.
    async readRows(table, onRows) {
      if (tables.includes(table)) {
        await readLines(source, ofTable(table), (lines, bytes) =>
          onRows(
            lines.filter(Boolean).map(line => parseRow(table, line)),
            bytes,
          ),
        );
      }
    },
  };
}

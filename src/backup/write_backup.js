import {strToU8} from 'fflate';
import sumBy from 'lodash/sumBy';
import {
  countBackedUp,
  readBackedUp,
  readShownFiles,
} from '../db/backup/contents';
import {LIMITS} from '../rules/limits';
import {TABLES} from '../rules/tables';
import {codedError} from '../utils/errors';
import {readExactly} from '../utils/zip/directory';
import {createZip} from '../utils/zip/pack';
import {fileEntry, FORMAT, MANIFEST, rowsEntry, VERSION} from './format';
import {createProgress} from './progress';

const PIECE_BYTES = 512 * 1024;
// A row takes about as long to write as this much of a file.
const ROW_WEIGHT = 4000;
// More than the zip's own records take for one entry.
const ENTRY_BYTES = 1000;

const linesOf = values =>
  strToU8(values.map(value => `${JSON.stringify(value)}\n`).join(''));

// Resolves to their size, unpacked.
async function writeRows(tx, zip, advance) {
  let size = 0;
  for (const table of Object.keys(TABLES)) {
    await zip.addPacked(rowsEntry(table), push =>
      readBackedUp(tx, table, rows => {
        const bytes = linesOf(rows);
        size += bytes.length;
        advance(rows.length * ROW_WEIGHT);
        return push(bytes);
      }),
    );
    size += ENTRY_BYTES;
  }
  return size;
}

// Null if this device lacks the file's bytes, or some of them.
async function bytesOf(files, {localPath, sizeBytes}) {
  const source =
    (await files.hasFile(localPath)) && (await files.keptBytes(localPath));
  return source.size === sizeBytes ? source : null;
}

function writeFile(zip, file, source, advance) {
  return zip.addAsIs(fileEntry(file), async push => {
    for (let at = 0; at < source.size; at += PIECE_BYTES) {
      const length = Math.min(PIECE_BYTES, source.size - at);
      await push(await readExactly(source, at, length));
      advance(length);
    }
  });
}

async function writeFiles(files, listed, {zip, room, advance}) {
  const counts = {written: 0, absent: 0, overLimit: 0};
  for (const file of listed) {
    const source = await bytesOf(files, file);
    const size = file.sizeBytes + ENTRY_BYTES;
    if (!source) {
      counts.absent += 1;
    } else if (size > room || counts.written === LIMITS.backupFiles) {
      counts.overLimit += 1;
    } else {
      await writeFile(zip, file, source, advance);
      counts.written += 1;
      room -= size;
    }
  }
  return counts;
}

// All in one read, so that the rows are those of one moment.
async function writeDatabase(tx, zip, onProgress) {
  const listed = await readShownFiles(tx);
  const advance = createProgress(
    (await countBackedUp(tx)) * ROW_WEIGHT +
      sumBy(listed, file => (file.localPath ? file.sizeBytes : 0)),
    onProgress,
  );
  const madeAt = new Date(tx.now()).toISOString();
  return {madeAt, listed, advance, size: await writeRows(tx, zip, advance)};
}

// Writes a backup of the device through `write(bytes)`. Resolves to when it was
// made, and to how many files it lacks: those that are `absent` from this
// device, and those `overLimit`, which would make it too large to restore.
export async function writeBackup({db, files}, write, onProgress) {
  const zip = createZip(write);
  const {madeAt, listed, advance, size} = await db.read(tx =>
    writeDatabase(tx, zip, onProgress),
  );
  // The manifest is one more entry.
  const room = LIMITS.backupBytes - size - ENTRY_BYTES;
  if (room < 0) {
    throw codedError('too_large');
  }
  const {written, ...leftOut} = await writeFiles(files, listed, {
    zip,
    room,
    advance,
  });
  const manifest = {format: FORMAT, version: VERSION, madeAt, files: written};
  await zip.addPacked(MANIFEST, push => push(linesOf([manifest])));
  await zip.finish();
  return {madeAt, ...leftOut};
}

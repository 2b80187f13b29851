import {strFromU8} from 'fflate';
import {codedError} from '../errors';

// No library reads a zip in pieces on Hermes: zip.js and unzipit need web streams,
// and yauzl needs Node's. fflate's `Unzip` checks no CRC, and cuts a stored entry
// short where it holds another zip, as a backup's Word files do.

// The layout is that of PKWARE's APPNOTE.TXT, section 4.3.
const LOCAL_HEADER = {signature: 0x04034b50, length: 30};
const ENTRY = {signature: 0x02014b50, length: 46};
const END = {signature: 0x06054b50, length: 22};
const END_64 = {signature: 0x06064b50, length: 56};
const END_64_LOCATOR = {signature: 0x07064b50, length: 20};
const EXTRA_64 = 1;
const SEE_64 = 0xffffffff;

const LONGEST_COMMENT = 0xffff;
const LARGEST_DIRECTORY = 16 * 2 ** 20;

export const damaged = () => codedError('zip_damaged');

// Runs what throws only because bytes are wrong.
export function orDamaged(job) {
  try {
    return job();
  } catch {
    throw damaged();
  }
}

export async function readExactly(source, position, length) {
  const bytes =
    position + length <= source.size && (await source.read(position, length));
  if (bytes.length !== length) {
    throw damaged();
  }
  return bytes;
}

function numbersIn(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u32 = at => view.getUint32(at, true);
  return {
    u16: at => view.getUint16(at, true),
    u32,
    u64: at => u32(at) + u32(at + 4) * 2 ** 32,
  };
}

async function readRecord(source, position, {signature, length}) {
  const record = numbersIn(await readExactly(source, position, length));
  if (record.u32(0) !== signature) {
    throw damaged();
  }
  return record;
}

async function locateDirectory(source) {
  const length = Math.min(
    source.size,
    END_64_LOCATOR.length + END.length + LONGEST_COMMENT,
  );
  const tail = numbersIn(
    await readExactly(source, source.size - length, length),
  );
  let at = length - END.length;
  while (at >= 0 && tail.u32(at) !== END.signature) {
    at -= 1;
  }
  if (at < 0) {
    const start = strFromU8(await source.read(0, 2), true);
    throw start === 'PK' ? damaged() : codedError('not_zip');
  }
  const locator = at - END_64_LOCATOR.length;
  if (locator >= 0 && tail.u32(locator) === END_64_LOCATOR.signature) {
    const end = await readRecord(source, tail.u64(locator + 8), END_64);
    return {position: end.u64(48), length: end.u64(40)};
  }
  return {position: tail.u32(at + 16), length: tail.u32(at + 12)};
}

// Some writers put even small numbers in the 64-bit extra field.
function widen(entry, extra) {
  const {u16, u64} = numbersIn(extra);
  const fields = ['size', 'packedSize', 'position'];
  for (const [index, field] of fields
    .filter(name => entry[name] === SEE_64)
    .entries()) {
    let at = 0;
    while (u16(at) !== EXTRA_64) {
      at += 4 + u16(at + 2);
    }
    entry[field] = u64(at + 4 + 8 * index);
  }
  return entry;
}

function parseEntries(bytes) {
  const {u16, u32} = numbersIn(bytes);
  const entries = [];
  for (let at = 0; at < bytes.length;) {
    if (u32(at) !== ENTRY.signature) {
      throw damaged();
    }
    const nameEnd = at + ENTRY.length + u16(at + 28);
    const extraEnd = nameEnd + u16(at + 30);
    const entry = {
      name: strFromU8(bytes.subarray(at + ENTRY.length, nameEnd)),
      isEncrypted: u16(at + 8) % 2 === 1,
      method: u16(at + 10),
      checksum: u32(at + 16),
      packedSize: u32(at + 20),
      size: u32(at + 24),
      position: u32(at + 42),
    };
    entries.push(widen(entry, bytes.subarray(nameEnd, extraEnd)));
    at = extraEnd + u16(at + 32);
  }
  return entries;
}

// Lists a zip's entries, each with its `name` and unpacked `size`, and unpacks
// nothing. `source` is `{size, read(position, length)}`. Rejects with `not_zip`
// or `zip_damaged`.
export async function listEntries(source) {
  const {position, length} = await locateDirectory(source);
  if (length > LARGEST_DIRECTORY) {
    throw damaged();
  }
  const bytes = await readExactly(source, position, length);
  return orDamaged(() => parseEntries(bytes));
}

// Where an entry's packed bytes start.
export async function locateBytes(source, {position}) {
  const header = await readRecord(source, position, LOCAL_HEADER);
  return position + LOCAL_HEADER.length + header.u16(26) + header.u16(28);
}

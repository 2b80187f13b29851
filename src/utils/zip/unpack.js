import {DecodeUTF8, Inflate} from 'fflate';
import {createChecksum} from '../checksum';
import {codedError} from '../errors';
import {createPace} from '../pace';
import {damaged, locateBytes, orDamaged, readExactly} from './directory';

const STORED = 0;
const DEFLATED = 8;

const READ_BYTES = 512 * 1024;
// Deflate can grow a thousandfold, so this bounds what is in memory at once.
// Larger pieces are also slower, as fflate must keep growing its buffer.
const INFLATE_BYTES = 2 * 1024;
const PIECE_BYTES = 64 * 1024;
// No block is this long. fflate would go on hoarding what follows the last one.
const MOST_IDLE_BYTES = 128 * 1024;

async function inPieces(bytes, size, onPiece) {
  for (let at = 0; at < bytes.length; at += size) {
    await onPiece(bytes.subarray(at, at + size));
  }
}

function createInflater(onBytes) {
  let output;
  let idleBytes = 0;
  const inflate = new Inflate(bytes => (output = bytes));
  return packed =>
    inPieces(packed, INFLATE_BYTES, piece => {
      orDamaged(() => inflate.push(piece));
      idleBytes = output.length > 0 ? 0 : idleBytes + piece.length;
      if (idleBytes > MOST_IDLE_BYTES) {
        throw damaged();
      }
      return onBytes(output);
    });
}

// Hands one of `listEntries`' entries to `onBytes` piece by piece, awaiting each
// call, and never more than its `size`. The bytes are known to be right only
// once this resolves. Rejects with `zip_damaged` or `zip_encrypted`.
export async function unpackBytes(source, entry, onBytes) {
  if (entry.isEncrypted) {
    throw codedError('zip_encrypted');
  }
  if (entry.method !== STORED && entry.method !== DEFLATED) {
    throw damaged();
  }
  const checksum = createChecksum();
  const pace = createPace();
  let size = 0;

  async function take(bytes) {
    size += bytes.length;
    if (size > entry.size) {
      throw damaged();
    }
    await inPieces(bytes, PIECE_BYTES, async piece => {
      checksum.add(piece);
      await onBytes(piece);
      await pace();
    });
  }

  const takePacked = entry.method === STORED ? take : createInflater(take);
  const start = await locateBytes(source, entry);
  for (let at = 0; at < entry.packedSize; at += READ_BYTES) {
    const length = Math.min(READ_BYTES, entry.packedSize - at);
    await takePacked(await readExactly(source, start + at, length));
  }
  if (size !== entry.size || checksum.finish() !== entry.checksum) {
    throw damaged();
  }
}

// The same for UTF-8 text. `onText` also gets the number of bytes behind it.
export function unpackText(source, entry, onText) {
  let text;
  const decoder = new DecodeUTF8(decoded => (text = decoded));
  return unpackBytes(source, entry, bytes => {
    decoder.push(bytes);
    return onText(text, bytes.length);
  });
}

import {strToU8, ZipPassThrough} from 'fflate';
import noop from 'lodash/noop';

// A running CRC-32. fflate offers its own only through a zip entry.
export function createChecksum() {
  const entry = new ZipPassThrough('');
  entry.ondata = noop;
  return {
    add: bytes => entry.push(bytes),
    finish() {
      entry.push(new Uint8Array(0), true);
      return Uint32Array.of(entry.crc)[0];
    },
  };
}

export function checksumOf(text) {
  const checksum = createChecksum();
  checksum.add(strToU8(text));
  return checksum.finish();
}

import {strToU8} from 'fflate';
import RNFS from 'react-native-fs';
import {v4 as randomName} from 'uuid';
import {codedError} from '../utils/errors';
import {asFileError} from './file_checks';
import {copyToCaches, removeLeftovers, requireFile} from './files';

// react-native-fs takes a position as a signed 32-bit number.
const LARGEST_FILE = 2 ** 31 - 1;

async function sourceAt(path) {
  const {size} = await RNFS.stat(path);
  if (size > LARGEST_FILE) {
    throw codedError('too_large', {sizeBytes: size});
  }
  return {
    size,
    async read(position, length) {
      const wanted = Math.min(length, size - position);
      // Asked for nothing, iOS gives the rest of the file. Android fails at its end.
      return wanted > 0
        ? strToU8(atob(await RNFS.read(path, wanted, position, 'base64')), true)
        : new Uint8Array(0);
    },
  };
}

// A kept file as `{size, read(position, length)}`. A read resolves to a
// Uint8Array, which is shorter at the end of the file.
export const keptBytes = async localPath =>
  sourceAt(await requireFile(localPath));

// Runs `job(source)` on what `pickFile` gave, and keeps nothing. A provider's
// file may be a stream with no size, so a copy is read.
export async function withPickedBytes(picked, job) {
  const name = randomName();
  try {
    const copy = await copyToCaches(picked.source, name).catch(error => {
      throw asFileError(error, 'copy_failed');
    });
    return await job(await sourceAt(copy));
  } finally {
    await removeLeftovers(picked.source, name).catch(() => {});
  }
}

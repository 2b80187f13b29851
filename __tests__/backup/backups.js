import {restoreBackup} from '../../src/backup/restore_backup';
import {writeBackup} from '../../src/backup/write_backup';
import {openDevice} from '../sync/device';

export const sourceOf = bytes => ({
  size: bytes.length,
  read: async (position, length) => bytes.subarray(position, position + length),
});

async function collect(produce) {
  const pieces = [];
  const result = await produce(bytes => pieces.push(Buffer.from(bytes)));
  return {result, bytes: Buffer.concat(pieces)};
}

// Adds the calls of src/device/file_bytes.js and file_writing.js to a device.
const withBytes = ({db, files}) => ({
  db,
  files: {
    ...files,
    keptBytes: async localPath => sourceOf(files.bytes.get(localPath)),
    async keepBytes(localPath, produce) {
      files.bytes.set(localPath, (await collect(produce)).bytes);
    },
  },
});

export const openOffline = options => openDevice({url: ''}, null, options);

export async function backUp(device, onProgress) {
  const {result, bytes} = await collect(write =>
    writeBackup(withBytes(device), write, onProgress),
  );
  return {...result, bytes};
}

export const restore = (device, {bytes}, onProgress) =>
  restoreBackup(withBytes(device), sourceOf(bytes), onProgress);

// All that a restore could change.
export const everything = async device => ({
  ...(await device.dump()),
  transfers: await device.all('SELECT id, localPath, uploadState FROM files'),
  queue: await device.all('SELECT * FROM syncQueue'),
  bytes: [...device.files.bytes].map(([name, bytes]) => [
    name,
    bytes.toString('base64'),
  ]),
});

export async function bytesOf(device, id) {
  return device.files.bytes.get(await device.fetchFile(id));
}
